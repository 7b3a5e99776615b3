import type { Activity } from '@office/core/activities';
import { newSeries } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { found } from '../../http/refusal';
import { nextVersion } from '../../http/writes';
import {
  deleteBookings,
  findClashes,
  roomTaken,
  storeBookings,
  type Booker,
  type RoomUse,
} from '../rooms';
import { takeRoomFromActivityItems } from '../schedule';
import { publishActivities } from './access';
import { notifyOfActivity } from './notices';
import { activitySubject } from './subject';
import { activities } from './tables';

type Booked = Pick<Activity, 'id' | 'startAt' | 'endAt' | 'timeZone'> &
  Partial<Pick<Activity, 'roomId' | 'status'>>;

function roomUsesOf(activity?: Booked): RoomUse[] {
  if (!activity?.roomId || activity.status === 'cancelled') return [];
  return [
    { ...newSeries({ ...activity, allDay: false }), id: activity.id, roomId: activity.roomId },
  ];
}

/** Books an activity's room, or refuses. It also moves the booking, and ends a cancelled activity's. */
export async function bookRoom(
  context: MemberContext,
  activity: Booked,
  was?: Booked,
): Promise<void> {
  const [before, after] = [roomUsesOf(was), roomUsesOf(activity)];
  const [clash] = await findClashes(context, 'activity', before, after);
  if (clash) throw roomTaken(clash.dates);
  await storeBookings(context, 'activity', before, after);

  const roomId = after[0]?.roomId ?? null;
  if (roomId === (was?.roomId ?? null)) return;
  await context.db.update(activities).set({ roomId }).where(eq(activities.id, activity.id));
}

export const activityBooker: Booker = {
  subject: activitySubject,
  ownerId: activities.organizerId,

  async release(context, id) {
    const activity = found(
      await context.db
        .update(activities)
        .set({ roomId: null, version: nextVersion(activities) })
        .where(eq(activities.id, id))
        .returning(),
    );
    await deleteBookings(context, 'activity', [id]);
    await takeRoomFromActivityItems(context, id);
    await notifyOfActivity(context, [activity.organizerId], 'room_released', id);
    await publishActivities(context, [id]);
  },
};
