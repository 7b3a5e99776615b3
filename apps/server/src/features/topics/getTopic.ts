import type { Instant } from '@office/core/common';
import type { Attention, Poll, Topic } from '@office/core/topics';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Bound, type Slots } from '../../db/prepared';
import { countOf, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { fileCountOf } from '../files';
import { personOf } from '../organization';
import { quoteOf } from '../threads';
import { abilitiesOn, visibleTopic } from './policy';
import {
  topicPosts as posts,
  topicReaders as readers,
  topics,
  topicVotes as votes,
  type StoredPoll,
} from './tables';
import { otherPeople, shownTitle } from './titles';

const inThisTopic = eq(posts.subjectId, topics.id);
const readNumber = sql<number>`coalesce(${readers.readNumber}, 0)`;
export const attention = sql<Attention>`coalesce(${readers.attention}, 'normal')`;
const pastReadMark = sql`${inThisTopic} and ${posts.number} > ${readNumber}`;
// Numbers have no gaps, so only the removed posts need counting, however long the topic is.
const unreadCount = sql<number>`(${topics.lastNumber} - ${readNumber} - ${countOf(posts, and(pastReadMark, posts.deleted))})`;

// Said with `<>`, which the planner takes to hold for most topics, so it reads them in order.
export const hasUnread = sql`(${topics.lastNumber} <> ${readNumber} and greatest(${unreadCount}, 0) <> 0)`;

export const summaryFields = {
  id: topics.id,
  orgId: topics.orgId,
  authorId: topics.authorId,
  audience: topics.audience,
  conversation: topics.conversation,
  postCount: topics.postCount,
  fileCount: fileCountOf('topic', topics.id),
  lastPostAt: topics.lastPostAt,
  createdAt: topics.createdAt,
  pinned: topics.pinned,
  locked: topics.locked,
  attention,
  unreadCount,
  outcome: quoteOf(posts, topics.outcomeId),
};

export function readBy({ memberId }: Bound<Viewer>): SQL | undefined {
  return and(eq(readers.memberId, memberId), eq(readers.topicId, topics.id));
}

/** A column of the topic's latest post that is not removed. */
export function ofLastPost(column: SQLWrapper): SQL {
  return subquery(sql`
    select ${column} from ${posts} where ${inThisTopic} and not ${posts.deleted}
    order by ${posts.number} desc limit 1`);
}

const selectTopic = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...summaryFields,
      title: shownTitle(slots),
      people: otherPeople(slots),
      poll: topics.poll,
      myChoices: subquery<number[] | null>(sql`select ${votes.choices} from ${votes}
        where ${votes.topicId} = ${topics.id} and ${votes.memberId} = ${slots.memberId}`),
      version: topics.version,
      author: personOf(topics.authorId),
      lastNumber: topics.lastNumber,
      readNumber,
      followedBefore: sql<boolean>`${readers.followedBefore} is true`,
      firstUnreadNumber: subquery<number | null>(
        sql`select min(${posts.number}) from ${posts} where ${pastReadMark} and not ${posts.deleted}`,
      ),
    })
    .from(topics)
    .leftJoin(readers, readBy(slots))
    .where(and(eq(topics.id, slots.id), visibleTopic(slots))),
);

function presentPoll(poll: StoredPoll, myChoices: number[], now: Instant): Poll {
  const ended = poll.endsAt !== null && poll.endsAt <= now;
  const hidden = poll.secret && !ended && { counts: null, voterCount: null };
  return { ...poll, ended, myChoices, ...hidden };
}

export async function getTopic({ db, now, caller }: MemberContext, id: string): Promise<Topic> {
  const { poll, myChoices, ...topic } = found(await selectTopic(db, { ...caller, id }));
  return {
    ...topic,
    poll: poll && presentPoll(poll, myChoices ?? [], now),
    can: abilitiesOn(topic, caller),
  };
}

export function lockTopic(context: MemberContext, id: string, lock = lockRow): Promise<Topic> {
  lock(context.db, topics, id);
  return getTopic(context, id);
}
