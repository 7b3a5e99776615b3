import type { Audience } from '@office/core/audiences';
import type { NoticeKind } from '@office/core/notices';
import type { ThreadKind } from '@office/core/threads';
import type { SQLWrapper } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import type { MemberContext } from '../../http/context';
import type { Refusal } from '../../http/refusal';
import type { Host } from '../files';
import type { Recipients } from '../notices';
import type { Identified, Subject } from '../subjects';
import type { EntriesTable } from './tables';

/** What a subject says of the thread on one of its things. */
interface ThreadRules {
  /** Who is told of every new entry. */
  followers: Recipients;
  /** The notice that they get. By default, of a comment. */
  noticeKind?: NoticeKind;
  /** A select of the members who are not told of replies to them. */
  muted?: SQLWrapper;
  /** Runs in the write's transaction, once an entry is added (1) or removed (-1). */
  onCountChange?: (by: 1 | -1, entryNumber: number) => Promise<void>;
}

/** A subject under which people write comments or posts. */
export interface ThreadedSubject<Thing extends Identified = Identified> extends Subject<Thing> {
  thread: {
    kind: ThreadKind;
    entries: EntriesTable;
    rulesFor(thing: Thing, context: MemberContext): ThreadRules;
  };
}

export function hasThread(subject: Subject): subject is ThreadedSubject {
  return 'thread' in subject;
}

/** The thread on one thing, which the caller is known to see. */
export interface Thread extends ThreadRules {
  kind: ThreadKind;
  entries: EntriesTable;
  subjectId: string;
  /** For the files of its entries. */
  host: Host;
  audience: Audience;
  /** Why it takes no new entries and no edits. */
  closed?: Refusal;
}

export async function openThread(
  context: MemberContext,
  subject: ThreadedSubject,
  subjectId: string,
): Promise<Thread> {
  const { thread } = subject;
  const thing = await subject.get(context, subjectId);
  return {
    ...thread.rulesFor(thing, context),
    kind: thread.kind,
    entries: thread.entries,
    subjectId,
    host: { subject, thing },
    audience: subject.audienceOf(thing),
    closed: subject.refusalToAdd?.(thing, context.caller),
  };
}

/** Writers take turns on the subject's row, so entries are numbered in the order they commit. */
export function lockThread(
  context: MemberContext,
  subject: ThreadedSubject,
  subjectId: string,
): Promise<Thread> {
  lockRow(context.db, subject.table, subjectId);
  return openThread(context, subject, subjectId);
}
