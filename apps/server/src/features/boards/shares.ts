import { ADDRESS_PREFIXES, limitedTo } from '@office/core/audiences';
import {
  isShared,
  type BoardOutline,
  type BoardShares,
  type SharedWith,
} from '@office/core/boards';
import { isEmpty } from '@office/core/common';
import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import type { JsonText } from '../../http/jsonReply';
import { conflict } from '../../http/refusal';
import { freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { notify } from '../notices';
import { assertActiveMembers, assertAudience, assertDepartments } from '../organization';
import { getBoard } from './getBoard';
import { assertSeesBoard } from './members';
import { lockBoard } from './outline';
import { assertOwner } from './policy';
import { boardSubject } from './subject';
import { boards } from './tables';

/** A list that a request leaves out stays as it is, and the owner is never named. */
function withShares(stored: SharedWith, given: Partial<SharedWith>, ownerId: string): SharedWith {
  const { departmentIds = stored.departmentIds, memberIds = stored.memberIds } = given;
  return { departmentIds, memberIds: memberIds.filter((id) => id !== ownerId) };
}

export async function shareBoard(
  context: MemberContext,
  boardId: string,
  { version, ...shares }: BoardShares,
): Promise<JsonText> {
  const { db, caller } = context;
  const board = await lockBoard(context, boardId);
  assertOwner(board, caller);
  const workers = withShares(board, shares, board.ownerId);
  const viewers = withShares(board.viewers, shares.viewers ?? {}, board.ownerId);
  const changes = freshChanges(board, { ...workers, viewers, version });
  if (isEmpty(changes)) return getBoard(context, boardId);

  const shared = { ...board, ...changes };
  if (board.kind === 'personal' && isShared(shared)) {
    throw conflict('personal_board', 'A personal board can’t be shared. Change its kind first.');
  }
  await assertDepartments(context, workers.departmentIds, 'departmentIds');
  await assertActiveMembers(context, workers.memberIds, 'memberIds');
  await assertAudience(context, limitedTo(viewers), 'viewers');

  await db
    .update(boards)
    .set({ audience: limitedTo(workers), viewers: limitedTo(viewers), version: board.version + 1 })
    .where(eq(boards.id, boardId));
  publishChange(context, boardSubject, board, shared);
  return getBoard(context, boardId);
}

/** A named member who has become the owner is no longer named. */
export async function unnameOwners({ db }: Context, passed: { id: string }[]): Promise<void> {
  const ids = passed.map(({ id }) => id);
  const owner = sql`${ADDRESS_PREFIXES.memberIds} || ${boards.ownerId}::text`;
  await db
    .update(boards)
    .set({
      audience: sql`array_remove(${boards.audience}, ${owner})`,
      viewers: sql`array_remove(${boards.viewers}, ${owner})`,
    })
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
  await assertSeesBoard(context, board, ownerId, 'ownerId');
  const audience = limitedTo(board, { memberIds: [board.ownerId] });
  await db.update(boards).set({ ownerId, audience }).where(eq(boards.id, boardId));
  await unnameOwners(context, [board]);
  await notify(context, [ownerId], {
    kind: 'board_handed_over',
    subjectKind: 'board',
    subjectId: boardId,
  });
}
