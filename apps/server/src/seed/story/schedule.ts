import { MINUTE, shiftInstant } from '@office/core/common';
import { roomsApi, type NewRoom } from '@office/core/rooms';
import {
  meetingThread,
  scheduleApi,
  type Answer,
  type NewScheduleItem,
} from '@office/core/schedule';

import type { Name } from '../cast';
import type { Stage } from '../stage';
import { converse } from './conversation';
import { attach, spreadsheet } from './files';

/** Its day counts from this week's Monday. */
type Meeting = [
  owner: Name,
  day: number,
  time: string,
  minutes: number,
  title: string,
  location: string,
  guests: Name[],
  more?: Partial<NewScheduleItem>,
];

const ROOMS: NewRoom[] = [
  { name: 'Boardroom', seats: 12, note: 'Screen and conference phone' },
  { name: 'Room Alder', seats: 4 },
  { name: 'Room Birch', seats: 6, note: 'Whiteboard' },
  { name: 'Studio', seats: 10 },
  { name: 'Pool car', note: 'The key is at reception' },
];
const DISCUSSED = 'Portal launch: go or no go';
const REARRANGED = 'Product planning';
const WEEKLY = { repeatRule: 'weekly' } as const;
const ANSWERS: (Answer | undefined)[] = ['yes', 'yes', 'maybe', 'yes', undefined, 'no'];

// prettier-ignore
const MEETINGS: Meeting[] = [
  ['Ada', -56, '09:30', 60, 'Leadership check-in', 'Boardroom', ['Ben', 'Farid', 'Grace', 'Kavya'], WEEKLY],
  ['Kavya', -55, '10:00', 45, REARRANGED, 'Room Birch', ['Emma', 'Ben', 'Hiro', 'Jonas'], WEEKLY],
  ['Emma', -53, '14:00', 60, 'Design critique', 'Studio', ['Kavya', 'Diego', 'Hiro'], WEEKLY],
  ['Farid', -54, '11:00', 30, 'Pipeline review', 'https://meet.acme.example/sales', ['Li', 'Ada', 'Diego'], WEEKLY],
  ['Chloe', -52, '16:00', 45, 'Friday demos', 'Kitchen', ['Ada', 'Ben', 'Diego', 'Emma', 'Hiro', 'Ines'], WEEKLY],
  ['Grace', -60, '13:00', 90, 'Monthly numbers', 'Boardroom', ['Ada', 'Farid'], { repeatRule: 'monthly', repeatWeek: -1 }],
  ['Ben', 0, '13:00', 30, 'One-to-one with Hiro', 'Room Alder', ['Hiro'], { ...WEEKLY, repeatEvery: 2, repeatCount: 6 }],
  ['Emma', 0, '11:00', 120, 'Focus: checkout flow', '', []],
  ['Ada', 1, '14:00', 60, 'Interview: support engineer', 'Room Alder', ['Ines', 'Chloe']],
  ['Diego', 1, '14:30', 60, 'Launch story workshop', 'Studio', ['Emma', 'Kavya', 'Ada']],
  ['Ines', 2, '09:00', 45, 'What customers asked this month', 'Room Birch', ['Kavya', 'Emma', 'Ben']],
  ['Ada', 2, '12:30', 60, 'Lunch with new colleagues', 'Café Luna', ['Chloe', 'Emma']],
  ['Kavya', 3, '10:00', 90, DISCUSSED, 'Boardroom', ['Ada', 'Ben', 'Diego', 'Emma', 'Ines', 'Farid'], { description: 'We go through the launch board and decide on the date.', reminderMinutes: 15 }],
  ['Grace', 3, '15:00', 60, 'Budget review', 'Room Alder', ['Ada', 'Ben', 'Chloe']],
  ['Jonas', 4, '10:30', 60, 'Restore rehearsal', 'Room Birch', ['Ben', 'Hiro']],
  ['Chloe', 4, '09:00', 60, 'Walk through the new floor', '12 Harbour Street', ['Ada', 'Grace']],
  ['Li', 8, '09:00', 60, 'Northwind renewal', 'https://meet.acme.example/northwind', ['Farid', 'Ada']],
  ['Emma', 9, '13:00', 180, 'Usability sessions', 'Studio', ['Kavya', 'Ines']],
  ['Ada', 16, '10:00', 120, 'Quarterly planning', 'Boardroom', ['Ben', 'Chloe', 'Diego', 'Emma', 'Farid']],
];

