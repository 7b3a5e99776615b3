import type { NoticeKind } from '@office/core/notices';
import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { notify } from '../notices';
import { assertActiveMembers } from '../organization';
import { scheduleParticipants as participants } from './tables';

export function tell(
  context: MemberContext,
  memberIds: string[],
  kind: NoticeKind,
  itemId: string,
): Promise<void> {
  return notify(context, memberIds, { kind, subjectKind: 'scheduleItem', subjectId: itemId });
}

/** Those who stay keep their answers. The owner is never a participant of their own item. */
export async function replaceParticipants(
  context: MemberContext,
  itemId: string,
  before: string[],
  after: string[],
): Promise<void> {
  const { db, caller } = context;
  const added = after.filter((id) => id !== caller.memberId && !before.includes(id));
  const dropped = before.filter((id) => !after.includes(id));

  if (added.length > 0) {
    await assertActiveMembers(context, added, 'participantIds');
    await db.insert(participants).values(added.map((memberId) => ({ itemId, memberId })));
    await tell(context, added, 'meeting_added', itemId);
  }
  if (dropped.length > 0) {
    await db
      .delete(participants)
      .where(and(eq(participants.itemId, itemId), isAnyOf(participants.memberId, dropped)));
  }
}
