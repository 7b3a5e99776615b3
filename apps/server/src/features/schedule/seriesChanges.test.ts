import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, calendarOf, inboxOf, itemsOf } from './testing/calendar';

const server = serveForTests();

let company, owner, guest, path;
beforeAll(async () => void (company = await foundCompany(server)));
beforeEach(async () => {
  [owner, guest] = [await company.hire('Olu Owner'), await company.hire('Gia Guest')];
  const series = { title: 'A', ...at('03-02'), repeatRule: 'weekly', repeatCount: 4 };
  path = `/schedule/${(await owner.post('/schedule', { ...series, participantIds: [guest.id] })).id}`;
});

const one = (day) => `${path}?occurrence=2027-${day}`;
const answer = (given, item = path) => guest.patch(`${item}/participation`, { answer: given });
const editAlone = async (day, fields) => `/schedule/${(await owner.patch(one(day), fields)).id}`;

describe('a series that moves', () => {
  it('keeps its number of times, and its deleted and edited dates where they are', async () => {
    await owner.delete(one('03-09'));
    await editAlone('03-16', { title: 'B' });
    await owner.patch(path, at('03-09'));

    expect(await calendarOf(guest)).toEqual(['03-16 09 B', '03-23 09 A', '03-30 09 A']);
  });

  it('takes along a date whose time was not changed, and leaves one whose time was', async () => {
    await editAlone('03-09', { description: 'Bring cake' });
    await editAlone('03-16', at('03-16', '10'));
    await owner.patch(path, at('03-02', '10'));
    await owner.patch(path, at('03-02', '11'));

    expect(await calendarOf(guest)).toEqual([
      '03-02 11 A',
      '03-09 11 A',
      '03-16 10 A',
      '03-23 11 A',
    ]);
  });

  it('asks again, and has its answers back when the move is undone', async () => {
    await answer('maybe');
    expect((await owner.patch(path, at('03-03'))).participants).toMatchObject([{ answer: null }]);
    expect((await owner.patch(path, at('03-02'))).participants).toMatchObject([
      { answer: 'maybe' },
    ]);
  });
});

it('divides the count at a split, and points from each date to the item that has it now', async () => {
  const single = await owner.patch(one('03-02'), { title: 'B' });
  const tail = await owner.patch(`${one('03-23')}&extent=following`, { title: 'C' });

  expect(tail.repeatCount).toBe(1);
  expect(await guest.get(path)).toMatchObject({
    repeatCount: 3,
    repeatUntil: null,
    editedDates: [{ date: '2027-03-02', itemId: single.id }],
    nextSeriesId: tail.id,
  });

  for (const { id } of [single, tail]) await owner.patch(`/schedule/${id}`, { participantIds: [] });
  expect(await guest.get(path)).toMatchObject({ editedDates: [], nextSeriesId: null });
});

it('holds a No for a date that was edited alone, and after that date is reverted', async () => {
  const single = await editAlone('03-09', at('03-10'));
  await answer('yes', single);
  await answer('no');
  expect(await calendarOf(guest)).toContain('03-10 09 -A');

  await owner.post(`${single}/revert`);
  expect(await calendarOf(guest)).toContain('03-09 09 -A');
});

it('holds a No that was given to a date edited alone, after that date is reverted', async () => {
  await answer('yes');
  const single = await editAlone('03-09', { title: 'B' });
  await answer('no', single);

  await owner.post(`${single}/revert`);

  expect(await calendarOf(guest)).toContain('03-09 09 -A');
});

it('drops a date edited alone when the series is shortened to end before it, and says from when', async () => {
  await editAlone('03-23', { title: 'B' });
  await owner.patch(path, { repeatUntil: '2027-03-12' });

  expect(await calendarOf(guest)).toEqual(['03-02 09 A', '03-09 09 A']);
  expect(await inboxOf(guest)).toEqual(['meeting_added A', 'meeting_cancelled A 03-16']);
});

