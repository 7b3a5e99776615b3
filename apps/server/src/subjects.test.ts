import { randomUUID } from 'node:crypto';

import { DAY } from '@office/core/common';
import { SubjectKind } from '@office/core/subjects';
import { beforeAll, describe, expect, it } from 'vitest';

import { hasThread } from './features/threads';
import { JOBS } from './jobs';
import { DEFAULT_MAIL_LIMITS } from './mail/mailer';
import { subjects } from './subjects';
import { clientFor } from './testing/client';
import { foundCompany } from './testing/company';
import { attach } from './testing/files';
import { mailForTests } from './testing/mail';
import { pngOf } from './testing/pictures';
import { SECRET, SECRET_THINGS } from './testing/secrets';
import { serveForTests } from './testing/server';

const server = serveForTests({ mailLimits: { ...DEFAULT_MAIL_LIMITS, perMinute: 1000 } });
const mail = mailForTests(server);

const RANGE = { from: '2027-03-01T00:00:00Z', to: '2027-03-15T00:00:00Z' };
/** Passes the input check of most writes, so that they get as far as looking the thing up. */
const ANY_BODY = {
  title: 'New',
  name: 'New',
  text: 'New',
  number: 1,
  score: 3,
  attention: 'following',
  departmentIds: [],
  fileIds: [],
  data: pngOf(1, 1).toString('base64'),
};

/** Every operation of the OpenAPI document, so that a new route is covered by being there. */
let operations;
beforeAll(async () => {
  const { paths } = await clientFor(server.send).get('/openapi.json');
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      query: parameters.filter((parameter) => parameter.in === 'query'),
      body: requestBody && ANY_BODY,
    })),
  );
});

/** An operation's query with only what it requires, and then with each value of each option. */
function queriesOf({ query }, values) {
  const required = query.filter((parameter) => parameter.required);
  const least = Object.fromEntries(required.map(({ name }) => [name, values[name] ?? 'New']));
  const options = query.flatMap(({ name, schema }) =>
    (schema.enum ?? [values[name] ?? 'true']).map((value) => ({ [name]: value, ...least })),
  );
  return [...new Set([least, ...options].map((each) => String(new URLSearchParams(each))))];
}

async function askEach(person, chosen, values, pathIds = []) {
  const replies = [];
  for (const operation of chosen) {
    const ids = [...pathIds];
    const path = operation.path.replace(/\{\w+\}/g, () => ids.shift() ?? pathIds[0]);
    for (const query of queriesOf(operation, { ...RANGE, memberIds: person.id, ...values })) {
      const reply = await person.request(operation.method, `${path}?${query}`, operation.body);
      replies.push({ asked: `${operation.method} ${operation.path}`, ...reply });
    }
  }
  return replies;
}

const namesAThing = ({ path, query }) =>
  path.includes('{') || query.some(({ name, required }) => name === 'id' && required);

/** Colleagues do see when somebody is busy, so long as that is all that they see. */
const withoutBusyTimes = (name, value) =>
  name === 'busy' ? value.filter((time) => String(Object.keys(time)) !== 'startAt,endAt') : value;

/** One never ends. The other is a sum of every file's size, which administrators are meant to see. */
const NOT_BROWSED = ['/events', '/organization/storage'];

/** Every list, count and search that a person can read without naming a thing. */
async function browse(person) {
  const lists = operations.filter(
    (operation) =>
      operation.method === 'GET' &&
      !NOT_BROWSED.includes(operation.path) &&
      !namesAThing(operation),
  );
  const replies = await askEach(person, lists, { q: SECRET, tag: SECRET });
  return JSON.parse(JSON.stringify(replies, withoutBusyTimes));
}

/** What a person is told when they name these ids to every route that takes one. */
function probe(person, kind, ids) {
  return askEach(person, operations.filter(namesAThing), { kind, id: ids[0] }, ids);
}

async function hirePeople() {
  const company = await foundCompany(server);
  const { admin } = company;
  const permissions = ['publish_article', 'organize_activity', 'create_board', 'moderate'];
  await admin.patch(`/roles/${company.roleId('Editor')}`, { permissions });
  const department = await company.department('Office');
  const hire = (name, role) => company.hire(name, { role, department });
  return {
    owner: await hire('Olu Owner', 'Editor'),
    insider: await hire('Ines Insider', 'Member'),
    outsiders: [admin, await hire('Mo Moderator', 'Editor'), await hire('Pat Plain', 'Member')],
  };
}

