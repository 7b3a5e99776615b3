import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { searchForm, isEmpty } from '@office/core/common';
import { settingsOf, type NewTopic, type Topic, type TopicEdit } from '@office/core/topics';
import { and, eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { forbidden, invalid } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { publishChange, publishDeletion } from '../live';
import { assertAudience, requirePermission } from '../organization';
import { notifyOfWidening } from '../sharing';
import { addEntry, remainingEntries } from '../threads';
import { getTopic, lockTopic } from './getTopic';
import { assertMayEdit } from './policy';
import { changePoll, newPoll } from './polls';
import { addFollowers } from './readers';
import { topicSubject } from './subject';
import { topicPosts, topics } from './tables';

export async function startTopic(
  context: MemberContext,
  { id = randomUUID(), title, text, audience = EVERYONE, poll }: NewTopic,
): Promise<Topic> {
  const { db, now, caller } = context;
  await assertAudience(context, audience, 'audience');
  const isNew = await createOnce(db, topics, ['authorId'], {
    id,
    orgId: caller.orgId,
    authorId: caller.memberId,
    audience,
    poll: poll && newPoll(poll, now),
    title,
    searchText: searchForm(title),
    createdAt: now,
    lastPostAt: now,
  });
  if (isNew) {
    await addFollowers(context, id, audience);
    await addEntry(context, topicSubject, id, { id, text });
  }
  const topic = await getTopic(context, id);
  if (isNew) publishChange(context, topicSubject, topic);
  return topic;
}

export async function editTopic(
  context: MemberContext,
  id: string,
  edit: TopicEdit,
): Promise<Topic> {
  const { db, caller } = context;
  const stored = await lockTopic(context, id);
  assertMayEdit(stored, edit, caller);
  const fresh = freshChanges({ ...stored, poll: stored.poll && settingsOf(stored.poll) }, edit);
  if (isEmpty(fresh)) return stored;
  const { poll, ...changes } = fresh;
  if (poll !== undefined) await changePoll(context, stored, poll);
  await assertAudience(context, changes.audience, 'audience', stored.audience);

  await db
    .update(topics)
    .set({
      ...changes,
      searchText: changes.title && searchForm(changes.title),
      version: stored.version + 1,
    })
    .where(eq(topics.id, id));
  const topic = await getTopic(context, id);
  if (changes.audience) {
    await addFollowers(context, id, changes.audience);
    await notifyOfWidening(context, topicSubject, stored, topic);
  }
  publishChange(context, topicSubject, stored, topic);
  return topic;
}

export async function markOutcome(
  context: MemberContext,
  id: string,
  postId: string | null,
): Promise<Topic> {
  const { db } = context;
  const topic = await lockTopic(context, id);
  if (!topic.can.markOutcome) {
    throw forbidden('Only its author or a moderator can mark a topic’s outcome.');
  }
  if (
    postId &&
    !(await db.$count(topicPosts, and(remainingEntries(topicPosts, id), eq(topicPosts.id, postId))))
  ) {
    throw invalid({ postId: 'Choose a post of this topic.' });
  }
  await db.update(topics).set({ outcomeId: postId }).where(eq(topics.id, id));
  publishChange(context, topicSubject, topic);
  return getTopic(context, id);
}

export async function deleteTopic(context: MemberContext, id: string): Promise<void> {
  const topic = await lockTopic(context, id);
  requirePermission(context.caller, 'moderate');
  await deleteSubjects(context.db, topicSubject, eq(topics.id, id));
  publishDeletion(context, topicSubject, topic);
}
