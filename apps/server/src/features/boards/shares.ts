import { isShared, type BoardOutline, type BoardShares } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { notify } from '../notices';
import { assertActiveMembers, assertDepartments } from '../organization';
import { getBoard } from './getBoard';
import { chosenMember } from './members';
import { publishBoard } from './notices';
import { lockBoard } from './outline';
import { assertOwner } from './policy';
import { boardMembers, boards, boardShares } from './tables';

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

  await db.delete(boardShares).where(eq(boardShares.boardId, boardId));
  await db.delete(boardMembers).where(eq(boardMembers.boardId, boardId));
  if (departmentIds.length > 0) {
    await db
      .insert(boardShares)
      .values(departmentIds.map((departmentId) => ({ boardId, departmentId })));
  }
  if (memberIds.length > 0) {
    await db.insert(boardMembers).values(memberIds.map((memberId) => ({ boardId, memberId })));
  }
  publishBoard(context, {
    ...board,
    departmentIds: [...board.departmentIds, ...departmentIds],
    memberIds: [...board.memberIds, ...memberIds],
  });
  return getBoard(context, boardId);
}

/** A named member who has become the owner is no longer named. */
export async function unnameOwners({ db }: Context, passed: { id: string }[]): Promise<void> {
  const ids = passed.map(({ id }) => id);
  await db.delete(boardMembers).where(sql`(${boardMembers.boardId}, ${boardMembers.memberId}) in (
    select ${boards.id}, ${boards.ownerId} from ${boards} where ${isAnyOf(boards.id, ids)})`);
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
  await db.update(boards).set({ ownerId }).where(eq(boards.id, boardId));
  await unnameOwners(context, [board]);
  await db.insert(boardMembers).values({ boardId, memberId: board.ownerId });
  await notify(context, [ownerId], {
    kind: 'board_handed_over',
    subjectKind: 'board',
    subjectId: boardId,
  });
}
