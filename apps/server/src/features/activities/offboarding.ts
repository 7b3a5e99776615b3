import type { Instant } from '@office/core/common';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publishChange } from '../live';
import type { OffboardingStep } from '../organization';
import { notifyOfActivities } from './notices';
import { withdraw } from './seats';
import { activitySubject } from './subject';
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
  publishChange(context, activitySubject, ...coming);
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
    .returning({ activityId: activities.id, memberId: activities.organizerId });
  await notifyOfActivities(context, passed, 'activity_handed_over');
  publishChange(context, activitySubject, ...passed.map(({ activityId: id }) => ({ id })));
}

export const activitiesOffboarding: OffboardingStep = {
  count: ({ db, now }, memberId) => db.$count(activities, isComingAndRunBy(memberId, now)),
  async handOver(context, memberId, successorId) {
    await passOn(context, memberId, successorId);
    await freeSeats(context, memberId);
  },
};
