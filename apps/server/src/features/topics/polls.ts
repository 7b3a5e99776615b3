import { dequal } from 'dequal/lite';

import { changedFields, isEmpty, type Instant, type Page } from '@office/core/common';
import type { Member } from '@office/core/organization';
import {
  settingsOf,
  type Poll,
  type PollSettings,
  type Topic,
  type Vote,
  type VoterQuery,
} from '@office/core/topics';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { conflict, conflictAt, forbidden, invalid } from '../../http/refusal';
import { publishChange, publishCount, publishToMembers } from '../live';
import { listMembers, members } from '../organization';
import { getTopic, lockTopic } from './getTopic';
import { audienceOf, lockRefusal } from './policy';
import { topicSubject } from './subject';
import { topics, topicVotes as votes, type StoredPoll } from './tables';

function assertEndsLater({ endsAt }: PollSettings, now: Instant): void {
  if (endsAt && endsAt <= now) {
    throw invalid({ 'poll.endsAt': 'Choose a time that is still to come.' });
  }
}

function assertInCharge({ can }: Topic): void {
  if (!can.changePoll) throw forbidden('Only the topic’s author can change or end its poll.');
}

function pollOf({ poll }: Topic): Poll {
  if (!poll) throw conflict('no_poll', 'This topic has no poll.');
  return poll;
}

function assertRunning({ ended }: Poll): void {
  if (ended) throw conflict('poll_ended', 'This poll has ended.');
}

export function newPoll(settings: PollSettings, now: Instant): StoredPoll {
  assertEndsLater(settings, now);
  return { ...settings, counts: settings.choices.map(() => 0), voterCount: 0 };
}

/** The topic must be locked. */
async function updatePoll(
  db: Db,
  id: string,
  revise: (poll: StoredPoll) => StoredPoll,
): Promise<void> {
  const [stored] = await db.select({ poll: topics.poll }).from(topics).where(eq(topics.id, id));
  if (!stored?.poll) return;
  await db
    .update(topics)
    .set({ poll: revise(stored.poll) })
    .where(eq(topics.id, id));
}

/** Adds, changes or removes a locked topic's poll. From the first vote on, only its end can move. */
export async function changePoll(
  { db, now }: MemberContext,
  topic: Topic,
  settings: PollSettings | null,
): Promise<void> {
  const { id, poll } = topic;
  assertInCharge(topic);
  if (poll) assertRunning(poll);
  if (!poll || (await db.$count(votes, eq(votes.topicId, id))) === 0) {
    await db
      .update(topics)
      .set({ poll: settings && newPoll(settings, now) })
      .where(eq(topics.id, id));
    return;
  }
  if (!settings || !dequal(settings, settingsOf({ ...poll, endsAt: settings.endsAt }))) {
    throw conflictAt(
      'poll.choices',
      'has_votes',
      'People have voted, so only the poll’s end can still be changed.',
    );
  }
  assertEndsLater(settings, now);
  await updatePoll(db, id, (stored) => ({ ...stored, endsAt: settings.endsAt }));
}

export async function endPoll(context: MemberContext, id: string): Promise<Topic> {
  const topic = await lockTopic(context, id);
  assertInCharge(topic);
  if (pollOf(topic).ended) return topic;
  await updatePoll(context.db, id, (poll) => ({ ...poll, endsAt: context.now }));
  publishChange(context, topicSubject, topic);
  return getTopic(context, id);
}

function recounted(poll: StoredPoll, before: number[], after: number[]): StoredPoll {
  const gain = (counts: (vote: number[]) => boolean): number =>
    Number(counts(after)) - Number(counts(before));
  return {
    ...poll,
    counts: poll.counts.map((count, choice) => count + gain((vote) => vote.includes(choice))),
    voterCount: poll.voterCount + gain((vote) => vote.length > 0),
  };
}

export async function vote(
  context: MemberContext,
  id: string,
  { choices, seen }: Vote,
): Promise<Topic> {
  const { db, caller } = context;
  const topic = await lockTopic(context, id);
  const poll = pollOf(topic);
  assertRunning(poll);
  const refusal = lockRefusal(topic);
  if (refusal) throw refusal;
  if (seen && !isEmpty(changedFields(poll, seen))) {
    throw conflict('poll_changed', 'The poll has just been changed. Look at it, and vote again.');
  }
  if (choices.some((choice) => choice >= poll.choices.length)) {
    throw invalid({ choices: 'The poll has no such choice.' });
  }
  if (choices.length > 1 && !poll.several) throw invalid({ choices: 'Choose only one.' });
  if (dequal(choices, poll.myChoices)) return topic;

  await db
    .insert(votes)
    .values({ topicId: id, memberId: caller.memberId, choices })
    .onConflictDoUpdate({ target: [votes.topicId, votes.memberId], set: { choices } });
  await updatePoll(db, id, (stored) => recounted(stored, poll.myChoices, choices));
  if (poll.secret) publishToMembers(db, [caller.memberId], { kind: 'topic', id });
  else publishCount(context, audienceOf(topic), { kind: 'topic', id });
  return getTopic(context, id);
}

export async function listVoters(
  context: MemberContext,
  id: string,
  { choice, ...query }: VoterQuery,
): Promise<Page<Member>> {
  if (pollOf(await getTopic(context, id)).secret) throw forbidden('This poll is secret.');
  const voters = context.db
    .select({ id: votes.memberId })
    .from(votes)
    .where(and(eq(votes.topicId, id), arrayContains(votes.choices, [choice])));
  return listMembers(context, query, inArray(members.id, voters));
}
