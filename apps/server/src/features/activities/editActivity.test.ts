import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { itemsOf, officeForTests, refusalOf, workshop } from './testing/office';

const office = officeForTests();
const { server, announce } = office;
const templates = [
  { title: 'Book a train', daysBefore: 3 },
  { title: 'Pack', daysBefore: 1 },
];

describe('creating an activity', () => {
  it('closes sign-up at the start by default, and tells everyone else', async () => {
    const activity = await announce({ timeZone: undefined });

    expect(activity).toMatchObject({
      status: 'open',
      signupDeadline: workshop.startAt,
      capacity: null,
      signupCount: 0,
      timeZone: 'UTC',
    });
    expect(await server.noticesTo(office.bob, activity.id)).toEqual(['activity_created']);
    expect(await server.noticesTo(office.organizer, activity.id)).toEqual([]);
    expect(await server.noticesTo(office.outsider, activity.id)).toEqual([]);
  });

  it('makes one of a request sent twice, and refuses the id to anyone else', async () => {
    const body = { ...workshop, templates, id: randomUUID() };
    const [first, second] = await Promise.all([announce(body), announce(body)]);

    expect(second).toEqual(first);
    expect(await server.noticesTo(office.bob, body.id)).toHaveLength(1);
    expect(await refusalOf(office.admin, 'POST', '/activities', body)).toBe('409 id_taken');
  });
});

