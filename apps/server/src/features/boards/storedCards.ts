import { CARD_LIMIT, type Task } from '@office/core/boards';
import type { Instant } from '@office/core/common';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { instantText, jsonRows, onlyRow } from '../../db/sql';
import type { Context } from '../../http/context';
import { tasks } from './tables';

/** What the history, the counts and the notices of a task follow from. */
export type CardState = Pick<
  Task,
  | 'id'
  | 'columnId'
  | 'assigneeId'
  | 'dueDate'
  | 'labelIds'
  | 'ownProgress'
  | 'doneAt'
  | 'archivedAt'
>;

/** A task without its texts, for changing many at once. */
export interface StoredCard extends CardState {
  sortKey: string;
  assignerId: string | null;
  formerDoneAt: Instant | null;
  version: number;
}

export interface CardChange<Card = CardState> {
  before: Card;
  after: Card;
}

/** Values for some columns of one task. A copy also names the task that it is made from. */
export type TaskValues = Partial<typeof tasks.$inferSelect> & { id: string; sourceId?: string };

const storedFields = {
  id: tasks.id,
  columnId: tasks.columnId,
  sortKey: tasks.sortKey,
  assigneeId: tasks.assigneeId,
  assignerId: tasks.assignerId,
  dueDate: tasks.dueDate,
  labelIds: tasks.labelIds,
  ownProgress: tasks.ownProgress,
  doneAt: instantText(tasks.doneAt),
  formerDoneAt: instantText(tasks.formerDoneAt),
  archivedAt: instantText(tasks.archivedAt),
  version: tasks.version,
};

/** Those of one column come in its order. */
export async function selectCards(
  { db }: Context,
  which: SQL | undefined,
  most = CARD_LIMIT,
): Promise<StoredCard[]> {
  const cards = jsonRows<StoredCard>(
    storedFields,
    sql`from ${tasks} where ${which} order by ${tasks.columnId}, ${tasks.sortKey} limit ${most}`,
  );
  const { rows } = await db.execute<{ cards: StoredCard[] }>(sql`select ${cards} as cards`);
  return onlyRow(rows).cards;
}

/** Any number of rows, all with the same fields, as one parameter that reads like a table. */
export function asTable(rows: TaskValues[]): { table: SQL; columns: Record<string, SQL> } {
  const known = { ...getTableColumns(tasks), sourceId: tasks.id };
  const names = Object.keys(onlyRow(rows)) as (keyof TaskValues)[];
  const types = names.map((name) => `"${name}" ${known[name].getSQLType()}`).join(', ');
  return {
    table: sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as given (${sql.raw(types)})`,
    columns: Object.fromEntries(names.map((name) => [name, sql`given.${sql.identifier(name)}`])),
  };
}

/** Gives each task its own values, in one statement. */
export async function updateTasks({ db }: Context, rows: TaskValues[]): Promise<void> {
  const { table, columns } = asTable(rows);
  const { id, ...values } = columns;
  await db
    .update(tasks)
    .set(values)
    .from(table)
    .where(eq(tasks.id, sql`${id}`));
}
