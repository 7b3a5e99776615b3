import { EVERYONE, limitedTo, type Audience } from '@office/core/audiences';
import type { PlainDate, TimeRange } from '@office/core/common';
import {
  mayInviteEveryone,
  occurrenceOn,
  splitSeries,
  type Cut,
  type Occurrence,
  type ScheduleItem,
  type Series,
} from '@office/core/schedule';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { jsonObject } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { conflict, forbidden, invalid } from '../../http/refusal';
import { isActive, members } from '../organization';
import { sharesInThisItem, sharesWhere, type Among } from './shares';
import {
  scheduleImports as imports,
  scheduleInvitations as invitations,
  scheduleItems as items,
  scheduleParticipants as participants,
} from './tables';

export type Invitees = Pick<
  ScheduleItem,
  'ownerId' | 'participantIds' | 'departmentIds' | 'everyone'
>;

/** Whether an item, or an invitation to one, can fall in a range. */
export function mayFallIn(
  { startAt, endsBy }: Record<'startAt' | 'endsBy', SQLWrapper>,
  { from, to }: Bound<TimeRange>,
): SQL {
  return sql`(${endsBy} > ${from} and ${startAt} < ${to})`;
}

export function within(range: Bound<TimeRange>): Among {
  return (table) => mayFallIn(table, range);
}

export function only(id: SQLWrapper): Among {
  return ({ itemId }) => eq(itemId, id);
}

/** A select of the items to which a member is invited with their department, or with everyone. */
export function groupInvitationsOf(
  { orgId, departmentId }: Record<'orgId' | 'departmentId', SQLWrapper | string | null>,
  among?: Among,
): SQL {
  const where = (...conditions: SQL[]): SQL =>
    sql`select ${invitations.itemId} from ${invitations} where ${and(...conditions, among?.(invitations))}`;
  return sql`${where(sql`${invitations.departmentId} = ${departmentId}`)}
    union all ${where(sql`${invitations.orgId} = ${orgId}`, isNull(invitations.departmentId))}`;
}

export function involves(viewer: Bound<Viewer>, among?: Among): SQL {
  const isNamed = and(eq(participants.memberId, viewer.memberId), participants.named);
  const { id: itemId, ownerId, startAt, endsBy } = items;
  const isOwn = and(eq(ownerId, viewer.memberId), among?.({ itemId, startAt, endsBy }));
  // `any(array(…))` lets both halves use an index, where `in (…)` would scan the table.
  return sql`(${isOwn} or ${items.id} = any(array(
    select ${participants.itemId} from ${sharesWhere(isNamed, among)}
    union all ${groupInvitationsOf(viewer, among)})))`;
}

/** Whether an item was neither cancelled nor is hidden with the import that it came in. */
export const isPresent = sql`(${items.cancelledAt} is null and (${items.importId} is null
  or ${items.importId} <> all(array(select ${imports.id} from ${imports} where ${imports.deletedAt} is not null))))`;

export function visibleItem(viewer: Bound<Viewer>, among?: Among): SQL {
  return sql`(${involves(viewer, among)} and ${isPresent})`;
}

/** From `members`, those besides its owner who see the item of an outer query, and are still there. */
export const remainingParticipants = sql`from ${members} where ${isActive} and ${members.id} = any(array(
  select ${participants.memberId} from ${sharesInThisItem} where ${participants.named}
  union all
  select ${members.id} from ${invitations} join ${members} on ${members.departmentId} = ${invitations.departmentId}
  where ${invitations.itemId} = ${items.id}
  union all
  select ${members.id} from ${invitations} join ${members} on ${members.orgId} = ${invitations.orgId}
  where ${invitations.itemId} = ${items.id} and ${invitations.departmentId} is null))`;

export function audienceOf({
  ownerId,
  participantIds,
  departmentIds,
  everyone,
}: Invitees): Audience {
  return everyone
    ? EVERYONE
    : limitedTo({ memberIds: [ownerId, ...participantIds], departmentIds });
}

export function abilitiesOf({ memberId }: Bound<Viewer>): SQL<ScheduleItem['can']> {
  const owns = sql`${items.ownerId} = ${memberId}`;
  return jsonObject<ScheduleItem['can']>({
    edit: sql`${owns} and ${items.sourceActivityId} is null`,
    answer: sql`not ${owns}`,
    tick: sql`${owns} and ${items.sourceTemplateId} is not null`,
  });
}

export function assertOwn(item: ScheduleItem, { memberId }: Viewer): void {
  if (item.ownerId !== memberId) throw forbidden('Only its owner can change this item.');
}

export function assertEditable(item: ScheduleItem, viewer: Viewer): void {
  assertOwn(item, viewer);
  if (!item.can.edit) {
    throw conflict(
      'managed_by_activity',
      'This follows its activity. Cancel your sign-up to remove it.',
    );
  }
}

export function assertTickable(item: ScheduleItem, viewer: Viewer): void {
  if (item.can.tick) return;
  assertEditable(item, viewer);
  throw conflict('not_a_task', 'Only the tasks of an activity can be ticked.');
}

export function assertParticipant(item: ScheduleItem): void {
  if (!item.can.answer) throw forbidden('Only its participants answer an item.');
}

export function assertInvitesEveryone(caller: Caller): void {
  if (!mayInviteEveryone(caller.permissions)) {
    throw forbidden('Only administrators and organizers invite everyone.');
  }
}

export function requireOccurrence(series: Series, date: PlainDate): Occurrence {
  const occurrence = occurrenceOn(series, date);
  if (!occurrence) throw invalid({ occurrence: 'This item does not occur on that date.' });
  return occurrence;
}

/** The part of a series that a request names, as it would stand alone. */
export function partOf<Item extends Series>(series: Item, { date, extent }: Cut): Item {
  return splitSeries(series, requireOccurrence(series, date), extent).part;
}
