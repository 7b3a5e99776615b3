import type { Page, TimeRange } from '@office/core/common';
import type { Participant, ScheduleItem, ScheduleItemDetail } from '@office/core/schedule';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { wholePage } from '../../http/paging';
import { found } from '../../http/refusal';
import { personOf } from '../organization';
import { abilitiesOn, visibleItem } from './policy';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const ofThisItem = sql`from ${participants} where ${participants.itemId} = ${items.id}`;
const participant = jsonObject<Participant>({
  member: personOf(participants.memberId),
  answer: participants.answer,
});

const itemFields = {
  id: items.id,
  ownerId: items.ownerId,
  title: items.title,
  description: items.description,
  location: items.location,
  startAt: items.startAt,
  endAt: items.endAt,
  timeZone: items.timeZone,
  allDay: items.allDay,
  reminderMinutes: items.reminderMinutes,
  repeatRule: items.repeatRule,
  repeatUntil: items.repeatUntil,
  seriesExceptions: items.seriesExceptions,
  wallTime: items.wallTime,
  monthDay: items.monthDay,
  participantIds: subquery<string[]>(
    sql`select ${jsonList(sql`${participants.memberId}`, participants.memberId)} ${ofThisItem}`,
  ),
  sourceActivityId: items.sourceActivityId,
  sourceTemplateId: items.sourceTemplateId,
  done: items.done,
  version: items.version,
};

const selectRange = prepared((db, slots: Slots<Viewer & TimeRange>) =>
  db
    .select(itemFields)
    .from(items)
    .where(and(visibleItem(slots), gt(items.endsBy, slots.from), lt(items.startAt, slots.to)))
    .orderBy(items.startAt, items.id),
);

const selectItem = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...itemFields,
      owner: personOf(items.ownerId),
      participants: subquery<Participant[]>(
        sql`select ${jsonList(participant, participants.memberId)} ${ofThisItem}`,
      ),
    })
    .from(items)
    .where(and(eq(items.id, slots.id), visibleItem(slots))),
);

const lockRow = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ id: items.id }).from(items).where(eq(items.id, id)).for('no key update'),
);

export function listItems(
  { db, caller }: MemberContext,
  range: TimeRange,
): Promise<Page<ScheduleItem>> {
  return selectRange(db, { ...caller, ...range }).then(wholePage);
}

export async function getItem(
  { db, caller }: MemberContext,
  id: string,
): Promise<ScheduleItemDetail> {
  const item = found(await selectItem(db, { ...caller, id }));
  return { ...item, can: abilitiesOn(item, caller) };
}

/** Read after the lock is held, so that its participants are as current as its row. */
export async function lockItem(context: MemberContext, id: string): Promise<ScheduleItemDetail> {
  const [, item] = await Promise.all([lockRow(context.db, { id }), getItem(context, id)]);
  return item;
}