describe('bad input', () => {
  const repeated = { ...templates[0], id: randomUUID() };

  it.each([
    ['title', { title: ' ' }],
    ['place', { place: 'a\0b' }],
    ['endAt', { endAt: workshop.startAt }],
    ['endAt', { startAt: '2027-03-11T00:00:00Z' }],
    ['signupDeadline', { signupDeadline: workshop.endAt }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['capacity', { capacity: 0 }],
    ['capacity', { capacity: 2 ** 31 }],
    ['templates.0.daysBefore', { templates: [{ title: 'Rest', daysBefore: -1 }] }],
    ['templates', { templates: Array(51).fill(templates[0]) }],
    ['templates', { templates: [repeated, repeated] }],
  ])('is refused at %s, in a create and in a partial edit', async (field, bad) => {
    const { organizer } = office;
    const { path, ...stored } = await announce();
    const id = randomUUID();
    const refusal = { status: 400, fields: { [field]: expect.any(String) } };

    expect(
      await organizer.refusal('POST', '/activities', { ...workshop, ...bad, id }),
    ).toMatchObject(refusal);
    expect(await organizer.refusal('PATCH', path, bad)).toMatchObject(refusal);
    expect(await refusalOf(organizer, 'GET', `/activities/${id}`)).toBe('404 not_found');
    expect(await organizer.get(path)).toEqual(stored);
  });

  it('keeps the capacity from going below the seats taken', async () => {
    const { path } = await announce({ capacity: 5 }, [office.ann, office.bob]);

    expect(
      await office.organizer.refusal('PATCH', path, { capacity: 1, title: 'Small' }),
    ).toMatchObject({
      status: 409,
      fields: { capacity: expect.stringContaining('2 seats are taken') },
    });
    expect(await office.ann.get(path)).toMatchObject({ capacity: 5, title: 'Workshop' });
  });

  it('leaves another activity’s template alone', async () => {
    const theirs = await office.outsider.post('/activities', { ...workshop, templates });
    const { path, ...stored } = await announce({ templates });

    expect(await refusalOf(office.organizer, 'PATCH', path, { templates: theirs.templates })).toBe(
      '400 invalid',
    );
    expect(await office.organizer.get(path)).toEqual(stored);
    expect(await office.outsider.get(`/activities/${theirs.id}`)).toEqual(theirs);
  });
});

describe('changing an activity', () => {
  it('updates every participant’s items in place, with their ticks and reminders', async () => {
    const { ann, bob, organizer } = office;
    const activity = await announce({ templates }, [ann, bob]);
    const [train, , event] = await itemsOf(ann, activity);
    await ann.patch(`/schedule/${train.id}`, { done: true });
    await ann.patch(`/schedule/${event.id}`, { reminderMinutes: 5 });
    const startAt = '2027-03-20T13:00:00.000Z';

    const moved = await organizer.patch(activity.path, {
      startAt,
      endAt: '2027-03-20T15:00:00.000Z',
      place: null,
      templates: [
        { ...activity.templates[0], title: 'Book a flight', daysBefore: 7 },
        { title: 'Check in', daysBefore: 2 },
      ],
    });

    expect(moved).toMatchObject({ signupDeadline: startAt, version: 2 });
    expect(await itemsOf(ann, activity)).toMatchObject([
      { id: train.id, title: 'Book a flight', startAt: '2027-03-13T13:00:00.000Z', done: true },
      { title: 'Check in', done: false, reminderMinutes: 1440 },
      { id: event.id, startAt, location: null, reminderMinutes: 5 },
    ]);
    expect(await itemsOf(bob, activity)).toMatchObject([
      { done: false },
      {},
      { startAt, reminderMinutes: 60 },
    ]);
    expect(await server.noticesTo(bob, activity.id)).toContain('activity_changed');
  });

  it('knows a template by its title when it comes without an id', async () => {
    const { path, ...stored } = await announce({ templates });

    expect(await office.organizer.patch(path, { templates })).toEqual(stored);
  });

  it('keeps a deadline of its own where it is, and refuses a start before it', async () => {
    const signupDeadline = '2027-03-08T09:00:00.000Z';
    const { path } = await announce({ signupDeadline });

    expect(await office.organizer.patch(path, { startAt: '2027-03-09T09:00:00Z' })).toMatchObject({
      signupDeadline,
    });
    expect(
      await refusalOf(office.organizer, 'PATCH', path, { startAt: '2027-03-07T09:00:00Z' }),
    ).toBe('400 invalid');
  });

  it('refuses a stale version, unless its values are already stored', async () => {
    const { path, version } = await announce();
    const edited = await office.organizer.patch(path, { title: 'Retreat', version });

    expect(await office.organizer.patch(path, { title: 'Retreat', version })).toEqual(edited);
    expect(await refusalOf(office.admin, 'PATCH', path, { title: 'Offsite', version })).toBe(
      '409 conflict',
    );
  });

  it('is for its own organizer and administrators, while any organizer may read about it', async () => {
    const { ann, admin, outsider } = office;
    const rival = await office.hire('Rex Rival', { role: 'Organizer' });
    const { path, id } = await announce();
    const statusesFor = (person) =>
      Promise.all(
        [
          ['GET', path],
          ['GET', `${path}/participants`],
          ['GET', `${path}/feedback`],
          ['PATCH', path, { title: 'Mine' }],
          ['POST', `${path}/signup`],
        ].map(async (request) => (await person.request(...request)).status),
      );

    expect(await statusesFor(outsider)).toEqual([404, 404, 404, 404, 404]);
    expect(await statusesFor(ann)).toEqual([200, 403, 403, 403, 200]);
    expect(await statusesFor(rival)).toEqual([200, 200, 200, 403, 200]);
    expect(await statusesFor(admin)).toEqual([200, 200, 200, 200, 200]);
    expect(await refusalOf(ann, 'POST', '/activities', workshop)).toBe('403 forbidden');
    expect(await server.noticesTo(office.organizer, id)).toEqual(['activity_changed']);
  });
});

describe('cancelling an activity', () => {
  it('removes its items, tells who holds a seat or waits, and is final', async () => {
    const { ann, bob, organizer } = office;
    const activity = await announce({ templates, capacity: 1 }, [ann, bob]);
    const { path } = activity;

    await organizer.patch(path, { status: 'cancelled', cancelReason: 'Storm' });

    expect(await itemsOf(ann, activity)).toEqual([]);
    expect(await server.noticesTo(ann, activity.id)).toContain('activity_cancelled');
    expect(await server.noticesTo(bob, activity.id)).toContain('activity_cancelled');
    expect(await refusalOf(organizer, 'PATCH', path, { status: 'open' })).toBe('409 cancelled');
    expect(await refusalOf(ann, 'POST', `${path}/signup`)).toBe('409 closed');

    server.now = workshop.endAt;
    expect(await ann.get(path)).toMatchObject({ status: 'cancelled', cancelReason: 'Storm' });
    expect(await refusalOf(ann, 'PUT', `${path}/feedback`, { score: 1 })).toBe('409 cancelled');
  });

  it('is too late once it has ended', async () => {
    const { path } = await announce();
    server.now = workshop.endAt;

    expect(await refusalOf(office.organizer, 'PATCH', path, { status: 'cancelled' })).toBe(
      '409 ended',
    );
  });
});
