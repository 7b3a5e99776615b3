import {
  ADDRESS_PREFIXES,
  buildAudience,
  limitedTo,
  type Audience,
  type AudienceFilter,
  type AudiencePart,
  type LimitedAudience,
  type Placed,
} from '@office/core/audiences';
import type { Permission, SomePeople } from '@office/core/organization';
import {
  and,
  eq,
  not,
  Placeholder,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { invalid } from '../../http/refusal';
import { assertDepartments } from './departments';
import { assertActiveMembers, personOf } from './people';
import { activeColleague } from './policy';
import { departments, members, roles } from './tables';

const PEOPLE_NAMED = 5;

/** One member, or the columns of each member in turn. */
export type AnyMember = Record<keyof Placed, SQLWrapper | string | null>;

export const eachMember: AnyMember = {
  memberId: members.id,
  departmentId: members.departmentId,
  roleId: members.roleId,
};

function prefixOf(part: AudiencePart): SQL {
  return sql.raw(`'${ADDRESS_PREFIXES[part]}'`);
}

/** Whether a member is in the audience that a column holds. */
export function inAudience(audience: Column, { memberId, departmentId, roleId }: AnyMember): SQL {
  const addresses = sql`array[
    ${prefixOf('departmentIds')} || ${departmentId}::text,
    ${prefixOf('roleIds')} || ${roleId}::text,
    ${prefixOf('memberIds')} || ${memberId}::text]`;
  // A prepared statement would put one member's addresses together anew for every row.
  const isNamed = sql`(${audience} && ${memberId instanceof Placeholder ? sql`(select ${addresses})` : addresses})`;
  // Null is everyone. A column that can't be null keeps the bare comparison, which its index serves.
  return audience.notNull
    ? isNamed
    : sql`(case when ${audience} is null then true else ${isNamed} end)`;
}

/** The condition of an `AudienceFilter`. Nothing is addressed to a member without a department. */
export function audienceFilter(
  audience: Column,
  { forMyDepartment }: AudienceFilter,
  { departmentId }: Placed,
): SQL | undefined {
  if (!forMyDepartment) return undefined;
  return sql`${prefixOf('departmentIds')} || ${departmentId}::text = any(${audience})`;
}

/** The active members in an audience, as a condition on `members`. */
export function membersIn(audience: Audience, organization: Pick<Viewer, 'orgId'>): SQL {
  const isColleague = activeColleague(organization);
  if (!audience) return isColleague;
  // Never null, so that its opposite holds for a member without a department.
  return sql`(${isColleague} and (
    (${isAnyOf(members.departmentId, audience.departmentIds)} and ${members.departmentId} is not null)
    or ${isAnyOf(members.roleId, audience.roleIds)} or ${isAnyOf(members.id, audience.memberIds)}))`;
}

/** The members who are in one audience and not in the other. */
export async function peopleOnlyIn(
  { db, caller }: MemberContext,
  audience: Audience,
  other: Audience,
): Promise<SomePeople> {
  const which = and(membersIn(audience, caller), not(membersIn(other, caller)));
  const [count, first] = await Promise.all([
    db.$count(members, which),
    db
      .select({ person: personOf(members.id) })
      .from(members)
      .where(which)
      .orderBy(members.sortName)
      .limit(PEOPLE_NAMED),
  ]);
  return { count, first: first.map(({ person }) => person) };
}

/** The departments, roles or members that a column's audience names, in order of id. */
export function idsIn(audience: Column, part: AudiencePart): SQL<string[]> {
  return subquery(sql`array(
    select substr(address, 3)::uuid from unnest(${audience}) as address
    where starts_with(address, ${prefixOf(part)}) order by 1)`);
}

async function assertRoles(
  { db, caller }: MemberContext,
  ids: string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const known = await db.$count(roles, and(isAnyOf(roles.id, ids), eq(roles.orgId, caller.orgId)));
  if (known < ids.length) throw invalid({ [field]: 'Choose from the roles of your organization.' });
}

/** Refuses, at `field`, an unknown or foreign id. Whoever was named `before` may have left since. */
export async function assertAudience(
  context: MemberContext,
  audience: Audience | undefined,
  field: string,
  before?: Audience,
): Promise<void> {
  if (!audience) return;
  const added = buildAudience((part) =>
    audience[part].filter((id) => !before?.[part].includes(id)),
  );
  await assertDepartments(context, added.departmentIds, field);
  await assertRoles(context, added.roleIds, field);
  await assertActiveMembers(context, added.memberIds, field);
}

const selectGranting = preparedForEach(
  (
    db,
    { orgId, permission }: Slots<{ orgId: string; permission: Permission }>,
    table: typeof roles | typeof departments,
  ) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.orgId, orgId), sql`${permission} = any(${table.permissions})`)),
);

/** Everyone who holds a permission, by role or by department. */
export async function holdersOf(
  { db, caller }: MemberContext,
  permission: Permission,
): Promise<LimitedAudience> {
  const [roleIds, departmentIds] = await Promise.all(
    [roles, departments].map((table) =>
      selectGranting(db, { orgId: caller.orgId, permission }, table).then((rows) =>
        rows.map(({ id }) => id),
      ),
    ),
  );
  return limitedTo({ roleIds, departmentIds });
}

/** Those in an audience who hold a permission. */
export async function holdersIn(
  context: MemberContext,
  audience: Audience,
  permission: Permission,
): Promise<LimitedAudience> {
  const { db, caller } = context;
  const holders = await holdersOf(context, permission);
  if (!audience) return holders;
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .where(and(membersIn(holders, caller), membersIn(audience, caller)));
  return limitedTo({ memberIds: rows.map(({ id }) => id) });
}
