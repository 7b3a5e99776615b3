import { describe, expect, it } from 'vitest';

import { itemsOf, officeForTests, refusalOf } from './testing/office';

const office = officeForTests();
const { server } = office;

const questions = [
  { text: 'Meal', kind: 'one', choices: ['Fish', 'Beans'], required: true },
  { text: 'Sessions', kind: 'several', choices: ['Clay', 'Wood', 'Ink'] },
  { text: 'Allergies', kind: 'text' },
];
const templates = [{ title: 'Read the booklet', daysBefore: 2 }];
const idsOf = (...people) => ({ memberIds: people.map(({ id }) => id) });

/** Answers in the order of the activity's questions. */
const answering = (activity, ...given) => ({
  answers: Object.fromEntries(given.map((answer, index) => [activity.questions[index].id, answer])),
});

describe('questions', () => {
  it('name a missing or wrong answer at its question, and then no seat is taken', async () => {
    const activity = await office.announce({ questions });
    const [meal, sessions] = activity.questions.map(({ id }) => `answers.${id}`);
    const fieldsOf = async (body) =>
      Object.keys((await office.ann.refusal('POST', `${activity.path}/signup`, body)).fields);

    expect(await fieldsOf(undefined)).toEqual([meal]);
    expect(await fieldsOf(answering(activity, ['Fish', 'Beans'], ['Glass']))).toEqual([
      meal,
      sessions,
    ]);
    expect((await office.ann.get(activity.path)).signupCount).toBe(0);
  });

  it('carry answers over from the waiting list, and total those of the seated', async () => {
    const { ann, bob, cyd, organizer } = office;
    const activity = await office.announce({
      questions,
      capacity: 2,
      signupDeadline: '2027-03-09T09:00:00Z',
    });
    const { path } = activity;
    await ann.post(`${path}/signup`, answering(activity, 'Fish'));
    await bob.post(`${path}/signup`, answering(activity, 'Fish', ['Clay']));
    await cyd.post(`${path}/waiting-list`, answering(activity, 'Beans', ['Ink', 'Clay'], ' Nuts '));
    await bob.put(`${path}/answers`, answering(activity, 'Beans', ['Clay'], ''));
    await ann.delete(`${path}/signup`);

    expect((await organizer.get(`${path}/answers`)).items).toMatchObject([
      { answeredCount: 2, counts: [0, 2] },
      { answeredCount: 2, counts: [2, 0, 1] },
      { answeredCount: 1, counts: [] },
    ]);
    expect((await organizer.get(`${path}/participants?q=cyd`)).items).toMatchObject([
      answering(activity, 'Beans', ['Clay', 'Ink'], 'Nuts'),
    ]);

    server.now = '2027-03-09T09:00:00.000Z';
    expect(await refusalOf(bob, 'PUT', `${path}/answers`, answering(activity, 'Fish'))).toBe(
      '409 closed',
    );
  });

  it('lose answers only by an edit that does not ask to keep them', async () => {
    const { ann, organizer } = office;
    const activity = await office.announce({ questions });
    const { path } = activity;
    await ann.post(`${path}/signup`, answering(activity, 'Fish', ['Clay', 'Ink']));
    const offering = (...choices) => ({ questions: [questions[0], { ...questions[1], choices }] });

    await organizer.patch(path, { ...offering('Ink', 'Clay'), keepAnswers: true });
    expect(
      await refusalOf(organizer, 'PATCH', path, { ...offering('Ink'), keepAnswers: true }),
    ).toBe('409 has_answers');
    await organizer.patch(path, offering('Ink'));
    expect((await ann.get(path)).myAnswers).toEqual(answering(activity, 'Fish', ['Ink']).answers);
  });
});

describe('enrolling', () => {
  it('gives the seat, the tasks and a notice, and leaves the questions to be answered', async () => {
    const { ann, organizer } = office;
    const activity = await office.announce({
      questions,
      templates,
      signupDeadline: '2027-02-28T09:00:00Z',
    });
    await organizer.post(`${activity.path}/participants`, idsOf(ann));
    const { signupCount } = await organizer.post(`${activity.path}/participants`, idsOf(ann));

    expect(signupCount).toBe(1);
    expect(await itemsOf(ann, activity)).toHaveLength(2);
    expect(await server.noticesTo(ann, activity.id)).toEqual(['activity_created', 'enrolled']);
    expect((await ann.get(activity.path)).myAnswers).toBeNull();
    expect(
      (await ann.put(`${activity.path}/answers`, answering(activity, 'Fish'))).myAnswers,
    ).not.toBeNull();
  });

  it('enrols nobody when not all fit, and says how many do', async () => {
    const { ann, bob, cyd, organizer } = office;
    const { path } = await office.announce({ capacity: 2 }, [ann]);
    const refusal = await organizer.refusal('POST', `${path}/participants`, idsOf(ann, bob, cyd));

    expect(refusal).toMatchObject({
      status: 409,
      code: 'full',
      message: expect.stringContaining('1 of these 2'),
    });
    expect((await organizer.get(path)).signupCount).toBe(1);
  });
});

it('counts a person once when two helpers check them in, and only for organizers', async () => {
  const { admin, ann, bob, cyd, organizer } = office;
  const { path } = await office.announce({}, [ann, bob]);
  const door = ({ id }) => `${path}/participants/${id}/check-in`;
  await Promise.all([organizer.put(door(ann)), admin.put(door(ann)), admin.put(door(bob))]);
  await organizer.put(door(bob), { checkedIn: false });

  expect((await admin.get(path)).checkedInCount).toBe(1);
  expect((await ann.get(path)).checkedInCount).toBeNull();
  expect(await refusalOf(organizer, 'PUT', door(cyd))).toBe('404 not_found');
});

it('tells the organizer of a question, and of an update all participants or the unprepared', async () => {
  const { ann, bob, cyd, organizer } = office;
  const activity = await office.announce({ templates }, [ann, bob]);
  const { id, path } = activity;
  const updatesTo = async (person) =>
    (await server.noticesTo(person, id)).filter((kind) => kind === 'activity_update').length;
  const [task] = await itemsOf(ann, activity);
  await ann.patch(`/schedule/${task.id}`, { done: true });

  await cyd.post(`${path}/comments`, { text: 'Is there parking?' });
  await organizer.post(`${path}/updates`, { text: 'Park at the back' });
  await organizer.post(`${path}/updates`, { text: 'Please read it', onlyUnprepared: true });

  expect(await server.noticesTo(organizer, id)).toEqual(['comment']);
  expect([await updatesTo(ann), await updatesTo(bob), await updatesTo(cyd)]).toEqual([1, 2, 0]);
});
