import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, inRange, itemsOf } from '../schedule/testing/calendar';

const server = serveForTests();
const TAKEN = { status: 409, code: 'room_taken' };

let admin, organizer, guest, yoga, path;
beforeEach(async () => {
  const company = await foundCompany(server);
  admin = company.admin;
  organizer = await company.hire('Org Anizer', { role: 'Organizer' });
  guest = await company.hire('Gia Guest');
  yoga = {
    title: 'Yoga',
    ...at('03-09'),
    roomId: (await admin.post('/rooms', { name: 'Hall' })).id,
  };
  path = `/activities/${(await organizer.post('/activities', yoga)).id}`;
  await guest.post(`${path}/signup`);
});

it('holds a room against meetings and other activities, until it moves or is cancelled', async () => {
  expect(await itemsOf(guest)).toMatchObject([{ roomName: 'Hall' }]);
  expect(await guest.refusal('POST', '/schedule', yoga)).toMatchObject(TAKEN);
  expect(await admin.refusal('POST', '/activities', yoga)).toMatchObject(TAKEN);

  await organizer.patch(path, at('03-10'));
  await guest.post('/schedule', yoga);
  expect(await organizer.refusal('PATCH', path, at('03-09'))).toMatchObject(TAKEN);

  await organizer.patch(path, { status: 'cancelled' });
  expect(await guest.post('/schedule', { ...yoga, ...at('03-10') })).toMatchObject({
    roomName: 'Hall',
  });
});

it('lets a participant change their reminder, which books nothing', async () => {
  const [{ id }] = await itemsOf(guest);
  await guest.patch(`/schedule/${id}`, { reminderMinutes: 5 });

  expect((await guest.get(`/room-bookings?${inRange()}`)).items).toHaveLength(1);
});

it('names an unknown room at its field', async () => {
  for (const list of ['/activities', '/schedule']) {
    expect(await organizer.refusal('POST', list, { ...yoga, roomId: randomUUID() })).toMatchObject({
      status: 400,
      fields: { roomId: expect.any(String) },
    });
  }
});

it('loses its room, in participants’ schedules too, when an administrator releases it', async () => {
  const [{ bookingId, subject }] = (await admin.get(`/room-bookings?${inRange()}`)).items;
  await admin.delete(`/room-bookings/${bookingId}`);

  expect(await organizer.get(path)).toMatchObject({ roomId: null });
  expect(await itemsOf(guest)).toMatchObject([{ roomId: null }]);
  expect(await server.noticesTo(organizer, subject.id)).toEqual(['room_released']);
});
