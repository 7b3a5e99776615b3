import { upcomingReminders } from '@office/core/schedule';
import { describe, expect, it } from 'vitest';

import { itemsOf, officeForTests, refusalOf, workshop } from './testing/office';

const office = officeForTests();
const { server, announce } = office;
const templates = [{ title: 'Book a train', daysBefore: 3 }];

describe('signing up', () => {
  it('puts the event and its tasks into the schedule, and cancelling takes them out', async () => {
    const { ann, bob } = office;
    const activity = await announce({ templates });
    const [mine, colleagues] = [await server.follow(ann), await server.follow(bob)];

    const reply = await ann.post(`${activity.path}/signup`);
    const items = await itemsOf(ann, activity);

    expect(reply).toMatchObject({
      standing: 'seated',
      signupCount: 1,
      myTasks: [{ itemId: items[0].id, done: false }],
    });
    expect(items).toMatchObject([
      {
        title: 'Book a train',
        startAt: '2027-03-07T09:00:00.000Z',
        endAt: '2027-03-07T09:30:00.000Z',
        reminderMinutes: 1440,
      },
      {
        title: 'Workshop',
        location: 'Studio',
        startAt: workshop.startAt,
        endAt: workshop.endAt,
        reminderMinutes: 60,
      },
    ]);
    await expect.poll(() => mine.changes).toContainEqual({ kind: 'scheduleItem', id: items[0].id });
    await expect
      .poll(() => colleagues.changes)
      .toContainEqual({ kind: 'activity', id: activity.id, countsOnly: true });
    expect(colleagues.changes.map(({ kind }) => kind)).not.toContain('scheduleItem');
    expect(await server.noticesTo(ann, activity.id)).toEqual(['activity_created']);

    expect(await ann.delete(`${activity.path}/signup`)).toMatchObject({
      standing: null,
      signupCount: 0,
    });
    expect(await itemsOf(ann, activity)).toEqual([]);
  });

  it('changes nothing the second time, even once sign-up has closed', async () => {
    const { ann, organizer } = office;
    const activity = await announce({ templates, capacity: 1 });
    await Promise.all([ann.post(`${activity.path}/signup`), ann.post(`${activity.path}/signup`)]);
    const items = await itemsOf(ann, activity);
    await organizer.patch(activity.path, { status: 'closed' });

    expect(await ann.post(`${activity.path}/signup`)).toMatchObject({ signupCount: 1 });
    expect(items).toHaveLength(2);
    expect(await itemsOf(ann, activity)).toEqual(items);
  });

  it('gives the last seats to exactly as many of those who ask at once', async () => {
    const { ann, bob, cyd, admin, organizer } = office;
    const { path } = await announce({ capacity: 2 });
    const replies = await Promise.all(
      [ann, bob, cyd, admin, organizer].map((person) => person.refusal('POST', `${path}/signup`)),
    );

    expect(replies.map(({ code }) => code ?? 'seat').sort()).toEqual([
      'full',
      'full',
      'full',
      'seat',
      'seat',
    ]);
    expect(await ann.get(path)).toMatchObject({ signupCount: 2, version: 1 });
  });

  it('says closed rather than full from the deadline, while a holder may cancel until the start', async () => {
    const { ann, bob, cyd } = office;
    const signupDeadline = '2027-03-05T12:00:00.000Z';
    const { path } = await announce({ capacity: 2, signupDeadline }, [ann, bob]);
    expect(await refusalOf(cyd, 'POST', `${path}/signup`)).toBe('409 full');

    server.now = signupDeadline;
    expect(await refusalOf(cyd, 'POST', `${path}/signup`)).toBe('409 closed');
    expect(await refusalOf(cyd, 'POST', `${path}/waiting-list`)).toBe('409 closed');
    expect(await ann.delete(`${path}/signup`)).toMatchObject({ signupCount: 1 });

    server.now = workshop.startAt;
    expect(await refusalOf(bob, 'DELETE', `${path}/signup`)).toBe('409 closed');
  });

  it('keeps a task at the activity’s wall time across a clock change', async () => {
    const afterTheChange = { startAt: '2027-03-29T07:00:00Z', endAt: '2027-03-29T08:00:00Z' };
    const activity = await announce({ ...afterTheChange, templates }, [office.ann]);

    expect((await itemsOf(office.ann, activity))[0].startAt).toBe('2027-03-26T08:00:00.000Z');
  });

  it('still makes a task whose time has passed, which sets off no reminder', async () => {
    server.now = '2027-03-09T09:00:00.000Z';
    const items = await itemsOf(office.ann, await announce({ templates }, [office.ann]));

    expect(items[0]).toMatchObject({ startAt: '2027-03-07T09:00:00.000Z', done: false });
    expect(upcomingReminders(items, [], server.now, 'UTC')).toMatchObject([
      { title: 'Workshop', at: '2027-03-10T08:00:00.000Z' },
    ]);
  });
});

