import type { Handover } from '@office/core/offboarding';

import type { MemberContext } from '../../http/context';
import {
  assertActiveMembers,
  endMembership,
  getMember,
  notifyAdministrators,
  requireAdministrator,
  requirePermission,
} from '../organization';
import { countHandover, handOver } from './handover';

async function assertRemovable(context: MemberContext, memberId: string): Promise<void> {
  await getMember(context, memberId);
  requirePermission(context.caller, 'manage_org');
}

/** Without a successor, the longest-standing administrator takes over. */
export async function letGo(
  context: MemberContext,
  memberId: string,
  successorId?: string,
): Promise<void> {
  await endMembership(context, memberId);
  const administrator = await requireAdministrator(context);
  if (successorId) await assertActiveMembers(context, [successorId], 'successorId');
  await handOver(context, memberId, successorId ?? administrator.id);
  if (memberId === context.caller.memberId) await notifyAdministrators(context, 'member_left');
}

export async function previewRemoval(context: MemberContext, memberId: string): Promise<Handover> {
  await assertRemovable(context, memberId);
  return countHandover(context, memberId);
}

export async function removeMember(
  context: MemberContext,
  memberId: string,
  successorId?: string,
): Promise<void> {
  await assertRemovable(context, memberId);
  const removerId = context.caller.memberId;
  await letGo(context, memberId, successorId ?? (removerId === memberId ? undefined : removerId));
}
