import type { ActivityTask } from '@office/core/activities';
import { limitedTo } from '@office/core/audiences';
import type { ScheduleItemDetail } from '@office/core/schedule';
import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { prepared, type Slots } from '../../db/prepared';
import { countOf, idArray, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { publish, publishEach } from '../live';
import { holdersOf } from '../organization';
import { computedColumns } from './computedColumns';
import { scheduleItems as items } from './tables';

/** An item that each of an activity's participants has: the event itself, or a template's task. */
export type PlannedItem = Pick<
  ScheduleItemDetail,
  | 'sourceTemplateId'
  | 'title'
  | 'description'
  | 'location'
  | 'roomId'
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

/** The columns that follow the plan. An item's tick and reminder are its owner's. */
const FOLLOWING = [
  'title',
  'description',
  'location',
  'room_id',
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
  // Arrays are equal where both hold a null, as the event's own item does.
  const source = sql`array[source_activity_id, source_template_id] as source`;
  const fresh = sql`source_activity_id, source_template_id, reminder_minutes, ${following()}`;
  const steps = {
    held: sql`
      select * from unnest(${idArray(activityIds)}, ${idArray(ownerIds)})
        as pair (source_activity_id, owner_id)`,
    planned: sql`
      select *, ${source} from json_populate_recordset(null::${items}, ${rows}::text::json)`,
    stored: sql`
      select id, owner_id, ${source} from ${items}
      where (source_activity_id, owner_id) in (table held)`,
    dropped: sql`
      delete from ${items}
      where id in (select id from stored where source not in (select source from planned))
      returning id, owner_id`,
    // `offset 0` keeps the planner from looking each item up once for every item of its plan.
    changed: sql`
      update ${items} as item
      set (${following()}) = (${following('kept.')}), version = item.version + 1
      from (select stored.id, ${following()} from stored join planned using (source) offset 0) as kept
      where item.id = kept.id and (${following('item.')}) is distinct from (${following('kept.')})
      returning item.id, item.owner_id`,
    missing: sql`
      select held.owner_id, source from held join planned using (source_activity_id)
      except
      select owner_id, source from stored`,
    added: sql`
      insert into ${items} (owner_id, ${fresh})
      select missing.owner_id, ${fresh} from missing join planned using (source)
      returning id, owner_id`,
  };
  return db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({ id: sql<string>`id`, ownerId: sql<string>`owner_id` })
    .from(sql`(table dropped union all table changed union all table added) as touched`);
});

/** Keyed by column name, for `json_populate_recordset`. */
function rowOf(sourceActivityId: string, item: PlannedItem): object {
  const fields = { ...item, ...computedColumns({ ...item, allDay: false }), sourceActivityId };
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

/**
 * Makes members' items of activities match their plans, in one statement however many they are.
 * Items that stay keep their id, tick and reminder. An empty plan removes them all.
 */
export async function reconcileActivityItems(
  context: MemberContext,
  allotments: Allotment[],
): Promise<void> {
  const touched = await reconcile(context.db, {
    activityIds: allotments.flatMap(({ activityId, ownerIds }) => ownerIds.map(() => activityId)),
    ownerIds: allotments.flatMap(({ ownerIds }) => ownerIds),
    rows: JSON.stringify(
      allotments.flatMap(({ activityId, plan }) => plan.map((item) => rowOf(activityId, item))),
    ),
  });
  publishToOwners(context, touched);
}

/** Participants' items only show the room. It is the activity that books it. */
export async function takeRoomFromActivityItems(
  context: MemberContext,
  activityId: string,
): Promise<void> {
  const touched = await context.db
    .update(items)
    .set({ roomId: null })
    .where(and(eq(items.sourceActivityId, activityId), isNotNull(items.roomId)))
    .returning({ id: items.id, ownerId: items.ownerId });
  publishToOwners(context, touched);
}

function publishToOwners(context: MemberContext, touched: { id: string; ownerId: string }[]): void {
  publishEach(
    context,
    touched.map(({ id, ownerId }) => ({
      audience: limitedTo({ memberIds: [ownerId] }),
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

/** Organizers follow the preparation. The event names no activity, since some may not see it. */
export async function publishPreparation(context: MemberContext): Promise<void> {
  const organizers = await holdersOf(context, 'organize_activity');
  publish(context, organizers, { kind: 'preparation', id: context.caller.orgId });
}
