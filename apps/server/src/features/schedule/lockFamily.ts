import type { Family, ScheduleItemDetail, Share, StoredItem } from '@office/core/schedule';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { jsonObject, jsonRows } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { commonFields, getItem } from './getItem';
import { withInheritedShares } from './shares';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

function inFamilyOf(itemId: SQLWrapper): SQL {
  const seriesId = sql`(select coalesce(${items.seriesId}, ${items.id}) from ${items} where ${items.id} = ${itemId})`;
  return sql`(${items.id} = ${seriesId} or ${items.seriesId} = ${seriesId})`;
}

// The series comes first for every writer, so that none of them can deadlock with another. The
// lock is the strongest, since an item's times are part of the key that its participants refer to.
const lockRows = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({ id: items.id })
    .from(items)
    .where(inFamilyOf(id))
    .orderBy(sql`${items.seriesId} nulls first`, items.id)
    .for('update'),
);

const selectFamily = prepared((db, slots: Slots<{ id: string; memberId: string | null }>) =>
  db
    .select({
      item: jsonObject<StoredItem>({
        ...commonFields,
        description: items.description,
        reminderMinutes: items.reminderMinutes,
        seriesId: items.seriesId,
        seriesDate: items.seriesDate,
        nextSeriesId: items.nextSeriesId,
        ownFields: items.ownFields,
        shares: jsonRows<Share>(
          {
            memberId: participants.memberId,
            named: participants.named,
            answer: participants.answer,
            ownAnswer: participants.ownAnswer,
            formerAnswer: participants.formerAnswer,
            skippedDates: participants.skippedDates,
            hasOwnReminder: participants.hasOwnReminder,
            reminderMinutes: participants.reminderMinutes,
            lastTitle: participants.lastTitle,
          },
          sql`from ${participants} where ${participants.itemId} = ${items.id}
            and coalesce(${participants.memberId} = ${slots.memberId}, true)
            order by ${participants.memberId}`,
        ),
      }),
    })
    .from(items)
    .where(sql`${inFamilyOf(slots.id)} and ${items.cancelledAt} is null`),
);

/** Locks and reads an item's family, with one member's shares or with everybody's. It checks no access. */
export async function lockFamily(
  db: Db,
  id: string,
  memberId: string | null = null,
): Promise<Family> {
  const [[locked], rows] = await Promise.all([
    lockRows(db, { id }),
    selectFamily(db, { id, memberId }),
  ]);
  const family = withInheritedShares(rows.map(({ item }) => item));
  // While this waited, a split may have passed the item to another series.
  const isLocked = family.length === 0 || family.some((item) => item.id === locked?.id);
  return isLocked ? family : lockFamily(db, id, memberId);
}

/** An item as the caller sees it, and its family, both read under the family's lock. */
export async function lockItem(
  context: MemberContext,
  id: string,
): Promise<{ item: ScheduleItemDetail; family: Family }> {
  const family = await lockFamily(context.db, id);
  return { item: await getItem(context, id), family };
}
