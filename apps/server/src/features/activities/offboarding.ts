import type { Instant } from '@office/core/common';
import { and, eq, gt, isNotNull, ne, sql, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import {
  activeColleague,
  eachMember,
  holdersOf,
  members,
  membersIn,
  type OffboardingStep,
} from '../organization';
import { deleteBookings } from '../rooms';
import { publishActivities } from './access';
import { notifyOfActivities } from './notices';
import { seesActivity } from './policy';
import { withdraw } from './seats';
import { activities, signups } from './tables';
import { isSignedUp } from './waitingList';

function isComingAndRunBy(memberId: string, now: Instant): SQL | undefined {
  return and(
    eq(activities.organizerId, memberId),
    gt(activities.endAt, now),
    ne(activities.status, 'cancelled'),
  );
}

async function freeSeats(context: MemberContext, memberId: string): Promise<void> {
  const coming = await context.db
    .select({ id: activities.id })
    .from(signups)
    .innerJoin(activities, eq(activities.id, signups.activityId))
    .where(and(eq(signups.memberId, memberId), isSignedUp, gt(activities.startAt, context.now)));
  const ids = coming.map(({ id }) => id);
  await withdraw(context, ids, [memberId]);
  await publishActivities(context, ids);
}

/** A limited activity goes to someone who sees it already, and to an organizer if there is one. */
async function heirFor(context: MemberContext, successorId: string): Promise<SQL<string>> {
  const { caller } = context;
  const isOrganizer = membersIn(await holdersOf(context, 'organize_activity'), caller);
  return sql`case when ${activities.audience} is null then ${successorId}::uuid else (
    select ${members.id} from ${members} where ${activeColleague(caller)} and ${seesActivity(eachMember)}
    order by ${isOrganizer} desc, ${members.id} <> ${successorId}, ${members.joinedAt}, ${members.id}
    limit 1) end`;
}

async function passOn(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<void> {
  const { db, now } = context;
  const heir = await heirFor(context, successorId);
  const passed = await db
    .update(activities)
    .set({ organizerId: heir })
    .where(and(isComingAndRunBy(memberId, now), isNotNull(heir)))
    .returning({ activityId: activities.id, memberId: activities.organizerId });
  await notifyOfActivities(context, passed, 'activity_handed_over');
  await publishActivities(
    context,
    passed.map(({ activityId }) => activityId),
  );

  // Nobody sees those that are left, so nobody holds a seat or needs telling.
  const cancelled = await db
    .update(activities)
    .set({ status: 'cancelled', roomId: null })
    .where(isComingAndRunBy(memberId, now))
    .returning({ id: activities.id });
  await deleteBookings(
    context,
    'activity',
    cancelled.map(({ id }) => id),
  );
}

export const activitiesOffboarding: OffboardingStep = {
  count: ({ db, now }, memberId) => db.$count(activities, isComingAndRunBy(memberId, now)),
  async handOver(context, memberId, successorId) {
    await passOn(context, memberId, successorId);
    await freeSeats(context, memberId);
  },
  // Answers can be as personal as an allergy.
  async erase({ db }, memberId) {
    await db.update(signups).set({ answers: null }).where(eq(signups.memberId, memberId));
  },
};
