import type { ActivityTask } from '@office/core/activities';
import type { ScheduleItemDetail } from '@office/core/schedule';
import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { countOf, idArray, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { publish, publishEach } from '../live';
import { holdersOf } from '../organization';
import { derivedColumns } from './derived';
import { scheduleItems as items } from './tables';

/** An item that each of an activity's participants has: the event itself, or a template's task. */
export type PlannedItem = Pick<
  ScheduleItemDetail,
  | 'sourceTemplateId'
  | 'title'
  | 'description'
  | 'location'
  | 'startAt'
  | 'endAt'
  | 'timeZone'
  | 'reminderMinutes'
>;

/** All that some members are to have of one activity. */
interface Allotment {
  activityId: string;
  ownerIds: string[];
  plan: PlannedItem[];
}

interface Reconciliation {
  /** These two run in step: each pair is one member's part in one activity. */
  activityIds: string[];
  ownerIds: string[];
  /** The plans' items, as JSON. */
  rows: string;
}

const ONE_OFF = { allDay: false, repeatRule: 'none', repeatUntil: null } as const;

/** The columns that follow the plan. An item's tick and reminder are its owner's. */
const FOLLOWING = [
  'title',
  'description',
  'location',
  'start_at',
  'end_at',
  'time_zone',
  'wall_time',
  'month_day',
  'ends_by',
  'search_text',
];

function following(prefix = ''): SQL {
  return sql.raw(FOLLOWING.map((column) => prefix + column).join(', '));
}

const reconcile = prepared((db, { activityIds, ownerIds, rows }: Slots<Reconciliation>) => {
  const isHeld = sql`(item.source_activity_id, item.owner_id) in (table held)`;
  const isPlanned = sql`planned.source_activity_id = item.source_activity_id
    and planned.source_template_id is not distinct from item.source_template_id`;
  const key = sql`source_activity_id, owner_id, source_template_id`;
  const steps = {
    held: sql`
      select * from unnest(${idArray(activityIds)}, ${idArray(ownerIds)})
        as pair (source_activity_id, owner_id)`,
    planned: sql`select * from json_populate_recordset(null::${items}, ${rows}::text::json)`,
    dropped: sql`
      delete from ${items} as item
      where ${isHeld} and not exists (select from planned where ${isPlanned})
      returning item.id, item.owner_id`,
    changed: sql`
      update ${items} as item
      set (${following()}) = (${following('planned.')}), version = item.version + 1
      from planned
      where ${isHeld} and ${isPlanned}
        and (${following('item.')}) is distinct from (${following('planned.')})
      returning item.id, item.owner_id`,
    missing: sql`
      select source_activity_id, held.owner_id, source_template_id
      from held join planned using (source_activity_id)
      except
      select ${key} from ${items} as item where ${isHeld}`,
    added: sql`
      insert into ${items} (${key}, reminder_minutes, ${following()})
      select item.*, reminder_minutes, ${following()}
      from missing as item join planned on ${isPlanned}
      returning id, owner_id`,
  };
  return db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({ id: sql<string>`id`, ownerId: sql<string>`owner_id` })
    .from(sql`(table dropped union all table changed union all table added) as touched`);
});

/** Keyed by column name, for `json_populate_recordset`. */
function rowOf(sourceActivityId: string, item: PlannedItem): object {
  const fields = { ...item, ...derivedColumns({ ...item, ...ONE_OFF }), sourceActivityId };
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

/**
 * Makes members' items of activities match their plans, in one statement however many they are.
 * Items that stay keep their id, tick and reminder. An empty plan removes them all.
 */
export async function reconcileActivityItems(db: Db, allotments: Allotment[]): Promise<void> {
  const touched = await reconcile(db, {
    activityIds: allotments.flatMap(({ activityId, ownerIds }) => ownerIds.map(() => activityId)),
    ownerIds: allotments.flatMap(({ ownerIds }) => ownerIds),
    rows: JSON.stringify(
      allotments.flatMap(({ activityId, plan }) => plan.map((item) => rowOf(activityId, item))),
    ),
  });
  await publishEach(
    db,
    touched.map(({ id, ownerId }) => ({
      audience: { memberIds: [ownerId] },
      change: { kind: 'scheduleItem', id },
    })),
  );
}

function isTaskOf(activityId: SQLWrapper, ownerId: SQLWrapper): SQL | undefined {
  return and(
    eq(items.sourceActivityId, activityId),
    eq(items.ownerId, ownerId),
    isNotNull(items.sourceTemplateId),
  );
}

export function activityTasksOf(activityId: SQLWrapper, ownerId: SQLWrapper): SQL<ActivityTask[]> {
  const task = jsonObject<ActivityTask>({
    templateId: items.sourceTemplateId,
    itemId: items.id,
    done: items.done,
  });
  return subquery(
    sql`select ${jsonList(task, items.id)} from ${items} where ${isTaskOf(activityId, ownerId)}`,
  );
}

export function activityTasksDoneBy(activityId: SQLWrapper, ownerId: SQLWrapper): SQL<number> {
  return countOf(items, and(isTaskOf(activityId, ownerId), items.done));
}

/** Organizers follow how far each participant is with the preparation. */
export async function publishPreparation(
  context: MemberContext,
  activityId: string,
): Promise<void> {
  const organizers = await holdersOf(context, 'organize_activity');
  await publish(context.db, organizers, { kind: 'activity', id: activityId });
}
