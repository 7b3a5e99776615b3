import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();

/** Ben shares the topic with Ada, and Cy the board. */
let ada, ben, cy, topic, board;
beforeEach(async () => {
  const company = await foundCompany(server);
  [ada, ben, cy] = [company.admin, await company.hire('Ben'), await company.hire('Cy')];
  const audience = { memberIds: [ben.id] };
  topic = await ada.post('/topics', { title: 'Lease', text: 'Sign it', audience });
  board = await ada.post('/boards', { name: 'Move', kind: 'project' });
  await ada.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [cy.id] });
});

const addTask = (fields = {}) =>
  ada.post(`/boards/${board.id}/tasks`, { title: 'Sign', ...fields });
const linkTo = (person, kind, id) => person.get(`/links?kind=${kind}&id=${id}`);
const originsOf = (person, kind, { id }) => person.get(`/links/origins?kind=${kind}&id=${id}`);
const firstPost = () => ({ kind: 'topic', id: topic.id, entryNumber: 1 });

describe('a link', () => {
  it('has the present title and status, and tells an outsider nothing', async () => {
    const { id } = await addTask();
    await cy.patch(`/tasks/${id}`, { title: 'Countersign', columnId: board.columns[2].id });

    const status = { name: 'Done', done: true, archived: false };
    expect((await linkTo(ada, 'task', id)).items).toEqual([
      { kind: 'task', id, title: 'Countersign', status, parentId: board.id },
    ]);
    expect(await linkTo(ben, 'task', id)).toEqual(await linkTo(ben, 'task', randomUUID()));
  });

  it('says that its subject was deleted, until the id is used again', async () => {
    const task = await addTask();
    const meeting = await ada.post('/schedule', {
      title: 'Signing',
      startAt: '2027-03-10T09:00:00Z',
      endAt: '2027-03-10T10:00:00Z',
      participantIds: [cy.id],
    });
    expect((await linkTo(cy, 'scheduleItem', meeting.id)).items).toHaveLength(1);
    await ada.delete(`/tasks/${task.id}`);
    await ada.delete(`/schedule/${meeting.id}`);

    for (const [kind, { id }] of Object.entries({ task, scheduleItem: meeting })) {
      expect(await linkTo(cy, kind, id)).toMatchObject({ items: [], deletedIds: [id] });
    }
    await addTask({ id: task.id });
    expect(await linkTo(cy, 'task', task.id)).toMatchObject({ items: [{}], deletedIds: [] });
  });
});

describe('a task that is made from a post', () => {
  it('is linked both ways, for those who see both', async () => {
    const streams = await Promise.all([ben, cy].map(server.follow));
    const id = randomUUID();
    const [task] = await Promise.all([1, 2].map(() => addTask({ id, origin: firstPost() })));

    expect(await originsOf(ada, 'task', task)).toMatchObject({
      origin: { ...firstPost(), title: 'Lease' },
      made: [],
    });
    expect(await originsOf(ada, 'topic', topic)).toMatchObject({
      origin: null,
      made: [{ id, title: 'Sign', entryNumber: 1, status: { done: false } }],
    });
    expect(await originsOf(ben, 'topic', topic)).toEqual({ origin: null, made: [] });
    expect(await originsOf(cy, 'task', task)).toEqual({ origin: null, made: [] });
    expect((await ada.get(`/topics/${topic.id}/posts`)).madeCount).toBe(1);
    expect((await ben.get(`/topics/${topic.id}/posts`)).madeCount).toBe(0);

    const last = await ada.post('/topics', { title: 'Open', text: 'To all' });
    const [toBen, toCy] = streams.map(
      ({ changes }) =>
        () =>
          JSON.stringify(changes),
    );
    for (const heard of [toBen, toCy]) await expect.poll(heard).toContain(last.id);
    expect(toBen()).not.toContain(id);
    expect(toCy()).not.toContain(topic.id);
    expect(streams[1].changes).toContainEqual({ kind: 'origin', id });
  });

  it('is refused alike for a place that is hidden, unknown or without that post', async () => {
    const refusal = (person, origin) =>
      person.refusal('POST', `/boards/${board.id}/tasks`, { title: 'Sign', origin });
    const unknown = await refusal(cy, { kind: 'topic', id: randomUUID() });

    expect(unknown).toMatchObject({ status: 400, fields: { origin: expect.any(String) } });
    expect(await refusal(cy, firstPost())).toEqual(unknown);
    expect(await refusal(ada, { ...firstPost(), entryNumber: 2 })).toEqual(unknown);
    expect((await ada.get(`/boards/${board.id}`)).tasks).toEqual([]);
  });

  it('stays when the topic goes, and nothing new under that id inherits it', async () => {
    const task = await addTask({ origin: firstPost() });
    await ada.delete(`/topics/${topic.id}`);
    await ada.post('/topics', { id: topic.id, title: 'Other', text: 'Other' });

    expect(await originsOf(ada, 'task', task)).toEqual({ origin: null, made: [] });
  });

  it('names beforehand who would newly see the text', async () => {
    const from = (id) => `/links/new-readers?kind=topic&id=${id}&toKind=board&toId=${board.id}`;
    const open = await ada.post('/topics', { title: 'Open', text: 'To all' });

    expect(await ada.get(from(topic.id))).toMatchObject({ count: 1, first: [{ id: cy.id }] });
    expect(await ada.get(from(open.id))).toEqual({ count: 0, first: [] });
    for (const half of [ben, cy]) {
      expect((await half.refusal('GET', from(topic.id))).status).toBe(404);
    }
  });
});

it('proposes a meeting with a thing’s own people and its writers, who still see it', async () => {
  const task = await addTask({ assigneeId: cy.id });
  const share = (memberIds) =>
    ada.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds });
  const about = (person, kind, { id }) => person.get(`/links/meeting?kind=${kind}&id=${id}`);
  await share([ben.id, cy.id]);
  await ben.post(`/tasks/${task.id}/comments`, { text: 'Ask me' });

  expect(await about(ada, 'task', task)).toMatchObject({
    title: 'Sign',
    people: [{ id: cy.id }, { id: ben.id }],
  });
  await share([cy.id]);
  expect((await about(cy, 'task', task)).people).toMatchObject([{ id: ada.id }]);
  expect(await about(ada, 'topic', topic)).toMatchObject({
    title: 'Lease',
    people: [{ id: ben.id }],
  });
});
