import { fold, Id, searchWords, text, titledSearchForm, type Page } from '@office/core/common';
import type { Member, MemberDetail, MemberQuery, Profile } from '@office/core/organization';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, type Slots } from '../../db/prepared';
import { holdsEveryWord, isAnyOf, patternOf, subquery } from '../../db/sql';
import type { Caller, MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { accounts } from '../auth';
import { matching } from '../matching';
import { departmentNameOf, subtreeIds } from './getDepartments';
import { pinyinOf } from './pinyin';
import { abilitiesOn, activeColleague, holds } from './policy';
import { memberSearch, searchedNames } from './search';
import { departments, members, roles } from './tables';

export const placementFields = {
  id: members.id,
  departmentId: members.departmentId,
  departmentName: departmentNameOf(members.departmentId),
  roleId: members.roleId,
  roleName: subquery<string>(
    sql`select ${roles.name} from ${roles} where ${roles.id} = ${members.roleId}`,
  ),
};

const memberFields = {
  ...placementFields,
  orgId: members.orgId,
  displayName: members.displayName,
  photoId: members.photoId,
  status: members.status,
  secondName: members.secondName,
  title: members.title,
  office: members.office,
  workPhone: members.workPhone,
  timeZone: members.timeZone,
  workingHours: members.workingHours,
  version: members.version,
  email: subquery<string>(
    sql`select ${accounts.email} from ${accounts} where ${accounts.id} = ${members.userId}`,
  ),
};

export const byName = keyset('asc', [members.sortName, members.id], z.tuple([text(0, 2000), Id]));

const selectMember = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...memberFields,
      fromRole: roles.permissions,
      fromDepartment: departments.permissions,
    })
    .from(members)
    .innerJoin(roles, eq(roles.id, members.roleId))
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(and(eq(members.id, slots.id), activeColleague(slots))),
);

type Searched = Pick<Profile, 'displayName'> & Partial<Profile>;

/** The columns that follow from a member's profile. */
export function foldedNames(profile: Searched): { sortName: string; searchText: string } {
  const { displayName, secondName, title, office } = profile;
  const names = [displayName, secondName].join(' ');
  return {
    sortName: fold(displayName).trim(),
    searchText: titledSearchForm([names, ...pinyinOf(names)].join(' '), title, office),
  };
}

export function nameKey({ displayName, id }: Pick<Member, 'displayName' | 'id'>): string[] {
  return [foldedNames({ displayName }).sortName, id];
}

function shownTo(caller: Caller, { email, ...member }: Member): Member {
  return holds(caller, 'manage_org') ? { ...member, email } : member;
}

function inDepartment({ departmentId: id, nested }: MemberQuery): SQL | undefined {
  if (!id) return undefined;
  if (id === 'none') return isNull(members.departmentId);
  if (!nested) return eq(members.departmentId, id);
  return sql`${members.departmentId} = any(${subtreeIds(id)})`;
}

const matchingMembers = matching(memberSearch);

/** Each word may be in the member's names, title or office, or in their department's name. */
async function matches(context: MemberContext, query: string): Promise<SQL | undefined> {
  const patterns = sql.param(searchWords(query).map(patternOf));
  const named = await context.db
    .select({ id: departments.id, searchText: departments.searchText })
    .from(departments)
    .where(
      sql`${departments.orgId} = ${context.caller.orgId} and ${departments.searchText} like any(${patterns})`,
    );
  const inDepartmentName = (word: string): SQL | undefined => {
    const ids = named.filter(({ searchText }) => searchText.includes(word)).map(({ id }) => id);
    return ids.length > 0 ? isAnyOf(members.departmentId, ids) : undefined;
  };
  return and(...(await matchingMembers(context, query, inDepartmentName)));
}

/** Every list and picker of colleagues. `among` narrows it with a condition on `members`. */
export async function listMembers(
  context: MemberContext,
  query: MemberQuery,
  among?: SQL,
): Promise<Page<Member>> {
  const { db, caller } = context;
  const { id: ids, roleId, q, cursor, limit } = query;
  const rows = await db
    .select(memberFields)
    .from(members)
    .where(
      and(
        activeColleague(caller),
        among,
        ids && isAnyOf(members.id, ids),
        roleId ? eq(members.roleId, roleId) : undefined,
        inDepartment(query),
        q ? await matches(context, q) : undefined,
        query.namesOnly ? holdsEveryWord(searchedNames, q) : undefined,
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(
    rows.map((member) => shownTo(caller, member)),
    limit,
    nameKey,
  );
}

export async function getMember({ db, caller }: MemberContext, id: string): Promise<MemberDetail> {
  const { fromRole, fromDepartment, ...member } = found(await selectMember(db, { ...caller, id }));
  const can = abilitiesOn(id, caller);
  const grants = { role: fromRole, department: fromDepartment ?? [] };
  return {
    ...shownTo(caller, member),
    grants: can.manage || can.editProfile ? grants : undefined,
    can,
  };
}
