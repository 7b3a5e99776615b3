import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { fold, isEmpty, namesakeIn, type Page } from '@office/core/common';
import { Permission, type NewRole, type Role, type RoleEdit } from '@office/core/organization';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { conflict, conflictAt, found, invalid } from '../../http/refusal';
import { createOnce, freshChanges, nextVersion } from '../../http/writes';
import { closeStreams, publish } from '../live';
import { dropFromAudiences, type Subject } from '../subjects';
import { requireAdministrator } from './administrators';
import { logChanges, recordsOfEdit } from './changeLog';
import { isActive, requirePermission } from './policy';
import { recountRoles } from './recountRoles';
import { members, roles } from './tables';

type RoleName = Pick<Role, 'id' | 'name'>;

const JOINER_ROLE = { name: 'Member', permissions: [], forJoiners: true };

// An invite code alone must never make an administrator.
const isForJoiners = sql<boolean>`(${roles.forJoiners} and 'manage_org' <> all(${roles.permissions}))`;

const roleFields = {
  id: roles.id,
  name: roles.name,
  permissions: roles.permissions,
  forJoiners: isForJoiners,
  memberCount: roles.memberCount,
  version: roles.version,
};

/** Returns the id of the Administrator role. */
export async function createStartingRoles(db: Db, orgId: string): Promise<string> {
  const id = randomUUID();
  const starting: NewRole[] = [
    { id, name: 'Administrator', permissions: Permission.options },
    { name: 'Team lead', permissions: ['create_board'] },
    { name: 'Organizer', permissions: ['organize_activity'] },
    { name: 'Editor', permissions: ['publish_article'] },
    JOINER_ROLE,
  ];
  await db.insert(roles).values(starting.map((role) => ({ ...role, orgId })));
  return id;
}

/** When the organization no longer has one, joiners get a new role that allows nothing. */
export async function roleForJoiners(db: Db, orgId: string): Promise<RoleName> {
  const isOurs = eq(roles.orgId, orgId);
  const existing = await db
    .select({ id: roles.id, name: roles.name, forJoiners: isForJoiners })
    .from(roles)
    .where(isOurs);
  const marked = existing.find(({ forJoiners }) => forJoiners);
  if (marked) return marked;

  const taken = new Set(existing.map(({ name }) => fold(name)));
  let { name } = JOINER_ROLE;
  for (let number = 2; taken.has(fold(name)); number += 1) name = `${JOINER_ROLE.name} ${number}`;
  const role = { ...JOINER_ROLE, id: randomUUID(), orgId, name };
  await db.update(roles).set({ forJoiners: false }).where(isOurs);
  await db.insert(roles).values(role);
  return role;
}

function selectRole({ db, caller }: MemberContext, id: string): Promise<Role[]> {
  return db
    .select(roleFields)
    .from(roles)
    .where(and(eq(roles.id, id), eq(roles.orgId, caller.orgId)));
}

/** The role that `field` of a request names. */
export async function chosenRole(context: MemberContext, id: string, field: string): Promise<Role> {
  const [role] = await selectRole(context, id);
  if (!role) throw invalid({ [field]: 'Choose from the roles of your organization.' });
  return role;
}

async function assertNameFree(
  { db, caller }: MemberContext,
  { id, name }: RoleName,
): Promise<void> {
  const others = await db
    .select({ name: roles.name })
    .from(roles)
    .where(and(eq(roles.orgId, caller.orgId), ne(roles.id, id)));
  if (namesakeIn(others, name)) {
    throw conflictAt('name', 'name_taken', 'Another role has this name. Choose a different one.');
  }
}

const selectRoles = prepared((db, { orgId }: Slots<{ orgId: string }>) =>
  db.select(roleFields).from(roles).where(eq(roles.orgId, orgId)).orderBy(roles.name),
);

export function listRoles({ db, caller }: MemberContext): Promise<Page<Role>> {
  return selectRoles(db, caller).then(wholePage);
}

export async function createRole(
  context: MemberContext,
  { id = randomUUID(), name, permissions }: NewRole,
): Promise<Role> {
  const { db, caller } = context;
  const { orgId, memberId: creatorId } = caller;
  requirePermission(caller, 'manage_org');

  const role = { id, orgId, name, permissions, creatorId };
  if (await createOnce(db, roles, ['creatorId'], role)) {
    await assertNameFree(context, role);
    const granted = recordsOfEdit('role', { name, permissions: [] }, role);
    await logChanges(context, { kind: 'role_created', name }, ...granted);
    publish(context, EVERYONE, { kind: 'role', id });
  }
  return found(await selectRole(context, id));
}

export async function editRole(context: MemberContext, id: string, edit: RoleEdit): Promise<Role> {
  const { db, caller } = context;
  const stored = found(await selectRole(context, id));
  requirePermission(caller, 'manage_org');
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const role = { ...stored, ...changes };
  if (changes.name) await assertNameFree(context, role);
  await db
    .update(roles)
    .set({ ...changes, version: stored.version + 1 })
    .where(eq(roles.id, id));
  await requireAdministrator(context);
  await logChanges(context, ...recordsOfEdit('role', stored, role));
  publish(context, EVERYONE, { kind: 'role', id });
  if (changes.permissions) closeStreams(db, { roleIds: [id] });
  return found(await selectRole(context, id));
}

/** Where a deleted role's members go. Null when it has none. */
async function replacementFor(
  context: MemberContext,
  role: Role,
  chosenId: string | undefined,
): Promise<RoleName | null> {
  const { db, caller } = context;
  const chosen = chosenId ? await chosenRole(context, chosenId, 'replacementId') : undefined;
  if ((await db.$count(members, and(eq(members.roleId, role.id), isActive))) === 0) return null;
  const replacement = chosen ?? (await roleForJoiners(db, caller.orgId));
  if (replacement.id === role.id) {
    throw conflict('role_in_use', 'This role still has members. Choose another role for them.');
  }
  return replacement;
}

export async function deleteRole(
  context: MemberContext,
  subjects: Subject[],
  id: string,
  replacementId?: string,
): Promise<void> {
  const { db, caller } = context;
  const role = found(await selectRole(context, id));
  requirePermission(caller, 'manage_org');
  const replacement = await replacementFor(context, role, replacementId);

  // Without a replacement only removed members are left, and reinstating gives those a new role.
  await db
    .update(members)
    .set({ roleId: replacement?.id ?? caller.roleId, version: nextVersion(members) })
    .where(eq(members.roleId, id));
  await db.delete(roles).where(eq(roles.id, id));
  await recountRoles(db, caller.orgId);
  await dropFromAudiences(db, subjects, 'roleIds', id);
  for (const subject of subjects) await subject.afterPlacementChange?.(context);
  await requireAdministrator(context);
  await logChanges(context, {
    kind: replacement ? 'role_replaced' : 'role_deleted',
    name: role.name,
    to: replacement?.name,
  });
  publish(context, EVERYONE, { kind: 'role', id });
  closeStreams(db, { roleIds: [id] });
}
