import { randomUUID } from 'node:crypto';

import { successorOf, type BoardOutline } from '@office/core/boards';
import { and, eq, gt, isNotNull, isNull, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { generateNKeysBetween } from 'fractional-indexing';

import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { findEnd } from './cardOrder';
import { copyTasks } from './copyTasks';
import { adjustCounts } from './counts';
import { updateTasks, type CardChange } from './storedCards';
import { boardSubject, taskSubject } from './subject';
import { taskEvents as events, tasks } from './tables';

export const repeatsWhenDone = and(isNotNull(tasks.repeat), isNull(tasks.successorId));

const selectRepeating = prepared((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .select({
      sourceId: tasks.id,
      dueDate: tasks.dueDate,
      repeat: tasks.repeat,
      stepCount: tasks.stepCount,
    })
    .from(tasks)
    .where(and(isAnyOf(tasks.id, ids), repeatsWhenDone))
    .orderBy(tasks.sortKey),
);

function idsThatBecome(done: boolean, changes: CardChange[]): string[] {
  return changes
    .filter(({ before, after }) => !before.doneAt === done && !after.doneAt !== done)
    .map(({ after }) => after.id);
}

/** Makes the next of each repeating task that these changes finish for the first time. */
export async function makeSuccessors(
  context: MemberContext,
  board: BoardOutline,
  changes: CardChange[],
): Promise<void> {
  const ids = idsThatBecome(true, changes);
  const finished = ids.length > 0 ? await selectRepeating(context.db, { ids }) : [];
  const column = board.columns.find(({ isDone }) => !isDone);
  if (!column) return;
  const successors = finished.flatMap((task) => {
    const { dueDate, repeat } = task;
    const next = dueDate && repeat && successorOf({ dueDate, repeat });
    return next ? [{ ...task, ...next, id: randomUUID(), columnId: column.id, doneAt: null }] : [];
  });
  if (successors.length === 0) return;

  const { keyAbove } = await findEnd(context, board.id, column.id);
  const keys = generateNKeysBetween(keyAbove, null, successors.length);
  await copyTasks(
    context,
    board.id,
    successors.map((successor, index) => ({ ...successor, sortKey: keys[index] })),
  );
  await updateTasks(
    context,
    successors.map(({ id, sourceId }) => ({ id: sourceId, successorId: id })),
  );
}

/** When finishing is undone, so is the next task, unless someone has already touched it. */
export async function withdrawSuccessors(
  context: MemberContext,
  board: BoardOutline,
  changes: CardChange[],
): Promise<void> {
  const { db } = context;
  const next = alias(tasks, 'successor');
  const edits = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.taskId, next.id), gt(events.number, 1)));
  const isUntouched = and(eq(next.commentCount, 0), notExists(edits));
  const withdrawn = await db
    .update(tasks)
    .set({ successorId: null })
    .from(next)
    .where(
      and(
        isAnyOf(tasks.id, idsThatBecome(false, changes)),
        eq(next.id, tasks.successorId),
        isUntouched,
      ),
    )
    .returning({ id: next.id, doneAt: next.doneAt, archivedAt: next.archivedAt });
  if (withdrawn.length === 0) return;

  const ids = withdrawn.map(({ id }) => id);
  await deleteSubjects(db, taskSubject, isAnyOf(tasks.id, ids));
  adjustCounts(context, board.id, withdrawn, []);
  publishChange(context, boardSubject, board);
}
