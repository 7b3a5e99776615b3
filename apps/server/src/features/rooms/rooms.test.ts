import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, calendarOf, inboxOf, inRange } from '../schedule/testing/calendar';

const server = serveForTests();
const TAKEN = { status: 409, code: 'room_taken' };
const WEEKLY = { repeatRule: 'weekly', repeatCount: 4 };

let company, admin, ann, bob, birch;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  [ann, bob] = [await company.hire('Ann'), await company.hire('Bob')];
  birch = await admin.post('/rooms', { name: 'Birch', seats: 6, note: 'Second floor' });
});

const inBirch = (times, fields = {}) => ({
  title: 'Secret',
  ...times,
  roomId: birch.id,
  ...fields,
});
const book = (person, times, fields = {}) => person.post('/schedule', inBirch(times, fields));
const refusalTo = (person, times, fields = {}) =>
  person.refusal('POST', '/schedule', inBirch(times, fields));
const bookingsSeenBy = async (person) => (await person.get(`/room-bookings?${inRange()}`)).items;

describe('the list of rooms', () => {
  it('is kept by administrators, read by everyone, and has each name once', async () => {
    await admin.post('/rooms', { name: 'alder' });
    await admin.patch(`/rooms/${birch.id}`, { seats: 8, note: null, version: 1 });

    expect((await ann.get('/rooms')).items).toMatchObject([
      { name: 'alder', seats: null },
      { name: 'Birch', seats: 8, note: null },
    ]);
    expect((await admin.refusal('POST', '/rooms', { name: 'BIRCH' })).fields).toHaveProperty(
      'name',
    );
    expect(
      await admin.refusal('PATCH', `/rooms/${birch.id}`, { seats: 2, version: 1 }),
    ).toMatchObject({ code: 'conflict' });
  });

  it('keeps a retired room’s bookings, also through a split, and takes no new ones', async () => {
    const path = `/schedule/${(await book(ann, at('03-02'), WEEKLY)).id}`;
    await admin.patch(`/rooms/${birch.id}`, { retired: true });
    const refused = { status: 400, fields: { roomId: expect.stringContaining('retired') } };

    expect(await refusalTo(bob, at('03-03'))).toMatchObject(refused);
    expect(await ann.refusal('PATCH', path, at('03-03'))).toMatchObject(refused);
    await ann.patch(`${path}?occurrence=2027-03-16&extent=following`, { title: 'New' });
    expect(await bookingsSeenBy(bob)).toHaveLength(4);
  });
});

