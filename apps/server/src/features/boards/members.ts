import type { Assignee, BoardOutline } from '@office/core/boards';
import type { Page } from '@office/core/common';
import type { Member, MemberQuery, Person } from '@office/core/organization';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonObject } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { listMembers, members, membersIn, personOf } from '../organization';
import { getOutline } from './outline';
import { audienceOf, seesBoard } from './policy';
import { boards } from './tables';

/** Access is worked out as it is read, so that no way of losing it can be missed. */
export function assigneeOf(memberId: SQLWrapper): SQL<Assignee> {
  return jsonObject<Assignee>({
    member: personOf(memberId),
    hasAccess: sql`(select ${seesBoard} is true from ${members} where ${members.id} = ${memberId})`,
  });
}

const selectWithAccess = prepared((db, slots: Slots<Record<'id' | 'memberId', string>>) =>
  db
    .select({ person: personOf(members.id) })
    .from(members)
    .innerJoin(boards, eq(boards.id, slots.id))
    .where(and(eq(members.id, slots.memberId), seesBoard)),
);

/** The member whom a request names at `field`, who must see the board. */
export async function chosenMember(
  { db }: Context,
  { id }: BoardOutline,
  memberId: string,
  field: string,
): Promise<Person> {
  const [chosen] = await selectWithAccess(db, { id, memberId });
  if (!chosen) throw invalid({ [field]: 'Choose someone who can see this board.' });
  return chosen.person;
}

export async function listBoardMembers(
  context: MemberContext,
  id: string,
  query: MemberQuery,
): Promise<Page<Member>> {
  const audience = audienceOf(await getOutline(context, id));
  return listMembers(context, query, membersIn(audience, context.caller));
}
