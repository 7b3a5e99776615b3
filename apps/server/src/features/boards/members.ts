import type { Assignee, BoardOutline } from '@office/core/boards';
import type { Page } from '@office/core/common';
import type { Member, MemberQuery, Person } from '@office/core/organization';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonObject } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { inAudience, listMembers, members, personOf } from '../organization';
import { audienceOf } from './notices';
import { getOutline } from './outline';
import { seesBoard } from './policy';
import { boards } from './tables';

/** Access is worked out as it is read, so that no way of losing it can be missed. */
export function assigneeOf(memberId: SQLWrapper): SQL<Assignee> {
  return jsonObject<Assignee>({
    member: personOf(memberId),
    hasAccess: sql`(select ${seesBoard(boards)} is true from ${members} where ${members.id} = ${memberId})`,
  });
}

const selectWithAccess = prepared(
  (db, slots: Slots<Record<'id' | 'ownerId' | 'memberId', string>>) =>
    db
      .select({ person: personOf(members.id) })
      .from(members)
      .where(and(eq(members.id, slots.memberId), seesBoard(slots))),
);

/** The member whom a request names at `field`, who must see the board. */
export async function chosenMember(
  { db }: Context,
  { id, ownerId }: BoardOutline,
  memberId: string,
  field: string,
): Promise<Person> {
  const [chosen] = await selectWithAccess(db, { id, ownerId, memberId });
  if (!chosen) throw invalid({ [field]: 'Choose someone who can see this board.' });
  return chosen.person;
}

export async function listBoardMembers(
  context: MemberContext,
  id: string,
  query: MemberQuery,
): Promise<Page<Member>> {
  return listMembers(context, query, inAudience(audienceOf(await getOutline(context, id))));
}
