import { seatsLeft, type ActivityDetail, type Enrolment } from '@office/core/activities';
import { withMembers } from '@office/core/audiences';
import { and, eq, max, sql } from 'drizzle-orm';

import { isAnyOf, onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflictAt, invalid } from '../../http/refusal';
import { assertActiveMembers, members, membersIn } from '../organization';
import { publishActivities } from './access';
import { lockActivity, reloadActivity } from './getActivity';
import { assertInCharge, assertNotCancelled, assertNotEnded } from './policy';
import { confirmSeats } from './seats';
import { signups } from './tables';
import { isSeated } from './waitingList';

async function assertInAudience(
  context: MemberContext,
  activity: ActivityDetail,
  memberIds: string[],
): Promise<void> {
  const { db, caller } = context;
  await assertActiveMembers(context, memberIds, 'memberIds');
  const isInvited = membersIn(withMembers(activity.audience, [activity.organizerId]), caller);
  if (
    (await db.$count(members, and(isAnyOf(members.id, memberIds), isInvited))) < memberIds.length
  ) {
    throw invalid({ memberIds: 'Choose only people who can see this activity.' });
  }
}

function assertRoomFor(count: number, activity: ActivityDetail): void {
  const left = seatsLeft(activity) ?? count;
  if (count <= left) return;
  throw conflictAt(
    'memberIds',
    'full',
    `Only ${left} of these ${count} would fit, so nobody was enrolled.`,
  );
}

/** Seats all of them or none, whether or not sign-up is open. Whoever has a seat keeps it. */
export async function enrol(
  context: MemberContext,
  id: string,
  { memberIds }: Enrolment,
): Promise<ActivityDetail> {
  const { db, now } = context;
  const activity = await lockActivity(context, id);
  assertInCharge(activity, context.caller);
  assertNotCancelled(activity);
  assertNotEnded(activity, now);
  await assertInAudience(context, activity, memberIds);

  const { lastTurn, seatedIds } = await db
    .select({
      lastTurn: max(signups.turn),
      seatedIds: sql<string[] | null>`array_agg(${signups.memberId}) filter (where ${isSeated})`,
    })
    .from(signups)
    .where(eq(signups.activityId, id))
    .then(onlyRow);
  const seated = new Set(seatedIds);
  const seats = memberIds
    .filter((memberId) => !seated.has(memberId))
    .map((memberId, index) => ({
      activityId: id,
      memberId,
      standing: 'seated' as const,
      createdAt: now,
      turn: (lastTurn ?? 0) + index + 1,
    }));
  if (seats.length === 0) return activity;
  assertRoomFor(seats.length, activity);

  await db
    .insert(signups)
    .values(seats)
    .onConflictDoUpdate({
      target: [signups.memberId, signups.activityId],
      set: { standing: 'seated' },
    });
  await confirmSeats(context, [activity], seats, 'enrolled');
  await publishActivities(context, [id]);
  return reloadActivity(context, id);
}
