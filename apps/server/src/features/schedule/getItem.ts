import type { TimeRange } from '@office/core/common';
import type { Participant, ScheduleItem, ScheduleItemDetail } from '@office/core/schedule';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { rowLock } from '../../db/locks';
import { prepared, type Bound, type Slots } from '../../db/prepared';
import { instantText, jsonList, jsonObject, jsonRows, onlyRow, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { jsonReply } from '../../http/route';
import { personOf } from '../organization';
import { abilitiesOf, mayFallIn, visibleItem } from './policy';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

export const ofThisItem = sql`from ${participants} where ${participants.itemId} = ${items.id}`;

export const participantIds = subquery<string[]>(
  sql`to_json(array(select ${participants.memberId} ${ofThisItem} order by 1))`,
);

const participant = jsonObject<Participant>({
  member: personOf(participants.memberId),
  answer: participants.answer,
  skippedDates: participants.skippedDates,
});

export function itemFields(viewer: Bound<Viewer>): Record<keyof ScheduleItem, SQLWrapper> {
  const own = (asOwner: SQLWrapper, asParticipant: SQLWrapper): SQL =>
    sql`case when ${items.ownerId} = ${viewer.memberId} then ${asOwner} else
      (select ${asParticipant} ${ofThisItem} and ${participants.memberId} = ${viewer.memberId}) end`;

  return {
    id: items.id,
    ownerId: items.ownerId,
    title: items.title,
    location: items.location,
    startAt: instantText(items.startAt),
    endAt: instantText(items.endAt),
    timeZone: items.timeZone,
    allDay: items.allDay,
    away: items.away,
    reminderMinutes: own(
      items.reminderMinutes,
      sql`case when ${participants.hasOwnReminder}
        then ${participants.reminderMinutes} else ${items.reminderMinutes} end`,
    ),
    repeatRule: items.repeatRule,
    repeatUntil: items.repeatUntil,
    seriesExceptions: items.seriesExceptions,
    wallTime: items.wallTime,
    monthDay: items.monthDay,
    participantIds,
    answer: own(sql`null`, participants.answer),
    skippedDates: own(sql`'{}'`, participants.skippedDates),
    sourceActivityId: items.sourceActivityId,
    sourceTemplateId: items.sourceTemplateId,
    done: items.done,
    version: items.version,
    can: abilitiesOf(viewer),
  };
}

const selectRange = prepared((db, slots: Slots<Viewer & TimeRange>) =>
  db.select({ list: sql<string>`list::text` }).from(
    sql`${jsonRows<ScheduleItem>(
      itemFields(slots),
      sql`from ${items}
        where ${visibleItem(slots, mayFallIn(participants, slots))} and ${mayFallIn(items, slots)}
        order by ${items.startAt}, ${items.id}`,
    )} as found (list)`,
  ),
);

const selectItem = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      item: jsonObject<ScheduleItemDetail>({
        ...itemFields(slots),
        description: items.description,
        seriesId: items.seriesId,
        seriesDate: items.seriesDate,
        owner: personOf(items.ownerId),
        participants: subquery(
          sql`select ${jsonList(participant, participants.memberId)} ${ofThisItem}`,
        ),
      }),
    })
    .from(items)
    .where(and(eq(items.id, slots.id), visibleItem(slots, eq(participants.itemId, slots.id)))),
);

// An item's times are part of the key that its participants refer to.
const lockWithKey = rowLock('update');

export async function listItems(
  { db, caller }: MemberContext,
  range: TimeRange,
): Promise<Response> {
  const { list } = onlyRow(await selectRange(db, { ...caller, ...range }));
  return jsonReply(`{"items":${list},"nextCursor":null}`);
}

export async function getItem(
  { db, caller }: MemberContext,
  id: string,
): Promise<ScheduleItemDetail> {
  return found(await selectItem(db, { ...caller, id })).item;
}

/** Read after the lock is held, so that its participants are as current as its row. */
export function lockItem(context: MemberContext, id: string): Promise<ScheduleItemDetail> {
  lockWithKey(context.db, items, id);
  return getItem(context, id);
}
