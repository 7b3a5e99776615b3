import type { Instant } from '@office/core/common';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import type { Leaving } from '../organization';
import { isSignedUp } from './line';
import { publishActivity, tell } from './news';
import { getActivity } from './reading';
import { withdraw } from './seats';
import { activities, signups } from './tables';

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
  for (const { id } of coming) {
    await withdraw(context, await getActivity(context, id), [memberId]);
    await publishActivity(context, id);
  }
}

async function passOn(
  context: MemberContext,
  memberId: string,
  successorId: string,
): Promise<void> {
  const passed = await context.db
    .update(activities)
    .set({ organizerId: successorId })
    .where(isComingAndRunBy(memberId, context.now))
    .returning({ id: activities.id });
  for (const { id } of passed) {
    await tell(context, [successorId], 'activity_changed', id);
    await publishActivity(context, id);
  }
}

export const activitiesLeaving: Leaving = {
  count: ({ db, now }, memberId) => db.$count(activities, isComingAndRunBy(memberId, now)),
  async handOver(context, memberId, successorId) {
    await passOn(context, memberId, successorId);
    await freeSeats(context, memberId);
  },
};
