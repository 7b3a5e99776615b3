import { limitedTo } from '@office/core/audiences';
import { DAY, MINUTE, shiftInstant, wallClockAt, type Page } from '@office/core/common';
import {
  COMPARED_LIMIT,
  durationOf,
  freeSlots,
  isoWeekdayOf,
  OCCURRENCE_LIMIT,
  overlaps,
  presenceAt,
  rangeOf,
  SLOT_SEARCH_DAYS,
  spanFrom,
  type Availability,
  type AvailabilityQuery,
  type ProposedTime,
  type Span,
  type TeamQuery,
  type TeamRow,
  type TimeCheck,
} from '@office/core/schedule';
import { sql } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { invalid } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import {
  assertActiveMembers,
  assertDepartments,
  listMembers,
  members,
  membersIn,
  personOf,
} from '../organization';
import { takenTimesOf } from '../rooms';
import { readBusyTimes, isOwnItem } from './busyTimes';
import { scheduleItems as items } from './tables';

/** A check sends no busy times, so it can afford more of them than a list can. */
const CHECKED_TIMES_LIMIT = 5 * OCCURRENCE_LIMIT;

export async function listAvailability(
  context: MemberContext,
  { memberIds, ...range }: AvailabilityQuery,
): Promise<AfterCommit<Page<Availability>>> {
  const { db, caller } = context;
  const [colleagues] = await Promise.all([
    db
      .select({ id: members.id, timeZone: members.timeZone })
      .from(members)
      .where(membersIn(limitedTo({ memberIds }), caller)),
    assertActiveMembers(context, memberIds, 'memberIds'),
  ]);
  const expand = await readBusyTimes(context, colleagues, range);
  return async () => {
    const busyOf = await expand();
    return wholePage(
      memberIds.map((memberId) => ({
        memberId,
        busy: busyOf.get(memberId)?.map(({ startAt, endAt }) => ({ startAt, endAt })) ?? [],
      })),
    );
  };
}

export async function listTeam(
  context: MemberContext,
  { from, to, ...query }: TeamQuery,
): Promise<AfterCommit<Page<TeamRow>>> {
  const page = await listMembers(context, query);
  const expand = await readBusyTimes(context, page.items, { from, to }, { withTitles: true });
  return async () => {
    const busyOf = await expand();
    const rows = page.items.map(({ id, displayName, photoId, status, timeZone, workingHours }) => ({
      member: { id, displayName, photoId, status },
      timeZone,
      workingHours,
      busy: busyOf.get(id) ?? [],
    }));
    return { ...page, items: rows };
  };
}

export async function checkTime(
  context: MemberContext,
  wish: ProposedTime,
): Promise<AfterCommit<TimeCheck>> {
  const { db, now, caller } = context;
  const { participantIds, departmentIds = [], roomIds, weekdays, itemId, from, to } = wish;
  const invited = limitedTo({ memberIds: [caller.memberId, ...participantIds], departmentIds });
  const { id, timeZone, workingHours } = members;
  const [people] = await Promise.all([
    db
      .select({ id, timeZone, workingHours, member: personOf(id) })
      .from(members)
      .where(membersIn(invited, caller))
      .orderBy(members.sortName, id)
      .limit(COMPARED_LIMIT + 1),
    assertActiveMembers(context, participantIds, 'participantIds'),
    assertDepartments(context, departmentIds, 'departmentIds'),
  ]);
  if (people.length > COMPARED_LIMIT) {
    throw invalid({ departmentIds: `At most ${COMPARED_LIMIT} people can be compared.` });
  }

  const proposed = { startAt: from, endAt: to };
  const later = spanFrom(shiftInstant(from > now ? from : now, MINUTE), SLOT_SEARCH_DAYS * DAY);
  const options = { ignoredId: itemId, limit: CHECKED_TIMES_LIMIT };
  const ownItem = sql`select ${items.id} from ${items} where ${items.id} = ${itemId ?? null} and ${isOwnItem(caller, items.id)}`;
  const [expandThen, expandLater, rooms] = await Promise.all([
    readBusyTimes(context, people, { from, to }, options),
    readBusyTimes(context, people, rangeOf(later), options),
    roomIds && takenTimesOf(context, roomIds, rangeOf(later), (id) => sql`${id} in (${ownItem})`),
  ]);

  const freeRoomAt = (slot: Span): string | undefined =>
    rooms?.find(({ taken }) => !taken.some((span) => overlaps(span, slot)))?.roomId;
  const isOnWeekday = ({ startAt }: Span): boolean =>
    !weekdays || weekdays.days.includes(isoWeekdayOf(wallClockAt(startAt, weekdays.timeZone).date));
  const suits = (slot: Span): boolean => isOnWeekday(slot) && (!rooms || !!freeRoomAt(slot));

  return async () => {
    const [busyThen, busyLater] = [await expandThen(), await expandLater()];
    const diaries = people.map((person) => ({ ...person, busy: busyLater.get(person.id) ?? [] }));
    const slots = freeSlots(diaries, later, durationOf(proposed), suits);
    return {
      people: people.map((person) => ({
        member: person.member,
        timeZone: person.timeZone,
        presence: presenceAt({ ...person, busy: busyThen.get(person.id) ?? [] }, proposed),
      })),
      slots: slots.map((slot) => ({ ...slot, roomId: freeRoomAt(slot) })),
    };
  };
}
