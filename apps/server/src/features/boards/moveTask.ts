import { progressOf, type CardMove, type Task } from '@office/core/boards';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { publishChange } from '../live';
import { doneAtIn, findGap, keyIn, loosenAround } from './cardOrder';
import { adjustCounts } from './counts';
import { lockTask } from './getTask';
import { recordHistory, type NewTaskEvent } from './history';
import { chosenColumn } from './outline';
import { assertEditable } from './policy';
import { taskSubject } from './subject';
import { tasks } from './tables';

const updatePlace = prepared((db, slots: Slots<Task & { sortKey: string }>) =>
  db
    .update(tasks)
    .set({
      columnId: sql`${slots.columnId}`,
      sortKey: sql`${slots.sortKey}`,
      doneAt: sql`${slots.doneAt}`,
      updatedAt: sql`${slots.updatedAt}`,
    })
    .where(eq(tasks.id, slots.id)),
);

function describeMove(before: Task, after: Task): NewTaskEvent {
  const nameOf = ({ board, columnId }: Task): string =>
    chosenColumn(board.columns, columnId, 'columnId').name;
  return before.columnId === after.columnId
    ? { taskId: after.id, change: 'position', from: before.position, to: after.position }
    : { taskId: after.id, change: 'column', from: nameOf(before), to: nameOf(after) };
}

/** One round trip locks and reads, and the writes leave with the commit. */
export async function moveTask(context: MemberContext, move: CardMove): Promise<Task> {
  const { db, now } = context;
  const { columnId, beforeTaskId } = move;
  const [stored, gap] = await Promise.all([lockTask(context, move.id), findGap(context, move)]);
  assertEditable(stored);
  const column = chosenColumn(stored.board.columns, columnId, 'columnId');
  if (beforeTaskId && !gap.keyBelow) {
    throw invalid({ beforeTaskId: 'The card to put it above is not in that column. Try again.' });
  }
  if (columnId === stored.columnId && gap.position === stored.position) return stored;

  const doneAt = doneAtIn(column, stored.doneAt, now);
  const progress = progressOf({ ...stored, doneAt });
  const moved = { ...stored, columnId, position: gap.position, doneAt, progress, updatedAt: now };
  const place = { ...moved, sortKey: keyIn(gap) };
  db.enqueue(updatePlace(db, place));
  recordHistory(context, [describeMove(stored, moved)]);
  adjustCounts(context, stored.boardId, [stored], [moved]);
  publishChange(context, taskSubject, stored);
  await loosenAround(context, place, gap.position);
  return moved;
}
