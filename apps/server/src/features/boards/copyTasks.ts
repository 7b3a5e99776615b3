import { COPY_LIMIT } from '@office/core/boards';
import type { Instant } from '@office/core/common';
import { getTableColumns, sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { adjustCounts } from './counts';
import { recordHistory } from './history';
import { asTable, type TaskValues } from './storedCards';
import { tasks, taskSteps as steps } from './tables';

/** A task to make from `sourceId`, with the values in which it differs. */
type TaskCopy = TaskValues & { sourceId: string; stepCount: number; doneAt: Instant | null };

const NOT_BEGUN = {
  ownProgress: 0,
  doneStepCount: 0,
  commentCount: 0,
  fileCount: 0,
  formerDoneAt: null,
  archivedAt: null,
  successorId: null,
  version: 1,
};

/** Every column of a table, in order, with some replaced by other values. */
function columnsOf(table: Table, replaced: Record<string, SQLWrapper>): SQL {
  const columns = Object.entries(getTableColumns(table));
  return sql.join(
    columns.map(([name, column]) => replaced[name] ?? column),
    sql`, `,
  );
}

function assertWithinLimit(copies: TaskCopy[]): void {
  const stepCount = copies.reduce((sum, copy) => sum + copy.stepCount, 0);
  if (copies.length <= COPY_LIMIT.tasks && stepCount <= COPY_LIMIT.steps) return;
  throw conflict(
    'too_much_to_copy',
    `At most ${COPY_LIMIT.tasks} tasks and ${COPY_LIMIT.steps} steps can be copied or repeated at once.`,
  );
}

/** Makes tasks on a board from others. Their work has not begun: no progress, tick or comment. */
export async function copyTasks(
  context: MemberContext,
  boardId: string,
  copies: TaskCopy[],
): Promise<void> {
  if (copies.length === 0) return;
  assertWithinLimit(copies);
  const { db, now } = context;
  const rows = copies.map((copy) => ({ ...copy, ...NOT_BEGUN, boardId, updatedAt: now }));
  const given = asTable(rows);
  const pairs = asTable(copies.map(({ id, sourceId }) => ({ id, sourceId })));
  const untickedStep = {
    id: sql`gen_random_uuid()`,
    taskId: sql`${pairs.columns.id}`,
    done: sql`false`,
    version: sql`1`,
  };

  const made = await db
    .insert(tasks)
    .select(
      sql`select ${columnsOf(tasks, given.columns)}
      from ${given.table} join ${tasks} on ${tasks.id} = ${given.columns.sourceId}`,
    )
    .returning({ taskId: tasks.id, to: tasks.title });
  await db.insert(steps).select(
    sql`select ${columnsOf(steps, untickedStep)}
      from ${pairs.table} join ${steps} on ${steps.taskId} = ${pairs.columns.sourceId}`,
  );
  recordHistory(
    context,
    made.map((task) => ({ ...task, change: 'created' })),
  );
  adjustCounts(context, boardId, [], rows);
}
