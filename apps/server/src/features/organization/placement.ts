import { EVERYONE } from '@office/core/audiences';
import { changedFields, isEmpty } from '@office/core/common';
import type { Assignment, Member, MemberDetail, MemberEdit } from '@office/core/organization';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { freshChanges, nextVersion } from '../../http/writes';
import { closeStreams, publishEach } from '../live';
import type { Subject } from '../subjects';
import { requireAdministrator } from './administrators';
import { logChanges, type NewLogRecord } from './changeLog';
import { assertDepartments } from './departments';
import { getMember, placementFields } from './members';
import { assertActiveMembers } from './people';
import { requirePermission } from './policy';
import { correctProfile } from './profile';
import { recountRoles } from './recountRoles';
import { chosenRole } from './roles';
import { members } from './tables';

type Placement = Pick<Member, keyof typeof placementFields>;
type Move = NewLogRecord & { memberId: string };

function movesBetween(before: Placement, after: Placement = before): Move[] {
  const { id: memberId } = before;
  const moves: Move[] = [];
  if (before.roleId !== after.roleId) {
    moves.push({ kind: 'role_assigned', memberId, from: before.roleName, to: after.roleName });
  }
  if (before.departmentId !== after.departmentId) {
    moves.push({
      kind: 'department_assigned',
      memberId,
      from: before.departmentName,
      to: after.departmentName,
    });
  }
  return moves;
}

export async function assignMembers(
  context: MemberContext,
  subjects: Subject[],
  { memberIds, roleId, departmentId }: Assignment,
): Promise<void> {
  const { db, caller } = context;
  requirePermission(caller, 'manage_org');
  await assertActiveMembers(context, memberIds, 'memberIds');
  if (roleId) await chosenRole(context, roleId, 'roleId');
  if (departmentId) await assertDepartments(context, [departmentId], 'departmentId');
  if (roleId === undefined && departmentId === undefined) return;

  if (departmentId !== undefined) {
    for (const subject of subjects) await subject.beforeDepartmentChange?.(db, memberIds);
  }
  const chosen = await db
    .select(placementFields)
    .from(members)
    .where(isAnyOf(members.id, memberIds));
  const moving = chosen.filter(
    (before) => !isEmpty(changedFields(before, { roleId, departmentId })),
  );
  const movedIds = moving.map(({ id }) => id);
  if (movedIds.length === 0) return;
  const updated = await db
    .update(members)
    .set({ roleId, departmentId, version: nextVersion(members) })
    .where(isAnyOf(members.id, movedIds))
    .returning(placementFields);
  const after = new Map(updated.map((placement) => [placement.id, placement]));
  const moves = moving.flatMap((before) => movesBetween(before, after.get(before.id)));

  if (roleId) await recountRoles(db, caller.orgId);
  await requireAdministrator(context);
  for (const subject of subjects) await subject.afterPlacementChange?.(context);
  await logChanges(context, ...moves);
  publishEach(
    context,
    movedIds.map((id) => ({ audience: EVERYONE, change: { kind: 'member', id } })),
  );
  closeStreams(db, { memberIds: movedIds });
}

export async function editMember(
  context: MemberContext,
  subjects: Subject[],
  id: string,
  edit: MemberEdit,
): Promise<MemberDetail> {
  const member = await getMember(context, id);
  requirePermission(context.caller, 'manage_org');
  const { roleId, departmentId, ...corrections } = freshChanges(member, edit);
  await assignMembers(context, subjects, { roleId, departmentId, memberIds: [member.id] });
  if (!isEmpty(corrections)) await correctProfile(context, member.id, corrections);
  return getMember(context, id);
}
