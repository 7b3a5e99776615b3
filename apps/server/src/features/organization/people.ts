import type { Person } from '@office/core/organization';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isAnyOf, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { activeColleague } from './policy';
import { members } from './tables';

const named = alias(members, 'named_member');
const person = jsonObject<Person>({
  id: named.id,
  displayName: sql`case ${named.status} when 'active' then ${named.displayName} else 'Former member' end`,
  photoId: sql`case ${named.status} when 'active' then ${named.photoId} end`,
  status: named.status,
});

/** The one way that replies name a member, so that a removed member's name never leaves. */
export function personOf<T extends Person | null = Person>(memberId: SQLWrapper): SQL<NoInfer<T>> {
  return subquery(
    sql`select ${person} from ${members} as ${named} where ${named.id} = ${memberId}`,
  );
}

export function peopleOf(memberIds: SQLWrapper): SQL<Person[]> {
  const id = sql`listed_id`;
  return subquery(sql`select ${jsonList(personOf(id), id)} from unnest(${memberIds}) as ${id}`);
}

/** Refuses, at `field`, any id that is not an active colleague's. */
export async function assertActiveMembers(
  { db, caller }: MemberContext,
  ids: string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const active = await db.$count(members, and(isAnyOf(members.id, ids), activeColleague(caller)));
  if (active < new Set(ids).size) {
    throw invalid({ [field]: 'Choose from the current members of your organization.' });
  }
}
