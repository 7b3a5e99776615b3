import { and, eq, inArray, lte, notExists, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { inShortTransactions } from '../../db/shortTransactions';
import { isAnyOf } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import type { Job } from '../../services';
import { deleteSubjects } from '../deletion';
import { publishDeletion } from '../live';
import { lockBoard } from './outline';
import { assertOwner } from './policy';
import { boardSubject, taskSubject } from './subject';
import { boards, tasks } from './tables';

/** An archive has no limit, and the embedded database answers nobody else while it deletes. */
export const TASKS_DELETED_AT_ONCE = 500;

/** Deletes some tasks of these boards, and the boards that have none left. Gives whether any may remain. */
async function deletePart(db: Db, which: SQL | undefined): Promise<boolean> {
  const part = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(inArray(tasks.boardId, db.select({ id: boards.id }).from(boards).where(which)))
    .limit(TASKS_DELETED_AT_ONCE)
    .for('update', { skipLocked: true });
  const ids = part.map(({ id }) => id);
  await deleteSubjects(db, taskSubject, isAnyOf(tasks.id, ids));
  const rest = db.select({ id: tasks.id }).from(tasks).where(eq(tasks.boardId, boards.id));
  await deleteSubjects(db, boardSubject, and(which, notExists(rest)));
  return ids.length === TASKS_DELETED_AT_ONCE;
}

/** They are out of everyone's sight at once. `clearDeletedBoards` finishes off a large one. */
export async function deleteBoards({ db, now }: Context, which: SQL | undefined): Promise<void> {
  await db.update(boards).set({ deletedAt: now }).where(which);
  await deletePart(db, which);
}

export async function deleteBoard(context: MemberContext, id: string): Promise<void> {
  const board = await lockBoard(context, id);
  assertOwner(board, context.caller);
  await deleteBoards(context, eq(boards.id, id));
  publishDeletion(context, boardSubject, board);
}

export const clearDeletedBoards: Job = ({ database, clock }, stopping) =>
  inShortTransactions(database, (db) => deletePart(db, lte(boards.deletedAt, clock())), stopping);
