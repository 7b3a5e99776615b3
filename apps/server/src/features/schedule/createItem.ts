import { randomUUID } from 'node:crypto';

import { timingErrors, type NewScheduleItem, type ScheduleItemDetail } from '@office/core/schedule';

import type { MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { publishChange } from '../live';
import { computedColumns } from './computedColumns';
import { getItem } from './getItem';
import { replaceParticipants, withoutCaller } from './participants';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items } from './tables';

type NewItem = Required<NewScheduleItem> & { ownerId: string };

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

  if (await createOnce(db, items, ['ownerId'], { ...item, ...computedColumns(item) })) {
    await replaceParticipants(context, item.id, [], item.participantIds);
    publishChange(context, scheduleItemSubject, item);
  }
  return getItem(context, item.id);
}
