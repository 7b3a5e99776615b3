import type { ThreadKind } from '@office/core/threads';
import type { SQLWrapper } from 'drizzle-orm';

import type { KeyedTable } from '../../db/columns';
import { lockRow } from '../../db/locks';
import type { MemberContext } from '../../http/context';
import type { Refusal } from '../../http/refusal';
import type { Audience } from '../live';
import type { Recipients } from '../notices';
import type { EntriesTable } from './tables';

/** What a host says of one article, task or topic. */
interface ThreadSubject {
  /** Who sees it. They get its live events, and only they can be mentioned or told. */
  audience: Pick<Audience, 'orgId' | 'departmentIds' | 'memberIds'>;
  /** Who is told of every new entry. */
  followers: Recipients;
  /** A select of the members who are not told of replies to them. */
  muted?: SQLWrapper;
  /** Why it takes no new entries and no edits. */
  closed?: Refusal;
  /** Runs in the write's transaction, once an entry is added (1) or removed (-1). */
  onCountChange?: (by: 1 | -1, entryNumber: number) => Promise<void>;
}

/** A feature that has threads. */
export interface ThreadHost {
  kind: ThreadKind;
  subjects: KeyedTable;
  entries: EntriesTable;
  /** Throws 404 unless the caller sees the subject. Before a write, its row is already locked. */
  open(context: MemberContext, subjectId: string): Promise<ThreadSubject>;
}

/** One subject's thread, which the caller is known to see. */
export interface Thread extends ThreadSubject, Pick<ThreadHost, 'kind' | 'entries'> {
  subjectId: string;
}

export async function openThread(
  context: MemberContext,
  host: ThreadHost,
  subjectId: string,
): Promise<Thread> {
  return {
    ...(await host.open(context, subjectId)),
    kind: host.kind,
    entries: host.entries,
    subjectId,
  };
}

/** Writers take turns on the subject's row, so entries are numbered in the order they commit. */
export function lockThread(
  context: MemberContext,
  host: ThreadHost,
  subjectId: string,
): Promise<Thread> {
  lockRow(context.db, host.subjects, subjectId);
  return openThread(context, host, subjectId);
}
