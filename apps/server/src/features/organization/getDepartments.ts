import type { Department, DepartmentList } from '@office/core/organization';
import { and, eq, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { prepared, type Bound, type Slots } from '../../db/prepared';
import { countOf, isAnyOf, jsonObject, jsonRows, noTable, onlyRow, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { JsonText } from '../../http/jsonReply';
import { found } from '../../http/refusal';
import { personOf } from './people';
import { activeColleague } from './policy';
import { departments, members } from './tables';

export function departmentNameOf(id: SQLWrapper): SQL<string | null> {
  const named = alias(departments, 'named_department');
  return subquery(
    sql`select ${named.name} from ${departments} as ${named} where ${named.id} = ${id}`,
  );
}

function departmentRows(viewer: Bound<Viewer>, which?: SQL): SQL<Department[]> {
  const { id, parentId, name, headId, sortOrder, permissions, version } = departments;
  return jsonRows<Department>(
    {
      ...{ id, parentId, name, headId, sortOrder, permissions, version },
      head: personOf(headId),
      memberCount: countOf(members, and(activeColleague(viewer), eq(members.departmentId, id))),
    },
    sql`from ${departments} where ${and(eq(departments.orgId, viewer.orgId), which)}
      order by ${sortOrder}, ${id}`,
  );
}

const selectList = prepared((db, viewer: Slots<Viewer>) => {
  const list = jsonObject<DepartmentList>({
    items: departmentRows(viewer),
    nextCursor: sql`null`,
    unplacedCount: countOf(members, and(activeColleague(viewer), isNull(members.departmentId))),
  });
  return db.select({ json: sql<string>`${list}::text` }).from(noTable);
});

export async function listDepartments({ db, caller }: MemberContext): Promise<JsonText> {
  return new JsonText(onlyRow(await selectList(db, caller)).json);
}

export async function getDepartments(
  { db, caller }: MemberContext,
  which?: SQL,
): Promise<Department[]> {
  return onlyRow(await db.select({ rows: departmentRows(caller, which) }).from(noTable)).rows;
}

export async function getDepartment(context: MemberContext, id: string): Promise<Department> {
  return found(await getDepartments(context, eq(departments.id, id)));
}

/** The other departments under the same parent, in their order. */
export function siblingsOf(
  { db, caller }: MemberContext,
  { id, parentId }: Pick<Department, 'id' | 'parentId'>,
): Promise<Pick<Department, 'id' | 'name'>[]> {
  const hasParent = parentId ? eq(departments.parentId, parentId) : isNull(departments.parentId);
  return db
    .select({ id: departments.id, name: departments.name })
    .from(departments)
    .where(and(eq(departments.orgId, caller.orgId), hasParent, ne(departments.id, id)))
    .orderBy(departments.sortOrder, departments.id);
}

/** An array of the ids of a department and of all that are under it. */
export function subtreeIds(id: string): SQL {
  return sql`array(
    with recursive subtree (id) as (
      select ${id}::uuid
      union all
      select ${departments.id} from ${departments} join subtree on ${departments.parentId} = subtree.id)
    select id from subtree)`;
}

/** The part of the tree that decides whether a department may sit under a parent. */
export function branchesAround(
  context: MemberContext,
  id: string,
  parentId: string,
): Promise<Department[]> {
  const pathIds = sql`array(
    with recursive path (id, parent_id) as (
      select id, parent_id from ${departments} where ${isAnyOf(departments.id, [id, parentId])}
      union
      select ${departments.id}, ${departments.parentId}
      from ${departments} join path on ${departments.id} = path.parent_id)
    select id from path)`;
  return getDepartments(context, sql`${departments.id} = any(${pathIds} || ${subtreeIds(id)})`);
}
