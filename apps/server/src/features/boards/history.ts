import { randomUUID } from 'node:crypto';

import {
  labelsAmong,
  progressOf,
  type BoardOutline,
  type Label,
  type TaskChange,
  type TaskEvent,
} from '@office/core/boards';
import type { Page, PageQuery } from '@office/core/common';
import type { Person } from '@office/core/organization';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { personOf } from '../organization';
import { getTask } from './getTask';
import type { CardChange, CardState } from './storedCards';
import { taskEvents as events } from './tables';

export interface NewTaskEvent {
  taskId: string;
  change: TaskChange;
  from?: string | number | null;
  to?: string | number | null;
}

const insertEvents = prepared(
  (db, { rows, actorId, now }: Slots<Record<'rows' | 'actorId' | 'now', string>>) =>
    db.insert(events).select(sql`
    select id, "taskId",
      coalesce((select max(${events.number}) from ${events} where ${events.taskId} = "taskId"), 0)
        + row_number() over (partition by "taskId" order by ordinality),
      ${actorId}, change, "from", "to", ${now}
    from rows from (json_to_recordset(${rows}::text::json)
      as (id uuid, "taskId" uuid, change text, "from" text, "to" text)) with ordinality`),
);

/** Adds to the history of any number of tasks. The caller holds their board's lock. */
export function recordHistory({ db, now, caller }: MemberContext, added: NewTaskEvent[]): void {
  if (added.length === 0) return;
  // The embedded database is slow to make ids.
  const rows = JSON.stringify(added.map((event) => ({ ...event, id: randomUUID() })));
  db.enqueue(insertEvents(db, { rows, actorId: caller.memberId, now }));
}

export function namesOf(labels: Label[]): string {
  return labels.map(({ name }) => name).join(', ');
}

/** The history that a change to a card makes. */
export function eventsOf(board: BoardOutline, { before, after }: CardChange): NewTaskEvent[] {
  const made: Omit<NewTaskEvent, 'taskId'>[] = [];
  const columnOf = ({ columnId }: CardState): string | undefined =>
    board.columns.find(({ id }) => id === columnId)?.name;
  const labelsOnlyOn = (card: CardState, other: CardState): string => {
    const ids = card.labelIds.filter((id) => !other.labelIds.includes(id));
    return ids.length > 0 ? namesOf(labelsAmong(board.labels, ids)) : '';
  };
  const [from, to] = [columnOf(before), columnOf(after)];
  const [added, removed] = [labelsOnlyOn(after, before), labelsOnlyOn(before, after)];

  if (before.archivedAt && !after.archivedAt) made.push({ change: 'restored' });
  if (before.columnId !== after.columnId) {
    // It may come from a column that was deleted, or from another board.
    if (from) made.push({ change: 'column', from, to });
  } else if (!before.archivedAt && !before.doneAt !== !after.doneAt) {
    const change = after.doneAt ? 'columnMarkedDone' : 'columnMarkedOpen';
    made.push({ change, from: progressOf(before), to: progressOf(after) });
  }
  for (const change of ['assigneeId', 'dueDate'] as const) {
    if (before[change] !== after[change]) {
      made.push({ change, from: before[change], to: after[change] });
    }
  }
  if (before.ownProgress !== after.ownProgress) {
    made.push({ change: 'progress', from: before.ownProgress, to: after.ownProgress });
  }
  if (added) made.push({ change: 'labelsAdded', to: added });
  if (removed) made.push({ change: 'labelsRemoved', from: removed });
  if (!before.archivedAt && after.archivedAt) made.push({ change: 'archived' });
  return made.map((event) => ({ ...event, taskId: after.id }));
}

function personIn(value: SQLWrapper): SQL<Person | null> {
  return personOf<Person | null>(
    sql`(case ${events.change} when 'assigneeId' then ${value} end)::uuid`,
  );
}

const newestFirst = keyset('desc', [events.number], z.tuple([z.int32()]));

export async function listHistory(
  context: MemberContext,
  taskId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TaskEvent>> {
  await getTask(context, taskId);
  const rows = await context.db
    .select({
      id: events.id,
      taskId: events.taskId,
      number: events.number,
      actorId: events.actorId,
      actor: personOf(events.actorId),
      change: events.change,
      from: events.from,
      to: events.to,
      fromPerson: personIn(events.from),
      toPerson: personIn(events.to),
      at: events.at,
    })
    .from(events)
    .where(and(eq(events.taskId, taskId), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ number }) => [number]);
}
