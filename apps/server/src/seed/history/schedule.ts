import { HOUR, shiftDate, shiftInstant } from '@office/core/common';
import { newSeries, type RepeatEdit } from '@office/core/schedule';

import { computedColumns } from '../../features/schedule/computedColumns';
import { scheduleItems, scheduleParticipants } from '../../features/schedule/tables';
import { times, type Bulk } from './bulk';

const SERIES_DAYS = 26 * 7;

const RULES: RepeatEdit[] = [
  { repeatRule: 'weekly' },
  { repeatRule: 'weekly', repeatEvery: 2 },
  { repeatRule: 'weekly', repeatWeekdays: [1, 3, 5] },
  { repeatRule: 'monthly', repeatWeek: -1 },
  { repeatRule: 'monthly', repeatEvery: 12 },
];

/** A tenth of them repeat, half of those without an end. A third have two participants. */
export async function addScheduleItems(
  { faker, someone, someTime, insert }: Bulk,
  ownerId: string,
  count: number,
): Promise<void> {
  const items = times(count, (index) => {
    const startAt = someTime();
    const item = {
      title: faker.company.catchPhrase(),
      location: `Room ${faker.number.int({ min: 1, max: 40 })}`,
      ...newSeries({
        startAt,
        endAt: shiftInstant(startAt, HOUR),
        timeZone: 'Europe/Berlin',
        allDay: false,
        ...(index % 10 === 0 && RULES[(index / 10) % RULES.length]),
        repeatUntil: index % 20 === 0 ? shiftDate(startAt.slice(0, 10), SERIES_DAYS) : null,
      }),
    };
    return { ...item, ...computedColumns(item), id: faker.string.uuid(), ownerId };
  });
  const participants = items
    .filter((_item, index) => index % 3 === 0)
    .flatMap(({ id: itemId, startAt, endsBy }) =>
      [...new Set(times(2, someone))]
        .filter((id) => id !== ownerId)
        .map((memberId) => ({ itemId, memberId, startAt, endsBy })),
    );
  await insert(scheduleItems, items);
  await insert(scheduleParticipants, participants);
}
