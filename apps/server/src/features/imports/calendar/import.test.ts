import { HOUR } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../../testing/company';
import { attach } from '../../../testing/files';
import { serveForTests } from '../../../testing/server';
import { clearDeletedImports } from '../../schedule';
import { scheduleImports, scheduleItems } from '../../schedule/tables';
import { calendarOf, inRange, itemsOf } from '../../schedule/testing/calendar';
import { eventOn, icsOf } from '../testing/files';
import { failOnceRowsArrive } from '../testing/interrupt';

const server = serveForTests();
const PATH = '/imports/calendar';
const EVENTS = [
  eventOn('0302', 'Dentist', 'ATTENDEE:mailto:bob@acme.test'),
  eventOn('0303', 'Call', 'RRULE:FREQ=WEEKLY;COUNT=2'),
  eventOn('0311', 'Call', 'RECURRENCE-ID:20270310T090000Z'),
];
const FILE = icsOf(...EVENTS);
const CALENDAR = ['03-02 09 Dentist', '03-03 09 Call', '03-11 09 Call'];
const MANY = icsOf(...Array.from({ length: 1200 }, (_, index) => eventOn('0302', `Call ${index}`)));
let ann, bob;

const rowsOf = (person, table = scheduleItems) =>
  server.services.database.connection((db) => db.$count(table, eq(table.ownerId, person.id)));
const busyTimes = async () =>
  (await bob.get(`/availability?memberIds=${ann.id}&${inRange()}`)).items[0].busy;

beforeEach(async () => {
  const company = await foundCompany(server);
  [ann, bob] = [await company.hire('Ann', { timeZone: 'Asia/Tokyo' }), company.admin];
});

it('previews, stores the importer’s own items, and adds only what is new the next time', async () => {
  const [own, others] = [await server.follow(ann), await server.follow(bob)];
  const report = { added: 2, unchanged: 0, problems: [] };
  expect(await ann.post(`${PATH}?preview=true`, FILE)).toEqual(report);
  expect(await rowsOf(ann)).toBe(0);

  expect(await ann.post(PATH, FILE)).toEqual(report);
  expect(await calendarOf(ann)).toEqual(CALENDAR);
  expect(await calendarOf(bob)).toEqual([]);
  expect(await busyTimes()).toHaveLength(3);
  expect((await ann.get('/search?q=dentist')).items).toHaveLength(1);
  await expect.poll(() => own.changes).toMatchObject([{ kind: 'scheduleItem' }]);
  expect(others.changes).toEqual([]);

  const later = icsOf(eventOn('0401', 'Fair'), ...EVENTS);
  expect(await ann.post(PATH, later)).toMatchObject({ added: 1, unchanged: 2 });
  expect(await calendarOf(ann)).toEqual([...CALENDAR, '04-01 09 Fair']);
  expect(await bob.post(PATH, FILE)).toEqual(report);
});

it('reads a time without a zone in the one that is given, and lists each kind of change once', async () => {
  const file = icsOf(...[1, 2, 3, 4].map((day) => [`DTSTART:2027030${day}T120000`]), [
    'SUMMARY:Bad',
  ]);
  const { problems } = await ann.post(`${PATH}?timeZone=Europe/Berlin`, file);

  expect((await calendarOf(ann))[0]).toBe('03-01 11 Untitled');
  expect(problems).toMatchObject([
    { where: 'Line 15 (Bad)', leftOut: true },
    { where: 'Line 3, Line 6, Line 9 and 1 more', leftOut: false },
  ]);
});

it('takes an import back, but for what was edited since', async () => {
  await ann.post(`${PATH}?fileName=Work.ics`, FILE);
  const { items } = await ann.get(PATH);
  const path = `${PATH}/${items[0].id}`;
  expect(items).toMatchObject([{ name: 'Work', eventCount: 2 }]);
  expect((await bob.get(PATH)).items).toEqual([]);
  expect(await bob.refusal('DELETE', path)).toMatchObject({ status: 404 });

  const [dentist, , moved] = await itemsOf(ann);
  await ann.patch(`/schedule/${moved.id}`, { participantIds: [bob.id] });
  expect(await ann.delete(path)).toEqual({ kept: 1 });
  expect(await calendarOf(ann)).toEqual(CALENDAR.slice(1));
  expect(await busyTimes()).toHaveLength(2);
  expect(await ann.refusal('GET', `/schedule/${dentist.id}`)).toMatchObject({ status: 404 });
  expect((await ann.get('/search?q=dentist')).items).toEqual([]);
  expect((await ann.get(PATH)).items).toEqual([]);

  expect(await ann.post(PATH, FILE)).toMatchObject({ added: 1, unchanged: 1 });
  await clearDeletedImports(server.services);
  expect(await calendarOf(ann)).toEqual(CALENDAR);
  expect([await rowsOf(ann), await rowsOf(ann, scheduleImports)]).toEqual([3, 1]);

  await ann.delete('/me');
  expect(await rowsOf(ann, scheduleImports)).toBe(0);
});

it('takes back no item that was given a comment or a file', async () => {
  await ann.post(PATH, FILE);
  const [dentist, call] = await itemsOf(ann);
  await ann.post(`/schedule/${dentist.id}/comments`, { text: 'Bring the card' });
  await attach(ann, { kind: 'scheduleItem', id: call.id }, 'Notes.txt', Buffer.from('Notes'));

  const { items } = await ann.get(PATH);
  expect(await ann.delete(`${PATH}/${items[0].id}`)).toEqual({ kept: 2 });
  expect(await calendarOf(ann)).toEqual(CALENDAR);
});

it('shows nothing of an import that is cut short, and clears it away later', async () => {
  await failOnceRowsArrive(server, scheduleItems);
  expect(await ann.refusal('POST', PATH, MANY)).toMatchObject({ status: 503 });
  await clearDeletedImports(server.services);
  expect(await rowsOf(ann)).toBeGreaterThan(0);
  expect(await calendarOf(ann)).toEqual([]);
  expect(await busyTimes()).toEqual([]);

  expect(await ann.post(PATH, MANY)).toMatchObject({ added: 1200 });
  server.advance(HOUR);
  await clearDeletedImports(server.services);
  expect(await rowsOf(ann)).toBe(1200);
  expect(await calendarOf(ann)).toHaveLength(1200);
});

it('stores once a file that is sent twice at the same moment', async () => {
  const reports = await Promise.all([ann.post(PATH, MANY), ann.post(PATH, MANY)]);
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 1200]);
  expect(await calendarOf(ann)).toHaveLength(1200);
});
