import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { at, calendarOf, inboxOf, inRange } from './testing/calendar';

const server = serveForTests();

let company, admin, sales, owner, seller, other, meeting, path;
beforeEach(async () => {
  company = await foundCompany(server);
  admin = company.admin;
  sales = await company.department('Sales');
  [owner, other] = [await company.hire('Olu Owner'), await company.hire('Oda Other')];
  seller = await company.hire('Sam Seller', { department: sales });
  meeting = await owner.post('/schedule', {
    title: 'Pipeline',
    ...at('03-02'),
    departmentIds: [sales.id],
  });
  path = `/schedule/${meeting.id}`;
});

const place = (person, department) =>
  admin.patch(`/members/${person.id}`, { departmentId: department?.id ?? null });
const busyOf = async ({ id }) =>
  (await admin.get(`/availability?memberIds=${id}&${inRange()}`)).items[0].busy;

describe('an invited department', () => {
  it('is told, is busy, and answers one by one', async () => {
    expect(meeting).toMatchObject({ departmentIds: [sales.id], participantIds: [] });
    expect(await inboxOf(seller)).toEqual(['meeting_added Pipeline']);
    expect(await busyOf(seller)).toEqual([at('03-02')]);

    await seller.patch(`${path}/participation`, { answer: 'no' });
    expect(await busyOf(seller)).toEqual([]);
    expect(await owner.get(path)).toMatchObject({
      participantIds: [],
      participants: [{ answer: 'no' }],
    });
  });

  it('gives its meetings to whoever joins it, and takes them from whoever leaves', async () => {
    await seller.patch(`${path}/participation`, { answer: 'yes' });
    await place(other, sales);
    await place(seller, null);

    expect(await calendarOf(other)).toEqual(['03-02 09 Pipeline']);
    expect([await calendarOf(seller), await busyOf(seller), await inboxOf(seller)]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await seller.refusal('GET', path)).toMatchObject({ status: 404 });
    expect((await owner.get(path)).participants).toEqual([]);
  });

  it('follows a series into its parts, and is told when it is taken off', async () => {
    await owner.patch(path, { repeatRule: 'daily', repeatCount: 3 });
    await owner.patch(`${path}?occurrence=2027-03-03`, { title: 'B' });
    await owner.patch(`${path}?occurrence=2027-03-04&extent=following`, { title: 'C' });
    await seller.patch(`${path}/participation`, { answer: 'no' });
    expect(await calendarOf(seller)).toEqual(['03-02 09 -Pipeline', '03-03 09 -B', '03-04 09 C']);

    const stream = await server.follow(seller);
    await owner.patch(path, { departmentIds: [] });
    expect(await calendarOf(seller)).toEqual(['03-04 09 C']);
    expect(await inboxOf(seller)).toEqual(['meeting_removed Pipeline']);
    await expect
      .poll(() => stream.changes)
      .toContainEqual(expect.objectContaining({ id: meeting.id }));
  });

  it('must be one of the organization’s, and is dropped when it is deleted', async () => {
    const foreign = await (await foundCompany(server, 'Elsewhere')).department('Sales');
    expect(
      (await owner.refusal('PATCH', path, { departmentIds: [foreign.id] })).fields,
    ).toHaveProperty('departmentIds');

    await place(seller, null);
    await admin.delete(`/departments/${sales.id}`);
    expect(await owner.get(path)).toMatchObject({ departmentIds: [], everyone: false });
  });

  it('provides the heir of a meeting whose owner leaves, who is told', async () => {
    await admin.delete(`/members/${owner.id}`);

    expect(await seller.get(path)).toMatchObject({ ownerId: seller.id, can: { edit: true } });
    expect(await inboxOf(seller)).toContain('meeting_handed_over Pipeline');
  });
});

it('lets only administrators and organizers invite everyone, later joiners too but no outsider', async () => {
  const holiday = { title: 'Holiday', ...at('05-01'), everyone: true };
  expect(await owner.refusal('POST', '/schedule', holiday)).toMatchObject({ status: 403 });
  expect(await owner.refusal('PATCH', path, { everyone: true })).toMatchObject({ status: 403 });
  await (await company.hire('Org Anizer', { role: 'Organizer' })).post('/schedule', holiday);

  expect(await calendarOf(await company.hire('New Comer'))).toEqual(['05-01 09 Holiday']);
  expect(await calendarOf((await foundCompany(server, 'Elsewhere')).admin)).toEqual([]);
});

it('has a thread in which those who are invited write, and which tells those who come', async () => {
  await owner.patch(path, { participantIds: [admin.id] });
  await admin.patch(`${path}/participation`, { answer: 'no' });
  await seller.post(`${path}/comments`, { text: 'Agenda: renewals' });

  expect((await admin.get(`${path}/comments`)).items).toMatchObject([{ text: 'Agenda: renewals' }]);
  expect(await inboxOf(owner)).toContain('comment Pipeline');
  expect(await inboxOf(admin)).not.toContain('comment Pipeline');
  expect(await other.refusal('POST', `${path}/comments`, { text: 'Hello' })).toMatchObject({
    status: 404,
  });
});
