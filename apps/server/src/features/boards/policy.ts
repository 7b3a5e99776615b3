import { isInAudience, limitedTo, type LimitedAudience } from '@office/core/audiences';
import type { Board, BoardKind, BoardOutline, Task } from '@office/core/boards';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Caller } from '../../http/context';
import { conflict, forbidden, type Refusal } from '../../http/refusal';
import {
  eachMember,
  inAudience,
  isActive,
  members,
  requirePermission,
  type AnyMember,
} from '../organization';
import { boards, tasks } from './tables';

type SharedBoard = Pick<BoardOutline, 'id' | 'ownerId' | 'departmentIds' | 'memberIds' | 'viewers'>;

type Governed = Pick<BoardOutline, 'ownerId' | 'archivedAt'>;

/** Whether a member works on a row of `boards`: they see it, and not only as a viewer. */
export function workedOnBy(member: AnyMember): SQL<boolean> {
  return sql`((${boards.ownerId} = ${member.memberId} or ${inAudience(boards.audience, member)})
    and ${boards.deletedAt} is null)`;
}

export function visibleBoard(member: AnyMember): SQL {
  return sql`((${workedOnBy(member)} or ${inAudience(boards.viewers, member)})
    and ${boards.deletedAt} is null)`;
}

const isColleague = sql`${members.orgId} = ${boards.orgId} and ${isActive}`;

// Whether a row of `members` sees, or works on, a row of `boards`.
export const seesBoard = sql`(${isColleague} and ${visibleBoard(eachMember)})`;
export const worksOnBoard = sql`(${isColleague} and ${workedOnBy(eachMember)})`;

/** Selects who watches a row of `tasks`. Its creator and its owner do until they stop. */
export function watchersOf(ownerId: SQLWrapper = tasks.assigneeId): SQL {
  return sql`(select watcher_id
    from unnest(${tasks.watcherIds} || array[${tasks.creatorId}, ${ownerId}]) as watcher_id
    where watcher_id is not null and watcher_id <> all(${tasks.mutedIds}))`;
}

export function workersOf(board: SharedBoard): LimitedAudience {
  return limitedTo(board, { memberIds: [board.ownerId] });
}

export function audienceOf(board: SharedBoard): LimitedAudience {
  return limitedTo(workersOf(board), board.viewers);
}

export function worksOn(board: SharedBoard, caller: Caller): boolean {
  return isInAudience(workersOf(board), caller);
}

export function abilitiesOnBoard(board: Governed, works: boolean, caller: Caller): Board['can'] {
  return { work: works && board.archivedAt === null, manage: board.ownerId === caller.memberId };
}

export function abilitiesOnTask(
  { board, archivedAt }: Pick<Task, 'board' | 'archivedAt'>,
  caller: Caller,
): Task['can'] {
  const { work, manage } = abilitiesOnBoard(board, worksOn(board, caller), caller);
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
  if (board.ownerId !== caller.memberId) throw forbidden('Only the board’s owner can do this.');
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

function viewOnly(): Refusal {
  return forbidden('You can view this board, but not change it.');
}

export function assertWorkable(board: BoardOutline, caller: Caller): void {
  if (!worksOn(board, caller)) throw viewOnly();
  assertInUse(board);
}

export function editRefusal(task: Task, caller: Caller): Refusal | undefined {
  return worksOn(task.board, caller) ? archiveRefusal(task.board, task) : viewOnly();
}

export function assertEditable(task: Task, caller: Caller): void {
  const refusal = editRefusal(task, caller);
  if (refusal) throw refusal;
}
