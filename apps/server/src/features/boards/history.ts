import type { TaskChange, TaskEvent } from '@office/core/boards';
import type { Page, PageQuery } from '@office/core/common';
import type { Person } from '@office/core/organization';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { personOf } from '../organization';
import { getTask } from './getTask';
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
    select gen_random_uuid(), "taskId",
      coalesce((select max(${events.number}) from ${events} where ${events.taskId} = "taskId"), 0)
        + row_number() over (partition by "taskId" order by ordinality),
      ${actorId}, change, "from", "to", ${now}
    from rows from (json_to_recordset(${rows}::text::json)
      as ("taskId" uuid, change text, "from" text, "to" text)) with ordinality`),
);

/** Adds to the history of any number of tasks. The caller holds their board's lock. */
export function recordHistory({ db, now, caller }: MemberContext, added: NewTaskEvent[]): void {
  db.enqueue(insertEvents(db, { rows: JSON.stringify(added), actorId: caller.memberId, now }));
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
