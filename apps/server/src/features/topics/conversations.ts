import { limitedTo } from '@office/core/audiences';
import type { ConversationPeople, Topic } from '@office/core/topics';
import { and, eq } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { assertActiveMembers } from '../organization';
import { getTopic } from './getTopic';
import { addFollowers } from './readers';
import { topics } from './tables';

const STORED_TITLE = 'Conversation';

/** The same people always get the same topic, also when two of them ask at once. */
export async function openConversation(
  context: MemberContext,
  { memberIds }: ConversationPeople,
): Promise<Topic> {
  const { db, now, caller } = context;
  const audience = limitedTo({ memberIds: [...memberIds, caller.memberId] });
  if (audience.memberIds.length < 2) {
    throw invalid({ memberIds: 'Choose someone besides yourself.' });
  }
  await assertActiveMembers(context, memberIds, 'memberIds');

  await db
    .insert(topics)
    .values({
      orgId: caller.orgId,
      authorId: caller.memberId,
      audience,
      conversation: true,
      title: STORED_TITLE,
      searchText: '',
      createdAt: now,
      lastPostAt: now,
    })
    .onConflictDoNothing();
  const { id } = await db
    .select({ id: topics.id })
    .from(topics)
    .where(and(topics.conversation, eq(topics.audience, audience)))
    .then(onlyRow);
  await addFollowers(context, id, audience);
  return getTopic(context, id);
}
