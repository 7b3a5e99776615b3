import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const MARCH = '/schedule?from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z';
const review = {
  title: 'Review',
  startAt: '2027-03-02T09:00:00.000Z',
  endAt: '2027-03-02T10:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

let admin, owner, guest, outsider;
beforeAll(async () => {
  const company = await foundCompany(server);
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
    [
      'timeZone',
      () => ({ timeZone: 'Mars/Olympus', repeatRule: 'daily', repeatUntil: '2027-04-01' }),
    ],
    ['repeatUntil', () => ({ repeatRule: 'daily', repeatUntil: '2027-03-02' })],
    ['participantIds', () => ({ participantIds: [outsider.id] })],
  ])('names a bad %s and stores nothing', async (field, bad) => {
    const id = randomUUID();
    const refusal = await owner.refusal('POST', '/schedule', { ...review, ...bad(), id });

    expect(refusal).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    expect(await owner.refusal('GET', `/schedule/${id}`)).toMatchObject({ status: 404 });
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
