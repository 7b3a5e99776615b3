import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isAnyOf, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { activeColleague, members, type OffboardingStep } from '../organization';
import { participantIds } from './getItem';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const series = alias(items, 'series');

function remainingParticipants({ caller }: MemberContext): SQL {
  return sql`from ${participants} join ${members} on ${members.id} = ${participants.memberId}
    where ${participants.itemId} = ${items.id} and ${activeColleague(caller)}`;
}

function comingMeetingsOf(context: MemberContext, memberId: string): SQL | undefined {
  return and(
    eq(items.ownerId, memberId),
    gt(items.endsBy, context.now),
    isNull(items.cancelledAt),
    sql`exists (select ${remainingParticipants(context)})`,
  );
}

/** Each goes to someone who already takes part in it. Gives their ids. */
async function passOnMeetings(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<string[]> {
  const { db } = context;
  const heir = subquery<string>(sql`select ${members.id} ${remainingParticipants(context)}
    order by ${members.id} = ${successorId} desc, ${members.joinedAt}, ${members.id} limit 1`);
  const passed = await db
    .update(items)
    .set({ ownerId: heir, version: sql`${items.version} + 1` })
    .where(comingMeetingsOf(context, memberId))
    .returning({ id: items.id });
  const ids = passed.map(({ id }) => id);

  await db.execute(sql`delete from ${participants} using ${items}
    where ${isAnyOf(items.id, ids)}
      and ${participants.itemId} = ${items.id} and ${participants.memberId} = ${items.ownerId}`);
  // Deleting a series must not take along an occurrence that is now somebody else's.
  await db.execute(sql`update ${items} set series_id = null, series_date = null
    from ${items} as ${series}
    where ${series.id} = ${items.seriesId} and ${series.ownerId} <> ${items.ownerId}
      and (${isAnyOf(items.id, ids)} or ${isAnyOf(items.seriesId, ids)})`);
  return ids;
}

export const scheduleOffboarding: OffboardingStep = {
  count: (context, memberId) => context.db.$count(items, comingMeetingsOf(context, memberId)),

  async handOver(context, memberId, successorId) {
    const { db, now } = context;
    const passedIds = await passOnMeetings(context, memberId, successorId);
    const left = await db
      .delete(participants)
      .where(and(eq(participants.memberId, memberId), gt(participants.endsBy, now)))
      .returning({ id: participants.itemId });
    const changed = await db
      .select({ id: items.id, ownerId: items.ownerId, participantIds })
      .from(items)
      .where(isAnyOf(items.id, [...passedIds, ...left.map(({ id }) => id)]));
    publishChange(context, scheduleItemSubject, ...changed);
  },

  async erase(context, memberId) {
    await deleteSubjects(
      context.db,
      scheduleItemSubject,
      and(eq(items.ownerId, memberId), sql`not exists (select ${remainingParticipants(context)})`),
    );
  },
};
