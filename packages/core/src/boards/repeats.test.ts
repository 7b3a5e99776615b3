import { expect, it } from 'vitest';

import { repeatOf } from '../schedule';
import { successorOf } from './repeats';

function datesAfter(task, count) {
  const next = count > 0 && successorOf(task);
  return next ? [next.dueDate.slice(5), ...datesAfter(next, count - 1)] : [];
}

it.each([
  ['2027-01-31', { repeatRule: 'monthly' }, ['02-28', '03-31', '04-30']],
  ['2027-01-29', { repeatRule: 'monthly', repeatWeek: -1 }, ['02-26', '03-26', '04-30']],
  [
    '2027-06-15',
    { repeatRule: 'weekly', repeatEvery: 2, repeatWeekdays: [1, 5] },
    ['06-18', '06-28', '07-02'],
  ],
  ['2027-06-15', { repeatRule: 'daily', repeatCount: 3 }, ['06-16', '06-17']],
  ['2027-06-15', { repeatRule: 'weekly', repeatUntil: '2027-06-29' }, ['06-22']],
  ['2999-12-30', { repeatRule: 'daily' }, ['12-31']],
])('follows a task due on %s by %j', (dueDate, rule, dates) => {
  expect(datesAfter({ dueDate, repeat: repeatOf(rule) }, 3)).toEqual(dates);
});

it('counts from a due date that was changed by hand', () => {
  const second = successorOf({
    dueDate: '2027-01-31',
    repeat: repeatOf({ repeatRule: 'monthly' }),
  });
  expect(datesAfter({ ...second, dueDate: '2027-02-10' }, 1)).toEqual(['03-10']);
});
