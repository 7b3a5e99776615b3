import type { Me } from '@office/core/organization';

import type { Replies } from './replies';

const ZOE = 'ef645b81-b994-418c-8614-6fc5cfa5da26';

/** Where today's answer differs on purpose: which reads, and what becomes of the old reply. */
const CHANGES: [paths: RegExp, change: (reply: never, all: Replies) => unknown][] = [
  // Zoe's project board, which nobody else sees, would now be handed over too.
  [new RegExp(`^/members/${ZOE}/handover`), (reply: object) => ({ ...reply, boards: 1 })],
  [
    /^\/me\/departure/,
    (reply: { handover: object }, all) =>
      (all['/me'] as Me).member?.id === ZOE
        ? { ...reply, handover: { ...reply.handover, boards: 1 } }
        : reply,
  ],
];

export function withIntendedChanges(replies: Replies): Replies {
  const changed = { ...replies };
  for (const [paths, change] of CHANGES) {
    for (const [path, reply] of Object.entries(changed)) {
      if (paths.test(path) && typeof reply === 'object') {
        changed[path] = change(reply as never, replies);
      }
    }
  }
  return changed;
}
