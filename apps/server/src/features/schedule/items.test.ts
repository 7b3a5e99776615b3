import { randomUUID } from 'node:crypto';

import { DAY } from '@office/core/common';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { clearCancelledMeetings } from './deleteItem';
import { scheduleItems } from './tables';

const server = serveForTests();
const MARCH = '/schedule?from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z';
const review = {
  title: 'Review',
  startAt: '2027-03-02T09:00:00.000Z',
  endAt: '2027-03-02T10:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

let company, admin, owner, guest, outsider;
beforeAll(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  owner = await company.hire('Olu Owner');
  guest = await company.hire('Gia Guest');
  outsider = (await foundCompany(server, 'Elsewhere')).admin;
});

describe('creating an item', () => {
  it('stores its event, location and participants, and tells the participants', async () => {
    const stream = await server.follow(guest);
    const item = await owner.post('/schedule', {
      ...review,
      title: '  Review 🎉 ',
      location: 'Room 4',
      participantIds: [guest.id, owner.id],
    });

    expect(item).toMatchObject({
      title: 'Review 🎉',
      location: 'Room 4',
      participantIds: [guest.id],
    });
    expect((await guest.get(MARCH)).items).toContainEqual(expect.objectContaining({ id: item.id }));
    expect(await server.noticesTo(guest, item.id)).toEqual(['meeting_added']);
    await expect.poll(() => stream.changes).toContainEqual({ kind: 'scheduleItem', id: item.id });
  });

  it.each([
    ['endAt', () => ({ endAt: review.startAt })],
    ['startAt', () => ({ startAt: 'soon', repeatRule: 'daily', repeatUntil: '2027-04-01' })],
    ['title', () => ({ title: '   ' })],
    ['title', () => ({ title: 'a\0b' })],
    ['title', () => ({ title: '🎉'.repeat(101) })],
    ['startAt', () => ({ allDay: true })],
    ['endAt', () => ({ repeatRule: 'daily', endAt: '2999-01-01T00:00:00Z' })],
    ['reminderMinutes', () => ({ reminderMinutes: 7 })],
    [
      'timeZone',
      () => ({ timeZone: 'Mars/Olympus', repeatRule: 'daily', repeatUntil: '2027-04-01' }),
    ],
    ['repeatUntil', () => ({ repeatRule: 'daily', repeatUntil: '2027-03-02' })],
    [
      'repeatUntil',
      () => ({ repeatRule: 'weekly', repeatWeekdays: [5], repeatUntil: '2027-03-04' }),
    ],
    ['repeatWeekdays', () => ({ repeatRule: 'weekly', repeatWeekdays: [] })],
    ['repeatWeekdays', () => ({ repeatRule: 'weekly', repeatWeekdays: [0] })],
    ['repeatWeekdays', () => ({ repeatRule: 'daily', repeatWeekdays: [1] })],
    ['repeatWeek', () => ({ repeatRule: 'monthly', repeatWeek: 5 })],
    ['repeatEvery', () => ({ repeatRule: 'monthly', repeatEvery: 0, repeatCount: 2 })],
    ['repeatEvery', () => ({ repeatRule: 'daily', repeatEvery: 121 })],
    ['repeatCount', () => ({ repeatRule: 'daily', repeatCount: 0 })],
    ['repeatCount', () => ({ repeatRule: 'daily', repeatCount: 1000 })],
    ['repeatCount', () => ({ repeatRule: 'daily', repeatCount: 3, repeatUntil: '2027-04-01' })],
    ['participantIds', () => ({ participantIds: [outsider.id] })],
  ])('names a bad %s and stores nothing, in a partial edit too', async (field, bad) => {
    const id = randomUUID();
    const refusal = await owner.refusal('POST', '/schedule', { ...review, ...bad(), id });

    expect(refusal).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    expect(await owner.refusal('GET', `/schedule/${id}`)).toMatchObject({ status: 404 });

    const item = await owner.post('/schedule', { ...review, id });
    expect(await owner.refusal('PATCH', `/schedule/${id}`, { location: 'Roof', ...bad() })).toEqual(
      refusal,
    );
    expect(await owner.get(`/schedule/${id}`)).toEqual(item);
  });

  it('makes one item of a request sent twice, and refuses the id to anyone else', async () => {
    const body = { ...review, id: randomUUID() };
    const [first, second] = await Promise.all([
      owner.post('/schedule', body),
      owner.post('/schedule', body),
    ]);

    expect(second).toEqual(first);
    expect(await guest.refusal('POST', '/schedule', body)).toMatchObject({ status: 409 });
  });
});

