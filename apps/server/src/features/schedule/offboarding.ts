import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isAnyOf, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { nextVersion } from '../../http/writes';
import { publishChange } from '../live';
import { notifyEach } from '../notices';
import { members, type OffboardingStep } from '../organization';
import { deleteBookings } from '../rooms';
import { eraseItems, unseenItemOf } from './eraseItems';
import { audienceFields } from './getItem';
import { remainingParticipants } from './policy';
import { takeOutOfSeries } from './storeParticipants';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const series = alias(items, 'series');
const seriesOwnerId = sql`(
  select ${series.ownerId} from ${items} as ${series} where ${series.id} = ${items.seriesId})`;

function comingMeetingsOf(context: MemberContext, memberId: string): SQL | undefined {
  return and(
    eq(items.ownerId, memberId),
    gt(items.endsBy, context.now),
    isNull(items.cancelledAt),
    sql`exists (select ${remainingParticipants})`,
  );
}

/** Each goes to someone who already takes part in it. Gives their ids. */
async function passOnMeetings(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<string[]> {
  const { db } = context;
  const heir = subquery<string>(sql`select ${members.id} ${remainingParticipants}
    order by ${members.id} = ${successorId} desc, ${members.joinedAt}, ${members.id} limit 1`);
  const passOn = (ownerId: SQL, which: SQL | undefined): Promise<{ id: string }[]> =>
    db
      .update(items)
      .set({ ownerId, standInId: null, version: nextVersion(items) })
      .where(which)
      .returning({ id: items.id });
  const coming = await passOn(heir, comingMeetingsOf(context, memberId));
  // A series passes on with its past dates, and so with those of them that were edited alone.
  const past = await passOn(
    seriesOwnerId,
    sql`${items.ownerId} = ${memberId} and ${items.seriesId} is not null and ${items.cancelledAt} is null
      and exists (select ${remainingParticipants} and ${members.id} = ${seriesOwnerId})`,
  );
  const ids = [...coming, ...past].map(({ id }) => id);

  // Deleting a series must not take along an occurrence that is now somebody else's.
  await takeOutOfSeries(
    db,
    sql`(${isAnyOf(items.id, ids)} or ${isAnyOf(items.seriesId, ids)})
      and ${items.ownerId} <> ${seriesOwnerId} and ${items.cancelledAt} is null`,
  );
  await db.execute(sql`delete from ${participants} using ${items}
    where ${isAnyOf(items.id, ids)}
      and ${participants.itemId} = ${items.id} and ${participants.memberId} = ${items.ownerId}`);

  const heirs = await db
    .select({ recipientId: items.ownerId, subjectId: items.id })
    .from(items)
    .where(and(isAnyOf(items.id, ids), isNull(items.seriesId)));
  await notifyEach(context, 'meeting_handed_over', 'scheduleItem', heirs);
  return ids;
}

async function freeRooms(context: MemberContext, which: SQL | undefined): Promise<void> {
  const freed = await context.db
    .update(items)
    .set({ roomId: null })
    .where(and(which, isNotNull(items.roomId)))
    .returning({ id: items.id });
  await deleteBookings(
    context,
    'scheduleItem',
    freed.map(({ id }) => id),
  );
}

export const scheduleOffboarding: OffboardingStep = {
  count: (context, memberId) => context.db.$count(items, comingMeetingsOf(context, memberId)),

  async handOver(context, memberId, successorId) {
    const { db, now } = context;
    const passedIds = await passOnMeetings(context, memberId, successorId);
    const isComing = sql`(${participants.endsBy} > ${now} or exists (
      select from ${items} where ${items.seriesId} = ${participants.itemId} and ${items.endsBy} > ${now}))`;
    const left = await db
      .delete(participants)
      .where(and(eq(participants.memberId, memberId), isComing))
      .returning({ id: participants.itemId });
    const uncovered = await db
      .update(items)
      .set({ standInId: null })
      .where(and(items.away, gt(items.endsBy, now), eq(items.standInId, memberId)))
      .returning({ id: items.id });
    await freeRooms(context, and(eq(items.ownerId, memberId), gt(items.endsBy, now)));
    const changed = await db
      .select(audienceFields)
      .from(items)
      .where(isAnyOf(items.id, [...passedIds, ...[...left, ...uncovered].map(({ id }) => id)]));
    publishChange(context, scheduleItemSubject, ...changed);
  },

  async erase(context, memberId) {
    await freeRooms(context, unseenItemOf(memberId));
    await eraseItems(context, memberId);
  },
};
