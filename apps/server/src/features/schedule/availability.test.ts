import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';

const server = serveForTests();
const span = (start, end) => ({
  startAt: `2027-03-${start}:00:00.000Z`,
  endAt: `2027-03-${end}:00:00.000Z`,
});
const availabilityOf = (...ids) =>
  `/availability?memberIds=${ids.join(',')}&from=2027-03-01T00:00:00Z&to=2027-03-06T00:00:00Z`;
const plan = (person, times, fields = {}) =>
  person.post('/schedule', { title: 'Secret', location: 'Vault', ...times, ...fields });

let company, berlin, newYork;
beforeAll(async () => void (company = await foundCompany(server)));
beforeEach(async () => {
  berlin = await company.hire('Bea Berlin', { timeZone: 'Europe/Berlin' });
  newYork = await company.hire('Ned York', { timeZone: 'America/New_York' });
});

const busyOf = async (person) => (await company.admin.get(availabilityOf(person.id))).items[0].busy;

describe('availability', () => {
  it('gives the times of what people own or attend, and nothing else', async () => {
    const first = span('02T09', '02T10');
    const second = span('03T09', '03T10');
    const { id } = await plan(berlin, first, {
      repeatRule: 'daily',
      repeatUntil: '2027-03-04',
      participantIds: [newYork.id],
    });
    await newYork.patch(`/schedule/${id}/participation`, {
      occurrence: { date: '2027-03-02', skipped: true },
    });

    expect((await company.admin.get(availabilityOf(berlin.id, newYork.id))).items).toEqual([
      { memberId: berlin.id, busy: [first, second] },
      { memberId: newYork.id, busy: [second] },
    ]);

    await newYork.patch(`/schedule/${id}/participation`, { answer: 'no' });
    expect(await busyOf(newYork)).toEqual([]);
    await berlin.delete(`/schedule/${id}`);
    expect(await busyOf(berlin)).toEqual([]);
  });

  it('counts an all-day item only when marked Away, as a day in the member’s own zone', async () => {
    const { id } = await plan(berlin, span('06T00', '07T00'), { allDay: true });
    expect(await busyOf(berlin)).toEqual([]);

    await berlin.patch(`/schedule/${id}`, { away: true });
    expect(await busyOf(berlin)).toEqual([span('05T23', '06T23')]);
  });

  it('counts an activity, but not its tasks', async () => {
    const times = span('05T12', '05T14');
    const { id } = await company.admin.post('/activities', {
      title: 'Picnic',
      ...times,
      templates: [{ title: 'Bake', daysBefore: 1 }],
    });
    await berlin.post(`/activities/${id}/signup`);

    expect(await busyOf(berlin)).toEqual([times]);
  });

  it('knows no end of an endless series', async () => {
    await plan(berlin, span('02T09', '02T10'), { repeatRule: 'daily' });
    const { people } = await newYork.post('/availability/check', {
      from: '2028-04-04T08:00:00Z',
      to: '2028-04-04T09:00:00Z',
      participantIds: [berlin.id],
    });

    expect(people[0]).toMatchObject({ member: { id: berlin.id }, presence: 'busy' });
  });

  it.each([
    ['America/Vancouver', '16'],
    ['America/Edmonton', '15'],
  ])('knows that %s no longer changes its clocks, whatever Node knows', async (timeZone, hour) => {
    const nine = (day) => ({
      startAt: `2027-${day}T${hour}:00:00.000Z`,
      endAt: `2027-${day}T${hour}:30:00.000Z`,
    });
    await plan(berlin, nine('10-04'), { repeatRule: 'weekly', timeZone });
    const { items } = await berlin.get(
      `/availability?memberIds=${berlin.id}&from=2027-12-06T00:00:00Z&to=2027-12-07T00:00:00Z`,
    );

    expect(items[0].busy).toEqual([nine('12-06')]);
  });

  it('refuses a range that holds too many occurrences, and answers a shorter one', async () => {
    const daily = () => plan(berlin, span('01T09', '01T10'), { repeatRule: 'daily' });
    await Promise.all(Array.from({ length: 55 }, daily));
    const longRange = 'from=2027-03-01T00:00:00Z&to=2028-04-01T00:00:00Z';

    for (const path of [`/availability?memberIds=${berlin.id}&`, '/schedule/occurrences?']) {
      expect(await berlin.refusal('GET', path + longRange)).toMatchObject({
        status: 400,
        fields: { to: expect.any(String) },
      });
    }
    expect(await busyOf(berlin)).toHaveLength(55 * 5);
  });

  it('gives the team view the titles only of what the viewer sees', async () => {
    const shared = await plan(berlin, span('02T09', '02T10'), { participantIds: [newYork.id] });
    await plan(berlin, span('03T09', '03T10'));
    await plan(berlin, span('05T00', '06T00'), { allDay: true, away: true });
    const { items } = await newYork.get(
      `/availability/team?id=${berlin.id}&from=2027-03-01T00:00:00Z&to=2027-03-06T00:00:00Z`,
    );

    expect(items).toMatchObject([{ member: { id: berlin.id }, timeZone: 'Europe/Berlin' }]);
    expect(items[0].busy).toEqual([
      { ...span('02T09', '02T10'), item: { id: shared.id, title: 'Secret' } },
      span('03T09', '03T10'),
      { ...span('04T23', '05T23'), away: true },
    ]);
  });

  it('takes no more statements for more people', async () => {
    await plan(berlin, span('02T09', '02T10'), { participantIds: [newYork.id] });
    const costOf = (...ids) => countStatements(() => berlin.get(availabilityOf(...ids)));

    expect(await costOf(berlin.id, newYork.id, company.admin.id)).toBe(await costOf(berlin.id));
  });

  it('is refused for anyone who is not a colleague', async () => {
    const { admin: outsider } = await foundCompany(server, 'Elsewhere');
    const { startAt: from, endAt: to } = span('02T09', '02T10');

    for (const id of [outsider.id, 'nobody']) {
      expect(await berlin.refusal('GET', availabilityOf(id))).toMatchObject({
        status: 400,
        fields: { memberIds: expect.any(String) },
      });
    }
    expect(
      await berlin.refusal('POST', '/availability/check', {
        from,
        to,
        participantIds: [outsider.id],
      }),
    ).toMatchObject({ status: 400 });
  });
});

describe('finding a time', () => {
  const check = ({ startAt: from, endAt: to }, itemId = undefined) =>
    berlin.post('/availability/check', { from, to, itemId, participantIds: [newYork.id] });
  const presences = ({ people }) => people.map(({ presence }) => presence);

  it('says who is busy or off work, and offers the next hours that suit everyone', async () => {
    await plan(berlin, span('02T09', '02T10'));
    await plan(newYork, span('02T14', '02T15'));
    const found = await check(span('02T09', '02T10'));

    expect(presences(found)).toEqual(['busy', 'offHours']);
    expect(found.slots.slice(0, 2)).toEqual([span('02T15', '02T16'), span('03T14', '03T15')]);
  });

  it('passes over the item being moved, but only if it is the caller’s own', async () => {
    const times = span('02T14', '02T15');
    const mine = await plan(berlin, times, { participantIds: [newYork.id] });
    expect(presences(await check(times, mine.id))).toEqual(['free', 'free']);

    await berlin.delete(`/schedule/${mine.id}`);
    const theirs = await plan(newYork, times);
    expect(presences(await check(times, theirs.id))).toEqual(['free', 'busy']);
  });
});
