import { FORMER_MEMBER, type Person } from '@office/core/organization';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isAnyOf, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { activeColleague } from './policy';
import { members } from './tables';

const named = alias(members, 'named_member');

/** A member's name where `isKnown` holds, and otherwise what stands for anyone who has gone. */
export function nameIf(isKnown: SQL, name: SQLWrapper): SQL<string> {
  return sql`case when ${isKnown} then ${name} else ${sql.raw(`'${FORMER_MEMBER}'`)} end`;
}

const isStillHere = sql`${named.status} = 'active'`;

function selectPerson<T>(memberId: SQLWrapper, isKnown: SQL): SQL<T> {
  const person = jsonObject<Person>({
    id: named.id,
    displayName: nameIf(isKnown, named.displayName),
    photoId: sql`case when ${isStillHere} then ${named.photoId} end`,
    status: named.status,
  });
  return subquery(
    sql`select ${person} from ${members} as ${named} where ${named.id} = ${memberId}`,
  );
}

/** The one way that replies name a member, so that a removed member's name never leaves. */
export function personOf<T extends Person | null = Person>(memberId: SQLWrapper): SQL<NoInfer<T>> {
  return selectPerson(memberId, isStillHere);
}

/** For the change log, in which a former member keeps their name until their account is deleted. */
export function loggedPersonOf<T extends Person | null = Person>(
  memberId: SQLWrapper,
): SQL<NoInfer<T>> {
  return selectPerson(memberId, sql`${named.userId} is not null`);
}

export function peopleOf(memberIds: SQLWrapper): SQL<Person[]> {
  const id = sql`listed_id`;
  return subquery(sql`select ${jsonList(personOf(id), id)} from unnest(${memberIds}) as ${id}`);
}

/** A select of the ids of the members who meet a condition, as `notify` takes its recipients. */
export function membersWhere(which: SQL | undefined): SQL {
  return sql`(select ${members.id} from ${members} where ${which})`;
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