async function discuss(stage: Stage, id: string): Promise<void> {
  const risks = spreadsheet('Open risks', 'Risk,Owner', 'Slow order history,Jonas', 'Terms,Ada');
  await attach(stage.as.Kavya, { kind: 'scheduleItem', id }, risks);
  await converse(stage, meetingThread, id, [
    ['Kavya', 'Agenda: open risks, support cover, and the date.'],
    ['Ines', 'Support can cover the first weekend.'],
  ]);
}

/**
 * Of the next three Tuesdays, one is moved, one skipped by a participant, and one cancelled. All
 * those after them start an hour later.
 */
async function rearrange({ as, at, day }: Stage, id: string, monday: number): Promise<void> {
  const params = { id };
  await as.Kavya(scheduleApi.edit, {
    params,
    query: { occurrence: day(monday + 8) },
    body: { startAt: at(monday + 8, '15:00'), endAt: at(monday + 8, '15:45') },
  });
  await as.Emma(scheduleApi.participate, {
    params,
    body: { occurrence: { date: day(monday + 15), skipped: true } },
  });
  await as.Kavya(scheduleApi.remove, { params, query: { occurrence: day(monday + 22) } });
  await as.Kavya(scheduleApi.edit, {
    params,
    query: { occurrence: day(monday + 29), extent: 'following' },
    body: { startAt: at(monday + 29, '11:00'), endAt: at(monday + 29, '11:45') },
  });
}

async function stageMeetings(stage: Stage, monday: number): Promise<void> {
  const { as, ids, at, travelTo } = stage;
  const roomIds = new Map<string, string>();
  for (const body of ROOMS) roomIds.set(body.name, (await as.Ada(roomsApi.create, { body })).id);

  for (const [owner, days, time, minutes, title, location, guests, more] of MEETINGS) {
    travelTo(Math.min(monday + days - 7, -1));
    const startAt = at(monday + days, time);
    const { id } = await as[owner](scheduleApi.create, {
      body: {
        title,
        ...(roomIds.has(location) ? { roomId: roomIds.get(location) } : { location }),
        startAt,
        endAt: shiftInstant(startAt, minutes * MINUTE),
        participantIds: guests.map((guest) => ids[guest]),
        ...more,
      },
    });
    for (const [index, guest] of guests.entries()) {
      const answer = ANSWERS[index];
      if (answer) await as[guest](scheduleApi.participate, { params: { id }, body: { answer } });
    }
    if (title === DISCUSSED) await discuss(stage, id);
    if (title === REARRANGED) await rearrange(stage, id, monday);
  }
  const { id } = await as.Ada(roomsApi.create, { body: { name: 'Basement', seats: 8 } });
  await as.Ada(roomsApi.edit, { params: { id }, body: { retired: true } });
}

export async function stageSchedule(stage: Stage): Promise<void> {
  const { as, ids, at, day, today } = stage;
  const monday = -((new Date(today).getUTCDay() + 6) % 7);
  const days = (
    first: number,
    last: number,
  ): Pick<NewScheduleItem, 'allDay' | 'startAt' | 'endAt'> => ({
    allDay: true,
    startAt: `${day(first)}T00:00:00Z`,
    endAt: `${day(last + 1)}T00:00:00Z`,
  });
  await stageMeetings(stage, monday);

  await as.Ben(scheduleApi.create, {
    body: {
      title: 'Stand-up',
      location: 'https://meet.acme.example/stand-up',
      startAt: at(monday - 28, '09:00'),
      endAt: at(monday - 28, '09:15'),
      repeatRule: 'weekly',
      repeatWeekdays: [1, 2, 3, 4, 5],
      departmentIds: [ids.Engineering, ids.Platform],
    },
  });
  await as.Chloe(scheduleApi.create, {
    body: { title: 'Company day', ...days(monday + 18, monday + 18), everyone: true },
  });
  await as.Jonas(scheduleApi.create, {
    body: { title: 'Skiing', ...days(0, 2), away: true, standInId: ids.Hiro },
  });
  await as.Farid(scheduleApi.create, {
    body: {
      title: 'Trade fair',
      location: 'Lisbon',
      ...days(monday + 10, monday + 11),
      away: true,
      participantIds: [ids.Ada, ids.Diego, ids.Li],
    },
  });
}
