import type { Board, BoardKind, BoardOutline, Task } from '@office/core/boards';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { conflict, forbidden, type Refusal } from '../../http/refusal';
import type { SubjectTitle } from '../notices';
import { members, requirePermission } from '../organization';
import { boardMembers, boards, boardShares, tasks } from './tables';

type Governed = Pick<BoardOutline, 'ownerId' | 'archivedAt'>;

export function visibleBoard({ memberId, departmentId }: Bound<Viewer>): SQL {
  // `any(array(…))` lets both halves use an index, where `in (…)` would scan the table.
  return sql`(${boards.ownerId} = ${memberId} or ${boards.id} = any(array(
    select ${boardShares.boardId} from ${boardShares} where ${boardShares.departmentId} = ${departmentId}
    union all
    select ${boardMembers.boardId} from ${boardMembers} where ${boardMembers.memberId} = ${memberId})))`;
}

/** The same rule from the other side: a condition on `members`, for one board. */
export function seesBoard({ id, ownerId }: Record<'id' | 'ownerId', SQLWrapper | string>): SQL {
  return sql`(${members.status} = 'active' and (${members.id} = ${ownerId}
    or ${members.departmentId} = any(array(
      select ${boardShares.departmentId} from ${boardShares} where ${boardShares.boardId} = ${id}))
    or ${members.id} = any(array(
      select ${boardMembers.memberId} from ${boardMembers} where ${boardMembers.boardId} = ${id}))))`;
}

export const boardTitle: SubjectTitle = (viewer, id) =>
  subquery(
    sql`select ${boards.name} from ${boards} where ${boards.id} = ${id} and ${visibleBoard(viewer)}`,
  );

export const taskTitle: SubjectTitle = (viewer, id) =>
  subquery(sql`select ${tasks.title} from ${tasks} join ${boards} on ${boards.id} = ${tasks.boardId}
    where ${tasks.id} = ${id} and ${visibleBoard(viewer)}`);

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
