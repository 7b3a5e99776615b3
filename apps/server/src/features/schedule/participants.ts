import type { PlainDate } from '@office/core/common';
import {
  occurrenceOn,
  type Occurrence,
  type ParticipationEdit,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { and, eq, sql } from 'drizzle-orm';

import { idArray, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { publishChange } from '../live';
import { assertActiveMembers } from '../organization';
import { getItem, lockItem } from './getItem';
import { notifyOfItem } from './notices';
import { assertParticipant } from './policy';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

export function requireOccurrence(item: ScheduleItemDetail, date: PlainDate): Occurrence {
  const occurrence = occurrenceOn(item, date);
  if (!occurrence) throw invalid({ occurrence: 'This item does not occur on that date.' });
  return occurrence;
}

/** The owner is never a participant of their own item. */
export function withoutCaller({ caller }: MemberContext, memberIds: string[]): string[] {
  return memberIds.filter((id) => id !== caller.memberId);
}

/** Those who stay keep their answers. For a series it also holds in occurrences edited alone. */
export async function replaceParticipants(
  context: MemberContext,
  itemId: string,
  before: string[],
  after: string[],
): Promise<void> {
  const { db } = context;
  const added = after.filter((id) => !before.includes(id));
  const dropped = before.filter((id) => !after.includes(id));
  const family = sql`from ${items} where ${items.id} = ${itemId} or ${items.seriesId} = ${itemId}`;

  if (added.length > 0) {
    await assertActiveMembers(context, added, 'participantIds');
    await db.execute(sql`
      insert into ${participants} (item_id, member_id, start_at, ends_by)
      select ${items.id}, unnest(${idArray(added)}), ${items.startAt}, ${items.endsBy}
      ${family} on conflict do nothing`);
    await notifyOfItem(context, added, 'meeting_added', itemId);
  }
  if (dropped.length > 0) {
    await db
      .delete(participants)
      .where(
        and(
          isAnyOf(participants.itemId, sql`array(select ${items.id} ${family})`),
          isAnyOf(participants.memberId, dropped),
        ),
      );
  }
}

function skippedAfter(item: ScheduleItemDetail, { occurrence }: ParticipationEdit): PlainDate[] {
  const others = item.skippedDates.filter((date) => date !== occurrence?.date);
  if (!occurrence?.skipped) return others;
  return [...others, requireOccurrence(item, occurrence.date).date].sort();
}

export async function participate(
  context: MemberContext,
  id: string,
  edit: ParticipationEdit,
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const { answer, reminderMinutes } = edit;
  const item = await lockItem(context, id);
  assertParticipant(item);

  const skippedDates = skippedAfter(item, edit);
  const reminder = reminderMinutes === undefined ? {} : { reminderMinutes, hasOwnReminder: true };
  await db
    .update(participants)
    .set({ answer, skippedDates, ...reminder })
    .where(and(eq(participants.itemId, id), eq(participants.memberId, caller.memberId)));

  const declines = answer === 'no' || skippedDates.length > item.skippedDates.length;
  if (declines && item.answer !== 'no')
    await notifyOfItem(context, [item.ownerId], 'meeting_declined', id);
  publishChange(context, scheduleItemSubject, item);
  return getItem(context, id);
}
