import { expect, it } from 'vitest';

import { signIn } from '../../testing/company';
import { officeForTests, refusalOf, workshop } from './testing/office';

const office = officeForTests();
const { server } = office;

async function team(name, ...roles) {
  const department = await office.department(name);
  const people = [];
  for (const role of roles) {
    server.advance(1000);
    people.push(await office.hire(`${name} ${people.length}`, { role, department }));
  }
  return { audience: { departmentIds: [department.id] }, people };
}

const moveOut = ({ id }) => office.admin.patch(`/members/${id}`, { departmentId: null });

it('is announced to its audience alone, and only they can be enrolled', async () => {
  const {
    audience,
    people: [insider],
  } = await team('Legal', 'Member');
  const { id, path } = await office.announce({ audience });

  expect(await server.noticesTo(insider, id)).toEqual(['activity_created']);
  expect(await server.noticesTo(office.bob, id)).toEqual([]);
  expect((await insider.get('/activities?forMyDepartment=true')).items).toMatchObject([{ id }]);
  expect(
    await refusalOf(office.organizer, 'POST', `${path}/participants`, {
      memberIds: [insider.id, office.bob.id],
    }),
  ).toBe('400 invalid');
});

it('stays with a seat holder who leaves its audience, while the waiting list lets go', async () => {
  const { audience, people } = await team('Design', 'Member', 'Member', 'Member');
  const [seated, first, second] = people;
  const { id, path } = await office.announce({ audience, capacity: 1 }, people);
  await moveOut(seated);
  await moveOut(first);
  expect(await refusalOf(first, 'GET', path)).toBe('404 not_found');
  expect((await second.get(path)).waitingPlace).toBe(1);

  const stream = await server.follow(seated);
  await seated.post(`${path}/comments`, { text: 'I am still coming' });
  await seated.delete(`${path}/signup`);

  expect(await refusalOf(seated, 'GET', path)).toBe('404 not_found');
  expect((await second.get(path)).standing).toBe('seated');
  await expect
    .poll(() => stream.changes)
    .toContainEqual(expect.objectContaining({ id, accessChanged: true }));
});

it('takes those whom an edit shuts out off the waiting list', async () => {
  const { ann, bob, cyd, organizer } = office;
  const { path } = await office.announce({ capacity: 1 }, [ann, bob, cyd]);
  await office.admin.patch(path, { audience: { memberIds: [cyd.id] }, capacity: 3 });

  expect((await organizer.get(`${path}/participants`)).items.map(({ id }) => id)).toEqual([
    ann.id,
    cyd.id,
  ]);
});

it('passes to an organizer who sees it, else to any reader, who then reads only names', async () => {
  const {
    people: [senior, planner, leaver],
  } = await team('Events', 'Member', 'Organizer', 'Organizer');
  const questions = [{ text: 'Allergies', kind: 'text' }];
  const announce = (...readers) =>
    leaver.post('/activities', {
      ...workshop,
      questions,
      audience: { memberIds: readers.map(({ id }) => id) },
    });
  const [shared, plain, unseen] = [
    await announce(senior, planner),
    await announce(senior),
    await announce(),
  ];
  const path = `/activities/${plain.id}`;
  await senior.post(`${path}/signup`, { answers: { [plain.questions[0].id]: 'Nuts' } });
  await office.admin.delete(`/members/${leaver.id}`);

  expect((await senior.get(`/activities/${shared.id}`)).organizerId).toBe(planner.id);
  expect(await server.noticesTo(senior, plain.id)).toContain('activity_handed_over');
  expect((await senior.get(`${path}/participants`)).items).toMatchObject([
    { id: senior.id, answers: null },
  ]);
  expect(await refusalOf(senior, 'GET', `${path}/answers`)).toBe('403 forbidden');
  expect(await refusalOf(senior, 'GET', `${path}/feedback`)).toBe('403 forbidden');

  await office.admin.post(`/members/${leaver.id}/reinstate`);
  const returned = await signIn(server, leaver.email);
  expect((await returned.get(`/activities/${unseen.id}`)).status).toBe('cancelled');
});
