import { DAY, MINUTE, shiftInstant, type Page, type TimeRange } from '@office/core/common';
import type { Person } from '@office/core/organization';
import {
  busyTimes,
  byStart,
  durationOf,
  freeSlots,
  presenceAt,
  rangeOf,
  SLOT_SEARCH_DAYS,
  spanFrom,
  withMargin,
  type Availability,
  type AvailabilityQuery,
  type Commitment,
  type Diary,
  type ProposedTime,
  type TimeCheck,
} from '@office/core/schedule';
import { and, sql } from 'drizzle-orm';

import { instantText, isAnyOf, jsonRows } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { activeColleague, assertActiveMembers, members, personOf } from '../organization';
import { mayFallIn } from './policy';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const commitmentFields = {
  startAt: instantText(items.startAt),
  endAt: instantText(items.endAt),
  timeZone: items.timeZone,
  allDay: items.allDay,
  away: items.away,
  repeatRule: items.repeatRule,
  repeatUntil: items.repeatUntil,
  seriesExceptions: items.seriesExceptions,
  wallTime: items.wallTime,
  monthDay: items.monthDay,
  sourceTemplateId: items.sourceTemplateId,
  answer: sql`share.answer`,
  skippedDates: sql`share.skipped_dates`,
};

/** Reads the times of colleagues' items, and nothing else of them. */
async function readDiaries(
  { db, now, caller }: MemberContext,
  memberIds: string[],
  range: TimeRange,
  ownItemToIgnore: string | null = null,
): Promise<(Diary & { member: Person })[]> {
  const around = withMargin(range);
  const rows = await db
    .select({
      member: personOf(members.id),
      timeZone: members.timeZone,
      workingHours: members.workingHours,
      commitments: jsonRows<Commitment>(
        commitmentFields,
        sql`from (
            select ${participants.itemId}, ${participants.answer}, ${participants.skippedDates}
            from ${participants}
            where ${participants.memberId} = ${members.id} and ${mayFallIn(participants, around)}
          union all
            select ${items.id}, null, '{}' from ${items}
            where ${items.ownerId} = ${members.id} and ${mayFallIn(items, around)}
        ) as share join ${items} on ${items.id} = share.item_id
        where ${items.cancelledAt} is null
          and (${items.id} = ${ownItemToIgnore} and ${items.ownerId} = ${caller.memberId}) is not true`,
      ),
    })
    .from(members)
    .where(and(isAnyOf(members.id, memberIds), activeColleague(caller)))
    .orderBy(members.sortName, members.id);

  return rows.map(({ commitments, ...person }) => ({
    ...person,
    busy: commitments.flatMap((item) => busyTimes(item, range, now, person.timeZone)).sort(byStart),
  }));
}

export async function listAvailability(
  context: MemberContext,
  { memberIds, ...range }: AvailabilityQuery,
): Promise<Page<Availability>> {
  await assertActiveMembers(context, memberIds, 'memberIds');
  const diaries = await readDiaries(context, memberIds, range);
  const busyOf = new Map(diaries.map(({ member, busy }) => [member.id, busy]));
  return wholePage(memberIds.map((memberId) => ({ memberId, busy: busyOf.get(memberId) ?? [] })));
}

export async function checkTime(
  context: MemberContext,
  { participantIds, itemId, from, to }: ProposedTime,
): Promise<TimeCheck> {
  const { now, caller } = context;
  await assertActiveMembers(context, participantIds, 'participantIds');
  const everyone = [caller.memberId, ...participantIds];
  const proposed = { startAt: from, endAt: to };
  const later = spanFrom(shiftInstant(from > now ? from : now, MINUTE), SLOT_SEARCH_DAYS * DAY);

  const [then, afterwards] = await Promise.all([
    readDiaries(context, everyone, { from, to }, itemId),
    readDiaries(context, everyone, rangeOf(later), itemId),
  ]);
  return {
    people: then.map((diary) => ({
      member: diary.member,
      timeZone: diary.timeZone,
      presence: presenceAt(diary, proposed),
    })),
    slots: freeSlots(afterwards, later, durationOf(proposed)),
  };
}
