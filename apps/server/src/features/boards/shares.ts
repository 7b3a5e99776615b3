import { ADDRESS_PREFIXES, limitedTo } from '@office/core/audiences';
import { isShared, type BoardOutline, type BoardShares } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publishChange } from '../live';
import { notify } from '../notices';
import { assertActiveMembers, assertDepartments } from '../organization';
import { getBoard } from './getBoard';
import { chosenMember } from './members';
import { lockBoard } from './outline';
import { assertOwner } from './policy';
import { boardSubject } from './subject';
import { boards } from './tables';

export async function shareBoard(
  context: MemberContext,
  boardId: string,
  shares: BoardShares,
): Promise<Response> {
  const { db, caller } = context;
  const board = await lockBoard(context, boardId);
  assertOwner(board, caller);
  const { departmentIds } = shares;
  const memberIds = (shares.memberIds ?? board.memberIds).filter((id) => id !== board.ownerId);
  if (board.kind === 'personal' && isShared({ departmentIds, memberIds })) {
    throw conflict('personal_board', 'A personal board can’t be shared. Change its kind first.');
  }
  await assertDepartments(context, departmentIds, 'departmentIds');
  await assertActiveMembers(context, memberIds, 'memberIds');

  const audience = limitedTo({ departmentIds, memberIds });
  await db.update(boards).set({ audience }).where(eq(boards.id, boardId));
  publishChange(context, boardSubject, { ...board, ...limitedTo(board, audience) });
  return getBoard(context, boardId);
}

/** A named member who has become the owner is no longer named. */
export async function unnameOwners({ db }: Context, passed: { id: string }[]): Promise<void> {
  const ids = passed.map(({ id }) => id);
  const owner = sql`${ADDRESS_PREFIXES.memberIds} || ${boards.ownerId}::text`;
  await db
    .update(boards)
    .set({ audience: sql`array_remove(${boards.audience}, ${owner})` })
    .where(isAnyOf(boards.id, ids));
}

/** The former owner stays on as a named member. */
export async function handOverBoard(
  context: MemberContext,
  board: BoardOutline,
  ownerId: string,
): Promise<void> {
  const { db } = context;
  const boardId = board.id;
  await chosenMember(context, board, ownerId, 'ownerId');
  const audience = limitedTo(board, { memberIds: [board.ownerId] });
  await db.update(boards).set({ ownerId, audience }).where(eq(boards.id, boardId));
  await unnameOwners(context, [board]);
  await notify(context, [ownerId], {
    kind: 'board_handed_over',
    subjectKind: 'board',
    subjectId: boardId,
  });
}
