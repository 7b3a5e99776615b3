import type { Replies } from './replies';

/** Where today's answer differs on purpose: which reads, and what becomes of the old reply. */
const CHANGES: [paths: RegExp, change: (reply: never) => unknown][] = [];

export function withIntendedChanges(replies: Replies): Replies {
  const changed = { ...replies };
  for (const [paths, change] of CHANGES) {
    for (const [path, reply] of Object.entries(changed)) {
      if (paths.test(path) && typeof reply === 'object') changed[path] = change(reply as never);
    }
  }
  return changed;
}
