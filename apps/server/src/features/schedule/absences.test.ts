import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, calendarOf, inboxOf, itemsOf } from './testing/calendar';

const server = serveForTests();

let admin, traveller, ben;
beforeEach(async () => {
  const company = await foundCompany(server);
  admin = company.admin;
  [traveller, ben] = [await company.hire('Tia Traveller'), await company.hire('Ben Backup')];
});

const away = (first, limit, fields = {}) => ({
  title: 'Hospital',
  allDay: true,
  away: true,
  startAt: `2027-${first}T00:00:00Z`,
  endAt: `2027-${limit}T00:00:00Z`,
  ...fields,
});
const absentOn = async (day, person = admin) =>
  (await person.get(`/absences?date=2027-${day}`)).items;

it('tells colleagues until when and whom to ask, and gives the stand-in no access', async () => {
  const { id } = await traveller.post('/schedule', away('03-08', '03-11', { standInId: ben.id }));
  await traveller.post('/schedule', away('03-11', '03-13'));

  expect(await absentOn('03-08')).toEqual([
    {
      memberId: traveller.id,
      date: '2027-03-08',
      lastDate: '2027-03-12',
      standIn: expect.objectContaining({ id: ben.id }),
    },
  ]);
  expect([await absentOn('03-07'), await absentOn('03-13')]).toEqual([[], []]);
  expect(await absentOn('03-08', (await foundCompany(server, 'Elsewhere')).admin)).toEqual([]);
  expect(await ben.refusal('GET', `/schedule/${id}`)).toMatchObject({ status: 404 });

  await admin.delete(`/members/${ben.id}`);
  expect(await absentOn('03-08')).toMatchObject([{ standIn: null }]);
});

it('knows an absence that repeats', async () => {
  await traveller.post('/schedule', away('03-05', '03-06', { repeatRule: 'weekly' }));

  expect(await absentOn('04-02')).toMatchObject([{ lastDate: '2027-04-02' }]);
  expect(await absentOn('04-01')).toEqual([]);
});

it('tells on which of several dates one member is away', async () => {
  await traveller.post('/schedule', away('09-06', '09-11'));
  await ben.post('/schedule', away('03-08', '03-11'));
  const path = '/absences?date=2027-09-07&date=2027-03-08&date=2027-09-11';

  expect((await admin.get(`${path}&memberId=${traveller.id}`)).items).toMatchObject([
    { date: '2027-09-07', lastDate: '2027-09-10' },
  ]);
  expect(await admin.refusal('GET', path)).toHaveProperty('fields.memberId');
});

it('refuses oneself or an outsider as the stand-in, and stores nothing', async () => {
  for (const { id: standInId } of [traveller, (await foundCompany(server, 'Elsewhere')).admin]) {
    expect(
      await traveller.refusal('POST', '/schedule', away('03-08', '03-11', { standInId })),
    ).toMatchObject({
      status: 400,
      fields: { standInId: expect.any(String) },
    });
  }
  expect(await itemsOf(traveller)).toEqual([]);
});

it('declines many meetings, all or none, with one notice for a series', async () => {
  const invite = (fields) => ben.post('/schedule', { participantIds: [traveller.id], ...fields });
  const review = await invite({ title: 'Review', ...at('03-08', '14') });
  const daily = await invite({
    title: 'Daily',
    ...at('03-08'),
    repeatRule: 'daily',
    repeatCount: 3,
  });
  const declining = (...days) => ({
    meetings: [
      { itemId: review.id },
      ...days.map((day) => ({ itemId: daily.id, date: `2027-${day}` })),
    ],
  });

  expect(await traveller.refusal('POST', '/schedule/declines', declining('03-20'))).toMatchObject({
    status: 400,
  });
  expect(await inboxOf(ben)).toEqual([]);

  await traveller.post('/schedule/declines', declining('03-08', '03-09'));
  expect(await calendarOf(traveller)).toEqual([
    '03-08 09 -Daily',
    '03-08 14 -Review',
    '03-09 09 -Daily',
    '03-10 09 Daily',
  ]);
  expect(await inboxOf(ben)).toEqual([
    'meeting_declined Daily 03-08 03-09',
    'meeting_declined Review',
  ]);
});
