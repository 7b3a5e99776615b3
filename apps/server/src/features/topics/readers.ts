import type { Audience } from '@office/core/audiences';
import type { Attention, Topic } from '@office/core/topics';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { keepRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import type { Context, MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import { markEntryNoticesRead } from '../notices';
import type { OffboardingStep } from '../organization';
import { lockTopic } from './getTopic';
import { topicReaders as readers } from './tables';

const target = [readers.memberId, readers.topicId];

/** A select of the members who give a topic this much attention. */
export function readersWith(attention: Attention, topicId: string): SQL {
  return sql`(select ${readers.memberId} from ${readers}
    where ${and(eq(readers.topicId, topicId), eq(readers.attention, attention))})`;
}

function publishReading({ db, caller }: MemberContext, id: string): void {
  publishToMembers(db, [caller.memberId], { kind: 'topicReading', id });
}

/** The mark only moves on, so that a device that lags can't undo what another has read. */
const raiseReadMark = prepared(
  (db, { topicId, memberId, readNumber }: Slots<typeof readers.$inferInsert>) =>
    db
      .insert(readers)
      .values({ topicId, memberId, readNumber })
      .onConflictDoUpdate({
        target,
        set: { readNumber: sql`greatest(${readers.readNumber}, excluded.read_number)` },
      }),
);

async function moveReadMark(
  context: MemberContext,
  topicId: string,
  readNumber: number,
): Promise<void> {
  const { db, caller } = context;
  db.enqueue(raiseReadMark(db, { topicId, memberId: caller.memberId, readNumber }));
  await markEntryNoticesRead(context, { subjectKind: 'topic', subjectId: topicId }, readNumber);
  publishReading(context, topicId);
}

export async function markRead(context: MemberContext, id: string, number: number): Promise<void> {
  const { lastNumber } = await lockTopic(context, id, keepRow);
  await moveReadMark(context, id, Math.min(number, lastNumber));
}

async function storeAttention(
  { db, caller }: MemberContext,
  topicId: string,
  attention: Attention,
): Promise<void> {
  await db
    .insert(readers)
    .values({ topicId, memberId: caller.memberId, attention })
    .onConflictDoUpdate({ target, set: { attention } });
}

export async function attend(
  context: MemberContext,
  id: string,
  attention: Attention,
): Promise<Topic> {
  const topic = await lockTopic(context, id, keepRow);
  await storeAttention(context, id, attention);
  publishReading(context, id);
  return { ...topic, attention };
}

/** Whoever a topic names follows it, unless they have chosen otherwise. */
export async function addFollowers(
  { db }: Context,
  topicId: string,
  audience?: Audience,
): Promise<void> {
  const memberIds = audience?.memberIds ?? [];
  if (memberIds.length === 0) return;
  await db
    .insert(readers)
    .values(memberIds.map((memberId) => ({ topicId, memberId, attention: 'following' as const })))
    .onConflictDoNothing();
}

/** Whoever posts has caught up, and follows the topic from then on unless they muted it. */
export async function joinIn(
  context: MemberContext,
  { id, attention }: Topic,
  postNumber: number,
): Promise<void> {
  if (attention === 'normal') await storeAttention(context, id, 'following');
  await moveReadMark(context, id, postNumber);
}

/** Topics and posts stay, under "Former member". What a member read and followed was theirs alone. */
export const topicsOffboarding: OffboardingStep = {
  async erase({ db }, memberId) {
    await db.delete(readers).where(eq(readers.memberId, memberId));
  },
};