it('is gone once every date is deleted, and refuses an edit that leaves none', async () => {
  const single = await editAlone('03-23', { title: 'B' });
  for (const day of ['03-02', '03-09', '03-16']) await owner.delete(one(day));
  expect((await owner.refusal('PATCH', path, { repeatCount: 2 })).fields).toHaveProperty(
    'repeatCount',
  );
  expect(await calendarOf(owner)).toEqual(['03-23 09 B']);

  await owner.delete(single);
  expect(await owner.refusal('GET', path)).toMatchObject({ status: 404 });
  expect(await itemsOf(guest)).toEqual([]);
  expect(await inboxOf(guest)).toEqual(['meeting_cancelled A']);
});

describe('a notice', () => {
  it('of a comment on a date edited alone reaches those who come to its series', async () => {
    const single = await editAlone('03-09', { title: 'B' });
    await owner.post(`${single}/comments`, { text: 'The agenda' });
    expect(await inboxOf(guest)).toEqual(['comment B', 'meeting_added A']);

    await answer('no');
    await owner.post(`${single}/comments`, { text: 'The minutes' });
    expect(await inboxOf(guest)).toEqual(['comment B', 'meeting_added A']);
  });

  it('names the one date that is cancelled or skipped', async () => {
    await owner.delete(one('03-09'));
    await guest.patch(`${path}/participation`, {
      occurrence: { date: '2027-03-16', skipped: true },
    });

    expect(await inboxOf(guest)).toContain('meeting_cancelled A 03-09 03-09');
    expect(await inboxOf(owner)).toEqual(['meeting_declined A 03-16 03-16']);
  });

  it('tells of a new location once, though it reaches a date edited alone too', async () => {
    await editAlone('03-09', { title: 'B' });
    const location = `https://meet.test/${'x'.repeat(332)}`;

    expect(await owner.patch(path, { location })).toMatchObject({ location });
    expect(await inboxOf(guest)).toEqual(['meeting_added A', 'meeting_changed A']);
  });

  it('tells someone who is taken off, and shows them no later title', async () => {
    await owner.patch(path, { title: 'About Gia', participantIds: [] });
    await owner.patch(path, { title: 'More about Gia' });

    expect(await inboxOf(guest)).toEqual(['meeting_removed A']);
    expect(await guest.refusal('GET', path)).toMatchObject({ status: 404 });
    expect((await owner.get(path)).participants).toEqual([]);

    await owner.patch(path, { title: 'A', participantIds: [guest.id] });
    expect(await inboxOf(guest)).toEqual(['meeting_added A']);
  });

  it('of being added is taken back when the meeting is cancelled', async () => {
    await owner.delete(path);

    expect(await inboxOf(guest)).toEqual(['meeting_cancelled A']);
    expect((await guest.get('/inbox/unread')).count).toBe(1);
  });
});

it('never deadlocks when someone is taken off a series while they answer one of its dates', async () => {
  const single = await editAlone('03-09', { title: 'B' });
  for (let round = 0; round < 20; round += 1) {
    const [removal, reply] = await Promise.all([
      owner.request('PATCH', path, { participantIds: [] }),
      guest.request('PATCH', `${single}/participation`, { answer: 'yes' }),
    ]);
    expect(removal.status).toBe(200);
    expect([200, 404]).toContain(reply.status);
    await owner.patch(path, { participantIds: [guest.id] });
  }
});

describe('a rule', () => {
  it('moves a start that it does not give on to its first date', async () => {
    const edited = await owner.patch(path, { repeatEvery: 2, repeatWeekdays: [4, 1] });

    expect(edited).toMatchObject({ ...at('03-04'), repeatWeekdays: [1, 4] });
    expect(await calendarOf(guest)).toEqual([
      '03-04 09 A',
      '03-15 09 A',
      '03-18 09 A',
      '03-29 09 A',
    ]);
  });

  it('keeps the time of day that a device with other zone rules entered', async () => {
    // By this server's rules, 08:00 UTC is 09:00 in Berlin in March, and 07:00 UTC is not.
    const entered = { ...at('03-02', '07'), timeZone: 'Europe/Berlin' };

    expect(await owner.patch(path, { ...entered, localTime: '09:00' })).toMatchObject({
      wallTime: '09:00:00.000',
    });
    expect((await calendarOf(owner))[0]).toBe('03-02 08 A');
    expect(
      (await owner.refusal('PATCH', path, { ...at('03-02'), localTime: '15:00' })).fields,
    ).toHaveProperty('localTime');
  });
});
