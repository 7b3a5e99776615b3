import type { ScheduleItem, ScheduleItemDetail } from '@office/core/schedule';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { conflict, forbidden } from '../../http/refusal';
import type { SubjectTitle } from '../notices';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

function involves({ memberId }: Bound<Viewer>): SQL {
  // `any(array(…))` lets both halves use an index, where `in (…)` would scan the table.
  return sql`(${items.ownerId} = ${memberId} or ${items.id} = any(array(
    select ${participants.itemId} from ${participants} where ${participants.memberId} = ${memberId})))`;
}

export function visibleItem(viewer: Bound<Viewer>): SQL {
  return sql`(${involves(viewer)} and ${items.cancelledAt} is null)`;
}

export const scheduleItemTitle: SubjectTitle = (viewer, id) =>
  subquery(
    sql`select ${items.title} from ${items} where ${items.id} = ${id} and ${involves(viewer)}`,
  );

export function abilitiesOn(item: ScheduleItem, caller: Caller): ScheduleItemDetail['can'] {
  return { edit: item.ownerId === caller.memberId && item.sourceActivityId === null };
}

export function assertEditable(item: ScheduleItemDetail): void {
  if (item.can.edit) return;
  throw item.sourceActivityId
    ? conflict(
        'managed_by_activity',
        'This follows its activity. Cancel your sign-up to remove it.',
      )
    : forbidden('Only its owner can change this item.');
}
