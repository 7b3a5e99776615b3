import type { SubjectKind } from '@office/core/subjects';
import {
  NAMED_PER_REACTION,
  type ReactionChange,
  type ReactionCount,
  type Reactions,
} from '@office/core/threads';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf, jsonList, jsonObject, noTable, onlyRow, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { SUBJECT_ITSELF } from '../files';
import { publishCount } from '../live';
import { peopleOf } from '../organization';
import { reactions } from './tables';
import type { Thread } from './thread';

/** What is reacted to: an entry of a subject's thread, or the subject itself. */
interface Target {
  subjectKind: SubjectKind;
  subjectId: string;
  entryNumber: number;
}
type AnyTarget = { [Name in keyof Target]: Target[Name] | SQLWrapper };

function targetIn({ kind, subjectId }: Thread, entryNumber: number): Target {
  return { subjectKind: kind.subjectKind, subjectId, entryNumber };
}

function givenTo({ subjectKind, subjectId, entryNumber }: AnyTarget): SQL | undefined {
  return and(
    eq(reactions.subjectId, subjectId),
    eq(reactions.entryNumber, entryNumber),
    eq(reactions.subjectKind, subjectKind),
  );
}

export function reactionsTo(target: AnyTarget, viewerId: SQLWrapper): SQL<ReactionCount[]> {
  const counted = jsonObject<ReactionCount>({
    reaction: sql`given.reaction`,
    count: sql`cardinality(given.member_ids)`,
    mine: sql`${viewerId}::uuid = any(given.member_ids)`,
    people: peopleOf(sql`given.member_ids[:${sql.raw(String(NAMED_PER_REACTION))}]`),
  });
  return subquery(sql`select ${jsonList(counted, sql`given.first_at, given.reaction`)} from (
    select ${reactions.reaction}, min(${reactions.createdAt}) as first_at,
      array_agg(${reactions.memberId} order by ${reactions.createdAt}) as member_ids
    from ${reactions} where ${givenTo(target)} group by ${reactions.reaction}) as given`);
}

const selectReactions = prepared((db, slots: Slots<Target & { memberId: string }>) =>
  db.select({ reactions: reactionsTo(slots, slots.memberId) }).from(noTable),
);

export function getReactions(
  { db, caller }: MemberContext,
  thread: Thread,
  entryNumber = SUBJECT_ITSELF,
): Promise<Reactions> {
  return selectReactions(db, { ...caller, ...targetIn(thread, entryNumber) }).then(onlyRow);
}

/** The thread must be locked. A reaction raises no notice, and makes nothing unread. */
export async function react(
  context: MemberContext,
  thread: Thread,
  { reaction, given }: ReactionChange,
  entryNumber = SUBJECT_ITSELF,
): Promise<Reactions> {
  const { db, now, caller } = context;
  const { memberId } = caller;
  const target = targetIn(thread, entryNumber);
  if (thread.closed) throw thread.closed;

  const isMine = and(
    givenTo(target),
    eq(reactions.reaction, reaction),
    eq(reactions.memberId, memberId),
  );
  await (given
    ? db
        .insert(reactions)
        .values({ ...target, reaction, memberId, createdAt: now })
        .onConflictDoNothing()
    : db.delete(reactions).where(isMine));
  publishCount(context, thread.audience, { kind: 'reaction', id: thread.subjectId });
  return getReactions(context, thread, entryNumber);
}

export async function deleteEntryReactions(
  db: Db,
  thread: Thread,
  entryNumber: number,
): Promise<void> {
  await db.delete(reactions).where(givenTo(targetIn(thread, entryNumber)));
}

export async function deleteReactions(db: Db, kind: SubjectKind, ids: string[]): Promise<void> {
  await db
    .delete(reactions)
    .where(and(eq(reactions.subjectKind, kind), isAnyOf(reactions.subjectId, ids)));
}
