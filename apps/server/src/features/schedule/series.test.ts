import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, calendarOf, itemsOf } from './testing/calendar';

const server = serveForTests();

let owner, guest, visitor, series, path;
beforeAll(async () => {
  const company = await foundCompany(server);
  owner = await company.hire('Olu Owner');
  guest = await company.hire('Gia Guest');
  visitor = company.admin;
});

beforeEach(async () => {
  for (const { id } of await itemsOf(owner)) await owner.request('DELETE', `/schedule/${id}`);
  series = await owner.post('/schedule', {
    title: 'A',
    ...at('03-02'),
    repeatRule: 'weekly',
    repeatUntil: '2027-03-30',
    participantIds: [guest.id],
  });
  path = `/schedule/${series.id}`;
});

const one = (day) => `${path}?occurrence=2027-${day}`;
const following = (day) => `${one(day)}&extent=following`;
const skip = (day, skipped = true) =>
  guest.patch(`${path}/participation`, { occurrence: { date: `2027-${day}`, skipped } });

describe('editing this one', () => {
  it('moves it alone, asks again for it alone, and is deleted with its series', async () => {
    await guest.patch(`${path}/participation`, { answer: 'yes', reminderMinutes: 5 });
    const moved = await owner.patch(one('03-09'), at('03-10', '14'));

    expect(await calendarOf(guest)).toEqual([
      '03-02 09 A',
      '03-10 14 A',
      '03-16 09 A',
      '03-23 09 A',
    ]);
    expect(await guest.get(`/schedule/${moved.id}`)).toMatchObject({
      answer: null,
      reminderMinutes: 5,
    });
    expect(await server.noticesTo(guest, moved.id)).toEqual(['meeting_moved']);

    await owner.delete(path);
    expect(await calendarOf(guest)).toEqual([]);
  });

  it('tells someone invited to it alone when the series is cancelled', async () => {
    const { id } = await owner.patch(one('03-09'), { participantIds: [guest.id, visitor.id] });
    expect(await calendarOf(visitor)).toEqual(['03-09 09 A']);

    await owner.delete(path);
    expect(await server.noticesTo(visitor, id)).toEqual(['meeting_cancelled']);
    expect(await server.noticesTo(guest, id)).toEqual([]);
  });

  it('can be undone by its owner, even after the series has moved', async () => {
    const { id } = await owner.patch(one('03-09'), { title: 'B' });
    await owner.patch(path, at('03-03'));
    expect(await guest.refusal('POST', `/schedule/${id}/revert`)).toMatchObject({ status: 403 });
    await owner.post(`/schedule/${id}/revert`);

    expect(await calendarOf(guest)).toEqual([
      '03-03 09 A',
      '03-10 09 A',
      '03-17 09 A',
      '03-24 09 A',
    ]);
    expect(await owner.refusal('POST', `${path}/revert`)).toMatchObject({ code: 'not_in_series' });
  });

  it('lets only one of two edits at once take the occurrence', async () => {
    const replies = await Promise.all(
      ['B', 'C'].map((title) => owner.request('PATCH', one('03-09'), { title })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await calendarOf(owner)).toHaveLength(4);
  });
});

describe('editing this and following', () => {
  it('takes along the skips and the edited occurrences from there on', async () => {
    await skip('03-16');
    await owner.patch(one('03-23'), { title: 'C' });
    const tail = await owner.patch(following('03-09'), { title: 'B' });
    expect(await calendarOf(guest)).toEqual([
      '03-02 09 A',
      '03-09 09 B',
      '03-16 09 -B',
      '03-23 09 C',
    ]);

    await owner.delete(`/schedule/${tail.id}`);
    expect(await calendarOf(guest)).toEqual(['03-02 09 A']);
  });

  it('edits the series itself from its first occurrence', async () => {
    expect(await owner.patch(following('03-02'), { title: 'B' })).toMatchObject({
      id: series.id,
      title: 'B',
    });
  });

  it('keeps a monthly 31st through a split in February and later edits', async () => {
    await owner.patch(path, { ...at('01-31'), repeatRule: 'monthly', repeatUntil: '2027-05-01' });
    const tail = await owner.patch(following('02-28'), { title: 'B' });
    await owner.patch(`/schedule/${tail.id}`, { location: 'Roof' });

    expect(await calendarOf(owner)).toEqual([
      '01-31 09 A',
      '02-28 09 B',
      '03-31 09 B',
      '04-30 09 B',
    ]);
  });
});

describe.each([
  ['this one', one],
  ['this and following', following],
])('an edit of %s', (_name, part) => {
  it('splits nothing when it changes nothing, is bad, is stale or is not the owner’s', async () => {
    const statusOf = async (person, day, edit) =>
      (await person.request('PATCH', part(day), edit)).status;

    expect(await statusOf(owner, '03-16', { title: 'A', ...at('03-16') })).toBe(200);
    expect(await statusOf(owner, '03-16', { endAt: at('03-15').endAt })).toBe(400);
    expect(await statusOf(owner, '03-17', { title: 'B' })).toBe(400);
    expect(await statusOf(owner, '03-16', { title: 'B', version: 0 })).toBe(409);
    expect(await statusOf(guest, '03-16', { title: 'B' })).toBe(403);
    expect(await owner.get(path)).toEqual(series);
    expect(await itemsOf(owner)).toHaveLength(1);
  });

  it('makes one item when it is sent twice', async () => {
    const edit = { ...at('03-17'), partId: randomUUID(), version: series.version };
    const [first, second] = await Promise.all([1, 2].map(() => owner.patch(part('03-16'), edit)));

    expect(second).toEqual(first);
    expect(await calendarOf(owner)).toHaveLength(4);
  });
});

describe('the whole series', () => {
  it('keeps hidden and skipped occurrences so when it moves', async () => {
    await owner.delete(one('03-09'));
    await skip('03-16');
    await owner.patch(path, at('03-04', '15'));
    expect(await calendarOf(guest)).toEqual(['03-04 15 A', '03-18 15 -A', '03-25 15 A']);

    await skip('03-18', false);
    expect(await calendarOf(guest)).toContain('03-18 15 A');
  });

  it('passes new texts and people on to occurrences edited alone, which keep what they changed', async () => {
    await owner.patch(one('03-09'), at('03-10'));
    await owner.patch(one('03-16'), { title: 'Own' });
    await owner.patch(path, { title: 'New', participantIds: [visitor.id] });

    expect(await calendarOf(visitor)).toEqual([
      '03-02 09 New',
      '03-10 09 New',
      '03-16 09 Own',
      '03-23 09 New',
    ]);
    expect(await calendarOf(guest)).toEqual([]);
    expect((await visitor.get('/schedule/search?q=new')).items).toHaveLength(2);
  });

  it('refuses a skip of a date on which it does not occur', async () => {
    await expect(skip('03-17')).rejects.toThrow('does not occur on that date');
  });
});

describe('deleting this and following', () => {
  it('ends the series there, with the occurrences edited alone, and can be sent again', async () => {
    await owner.patch(one('03-02'), { title: 'B' });
    await owner.patch(one('03-23'), { title: 'C' });
    await owner.delete(following('03-16'));
    await owner.delete(following('03-16'));

    expect(await calendarOf(guest)).toEqual(['03-02 09 B', '03-09 09 A']);
  });

  it('deletes nothing without an occurrence to start from', async () => {
    expect(await owner.refusal('DELETE', `${path}?extent=following`)).toMatchObject({
      status: 400,
    });
    expect(await calendarOf(owner)).toHaveLength(4);
  });
});
