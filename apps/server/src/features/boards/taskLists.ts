import type { ListedTask, MyTasksQuery } from '@office/core/boards';
import { Id, Instant, PlainDate, type Page, type PageQuery } from '@office/core/common';
import { and, eq, gte, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { columnFields, getOutline } from './outline';
import { visibleBoard } from './policy';
import { boardColumns, boards, tasks } from './tables';
import { taskFields } from './taskReading';

const UNDATED = 'infinity';
const isDone = sql<boolean>`(${tasks.doneAt} is not null)`;

const byDueDate = keyset(
  'asc',
  [sql`coalesce(${tasks.dueDate}, ${UNDATED})`, tasks.id],
  z.tuple([PlainDate.or(z.literal(UNDATED)), Id]),
);
const lastArchivedFirst = keyset('desc', [tasks.archivedAt, tasks.id], z.tuple([Instant, Id]));

function selectListed(
  { db }: Context,
  which: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<ListedTask[]> {
  return db
    .select({ ...taskFields, boardName: boards.name, column: columnFields, done: isDone })
    .from(tasks)
    .innerJoin(boards, eq(boards.id, tasks.boardId))
    .innerJoin(boardColumns, eq(boardColumns.id, tasks.columnId))
    .where(which)
    .orderBy(...order)
    .limit(limit + 1);
}

export async function listMyTasks(
  context: MemberContext,
  { dueFrom, dueTo, done, q, cursor, limit }: MyTasksQuery,
): Promise<Page<ListedTask>> {
  const { caller } = context;
  const mine = and(
    eq(tasks.assigneeId, caller.memberId),
    isNull(tasks.archivedAt),
    isNull(boards.archivedAt),
    visibleBoard(caller),
    dueFrom ? gte(tasks.dueDate, dueFrom) : undefined,
    dueTo ? lte(tasks.dueDate, dueTo) : undefined,
    done === undefined ? undefined : eq(isDone, done),
    holdsEveryWord(tasks.searchText, q),
    byDueDate.after(cursor),
  );
  const rows = await selectListed(context, mine, byDueDate.order, limit);
  return toPage(rows, limit, ({ dueDate, id }) => [dueDate ?? UNDATED, id]);
}

export async function listArchive(
  context: MemberContext,
  boardId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedTask>> {
  await getOutline(context, boardId);
  const archived = and(
    eq(tasks.boardId, boardId),
    isNotNull(tasks.archivedAt),
    lastArchivedFirst.after(cursor),
  );
  const rows = await selectListed(context, archived, lastArchivedFirst.order, limit);
  return toPage(rows, limit, ({ archivedAt, id }) => [archivedAt, id]);
}
