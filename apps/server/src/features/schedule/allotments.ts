import type { ScheduleItemDetail } from '@office/core/schedule';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { idArray } from '../../db/sql';
import { publishToEach } from '../live';
import { computedColumns } from './computedColumns';
import { scheduleItems as items, pendingActivityItems as pending } from './tables';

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
export interface Allotment {
  activityId: string;
  ownerIds: string[];
  plan: PlannedItem[];
}

interface Reconciliation {
  /** `ownerIds[i]` takes part in `activityIds[i]`. */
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
    superseded: sql`
      update ${pending} set owner_ids = array(
        select unnest(owner_ids) except select owner_id from held where source_activity_id = activity_id)
      where activity_id in (select source_activity_id from held)`,
    planned: sql`
      select *, ${source} from json_populate_recordset(null::${items}, ${rows}::text::json)`,
    stored: sql`
      select id, owner_id, ${source} from ${items}
      where (source_activity_id, owner_id) in (table held)`,
    dropped: sql`
      delete from ${items}
      where id in (select id from stored where source not in (select source from planned))
      returning id, owner_id, true as is_dropped`,
    // `offset 0` keeps the planner from looking each item up once for every item of its plan.
    changed: sql`
      update ${items} as item
      set (${following()}) = (${following('kept.')}), version = item.version + 1
      from (select stored.id, ${following()} from stored join planned using (source) offset 0) as kept
      where item.id = kept.id and (${following('item.')}) is distinct from (${following('kept.')})
      returning item.id, item.owner_id, false`,
    missing: sql`
      select held.owner_id, source from held join planned using (source_activity_id)
      except
      select owner_id, source from stored`,
    added: sql`
      insert into ${items} (owner_id, ${fresh})
      select missing.owner_id, ${fresh} from missing join planned using (source)
      returning id, owner_id, false`,
  };
  return db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({
      id: sql<string>`id`,
      ownerId: sql<string>`owner_id`,
      isDropped: sql<boolean>`is_dropped`,
    })
    .from(sql`(table dropped union all table changed union all table added) as touched`);
});

/** Keyed by column name, for `json_populate_recordset`. */
function rowOf(sourceActivityId: string, item: PlannedItem): object {
  const fields = { ...item, ...computedColumns({ ...item, allDay: false }), sourceActivityId };
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [toSnakeCase(field), value]),
  );
}

export function publishToOwners(
  db: Db,
  touched: { id: string; ownerId: string; isDropped?: boolean }[],
): void {
  publishToEach(
    db,
    touched.map(({ id, ownerId, isDropped }) => ({
      memberIds: [ownerId],
      change: { kind: 'scheduleItem', id, accessChanged: isDropped || undefined },
    })),
  );
}

/** In one statement, however many the members are. It replaces whatever was pending for them. */
export async function applyAllotments(db: Db, allotments: Allotment[]): Promise<void> {
  const touched = await reconcile(db, {
    activityIds: allotments.flatMap(({ activityId, ownerIds }) => ownerIds.map(() => activityId)),
    ownerIds: allotments.flatMap(({ ownerIds }) => ownerIds),
    rows: JSON.stringify(
      allotments.flatMap(({ activityId, plan }) => plan.map((item) => rowOf(activityId, item))),
    ),
  });
  publishToOwners(db, touched);
}
