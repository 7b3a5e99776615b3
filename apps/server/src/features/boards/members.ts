import type { Assignee, BoardMemberQuery, BoardOutline } from '@office/core/boards';
import type { Page } from '@office/core/common';
import type { Member, Person } from '@office/core/organization';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { preparedForEach, type Slots } from '../../db/prepared';
import { jsonObject } from '../../db/sql';
import type { Caller, Context, MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { listMembers, members, membersIn, personOf } from '../organization';
import { getOutline } from './outline';
import { audienceOf, seesBoard, workersOf, worksOnBoard } from './policy';
import { boards } from './tables';

/** Access is worked out as it is read, so that no way of losing it can be missed. */
export function assigneeOf(memberId: SQLWrapper): SQL<Assignee> {
  return jsonObject<Assignee>({
    member: personOf(memberId),
    hasAccess: sql`(select ${worksOnBoard} is true from ${members} where ${members.id} = ${memberId})`,
  });
}

const selectMember = preparedForEach(
  (db, slots: Slots<Record<'id' | 'memberId', string>>, access: SQL) =>
    db
      .select({ person: personOf(members.id) })
      .from(members)
      .innerJoin(boards, eq(boards.id, slots.id))
      .where(and(eq(members.id, slots.memberId), access)),
);

export async function findWorker(
  { db }: Context,
  { id }: BoardOutline,
  memberId: string,
): Promise<Person | undefined> {
  return (await selectMember(db, { id, memberId }, worksOnBoard)).at(0)?.person;
}

export async function assertSeesBoard(
  { db }: Context,
  { id }: BoardOutline,
  memberId: string,
  field: string,
): Promise<void> {
  const [member] = await selectMember(db, { id, memberId }, seesBoard);
  if (!member) throw invalid({ [field]: 'Choose someone who can see this board.' });
}

/** The owner that a request gives a task. Someone who only views the board can own none. */
export async function chosenAssignee(
  context: Context,
  board: BoardOutline,
  id: string | null | undefined,
): Promise<Assignee | null> {
  if (!id) return null;
  const member = await findWorker(context, board, id);
  if (!member) throw invalid({ assigneeId: 'Choose someone who works on this board.' });
  return { member, hasAccess: true };
}

/** Nobody gave a task that has no owner, or that the caller takes for themselves. */
export function assignerFor(assigneeId: string | null, { memberId }: Caller): string | null {
  return assigneeId && assigneeId !== memberId ? memberId : null;
}

export async function listBoardMembers(
  context: MemberContext,
  id: string,
  { working, ...query }: BoardMemberQuery,
): Promise<Page<Member>> {
  const audience = (working ? workersOf : audienceOf)(await getOutline(context, id));
  return listMembers(context, query, membersIn(audience, context.caller));
}