describe('the waiting list', () => {
  it('gives a freed seat to the first in line, with their items and a notice', async () => {
    const { ann, bob, cyd } = office;
    const activity = await announce({ capacity: 1, templates }, [ann, cyd, bob]);
    expect(await bob.post(`${activity.path}/waiting-list`)).toMatchObject({
      waitingPlace: 2,
      waitingCount: 2,
    });
    expect(await refusalOf(cyd, 'POST', `${activity.path}/signup`)).toBe('409 full');
    expect(await itemsOf(cyd, activity)).toEqual([]);

    await ann.delete(`${activity.path}/signup`);

    expect(await cyd.get(activity.path)).toMatchObject({ standing: 'seated', waitingPlace: null });
    expect(await itemsOf(cyd, activity)).toHaveLength(2);
    expect(await server.noticesTo(cyd, activity.id)).toContain('seat_given');
    expect(JSON.stringify(await cyd.get('/inbox'))).not.toContain(ann.id);
    expect(await bob.get(activity.path)).toMatchObject({ standing: 'waiting', waitingPlace: 1 });
    expect(await ann.post(`${activity.path}/waiting-list`)).toMatchObject({ waitingPlace: 2 });
  });

  it.each([
    [2, 2],
    [null, 3],
  ])('fills the seats that a capacity of %s adds', async (capacity, signupCount) => {
    const { path } = await announce({ capacity: 1 }, [office.ann, office.bob, office.cyd]);

    expect(await office.organizer.patch(path, { capacity })).toMatchObject({ signupCount });
  });

  it.each([
    ['reopening', { status: 'closed' }, { status: 'open' }],
    ['a later deadline', { signupDeadline: '2027-03-01T07:00:00Z' }, { signupDeadline: null }],
  ])('holds a seat freed while closed until %s', async (_way, closing, opening) => {
    const { ann, bob, organizer } = office;
    const { path } = await announce({ capacity: 1 }, [ann, bob]);
    await organizer.patch(path, closing);
    await ann.delete(`${path}/signup`);
    expect(await bob.get(path)).toMatchObject({ standing: 'waiting', signupCount: 0 });

    await organizer.patch(path, opening);
    expect(await bob.get(path)).toMatchObject({ standing: 'seated', signupCount: 1 });
  });
});

describe('the participant list', () => {
  it('shows departments, preparation and who waits, page by page', async () => {
    const { ann, bob, cyd, organizer } = office;
    const activity = await announce({ capacity: 2, templates }, [ann, bob, cyd]);
    const list = (query) => organizer.get(`${activity.path}/participants?${query}`);
    const [task] = await itemsOf(ann, activity);
    const stream = await server.follow(organizer);
    await ann.patch(`/schedule/${task.id}`, { done: true });

    const first = await list('limit=1');
    expect(first.items).toMatchObject([{ id: ann.id, departmentName: 'Sales', tasksDone: 1 }]);
    expect(await list(`cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: bob.id, departmentName: null, tasksDone: 0 }],
      nextCursor: null,
    });
    expect((await list('standing=waiting')).items).toMatchObject([{ id: cyd.id, waitingPlace: 1 }]);
    expect((await list('q=BO')).items).toMatchObject([{ id: bob.id }]);
    await expect.poll(() => stream.changes).toMatchObject([{ kind: 'preparation' }]);
  });

  it('lets the organizer take someone off, until the end', async () => {
    const { ann, bob, organizer, outsider } = office;
    const activity = await announce({ capacity: 1, templates }, [ann, bob]);
    const pathOf = (person) => `${activity.path}/participants/${person.id}`;
    expect(await refusalOf(bob, 'DELETE', pathOf(ann))).toBe('403 forbidden');
    expect(await refusalOf(organizer, 'DELETE', pathOf(outsider))).toBe('404 not_found');

    await organizer.delete(pathOf(ann));
    await organizer.delete(pathOf(ann));

    expect(await itemsOf(ann, activity)).toEqual([]);
    expect(await server.noticesTo(ann, activity.id)).toEqual([
      'activity_created',
      'seat_taken_away',
    ]);
    expect(await bob.get(activity.path)).toMatchObject({ standing: 'seated', signupCount: 1 });
    server.now = workshop.endAt;
    expect(await refusalOf(organizer, 'DELETE', pathOf(bob))).toBe('409 ended');
  });
});
