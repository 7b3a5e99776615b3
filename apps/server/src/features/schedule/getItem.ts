import type { Participant, ScheduleItem, ScheduleItemDetail, Series } from '@office/core/schedule';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { prepared, type Bound, type Slots } from '../../db/prepared';
import { instantText, jsonObject, jsonRows, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { fileCountOf } from '../files';
import { activeColleague, members, personOf } from '../organization';
import { roomNameOf } from '../rooms';
import { entryCountOf } from '../threads';
import { abilitiesOf, groupInvitationsOf, only, visibleItem } from './policy';
import { sharesInThisItem } from './shares';
import {
  scheduleComments as comments,
  scheduleInvitations as invitations,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

/** Of a meeting for thousands, the detail lists everyone who is named, and this many in all. */
const PARTICIPANTS_LISTED = 1000;

const invitedToThisItem = sql`from ${invitations} where ${invitations.itemId} = ${items.id}`;

export const seriesFields = {
  startAt: instantText(items.startAt),
  endAt: instantText(items.endAt),
  timeZone: items.timeZone,
  allDay: items.allDay,
  repeatRule: items.repeatRule,
  repeatEvery: items.repeatEvery,
  repeatWeekdays: items.repeatWeekdays,
  repeatWeek: items.repeatWeek,
  repeatUntil: items.repeatUntil,
  repeatCount: items.repeatCount,
  seriesExceptions: items.seriesExceptions,
  wallTime: items.wallTime,
  monthDay: items.monthDay,
} satisfies Record<keyof Series, SQLWrapper>;

/** A limit that it can't see has the planner read an index in order, and not sort for each item. */
function sortedIds(select: SQL): SQL<string[]> {
  return subquery(sql`to_json(array(${select} order by 1 limit (select null::int)))`);
}

function namedIds(shares: SQL, which?: SQL): SQL {
  return sortedIds(
    sql`select ${participants.memberId} from ${shares} where ${and(participants.named, which)}`,
  );
}

const invitedDepartmentIds = sortedIds(sql`select ${invitations.departmentId}
  ${invitedToThisItem} and ${invitations.departmentId} is not null`);

/** What decides who sees an item. */
export const audienceFields = {
  id: items.id,
  ownerId: items.ownerId,
  // Most items have no series to inherit from, and a month lists hundreds.
  participantIds: subquery<string[]>(sql`case when ${items.seriesId} is null
    then ${namedIds(sql`${participants}`, eq(participants.itemId, items.id))}
    else ${namedIds(sharesInThisItem)} end`),
  departmentIds: subquery<string[]>(sql`case when (select true ${invitedToThisItem} limit 1)
    then ${invitedDepartmentIds} else '[]' end`),
  everyone: subquery<boolean>(
    sql`coalesce((select true ${invitedToThisItem} and ${invitations.departmentId} is null), false)`,
  ),
};

/** The fields that are the same for everyone who sees an item. */
export const commonFields = {
  id: items.id,
  ownerId: items.ownerId,
  title: items.title,
  location: items.location,
  roomId: items.roomId,
  away: items.away,
  standInId: items.standInId,
  ...seriesFields,
  departmentIds: audienceFields.departmentIds,
  everyone: audienceFields.everyone,
};

export function itemFields(viewer: Bound<Viewer>): Record<keyof ScheduleItem, SQLWrapper> {
  const asParticipant = (column: PgColumn): SQL =>
    sql`case when ${items.ownerId} <> ${viewer.memberId} then
      (select ${column} from ${sharesInThisItem} where ${participants.memberId} = ${viewer.memberId}) end`;

  return {
    ...commonFields,
    roomName: roomNameOf(items.roomId),
    participantIds: audienceFields.participantIds,
    reminderMinutes: sql`case when ${asParticipant(participants.hasOwnReminder)}
      then ${asParticipant(participants.reminderMinutes)} else ${items.reminderMinutes} end`,
    answer: asParticipant(participants.answer),
    skippedDates: sql`coalesce(${asParticipant(participants.skippedDates)}, '{}')`,
    sourceActivityId: items.sourceActivityId,
    sourceTemplateId: items.sourceTemplateId,
    done: items.done,
    fileCount: fileCountOf('scheduleItem', items.id),
    version: items.version,
    can: abilitiesOf(viewer),
  };
}

/** The other items, as far as the viewer sees them, whose `column` holds this item's `value`. */
function related(viewer: Bound<Viewer>, column: PgColumn, value: PgColumn): SQL {
  // The first subquery reads the outer row, before the join gives the table's name to the inner one.
  return sql`from (select ${value}) as this (value) join ${items} on ${column} = this.value
    where ${visibleItem(viewer, only(items.id))}`;
}

function participantsOf(viewer: Bound<Viewer>): SQL<Participant[]> {
  const { memberId, named, answer, skippedDates } = participants;
  const isInGroup = sql`(select exists (${groupInvitationsOf(members, only(items.id))})
    from ${members} where ${members.id} = ${memberId} and ${activeColleague(viewer)})`;
  return jsonRows<Participant>(
    { member: personOf(memberId), answer, skippedDates },
    sql`from ${sharesInThisItem} where (${named} or ((${answer} is not null or ${skippedDates} <> '{}') and ${isInGroup}))
      order by ${named} desc, ${memberId} limit ${sql.raw(String(PARTICIPANTS_LISTED))}`,
  );
}

const selectItem = prepared((db, slots: Slots<Viewer & { id: string }>) => {
  const idOf = (column: PgColumn, value: PgColumn, condition = sql`true`): SQL =>
    subquery(sql`select ${items.id} ${related(slots, column, value)} and ${condition} limit 1`);
  const hasNotes = sql`(${fileCountOf('scheduleItem', items.id)} > 0
    or exists (select from ${comments} where ${comments.subjectId} = ${items.id}))`;
  return db
    .select({
      item: jsonObject<ScheduleItemDetail>({
        ...itemFields(slots),
        description: items.description,
        seriesId: items.seriesId,
        seriesDate: items.seriesDate,
        editedDates: jsonRows(
          { date: items.seriesDate, itemId: items.id },
          sql`${related(slots, items.seriesId, items.id)} and ${items.seriesDate} is not null order by 1`,
        ),
        nextSeriesId: idOf(items.id, items.nextSeriesId),
        originId: sql`coalesce(${idOf(items.id, items.seriesId, hasNotes)},
          ${idOf(items.nextSeriesId, items.id, hasNotes)})`,
        commentCount: entryCountOf(comments, items.id),
        owner: personOf(items.ownerId),
        standIn: personOf(items.standInId),
        participants: participantsOf(slots),
      }),
    })
    .from(items)
    .where(and(eq(items.id, slots.id), visibleItem(slots, only(slots.id))));
});

export async function getItem(
  { db, caller }: MemberContext,
  id: string,
): Promise<ScheduleItemDetail> {
  return found(await selectItem(db, { ...caller, id })).item;
}

const selectListedItem = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({ item: jsonObject<ScheduleItem>(itemFields(slots)) })
    .from(items)
    .where(and(eq(items.id, slots.id), visibleItem(slots, only(slots.id)))),
);

/** As a calendar lists it, which spares looking up hundreds of names. */
export async function getListedItem(
  { db, caller }: MemberContext,
  id: string,
): Promise<ScheduleItem> {
  return found(await selectListedItem(db, { ...caller, id })).item;
}
