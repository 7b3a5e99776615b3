import { seatsLeft, signupState, type ActivityDetail } from '@office/core/activities';
import type { Instant } from '@office/core/common';
import { and, eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { reconcileActivityItems } from '../schedule';
import { planOf } from './derived';
import { isSeated, isWaiting } from './line';
import { tell } from './news';
import { activities, signups } from './tables';

// Everything here runs under the activity's lock, or the organization's exclusive one.

export const joinLine = prepared(
  (
    db,
    { activityId, memberId, now }: Slots<{ activityId: string; memberId: string; now: Instant }>,
  ) =>
    db
      .insert(signups)
      .values({
        activityId,
        memberId,
        standing: 'waiting',
        createdAt: now,
        turn: sql`(select coalesce(max(turn), 0) + 1 from ${signups} where activity_id = ${activityId})`,
      })
      .onConflictDoUpdate({
        target: [signups.memberId, signups.activityId],
        set: { standing: 'waiting', createdAt: sql`excluded.created_at`, turn: sql`excluded.turn` },
      }),
);

const seatFirstInLine = prepared(
  (db, { activityId, seats }: Slots<{ activityId: string; seats: number | null }>) => {
    const inLine = and(eq(signups.activityId, activityId), isWaiting);
    // A null limit is no limit.
    const first = sql`select turn from ${signups} where ${inLine} order by turn limit ${seats}`;
    return db
      .update(signups)
      .set({ standing: 'seated' })
      .where(and(inLine, sql`${signups.turn} = any(array(${first}))`))
      .returning({ memberId: signups.memberId });
  },
);

const countSeats = prepared((db, { id, taken }: Slots<{ id: string; taken: number }>) =>
  db
    .update(activities)
    .set({ signupCount: sql`${activities.signupCount} + ${taken}` })
    .where(eq(activities.id, id)),
);

/** The only way to a seat: while sign-up is open, the free ones go to the first in line. */
export async function fillSeats(context: MemberContext, activity: ActivityDetail): Promise<void> {
  const { db, now } = context;
  const { id } = activity;
  if (signupState(activity, now) !== 'open') return;
  const seated = await seatFirstInLine(db, { activityId: id, seats: seatsLeft(activity) });
  if (seated.length === 0) return;

  const ownerIds = seated.map(({ memberId }) => memberId);
  await countSeats(db, { id, taken: seated.length });
  await reconcileActivityItems(db, { activityId: id, ownerIds }, planOf(activity));
  await tell(context, ownerIds, 'seat_given', id);
}

/** Takes members off an activity or its waiting list, and passes their seats on. */
export async function withdraw(
  context: MemberContext,
  activity: ActivityDetail,
  memberIds: string[],
): Promise<void> {
  const { db } = context;
  const { id, signupCount } = activity;
  const theirs = and(eq(signups.activityId, id), isAnyOf(signups.memberId, memberIds));
  const freed = await db.$count(signups, and(theirs, isSeated));
  await db.update(signups).set({ standing: 'cancelled' }).where(theirs);
  await countSeats(db, { id, taken: -freed });
  await reconcileActivityItems(db, { activityId: id, ownerIds: memberIds }, []);
  await fillSeats(context, { ...activity, signupCount: signupCount - freed });
}
