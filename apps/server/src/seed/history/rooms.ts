import { DAY, HOUR, shiftInstant } from '@office/core/common';
import { bookingOf } from '@office/core/rooms';
import { MONDAY, newItem, timesOf, weekAround } from '@office/core/schedule';

import { roomBookings, rooms } from '../../features/rooms/tables';
import { rowOf } from '../../features/schedule/storeItems';
import { scheduleItems } from '../../features/schedule/tables';
import { times, type Bulk } from './bulk';

const FIRST_HOUR = 8;
const HOURS_A_DAY = 9;
const HOURS_A_WEEK = 5 * HOURS_A_DAY;

/**
 * A room that is full from 08:00 to 17:00 UTC on weekdays, from next week on. Every third of those
 * hours belongs to an endless weekly series, and the others to single meetings.
 */
export async function addBookedRoom(
  { now, orgId, faker, insert }: Bulk,
  ownerId: string,
  count: number,
): Promise<string> {
  const roomId = faker.string.uuid();
  const monday = weekAround(now.slice(0, 10), MONDAY).firstDate;
  const hours = times(2 * count, (hour) => hour).filter(
    (hour) => hour < HOURS_A_WEEK || hour % 3 > 0,
  );

  const items = hours.slice(0, count).map((hour) => {
    const day =
      7 * (1 + Math.floor(hour / HOURS_A_WEEK)) + Math.floor((hour % HOURS_A_WEEK) / HOURS_A_DAY);
    const startAt = shiftInstant(monday, day * DAY + (FIRST_HOUR + (hour % HOURS_A_DAY)) * HOUR);
    return newItem(faker.string.uuid(), ownerId, {
      title: faker.company.catchPhrase(),
      startAt,
      endAt: shiftInstant(startAt, HOUR),
      timeZone: 'UTC',
      repeatRule: hour % 3 === 0 ? 'weekly' : 'none',
      roomId,
    });
  });
  await insert(rooms, [{ id: roomId, orgId, name: 'Atrium', sortName: 'atrium', seats: 12 }]);
  await insert(scheduleItems, items.map(rowOf));
  await insert(
    roomBookings,
    items.map((item) => ({
      ...bookingOf(timesOf(item)),
      roomId,
      subjectKind: 'scheduleItem' as const,
      subjectId: item.id,
    })),
  );
  return roomId;
}
