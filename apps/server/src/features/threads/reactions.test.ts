import { randomUUID } from 'node:crypto';

import { MINUTE } from '@office/core/common';
import { beforeEach, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { SECRET_THINGS } from '../../testing/secrets';
import { serveForTests } from '../../testing/server';
import { countStatements } from '../../testing/statements';

const server = serveForTests();

let ada, gia;
beforeEach(async () => {
  const company = await foundCompany(server);
  ada = company.admin;
  gia = await company.hire('Gia Guest');
});

const start = (fields = {}) =>
  ada.post('/topics', { title: 'Launch', text: 'It is out', ...fields });
const reactionsIn = async (person, { id }) =>
  (await person.get(`/topics/${id}/posts`)).items[0].reactions;

function react(person, path, reaction, given?) {
  server.advance(MINUTE);
  return person.put(`${path}/reactions`, { reaction, given });
}

it('counts each person’s reaction once, with no notice and nothing unread', async () => {
  const topic = await start();
  const post = `/posts/${topic.id}`;
  for (const reaction of ['celebrate', 'celebrate', 'like', 'love']) {
    await react(gia, post, reaction);
  }
  await react(ada, post, 'like');
  await react(gia, post, 'love', false);

  expect(await reactionsIn(ada, topic)).toMatchObject([
    { reaction: 'celebrate', count: 1, mine: false, people: [{ displayName: 'Gia Guest' }] },
    { reaction: 'like', count: 2, mine: true },
  ]);
  expect(await server.noticesTo(ada, topic.id)).toEqual([]);
  expect(await ada.get(`/topics/${topic.id}`)).toEqual(topic);
});

it.each([
  ['scheduleItem', '/schedule', '/schedule-comments'],
  ['task', '/tasks', '/task-comments'],
  ['activity', '/activities', '/activity-comments'],
])('on a %s, outlast a comment’s edit and go with its removal', async (kind, things, comments) => {
  const [id] = await SECRET_THINGS[kind](ada, gia);
  const thread = `${things}/${id}/comments`;
  const path = `${comments}/${(await ada.post(thread, { text: 'Soon' })).id}`;
  await react(gia, path, 'thanks');

  expect(await ada.patch(path, { text: 'Today' })).toMatchObject({
    text: 'Today',
    reactions: [{ reaction: 'thanks', count: 1 }],
  });
  await ada.delete(path);
  expect((await gia.get(thread)).items.at(-1)).toMatchObject({ deleted: true, reactions: [] });
});

it('keeps an article’s reactions apart from those of its comments', async () => {
  const { id } = await ada.post('/articles', {
    title: 'News',
    type: 'news',
    body: 'Text',
    status: 'published',
  });
  const comment = await ada.post(`/articles/${id}/comments`, { text: 'More soon' });
  await react(gia, `/articles/${id}`, 'thanks');
  await react(gia, `/comments/${comment.id}`, 'seen');

  expect(await ada.get(`/articles/${id}/comments`)).toMatchObject({
    reactions: [{ reaction: 'thanks' }],
    items: [{ reactions: [{ reaction: 'seen' }] }],
  });
});

it('goes with a removed post or a deleted topic, and is refused in a locked one', async () => {
  const id = randomUUID();
  await start({ id });
  await react(gia, `/posts/${id}`, 'like');
  await ada.delete(`/topics/${id}`);
  const topic = await start({ id });
  expect(await reactionsIn(gia, topic)).toEqual([]);

  await react(gia, `/posts/${id}`, 'like');
  await ada.patch(`/topics/${id}`, { locked: true });
  expect((await gia.refusal('PUT', `/posts/${id}/reactions`, { reaction: 'love' })).code).toBe(
    'locked',
  );
  await ada.delete(`/posts/${id}`);
  expect(await reactionsIn(gia, topic)).toEqual([]);
});

it('reads a topic with a poll and reactions in as many statements as one without', async () => {
  const statementsFor = ({ id }) =>
    countStatements(async () => [
      await gia.get(`/topics/${id}`),
      await gia.get(`/topics/${id}/posts`),
    ]);
  const [plain, busy] = [await start(), await start({ poll: { choices: ['Yes', 'No'] } })];
  await gia.put(`/topics/${busy.id}/vote`, { choices: [0] });
  for (const text of ['One', 'Two', 'Three']) {
    await react(ada, `/posts/${(await gia.post(`/topics/${busy.id}/posts`, { text })).id}`, 'like');
  }

  // The first read may have to open a connection.
  await statementsFor(plain);

  expect(await statementsFor(busy)).toBe(await statementsFor(plain));
});
