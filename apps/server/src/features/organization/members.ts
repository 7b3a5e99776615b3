import { changedFields, fold, Id, isEmpty, text, type Page } from '@office/core/common';
import type { Member, MemberEdit, MemberQuery } from '@office/core/organization';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found, invalid } from '../../http/refusal';
import { closeStreams, publish } from '../live';
import { assertDepartments } from './departments';
import { activeColleague, requirePermission } from './policy';
import { assertAdministratorRemains } from './roles';
import { members, roles } from './tables';

const memberFields = {
  id: members.id,
  orgId: members.orgId,
  displayName: members.displayName,
  photoId: members.photoId,
  status: members.status,
  title: members.title,
  departmentId: members.departmentId,
  roleId: members.roleId,
  workPhone: members.workPhone,
  timeZone: members.timeZone,
  workingHours: members.workingHours,
};

const byName = keyset('asc', [members.sortName, members.id], z.tuple([text(0, 2000), Id]));

function inDepartment(id: MemberQuery['departmentId']): SQL | undefined {
  if (!id) return undefined;
  return id === 'none' ? isNull(members.departmentId) : eq(members.departmentId, id);
}

export async function listMembers(
  { db, caller }: MemberContext,
  { q, departmentId, cursor, limit }: MemberQuery,
): Promise<Page<Member>> {
  const rows = await db
    .select(memberFields)
    .from(members)
    .where(
      and(
        activeColleague(caller),
        inDepartment(departmentId),
        holdsEveryWord(members.sortName, q),
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ displayName, id }) => [fold(displayName), id]);
}

export function getMember({ db, caller }: MemberContext, id: string): Promise<Member> {
  return db
    .select(memberFields)
    .from(members)
    .where(and(eq(members.id, id), activeColleague(caller)))
    .then(found);
}

export async function editMember(
  context: MemberContext,
  id: string,
  edit: MemberEdit,
): Promise<Member> {
  const { db, caller } = context;
  const member = await getMember(context, id);
  requirePermission(caller, 'manage_org');
  const changes = changedFields(member, edit);
  if (isEmpty(changes)) return member;

  const { roleId, departmentId } = changes;
  if (departmentId) await assertDepartments(context, [departmentId], 'departmentId');
  if (
    roleId &&
    !(await db.$count(roles, and(eq(roles.id, roleId), eq(roles.orgId, caller.orgId))))
  ) {
    throw invalid({ roleId: 'Choose from the roles of your organization.' });
  }
  await db.update(members).set(changes).where(eq(members.id, id));
  await assertAdministratorRemains(context);
  await publish(db, { orgId: caller.orgId }, { kind: 'member', id });
  await closeStreams(db, { memberIds: [id] });
  return { ...member, ...changes };
}