it('lists every kind of subject', () => {
  expect(subjects.map(({ kind }) => kind).sort()).toEqual([...SubjectKind.options].sort());
  expect(Object.keys(SECRET_THINGS).sort()).toEqual([...SubjectKind.options].sort());
});

describe.each(subjects.filter(({ kind }) => SECRET_THINGS[kind]))('a limited $kind', (subject) => {
  const { kind } = subject;
  const threadOf = (id) => subject.thread.kind.listPath.replace(':id', id);

  it('tells nothing to a colleague, a moderator or an administrator outside it', async () => {
    const { owner, insider, outsiders } = await hirePeople();
    const open = await owner.post('/articles', {
      title: 'Open',
      type: 'news',
      body: 'To all',
      status: 'published',
      tags: ['Shared'],
    });
    const before = await Promise.all(outsiders.map(browse));
    const streams = await Promise.all(outsiders.map(server.follow));

    const ids = await SECRET_THINGS[kind](owner, insider);
    const named = [ids];
    if (hasThread(subject)) {
      const entry = await owner.post(threadOf(ids[0]), { text: `${SECRET} <@${insider.id}>` });
      named.push([entry.id]);
      for (const entryOrItself of [{ entryNumber: entry.number }, {}]) {
        const target = { kind, id: ids[0], ...entryOrItself };
        named.push([(await attach(owner, target, `${SECRET}.png`, pngOf(1, 1))).id]);
      }
      for (const outsider of outsiders) {
        const quote = (quotedId) =>
          outsider.refusal('POST', `/articles/${open.id}/comments`, { text: 'Hm', quotedId });
        expect(await quote(entry.id)).toEqual(await quote(randomUUID()));
        const mention = await owner.refusal('POST', threadOf(ids[0]), {
          text: `<@${outsider.id}>`,
        });
        expect(mention.status).toBe(400);
      }
    }
    expect(JSON.stringify(await browse(insider))).toContain(`Project ${SECRET}`);
    for (const path of [`/search?q=${SECRET}`, `/links?kind=${kind}&id=${ids[0]}`]) {
      expect(JSON.stringify((await insider.get(path)).items)).toContain(ids[0]);
    }

    expect(await Promise.all(outsiders.map(browse))).toEqual(before);
    for (const outsider of outsiders) {
      const ofNothing = await probe(outsider, kind, [randomUUID()]);
      for (const each of named) expect(await probe(outsider, kind, each)).toEqual(ofNothing);
    }

    // Once this has arrived, so has anything that was sent to them before it.
    await owner.delete(`/articles/${open.id}`);
    for (const { changes } of streams) {
      await expect.poll(() => changes.map(({ id }) => id)).toContain(open.id);
      expect(changes.filter(({ id }) => id !== open.id)).toEqual([]);
    }

    // The next morning's e-mail goes out whichever weekday that is.
    const workingHours = { days: [0, 1, 2, 3, 4, 5, 6], start: '09:00', end: '17:00' };
    for (const person of [insider, ...outsiders]) await person.patch('/me', { workingHours });
    server.advance(DAY);
    for (const job of Object.values(JOBS)) await job(server.services);
    await mail.mailer().sendQueued();
    const telling = mail.smtp.mails.filter(({ text }) => text.includes(SECRET));
    const told = telling.map(({ to }) => to);
    for (const { email } of outsiders) expect(told).not.toContain(email);
    if (hasThread(subject)) expect(told).toContain(insider.email);
    const mornings = telling.filter(({ text }) => text.includes('NEEDS YOU'));
    if (subject.needsOf) expect(mornings.map(({ to }) => to)).toContain(insider.email);
  });
});

it('takes a deleted thing’s notices along, so that nothing new under its id inherits them', async () => {
  const { owner, insider } = await hirePeople();
  const [boardId, taskId] = [randomUUID(), randomUUID()];
  async function makeTask(fields) {
    await owner.post('/boards', { id: boardId, name: 'Plan', kind: 'team' });
    await owner.put(`/boards/${boardId}/shares`, { departmentIds: [], memberIds: [insider.id] });
    await owner.post(`/boards/${boardId}/tasks`, { id: taskId, title: 'Task', ...fields });
  }

  await makeTask({ assigneeId: insider.id });
  expect((await insider.get('/inbox')).items).toHaveLength(1);
  await owner.delete(`/boards/${boardId}`);
  await makeTask({});

  expect((await insider.get('/inbox')).items).toEqual([]);
});
