import type { ListedTask, MyTasksQuery } from '@office/core/boards';
import { Id, Instant, PlainDate, type Page, type PageQuery } from '@office/core/common';
import type { Person } from '@office/core/organization';
import { and, eq, gte, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type PreparedList, type Slots } from '../../db/prepared';
import { titleLine } from '../../db/searchIndex';
import { holdsEveryWord } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage, type Keyset } from '../../http/paging';
import { personOf } from '../organization';
import { taskFields } from './getTask';
import { columnFields, getOutline, labelsWhere, withKnownLabels } from './outline';
import { visibleBoard, workedOnBy } from './policy';
import { boardColumns, boardLabels, boards, tasks } from './tables';

const UNDATED = 'infinity';
const isDone = sql<boolean>`(${tasks.doneAt} is not null)`;

const byDueDate = keyset(
  'asc',
  [sql`coalesce(${tasks.dueDate}, ${UNDATED})`, tasks.id],
  z.tuple([PlainDate.or(z.literal(UNDATED)), Id]),
);
const lastArchivedFirst = keyset('desc', [tasks.archivedAt, tasks.id], z.tuple([Instant, Id]));

const listedFields = {
  ...taskFields,
  boardName: boards.name,
  column: columnFields,
  labels: labelsWhere(sql`${boardLabels.id} = any(${tasks.labelIds})`),
  owner: personOf<Person | null>(tasks.assigneeId),
  done: isDone,
};

/** Lists tasks with their boards and columns. */
function taskList<Values extends object>(
  which: (slots: Slots<Values>) => (SQL | undefined)[],
  { order }: Keyset,
): PreparedList<Values, ListedTask> {
  const select = preparedList((db, slots: Slots<Values>, narrowing) =>
    db
      .select(listedFields)
      .from(tasks)
      .innerJoin(boards, eq(boards.id, tasks.boardId))
      .innerJoin(boardColumns, eq(boardColumns.id, tasks.columnId))
      .where(and(...which(slots), narrowing))
      .orderBy(...order),
  );
  return async (...given) => (await select(...given)).map((task) => withKnownLabels(task, task));
}

type Listing = Viewer & { done: boolean | null };

function isCurrent({ done }: Slots<Listing>): SQL | undefined {
  return and(
    isNull(tasks.archivedAt),
    isNull(boards.archivedAt),
    sql`(${isDone} = ${done}) is not false`,
  );
}

const selectMine = taskList<Listing>(
  (slots) => [eq(tasks.assigneeId, slots.memberId), workedOnBy(slots), isCurrent(slots)],
  byDueDate,
);

const selectGiven = taskList<Listing>(
  (slots) => [eq(tasks.assignerId, slots.memberId), visibleBoard(slots), isCurrent(slots)],
  byDueDate,
);

const selectArchived = taskList<{ boardId: string }>(
  ({ boardId }) => [eq(tasks.boardId, boardId), isNotNull(tasks.archivedAt)],
  lastArchivedFirst,
);

export async function listMyTasks(
  { db, caller }: MemberContext,
  { dueFrom, dueTo, done, given, q, cursor, limit }: MyTasksQuery,
): Promise<Page<ListedTask>> {
  const narrowing = and(
    dueFrom ? gte(tasks.dueDate, dueFrom) : undefined,
    dueTo ? lte(tasks.dueDate, dueTo) : undefined,
    holdsEveryWord(titleLine(tasks.searchText), q),
    byDueDate.after(cursor),
  );
  const select = given ? selectGiven : selectMine;
  const rows = await select(db, { ...caller, done: done ?? null }, limit + 1, narrowing);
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
