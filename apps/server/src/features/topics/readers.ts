import type { Audience } from '@office/core/audiences';
import type { Attention, ReadPosts, Topic } from '@office/core/topics';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { keepRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import type { Context, MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import { markEntryNoticesRead } from '../notices';
import type { OffboardingStep } from '../organization';
import { getTopic, lockTopic } from './getTopic';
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

async function storeReading(
  context: MemberContext,
  topicId: string,
  { number, from = 1, keepPlace = false }: ReadPosts,
): Promise<void> {
  const { db, caller } = context;
  if (!keepPlace) {
    db.enqueue(raiseReadMark(db, { topicId, memberId: caller.memberId, readNumber: number }));
    publishReading(context, topicId);
  }
  await markEntryNoticesRead(context, {
    subjectKind: 'topic',
    subjectId: topicId,
    from,
    to: number,
    caughtUp: !keepPlace,
  });
}

export async function markRead(
  context: MemberContext,
  id: string,
  read: ReadPosts,
): Promise<Topic> {
  const { lastNumber } = await lockTopic(context, id, keepRow);
  await storeReading(context, id, { ...read, number: Math.min(read.number, lastNumber) });
  return getTopic(context, id);
}

export async function markUnread(context: MemberContext, id: string, from: number): Promise<void> {
  const { db, caller } = context;
  await lockTopic(context, id, keepRow);
  await db
    .update(readers)
    .set({ readNumber: sql`least(${readers.readNumber}, ${from - 1})` })
    .where(and(eq(readers.memberId, caller.memberId), eq(readers.topicId, id)));
  publishReading(context, id);
}

async function storeAttention(
  { db, caller }: MemberContext,
  topic: Topic,
  attention: Attention,
): Promise<Topic> {
  const followedBefore =
    attention === 'muted' && (topic.attention === 'following' || topic.followedBefore);
  await db
    .insert(readers)
    .values({ topicId: topic.id, memberId: caller.memberId, attention, followedBefore })
    .onConflictDoUpdate({ target, set: { attention, followedBefore } });
  return { ...topic, attention, followedBefore };
}

export async function attend(
  context: MemberContext,
  id: string,
  attention: Attention,
): Promise<Topic> {
  const topic = await lockTopic(context, id, keepRow);
  publishReading(context, id);
  return storeAttention(context, topic, attention);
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
  topic: Topic,
  postNumber: number,
): Promise<void> {
  if (topic.attention === 'normal') await storeAttention(context, topic, 'following');
  await storeReading(context, topic.id, { from: postNumber, number: postNumber });
}

/** Topics and posts stay, under "Former member". What a member read and followed was theirs alone. */
export const topicsOffboarding: OffboardingStep = {
  async erase({ db }, memberId) {
    await db.delete(readers).where(eq(readers.memberId, memberId));
  },
};
