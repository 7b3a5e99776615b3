import { randomUUID } from 'node:crypto';

import {
  isShared,
  type BoardEdit,
  type BoardKind,
  type BoardOutline,
  type NewBoard,
} from '@office/core/boards';
import { changedFields, fold, isEmpty } from '@office/core/common';
import { eq } from 'drizzle-orm';

import type { Caller, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { getBoard } from './getBoard';
import { lockBoard } from './outline';
import { assertInUse, assertMayOwn, assertOwner } from './policy';
import { handOverBoard } from './shares';
import { boardSubject } from './subject';
import { boardColumns, boards } from './tables';

const FIRST_COLUMNS = [
  { name: 'To do', isDone: false },
  { name: 'In progress', isDone: false },
  { name: 'Done', isDone: true },
];

export async function createBoard(
  context: MemberContext,
  { id = randomUUID(), name, kind }: NewBoard,
): Promise<Response> {
  const { db, now, caller } = context;
  const { orgId, memberId: ownerId } = caller;
  assertMayOwn(kind, caller);

  const isNew = await createOnce(db, boards, ['ownerId'], {
    id,
    orgId,
    ownerId,
    name,
    sortName: fold(name),
    kind,
    createdAt: now,
  });
  if (isNew) {
    await db
      .insert(boardColumns)
      .values(FIRST_COLUMNS.map((column, position) => ({ ...column, boardId: id, position })));
    publishChange(context, boardSubject, { id, ownerId, departmentIds: [], memberIds: [] });
  }
  return getBoard(context, id);
}

function assertKindChange(board: BoardOutline, kind: BoardKind, caller: Caller): void {
  if (board.kind === 'personal') assertMayOwn(kind, caller);
  if (kind === 'personal' && isShared(board)) {
    const message = 'Stop sharing this board before you make it personal.';
    throw conflict('personal_board', message, { kind: message });
  }
}

export async function editBoard(
  context: MemberContext,
  id: string,
  edit: BoardEdit,
): Promise<Response> {
  const { db, now, caller } = context;
  const board = await lockBoard(context, id);
  assertOwner(board, caller);
  const stored = { ...board, archived: board.archivedAt !== null };
  const changes = changedFields(stored, edit);
  if (isEmpty(changes)) return getBoard(context, id);

  const { name, kind, archived } = { ...stored, ...changes };
  if (archived) assertInUse(board);
  if (changes.kind) assertKindChange(board, kind, caller);
  if (changes.ownerId) await handOverBoard(context, board, changes.ownerId);
  await db
    .update(boards)
    .set({ name, sortName: fold(name), kind, archivedAt: archived ? now : null })
    .where(eq(boards.id, id));
  publishChange(context, boardSubject, board);
  return getBoard(context, id);
}

export async function deleteBoard(context: MemberContext, id: string): Promise<void> {
  const board = await lockBoard(context, id);
  assertOwner(board, context.caller);
  await deleteSubjects(context.db, boardSubject, eq(boards.id, id));
  publishChange(context, boardSubject, board);
}
