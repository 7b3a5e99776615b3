import { randomUUID } from 'node:crypto';

import { limitedTo } from '@office/core/audiences';
import {
  FIRST_COLUMNS,
  isShared,
  type BoardEdit,
  type BoardKind,
  type BoardOutline,
  type NewBoard,
  type NewColumn,
} from '@office/core/boards';
import { isEmpty, searchForm } from '@office/core/common';
import { eq } from 'drizzle-orm';

import type { Caller, MemberContext } from '../../http/context';
import type { JsonText } from '../../http/jsonReply';
import { conflictAt } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { getBoard } from './getBoard';
import { lockBoard } from './outline';
import { assertInUse, assertMayOwn, assertOwner } from './policy';
import { handOverBoard } from './shares';
import { boardSubject } from './subject';
import { boardColumns, boards } from './tables';

/** Stores a board of the caller's. Gives false if an earlier try of the request already did. */
export async function insertBoard(
  context: MemberContext,
  { id, name, kind }: Required<NewBoard>,
  columns: NewColumn[],
): Promise<boolean> {
  const { db, now, caller } = context;
  const { orgId, memberId: ownerId } = caller;
  assertMayOwn(kind, caller);

  const row = { id, orgId, ownerId, name, sortName: searchForm(name), kind, createdAt: now };
  if (!(await createOnce(db, boards, ['ownerId'], row))) return false;
  await db
    .insert(boardColumns)
    .values(columns.map((column, position) => ({ ...column, boardId: id, position })));
  publishChange(context, boardSubject, { id, ownerId, ...limitedTo(), viewers: limitedTo() });
  return true;
}

export async function createBoard(
  context: MemberContext,
  { id = randomUUID(), ...fields }: NewBoard,
): Promise<JsonText> {
  await insertBoard(context, { id, ...fields }, FIRST_COLUMNS);
  return getBoard(context, id);
}

function assertKindChange(board: BoardOutline, kind: BoardKind, caller: Caller): void {
  if (board.kind === 'personal') assertMayOwn(kind, caller);
  if (kind === 'personal' && isShared(board)) {
    throw conflictAt(
      'kind',
      'personal_board',
      'Stop sharing this board before you make it personal.',
    );
  }
}

export async function editBoard(
  context: MemberContext,
  id: string,
  edit: BoardEdit,
): Promise<JsonText> {
  const { db, now, caller } = context;
  const board = await lockBoard(context, id);
  assertOwner(board, caller);
  const stored = { ...board, archived: board.archivedAt !== null };
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return getBoard(context, id);

  const { name, kind, archived } = { ...stored, ...changes };
  if (archived) assertInUse(board);
  if (changes.kind) assertKindChange(board, kind, caller);
  if (changes.ownerId) await handOverBoard(context, board, changes.ownerId);
  await db
    .update(boards)
    .set({
      name,
      sortName: searchForm(name),
      kind,
      archivedAt: archived ? now : null,
      version: board.version + 1,
    })
    .where(eq(boards.id, id));
  publishChange(context, boardSubject, board);
  return getBoard(context, id);
}
