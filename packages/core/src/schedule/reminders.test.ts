import { expect, it } from 'vitest';

import { DAY, shiftInstant, TimeRange } from '../common';
import { itemAt } from '../testing/schedule';
import { isFullMonth, reminderRanges, upcomingReminders } from './reminders';

const NOW = '2027-03-01T08:00:00.000Z';
const weekly = itemAt('2027-03-02T10:00Z', {
  reminderMinutes: 15,
  repeatRule: 'weekly',
  repeatUntil: '2027-03-30',
});

const timesOf = (items, tasks = [], zone = 'UTC') =>
  upcomingReminders(items, tasks, NOW, zone).map(({ at }) => at.slice(5, 16));

it('leaves three of four pending when one occurrence is deleted', () => {
  expect(timesOf([weekly])).toHaveLength(4);
  expect(timesOf([{ ...weekly, seriesExceptions: ['2027-03-09'] }])).toEqual([
    '03-02T09:45',
    '03-16T09:45',
    '03-23T09:45',
  ]);
});

it('gives a moved item a new reminder in place of the old', () => {
  const pendingFor = (start) =>
    upcomingReminders([itemAt(start, { reminderMinutes: 15 })], [], NOW, 'UTC');
  const moved = pendingFor('2027-03-01T16:00Z');

  expect(moved).toMatchObject([
    { at: '2027-03-01T15:45:00.000Z', opens: { kind: 'scheduleItem', occurrence: '2027-03-01' } },
  ]);
  expect(moved[0].key).not.toBe(pendingFor('2027-03-02T10:00Z')[0].key);
});

it('keeps the soonest 60 of two endless series, under the same keys, and tops them up', () => {
  const items = ['09', '15'].map((hour) =>
    itemAt(`2020-01-01T${hour}:00Z`, { id: hour, reminderMinutes: 0, repeatRule: 'daily' }),
  );
  const today = upcomingReminders(items, [], NOW, 'UTC');
  const tomorrow = upcomingReminders(items, [], shiftInstant(NOW, DAY), 'UTC');

  expect(new Set(today.map(({ key }) => key)).size).toBe(60);
  expect(today.at(-1).at).toBe('2027-03-30T15:00:00.000Z');
  expect(tomorrow.slice(0, 58)).toEqual(today.slice(2));
  expect(tomorrow.at(-1).at).toBe('2027-03-31T15:00:00.000Z');
});

it('reaches an item months away, inside a range that the API accepts', () => {
  const far = itemAt('2028-01-10T10:00Z', { reminderMinutes: 1440 });
  expect(timesOf([far])).toEqual(['01-09T10:00']);
  expect(TimeRange.parse(reminderRanges(NOW).year).to > far.endAt).toBe(true);
});

it('calls a month full from 60 reminders, whose items all lie in its range', () => {
  const last = itemAt('2027-04-02T07:59Z', { reminderMinutes: 1440 });
  const tooLate = itemAt('2027-04-02T08:00Z', { reminderMinutes: 1440 });
  const others = Array(59).fill(last);

  expect(isFullMonth([...others, last], NOW, 'UTC')).toBe(true);
  expect(isFullMonth([...others, tooLate], NOW, 'UTC')).toBe(false);
  expect(reminderRanges(NOW).month.to > last.startAt).toBe(true);
});

it('sets off none for what is declined, skipped, done or overdue', () => {
  expect(timesOf([{ ...weekly, answer: 'no' }])).toEqual([]);
  expect(timesOf([{ ...weekly, skippedDates: ['2027-03-02'] }])).toHaveLength(3);
  expect(timesOf([itemAt('2027-03-05T10:00Z', { reminderMinutes: 1440, done: true })])).toEqual([]);
  expect(timesOf([itemAt('2027-02-27T10:00Z', { reminderMinutes: 1440 })])).toEqual([]);
});

it('counts back from 09:00 on the device for an all-day item', () => {
  const item = itemAt('2027-03-10', {
    endAt: '2027-03-12T00:00:00.000Z',
    allDay: true,
    reminderMinutes: 60,
  });
  expect(timesOf([item], [], 'Pacific/Auckland')).toEqual(['03-09T19:00']);
  expect(timesOf([item], [], 'America/Los_Angeles')).toEqual(['03-10T16:00']);
});

it('reminds of an open board task at 09:00 on its due date', () => {
  const task = { id: 'open', title: 'Report', dueDate: '2027-03-03', done: false };
  const tasks = [task, { ...task, id: 'done', done: true }, { ...task, id: 'none', dueDate: null }];
  expect(upcomingReminders([], tasks, NOW, 'Europe/Berlin')).toMatchObject([
    { at: '2027-03-03T08:00:00.000Z', title: 'Report', opens: { kind: 'task', id: 'open' } },
  ]);
});
