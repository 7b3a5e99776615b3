import { changedFields, isEmpty } from '@office/core/common';
import type { MemberDetail, ProfileEdit } from '@office/core/organization';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publish } from '../live';
import { foldedNames, getMember } from './members';
import { members } from './tables';

async function lockProfile(context: MemberContext): Promise<MemberDetail> {
  const { memberId } = context.caller;
  await context.db
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, memberId))
    .for('no key update');
  return getMember(context, memberId);
}

export async function editProfile(
  context: MemberContext,
  edit: ProfileEdit,
): Promise<MemberDetail> {
  const { db } = context;
  const stored = await lockProfile(context);
  const changes = changedFields(stored, edit);
  if (isEmpty(changes)) return stored;

  const member = { ...stored, ...changes };
  const { id, orgId, displayName, title } = member;
  await db
    .update(members)
    .set({ ...changes, ...foldedNames(displayName, title) })
    .where(eq(members.id, id));
  await publish(db, { orgId }, { kind: 'member', id });
  return member;
}
