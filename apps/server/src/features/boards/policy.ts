import { limitedTo, type LimitedAudience } from '@office/core/audiences';
import type { Board, BoardKind, BoardOutline, Task } from '@office/core/boards';
import { sql, type SQL } from 'drizzle-orm';

import type { Caller } from '../../http/context';
import { conflict, forbidden, type Refusal } from '../../http/refusal';
import {
  eachMember,
  inAudience,
  members,
  requirePermission,
  type AnyMember,
} from '../organization';
import { boards } from './tables';

type Governed = Pick<BoardOutline, 'ownerId' | 'archivedAt'>;

export type SharedBoard = Pick<BoardOutline, 'id' | 'ownerId' | 'departmentIds' | 'memberIds'>;

export function visibleBoard(member: AnyMember): SQL {
  return sql`(${boards.ownerId} = ${member.memberId} or ${inAudience(boards.audience, member)})`;
}

/** Whether a row of `members` sees a row of `boards`. */
export const seesBoard = sql`(${members.orgId} = ${boards.orgId} and ${members.status} = 'active'
  and ${visibleBoard(eachMember)})`;

export function audienceOf(board: SharedBoard): LimitedAudience {
  return limitedTo(board, { memberIds: [board.ownerId] });
}

export function abilitiesOnBoard(board: Governed, caller: Caller): Board['can'] {
  return { work: board.archivedAt === null, manage: board.ownerId === caller.memberId };
}

export function abilitiesOnTask(
  { board, archivedAt }: Pick<Task, 'board' | 'archivedAt'>,
  caller: Caller,
): Task['can'] {
  const { work, manage } = abilitiesOnBoard(board, caller);
  return {
    edit: work && !archivedAt,
    restore: work && archivedAt !== null,
    remove: work && manage,
  };
}

export function assertMayOwn(kind: BoardKind, caller: Caller): void {
  if (kind !== 'personal') requirePermission(caller, 'create_board');
}

export function assertOwner(board: Governed, caller: Caller): void {
  if (!abilitiesOnBoard(board, caller).manage) {
    throw forbidden('Only the board’s owner can do this.');
  }
}

/** Why a board, or a task on it, takes no changes for now. */
export function archiveRefusal(
  board: Governed,
  task?: Pick<Task, 'archivedAt'>,
): Refusal | undefined {
  if (board.archivedAt) {
    return conflict('board_archived', 'This board is archived. Restore it first.');
  }
  if (task?.archivedAt) {
    return conflict('task_archived', 'This task is archived. Restore it first.');
  }
  return undefined;
}

export function assertInUse(board: Governed, task?: Task): void {
  const refusal = archiveRefusal(board, task);
  if (refusal) throw refusal;
}

export function assertManageable(board: Governed, caller: Caller): void {
  assertOwner(board, caller);
  assertInUse(board);
}

export function assertEditable(task: Task): void {
  assertInUse(task.board, task);
}