describe('changing an item', () => {
  it('is forbidden to a participant, and unknown to everyone else', async () => {
    const { id } = await owner.post('/schedule', { ...review, participantIds: [guest.id] });

    for (const [person, status] of [
      [guest, 403],
      [admin, 404],
      [outsider, 404],
    ]) {
      expect(await person.refusal('PATCH', `/schedule/${id}`, { title: 'Mine' })).toMatchObject({
        status,
      });
      expect(await person.refusal('DELETE', `/schedule/${id}`)).toMatchObject({ status });
    }
  });

  it('refuses a stale version, unless its values are already stored', async () => {
    const { id, version } = await owner.post('/schedule', review);
    const edited = await owner.patch(`/schedule/${id}`, { title: 'Retro', version });

    expect(await owner.patch(`/schedule/${id}`, { title: 'Retro', version })).toEqual(edited);
    expect(
      await owner.refusal('PATCH', `/schedule/${id}`, { title: 'Other', version }),
    ).toMatchObject({ status: 409, code: 'conflict' });
  });

  it('takes only a tick and a reminder on a sign-up’s task, and no tick elsewhere', async () => {
    const templates = [{ title: 'Bake', daysBefore: 0 }];
    const activity = await admin.post('/activities', { ...review, templates });
    const [{ itemId }] = (await owner.post(`/activities/${activity.id}/signup`)).myTasks;
    const task = `/schedule/${itemId}`;
    const plain = `/schedule/${(await owner.post('/schedule', review)).id}`;
    const managed = { status: 409, code: 'managed_by_activity' };

    expect(await owner.patch(task, { done: true, reminderMinutes: 5 })).toMatchObject({
      done: true,
      reminderMinutes: 5,
      version: 1,
    });
    expect(await owner.refusal('PATCH', task, { title: 'Buy' })).toMatchObject(managed);
    expect(await owner.refusal('DELETE', task)).toMatchObject(managed);
    expect(await owner.refusal('PATCH', plain, { done: true })).toMatchObject({
      code: 'not_a_task',
    });
  });

  it('hides one occurrence, or deletes the whole series', async () => {
    const { id } = await owner.post('/schedule', {
      ...review,
      repeatRule: 'weekly',
      participantIds: [guest.id],
    });

    await owner.delete(`/schedule/${id}?occurrence=2027-03-09`);
    expect((await guest.get(`/schedule/${id}`)).seriesExceptions).toEqual(['2027-03-09']);

    await owner.delete(`/schedule/${id}`);
    expect(await guest.refusal('GET', `/schedule/${id}`)).toMatchObject({ status: 404 });
  });

  it('keeps the series when the occurrence to delete is blank', async () => {
    const { id } = await owner.post('/schedule', { ...review, repeatRule: 'weekly' });

    expect(await owner.refusal('DELETE', `/schedule/${id}?occurrence=`)).toMatchObject({
      status: 400,
    });
    expect(await owner.get(`/schedule/${id}`)).toMatchObject({ id });
  });
});

describe('searching', () => {
  let seeker;
  const titlesFor = async (q) =>
    (await seeker.get(`/schedule/search?q=${encodeURIComponent(q)}`)).items.map(
      ({ title }) => title,
    );

  beforeAll(async () => {
    seeker = await company.hire('Sam Seeker');
    const plan = (person, day, fields) =>
      person.post('/schedule', {
        startAt: `2027-${day}T09:00:00Z`,
        endAt: `2027-${day}T10:00:00Z`,
        ...fields,
      });
    await plan(seeker, '01-05', { title: 'Übergabe', location: 'Room 4' });
    await plan(seeker, '02-05', { title: '100% 年会', location: 'Café' });
    await plan(seeker, '04-05', {
      title: 'Budget',
      location: 'Room 4',
      participantIds: [guest.id],
    });
    await plan(owner, '03-05', { title: 'Lunch', participantIds: [seeker.id] });
    await plan(owner, '03-06', { title: 'Secret budget', location: 'Vault' });
  });

  it.each([
    ['ubergabe', ['Übergabe']],
    ['room', ['Budget', 'Übergabe']],
    ['gia room', ['Budget']],
    ['olu', ['Lunch']],
    ['olu gia', []],
    ['seeker', []],
    ['%', ['100% 年会']],
    ['secret', []],
  ])('finds my items by “%s”', async (q, titles) => {
    expect(await titlesFor(q)).toEqual(titles);
  });

  it('pages through what is coming, then back through what is past', async () => {
    const first = await seeker.get('/schedule/search?limit=3');
    const second = await seeker.get(`/schedule/search?limit=3&cursor=${first.nextCursor}`);

    expect(first.items.map(({ title }) => title)).toEqual(['Lunch', 'Budget', '100% 年会']);
    expect(second).toMatchObject({ items: [{ title: 'Übergabe' }], nextCursor: null });
  });

  it('suggests my own places, the most used first', async () => {
    expect((await seeker.get('/schedule/locations')).items).toEqual(['Room 4', 'Café']);
  });
});

