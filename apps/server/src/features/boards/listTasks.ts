import type { ListedTask, MyTasksQuery } from '@office/core/boards';
import { Id, Instant, PlainDate, type Page, type PageQuery } from '@office/core/common';
import { and, eq, gte, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type PreparedList, type Slots } from '../../db/prepared';
import { holdsEveryWord } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage, type Keyset } from '../../http/paging';
import { taskFields } from './getTask';
import { columnFields, getOutline } from './outline';
import { visibleBoard } from './policy';
import { boardColumns, boards, tasks } from './tables';

const UNDATED = 'infinity';
const isDone = sql<boolean>`(${tasks.doneAt} is not null)`;

const byDueDate = keyset(
  'asc',
  [sql`coalesce(${tasks.dueDate}, ${UNDATED})`, tasks.id],
  z.tuple([PlainDate.or(z.literal(UNDATED)), Id]),
);
const lastArchivedFirst = keyset('desc', [tasks.archivedAt, tasks.id], z.tuple([Instant, Id]));

/** Lists tasks with their boards and columns. */
function taskList<Values extends object>(
  which: (slots: Slots<Values>) => (SQL | undefined)[],
  { order }: Keyset,
): PreparedList<Values, ListedTask> {
  return preparedList((db, slots: Slots<Values>, narrowing) =>
    db
      .select({ ...taskFields, boardName: boards.name, column: columnFields, done: isDone })
      .from(tasks)
      .innerJoin(boards, eq(boards.id, tasks.boardId))
      .innerJoin(boardColumns, eq(boardColumns.id, tasks.columnId))
      .where(and(...which(slots), narrowing))
      .orderBy(...order),
  );
}

const selectMine = taskList<Viewer & { done: boolean | null }>(
  (slots) => [
    eq(tasks.assigneeId, slots.memberId),
    isNull(tasks.archivedAt),
    isNull(boards.archivedAt),
    visibleBoard(slots),
    sql`(${isDone} = ${slots.done}) is not false`,
  ],
  byDueDate,
);

const selectArchived = taskList<{ boardId: string }>(
  ({ boardId }) => [eq(tasks.boardId, boardId), isNotNull(tasks.archivedAt)],
  lastArchivedFirst,
);

export async function listMyTasks(
  { db, caller }: MemberContext,
  { dueFrom, dueTo, done, q, cursor, limit }: MyTasksQuery,
): Promise<Page<ListedTask>> {
  const narrowing = and(
    dueFrom ? gte(tasks.dueDate, dueFrom) : undefined,
    dueTo ? lte(tasks.dueDate, dueTo) : undefined,
    holdsEveryWord(tasks.searchText, q),
    byDueDate.after(cursor),
  );
  const rows = await selectMine(db, { ...caller, done: done ?? null }, limit + 1, narrowing);
  return toPage(rows, limit, ({ dueDate, id }) => [dueDate ?? UNDATED, id]);
}

export async function listArchive(
  context: MemberContext,
  boardId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedTask>> {
  await getOutline(context, boardId);
  const rows = await selectArchived(
    context.db,
    { boardId },
    limit + 1,
    lastArchivedFirst.after(cursor),
  );
  return toPage(rows, limit, ({ archivedAt, id }) => [archivedAt, id]);
}
