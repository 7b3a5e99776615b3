import { seatsLeft, signupState, type ActivityDetail } from '@office/core/activities';
import type { Instant } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import { and, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { idArray, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { reconcileActivityItems } from '../schedule';
import { loadActivities } from './getActivity';
import { notifyOfActivities } from './notices';
import { planOf } from './schedulePlan';
import type { StoredAnswers } from './storedAnswers';
import { activities, signups } from './tables';
import { isSeated, isWaiting } from './waitingList';

// Everything here runs under the activity's lock, or the organization's exclusive one.

interface Seat {
  activityId: string;
  memberId: string;
}

export const joinWaitingList = prepared(
  (
    db,
    { activityId, memberId, answers, now }: Slots<Seat & { answers: StoredAnswers; now: Instant }>,
  ) =>
    db
      .insert(signups)
      .values({
        activityId,
        memberId,
        standing: 'waiting',
        answers,
        createdAt: now,
        turn: sql`(select coalesce(max(turn), 0) + 1 from ${signups} where activity_id = ${activityId})`,
      })
      .onConflictDoUpdate({
        target: [signups.memberId, signups.activityId],
        set: {
          standing: 'waiting',
          answers: sql`excluded.answers`,
          createdAt: sql`excluded.created_at`,
          turn: sql`excluded.turn`,
        },
      }),
);

// A null number of seats is no limit.
const seatFirstInLine = prepared(
  (db, { ids, seats }: Slots<{ ids: string[]; seats: (number | null)[] }>) => {
    const first = sql`
      select line.* from unnest(${idArray(ids)}, ${seats}::int[]) as free (id, seats), lateral (
        select activity_id, turn from ${signups}
        where activity_id = free.id and ${isWaiting} order by turn limit free.seats) as line`;
    return db
      .update(signups)
      .set({ standing: 'seated' })
      .where(sql`(${signups.activityId}, ${signups.turn}) in (${first})`)
      .returning({ activityId: signups.activityId, memberId: signups.memberId });
  },
);

// An activity's id stands in `ids` once for each seat.
const countSeats = prepared((db, { ids, by }: Slots<{ ids: string[]; by: 1 | -1 }>) => {
  const seats = sql`cardinality(array_positions(${idArray(ids)}, ${activities.id}))`;
  return db
    .update(activities)
    .set({ signupCount: sql`${activities.signupCount} + ${by} * ${seats}` })
    .where(isAnyOf(activities.id, ids));
});

/** Counts new seats, puts them into their holders' schedules, and tells those. */
export async function confirmSeats(
  context: MemberContext,
  inActivities: ActivityDetail[],
  seated: Seat[],
  notice: NoticeKind,
): Promise<void> {
  const { db } = context;
  if (seated.length === 0) return;

  const seatedIn = (id: string): string[] =>
    seated.filter(({ activityId }) => activityId === id).map(({ memberId }) => memberId);
  db.enqueue(countSeats(db, { ids: seated.map(({ activityId }) => activityId), by: 1 }));
  await reconcileActivityItems(
    context,
    inActivities.map((activity) => ({
      activityId: activity.id,
      ownerIds: seatedIn(activity.id),
      plan: planOf(activity),
    })),
  );
  await notifyOfActivities(context, seated, notice);
}

/** While sign-up is open, the free ones go to the first in line. */
export async function fillSeats(
  context: MemberContext,
  candidates: ActivityDetail[],
): Promise<void> {
  const { db, now } = context;
  const open = candidates.filter((activity) => signupState(activity, now) === 'open');
  const seated = await seatFirstInLine(db, {
    ids: open.map(({ id }) => id),
    seats: open.map(seatsLeft),
  });
  await confirmSeats(context, open, seated, 'seat_given');
}

/** Takes members off activities and their waiting lists, and passes their seats on. */
export async function withdraw(
  context: MemberContext,
  activityIds: string[],
  memberIds: string[],
): Promise<void> {
  const { db } = context;
  const theirs = and(
    isAnyOf(signups.activityId, activityIds),
    isAnyOf(signups.memberId, memberIds),
  );
  const freed = await db
    .select({ id: signups.activityId })
    .from(signups)
    .where(and(theirs, isSeated));
  await db
    .update(signups)
    .set({ standing: 'cancelled', answers: null, checkedInAt: null })
    .where(theirs);
  db.enqueue(countSeats(db, { ids: freed.map(({ id }) => id), by: -1 }));
  await reconcileActivityItems(
    context,
    activityIds.map((activityId) => ({ activityId, ownerIds: memberIds, plan: [] })),
  );
  await fillSeats(context, await loadActivities(context, activityIds));
}
