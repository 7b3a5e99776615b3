import type { Page } from '@office/core/common';
import type { FormerMember, LogRecord, Me, Person } from '@office/core/organization';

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
  // The change log now names former members who still have an account.
  [
    /^\/organization\/log/,
    (reply: Page<LogRecord>, all) => {
      const former = Object.entries(all).flatMap(([path, page]) =>
        path.startsWith('/former-members') ? ((page as Page<FormerMember>).items ?? []) : [],
      );
      const named = (person: Person | null): Person | null =>
        person && {
          ...person,
          displayName: (former.find(({ id }) => id === person.id) ?? person).displayName,
        };
      const items = reply.items.map((record) => ({
        ...record,
        actor: named(record.actor),
        member: named(record.member),
      }));
      return { ...reply, items };
    },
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
