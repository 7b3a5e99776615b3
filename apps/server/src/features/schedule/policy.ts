import type { TimeRange } from '@office/core/common';
import type { ScheduleItem } from '@office/core/schedule';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { jsonObject } from '../../db/sql';
import type { Viewer } from '../../http/context';
import { conflict, forbidden } from '../../http/refusal';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

/** Whether an item, or a part in one, can fall in a range. */
export function mayFallIn(
  { startAt, endsBy }: typeof items | typeof participants,
  { from, to }: Bound<TimeRange>,
): SQL {
  return sql`(${endsBy} > ${from} and ${startAt} < ${to})`;
}

/** `among` spares reading the member's parts in items that the query leaves out anyway. */
export function involves({ memberId }: Bound<Viewer>, among?: SQL): SQL {
  // `any(array(…))` lets both halves use an index, where `in (…)` would scan the table.
  return sql`(${items.ownerId} = ${memberId} or ${items.id} = any(array(
    select ${participants.itemId} from ${participants}
    where ${and(eq(participants.memberId, memberId), among)})))`;
}

export function visibleItem(viewer: Bound<Viewer>, among?: SQL): SQL {
  return sql`(${involves(viewer, among)} and ${items.cancelledAt} is null)`;
}

export function abilitiesOf({ memberId }: Bound<Viewer>): SQL<ScheduleItem['can']> {
  const owns = sql`${items.ownerId} = ${memberId}`;
  return jsonObject<ScheduleItem['can']>({
    edit: sql`${owns} and ${items.sourceActivityId} is null`,
    answer: sql`not ${owns}`,
    tick: sql`${owns} and ${items.sourceTemplateId} is not null`,
  });
}

export function assertOwn(item: ScheduleItem, { memberId }: Viewer): void {
  if (item.ownerId !== memberId) throw forbidden('Only its owner can change this item.');
}

export function assertEditable(item: ScheduleItem, viewer: Viewer): void {
  assertOwn(item, viewer);
  if (!item.can.edit) {
    throw conflict(
      'managed_by_activity',
      'This follows its activity. Cancel your sign-up to remove it.',
    );
  }
}

export function assertTickable(item: ScheduleItem, viewer: Viewer): void {
  if (item.can.tick) return;
  assertEditable(item, viewer);
  throw conflict('not_a_task', 'Only the tasks of an activity can be ticked.');
}

export function assertParticipant(item: ScheduleItem): void {
  if (!item.can.answer) throw forbidden('Only its participants answer an item.');
}
