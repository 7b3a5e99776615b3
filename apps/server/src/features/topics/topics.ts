import { randomUUID } from 'node:crypto';

import { changedFields, fold, isEmpty } from '@office/core/common';
import type { NewTopic, Topic, TopicEdit } from '@office/core/topics';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { forbidden } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { requirePermission } from '../organization';
import { addEntry } from '../threads';
import { getTopic, lockTopic } from './getTopic';
import { topicSubject } from './subject';
import { topics } from './tables';

export async function startTopic(
  context: MemberContext,
  { id = randomUUID(), title, text }: NewTopic,
): Promise<Topic> {
  const { db, now, caller } = context;
  const isNew = await createOnce(db, topics, ['authorId'], {
    id,
    orgId: caller.orgId,
    authorId: caller.memberId,
    title,
    searchText: fold(title),
    createdAt: now,
    lastPostAt: now,
  });
  if (isNew) {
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
  const { title = stored.title, ...moderation } = edit;
  if (!isEmpty(moderation)) requirePermission(caller, 'moderate');
  if (!stored.can.rename) throw forbidden();
  const changes = changedFields(stored, edit);
  if (isEmpty(changes)) return stored;

  await db
    .update(topics)
    .set({ ...changes, searchText: fold(title) })
    .where(eq(topics.id, id));
  publishChange(context, topicSubject, stored);
  return { ...stored, ...changes };
}

export async function deleteTopic(context: MemberContext, id: string): Promise<void> {
  const topic = await lockTopic(context, id);
  requirePermission(context.caller, 'moderate');
  await deleteSubjects(context.db, topicSubject, eq(topics.id, id));
  publishChange(context, topicSubject, topic);
}