describe('a participant', () => {
  const meet = () =>
    owner.post('/schedule', { ...review, reminderMinutes: 15, participantIds: [guest.id] });
  const listed = async (person, id) =>
    (await person.get(MARCH)).items.find((item) => item.id === id);

  it('answers without raising the version, and the owner is told once of a no', async () => {
    const { id, version } = await meet();
    for (const answer of ['maybe', 'no', 'no']) {
      await guest.patch(`/schedule/${id}/participation`, { answer });
    }

    expect(await owner.get(`/schedule/${id}`)).toMatchObject({
      version,
      answer: null,
      participants: [{ answer: 'no' }],
    });
    expect(await listed(guest, id)).toMatchObject({
      answer: 'no',
      can: { edit: false, answer: true },
    });
    expect(await server.noticesTo(owner, id)).toEqual(['meeting_declined']);
  });

  it('is asked again after a change of time, and after no other', async () => {
    const { id } = await meet();
    await guest.patch(`/schedule/${id}/participation`, { answer: 'yes' });

    await owner.patch(`/schedule/${id}`, { title: 'Retro', participantIds: [guest.id, admin.id] });
    expect((await listed(guest, id)).answer).toBe('yes');

    await owner.patch(`/schedule/${id}`, { endAt: '2027-03-02T11:00:00Z' });
    expect((await listed(guest, id)).answer).toBeNull();
    expect(await server.noticesTo(guest, id)).toEqual(['meeting_added', 'meeting_moved']);
  });

  it('has the reminder of the item until choosing their own, or none', async () => {
    const { id, version } = await meet();
    expect(await owner.patch(`/schedule/${id}`, { reminderMinutes: 30, version: 0 })).toMatchObject(
      { version },
    );
    expect((await listed(guest, id)).reminderMinutes).toBe(30);

    await guest.patch(`/schedule/${id}/participation`, { reminderMinutes: null });
    expect((await listed(guest, id)).reminderMinutes).toBeNull();
    expect((await listed(owner, id)).reminderMinutes).toBe(30);
  });

  it('is the only one who can answer', async () => {
    const path = `/schedule/${(await meet()).id}/participation`;
    const statuses = [owner, admin, outsider].map(
      async (person) => (await person.refusal('PATCH', path, { answer: 'no' })).status,
    );
    expect(await Promise.all(statuses)).toEqual([403, 404, 404]);
  });

  it('loses the item at once when taken off it', async () => {
    const { id } = await meet();
    const stream = await server.follow(guest);
    await owner.patch(`/schedule/${id}`, { participantIds: [] });

    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: 'scheduleItem', id, accessChanged: true });
    expect(await listed(guest, id)).toBeUndefined();
  });

  it('finds a moved item in its new month only', async () => {
    const { id } = await meet();
    await owner.patch(`/schedule/${id}`, {
      startAt: '2027-05-03T09:00:00Z',
      endAt: '2027-05-03T10:00:00Z',
    });

    expect(await listed(guest, id)).toBeUndefined();
    expect(
      (await guest.get('/schedule?from=2027-05-01T00:00:00Z&to=2027-06-01T00:00:00Z')).items,
    ).toMatchObject([{ id }]);
  });

  it('is told of a cancelled meeting, whose row is cleared later', async () => {
    const { id } = await meet();
    await owner.delete(`/schedule/${id}`);
    const keptAfter = async (days) => {
      server.advance(days * DAY);
      await clearCancelledMeetings(server.services);
      const rows = await server.services.database.connection((db) =>
        db.select().from(scheduleItems),
      );
      return rows.some((row) => row.id === id);
    };

    expect(await server.noticesTo(guest, id)).toContain('meeting_cancelled');
    expect([await keptAfter(1), await keptAfter(90)]).toEqual([true, false]);
  });
});
