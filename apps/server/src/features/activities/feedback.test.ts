import { describe, expect, it } from 'vitest';

import { officeForTests, refusalOf, workshop } from './testing/office';

const office = officeForTests();
const { server, announce } = office;

async function endedActivity() {
  const activity = await announce({}, [office.ann, office.bob, office.cyd]);
  server.now = workshop.endAt;
  return { ...activity, feedback: `${activity.path}/feedback` };
}

describe('giving feedback', () => {
  it('is for those who held a seat, after the end', async () => {
    const { ann, bob, cyd } = office;
    const { path } = await announce({ capacity: 1 }, [ann, bob]);
    const attempt = (person) => refusalOf(person, 'PUT', `${path}/feedback`, { score: 4 });
    server.now = workshop.startAt;
    expect(await attempt(ann)).toBe('409 not_ended');

    server.now = workshop.endAt;
    expect(await attempt(bob)).toBe('403 forbidden');
    expect(await attempt(cyd)).toBe('403 forbidden');
    expect(await ann.put(`${path}/feedback`, { score: 4 })).toEqual({ score: 4, comment: null });
  });

  it.each([0, 6, 3.5, '4', null])('refuses a score of %s', async (score) => {
    const { feedback } = await endedActivity();

    expect(await office.ann.refusal('PUT', feedback, { score })).toMatchObject({
      status: 400,
      fields: { score: 'Choose from 1 to 5 stars.' },
    });
  });

  it('keeps the activity from being moved to a coming date', async () => {
    const { path, feedback } = await endedActivity();
    await office.ann.put(feedback, { score: 4 });

    expect(
      await refusalOf(office.organizer, 'PATCH', path, { endAt: '2027-04-01T00:00:00Z' }),
    ).toBe('409 ended');
  });
});

describe('reading feedback', () => {
  it('gives no score in any form before three responses, except a member’s own', async () => {
    const { ann, bob, cyd, organizer } = office;
    const { path, feedback } = await endedActivity();
    const allSeenBy = (person) =>
      Promise.all(
        [path, feedback, `${path}/participants`, '/activities?view=past'].map((address) =>
          person.request('GET', address),
        ),
      );
    await ann.put(feedback, { score: 1, comment: 'Too long' });
    await bob.put(feedback, { score: 2, comment: ' ' });
    const before = [await allSeenBy(organizer), await allSeenBy(cyd)];

    await ann.put(feedback, { score: 5, comment: 'Too long' });

    expect([await allSeenBy(organizer), await allSeenBy(cyd)]).toEqual(before);
    expect(await organizer.get(feedback)).toEqual({
      count: 2,
      average: null,
      scoreCounts: null,
      comments: ['Too long'],
    });
    expect((await ann.get(path)).myFeedback).toEqual({ score: 5, comment: 'Too long' });
  });

  it('gives organizers the average and the scores from three, edits included', async () => {
    const { ann, bob, cyd, organizer } = office;
    const { path, feedback } = await endedActivity();
    await Promise.all([ann, ann, bob, cyd].map((person) => person.put(feedback, { score: 4 })));
    await cyd.put(feedback, { score: 5 });

    expect(await organizer.get(feedback)).toEqual({
      count: 3,
      average: 4.3,
      scoreCounts: [0, 0, 0, 2, 1],
      comments: [],
    });
    expect((await organizer.get(path)).rating).toEqual({ count: 3, average: 4.3 });
    expect((await ann.get(path)).rating).toBeNull();
  });

  it('orders the comments by neither author nor time', async () => {
    const people = [office.ann, office.bob, office.cyd];
    const { feedback } = await endedActivity();
    async function orderAfter(comments) {
      for (const [index, comment] of comments.entries()) {
        server.advance(1000);
        await people[index].put(feedback, { score: index + 1, comment });
      }
      return (await office.organizer.get(feedback)).comments;
    }

    expect(await orderAfter(['Fun', 'Loud', 'Short'])).toEqual(
      await orderAfter(['Short', 'Fun', 'Loud']),
    );
  });

  it('sends live events only to the giver and to organizers, and none for a hidden score', async () => {
    const { ann, bob, organizer } = office;
    const { id, feedback } = await endedActivity();
    const events = await office.department('Events', { permissions: ['organize_activity'] });
    const planner = await office.hire('Pia Planner', { department: events });
    const streams = await Promise.all([ann, organizer, planner, bob].map(server.follow));

    await ann.put(feedback, { score: 2 });
    await ann.put(feedback, { score: 3 });
    const last = await announce();

    const heardOf = (subject) =>
      streams.map(({ changes }) => changes.filter((change) => change.id === subject).length);
    await expect.poll(() => heardOf(last.id)).not.toContain(0);
    expect(heardOf(id)).toEqual([2, 1, 1, 0]);
  });
});
