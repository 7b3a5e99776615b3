import { randomUUID } from 'node:crypto';

import { timingErrors, type NewScheduleItem, type ScheduleItemDetail } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { assertRetry } from '../../http/writes';
import { derivedColumns, type DerivedColumns } from './derived';
import { publishItems } from './news';
import { replaceParticipants, withoutCaller } from './participants';
import { getItem } from './reading';
import { scheduleItems as items } from './tables';

type NewItem = Required<NewScheduleItem> & { ownerId: string };

const insertItem = prepared((db, item: Slots<NewItem & DerivedColumns>) =>
  db
    .insert(items)
    .values({
      id: item.id,
      ownerId: item.ownerId,
      title: item.title,
      description: item.description,
      location: item.location,
      startAt: item.startAt,
      endAt: item.endAt,
      timeZone: item.timeZone,
      allDay: item.allDay,
      away: item.away,
      reminderMinutes: item.reminderMinutes,
      repeatRule: item.repeatRule,
      repeatUntil: item.repeatUntil,
      wallTime: item.wallTime,
      monthDay: item.monthDay,
      endsBy: item.endsBy,
      searchText: item.searchText,
    })
    .onConflictDoNothing()
    .returning({ id: items.id }),
);

function withDefaults(context: MemberContext, entered: NewScheduleItem): NewItem {
  const { repeatRule = 'none', repeatUntil = null, participantIds = [] } = entered;
  return {
    id: randomUUID(),
    timeZone: context.caller.timeZone,
    description: null,
    location: null,
    allDay: false,
    away: false,
    reminderMinutes: null,
    ...entered,
    ownerId: context.caller.memberId,
    participantIds: withoutCaller(context, participantIds),
    repeatRule,
    repeatUntil: repeatRule === 'none' ? null : repeatUntil,
  };
}

export async function createItem(
  context: MemberContext,
  entered: NewScheduleItem,
): Promise<ScheduleItemDetail> {
  const { db } = context;
  const item = withDefaults(context, entered);
  assertValid(timingErrors(item));

  const [inserted] = await insertItem(db, { ...item, ...derivedColumns(item) });
  if (!inserted) {
    await assertRetry(db, items, item.id, eq(items.ownerId, item.ownerId));
    return getItem(context, item.id);
  }
  await replaceParticipants(context, item.id, [], item.participantIds);
  const [created] = await Promise.all([getItem(context, item.id), publishItems(db, [item])]);
  return created;
}
