import { progressOf, type CardMove, type Task } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { doneAtIn, keyIn, loosenAround, type Gap } from './cardOrder';
import { recordHistory } from './history';
import { chosenColumn } from './outline';
import { tasks } from './tables';

const updatePlace = prepared((db, slots: Slots<Task & { sortKey: string }>) =>
  db
    .update(tasks)
    .set({
      columnId: sql`${slots.columnId}`,
      sortKey: sql`${slots.sortKey}`,
      doneAt: sql`${slots.doneAt}`,
      formerDoneAt: sql`case ${tasks.columnId} when ${slots.columnId} then ${tasks.formerDoneAt} end`,
      updatedAt: sql`${slots.updatedAt}`,
    })
    .where(eq(tasks.id, slots.id)),
);

/** Gives the task as it then is, with no further read: the writes leave with the commit. */
export async function moveTask(
  context: MemberContext,
  stored: Task,
  { id, columnId, beforeTaskId }: CardMove,
  gap: Gap,
): Promise<Task> {
  const { db, now } = context;
  const { position } = gap;
  const column = chosenColumn(stored.board.columns, columnId, 'columnId');
  if (beforeTaskId && !gap.keyBelow) {
    throw invalid({ beforeTaskId: 'The card to put it above is not in that column. Try again.' });
  }
  if (columnId === stored.columnId) {
    const from = stored.position;
    if (from === position) return stored;
    recordHistory(context, [{ taskId: id, change: 'position', from, to: position }]);
  }

  const doneAt = doneAtIn(column, stored.doneAt, now);
  const progress = progressOf({ ...stored, doneAt });
  const moved = { ...stored, columnId, position, doneAt, progress, updatedAt: now };
  const place = { ...moved, sortKey: keyIn(gap) };
  db.enqueue(updatePlace(db, place));
  await loosenAround(context, place, position);
  return moved;
}