describe('booking', () => {
  it('refuses an overlap and a foreign room, but not a meeting back to back or a retry', async () => {
    const id = randomUUID();
    await book(ann, at('03-02'), { id });

    expect(await book(ann, at('03-02'), { id })).toMatchObject({ roomName: 'Birch' });
    expect(await refusalTo(bob, { ...at('03-02'), startAt: '2027-03-02T09:29:00Z' })).toMatchObject(
      TAKEN,
    );
    await book(bob, { startAt: '2027-03-02T09:30:00Z', endAt: '2027-03-02T10:00:00Z' });
    const { admin: outsider } = await foundCompany(server, 'Elsewhere');
    expect(await refusalTo(outsider, at('03-05'))).toMatchObject({
      status: 400,
      fields: { roomId: expect.any(String) },
    });
  });

  it('names the dates of a series that clash, and leaves them out when asked to', async () => {
    await book(ann, at('03-09'), { ...WEEKLY, repeatEvery: 2 });

    expect(await refusalTo(bob, at('03-02'), WEEKLY)).toMatchObject({
      ...TAKEN,
      fields: {
        roomId: 'This room is taken on 2027-03-09, 2027-03-23.',
        leaveOutTaken: expect.any(String),
      },
    });
    expect(await calendarOf(bob)).toEqual([]);

    await book(bob, at('03-02'), { ...WEEKLY, leaveOutTaken: true });
    expect(await calendarOf(bob)).toEqual(['03-02 09 Secret', '03-16 09 Secret']);
  });

  it('knows no end of an endless series, and never lets two take turns by leaving dates out', async () => {
    await book(ann, at('03-02'), { repeatRule: 'weekly' });

    expect(
      await refusalTo(bob, { startAt: '2032-03-02T09:00:00Z', endAt: '2032-03-02T10:00:00Z' }),
    ).toMatchObject(TAKEN);
    expect(
      await refusalTo(bob, at('03-03'), { repeatRule: 'daily', leaveOutTaken: true }),
    ).toMatchObject(TAKEN);
  });

  it('follows each date as it is moved, deleted and reverted', async () => {
    const path = `/schedule/${(await book(ann, at('03-02'), WEEKLY)).id}`;
    expect(await ann.refusal('PATCH', `${path}?occurrence=2027-03-09`, at('03-16'))).toMatchObject(
      TAKEN,
    );
    const moved = await ann.patch(`${path}?occurrence=2027-03-09`, at('03-10'));
    await ann.delete(`${path}?occurrence=2027-03-16`);

    await book(bob, at('03-09'));
    await book(bob, at('03-16'));
    expect(await refusalTo(bob, at('03-10'))).toMatchObject(TAKEN);
    expect(await ann.refusal('POST', `/schedule/${moved.id}/revert`)).toMatchObject(TAKEN);

    await ann.delete(path);
    expect(await bookingsSeenBy(bob)).toHaveLength(2);
  });

  it('gives a room to one of many who ask at once', async () => {
    const replies = await Promise.all(
      [ann, bob, admin, ann, bob, admin].map((person) =>
        person.request('POST', '/schedule', inBirch(at('03-02'))),
      ),
    );
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(5);
    expect(await bookingsSeenBy(ann)).toHaveLength(1);
  });

  it('ends when its owner leaves and nobody inherits the item', async () => {
    await book(ann, at('03-02'), WEEKLY);
    await book(ann, at('03-03'), { participantIds: [bob.id] });
    await admin.delete(`/members/${ann.id}`);

    expect(await bookingsSeenBy(admin)).toMatchObject([{ owner: { id: bob.id } }]);
  });
});

it('shows everyone who has a room, and what for only to those who see that', async () => {
  await book(ann, at('03-02'), { participantIds: [bob.id] });

  expect(await bookingsSeenBy(admin)).toMatchObject([
    { ...at('03-02'), owner: { id: ann.id }, subject: null },
  ]);
  expect(await bookingsSeenBy(bob)).toMatchObject([{ subject: { title: 'Secret' } }]);
});

it('lets an administrator release one date or all, and tells the owner', async () => {
  await book(ann, at('03-02'), WEEKLY);
  const [{ bookingId }] = await bookingsSeenBy(admin);

  await admin.delete(`/room-bookings/${bookingId}?occurrence=2027-03-09`);
  expect(await bookingsSeenBy(admin)).toHaveLength(3);
  await admin.delete(`/room-bookings/${bookingId}`);

  expect(await bookingsSeenBy(admin)).toEqual([]);
  expect(await calendarOf(ann)).toHaveLength(4);
  expect(await inboxOf(ann)).toEqual(['room_released Secret', 'room_released Secret 03-09 03-09']);
});

it('says which rooms are taken at a series’ times, passing over the item being edited', async () => {
  await admin.post('/rooms', { name: 'Alder' });
  const { id } = await book(ann, at('03-16'), WEEKLY);
  const check = async (fields) =>
    (await ann.post('/rooms/check', { ...at('03-02'), ...WEEKLY, ...fields })).items;

  expect(await check({})).toEqual([{ roomId: birch.id, firstDate: '2027-03-16', dateCount: 2 }]);
  expect(await check({ exceptIds: [id] })).toEqual([]);
});

it('finds a time at which one of some rooms is free too', async () => {
  const alder = await admin.post('/rooms', { name: 'Alder' });
  const until = (hour) => ({ startAt: at('03-02').startAt, endAt: at('03-02', hour).startAt });
  await book(admin, until('12'));
  await book(admin, until('11'), { roomId: alder.id });
  const { startAt: from, endAt: to } = at('03-02');
  const { slots } = await ann.post('/availability/check', {
    from,
    to,
    participantIds: [bob.id],
    roomIds: [birch.id, alder.id],
  });

  expect(slots.slice(0, 2)).toEqual([
    { ...at('03-02', '11'), roomId: alder.id },
    { ...at('03-02', '12'), roomId: birch.id },
  ]);
});
