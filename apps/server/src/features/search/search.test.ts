import { DAY, HOUR, passageOf, shiftInstant } from '@office/core/common';
import { plainTextOf } from '@office/core/markdown';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { addCrowd } from '../../testing/crowd';
import { serveForTests, START } from '../../testing/server';
import { CANDIDATE_LIMIT } from '../matching/candidates';

const server = serveForTests();

let company, ada, ben;
beforeEach(async () => {
  company = await foundCompany(server);
  ada = company.admin;
  ben = await company.hire('Ben Okafor');
});

const find = async (person, q, more = {}) =>
  (await person.get(`/search?${new URLSearchParams({ q, ...more })}`)).items;
const titles = async (...search) => (await find(...search)).map(({ title }) => title);
const publish = (title, body, fields = {}) =>
  ada.post('/articles', { title, body, type: 'article', status: 'published', ...fields });
function hourIn(days) {
  const startAt = shiftInstant(START, days * DAY);
  return { startAt, endAt: shiftInstant(startAt, HOUR) };
}

it('finds every kind, with its place, and narrows to one', async () => {
  const parent = await company.department('Sales');
  const department = await company.department('Harbour desk', { parentId: parent.id });
  await company.hire('Hal Harbour', { department });
  await ada.post('/schedule', { title: 'Harbour walk', location: 'Pier 4', ...hourIn(1) });
  const board = await ada.post('/boards', { name: 'Harbour move', kind: 'project' });
  const task = await ada.post(`/boards/${board.id}/tasks`, { title: 'Harbour keys' });
  await ada.patch(`/boards/${board.id}/tasks`, { taskIds: [task.id], archived: true });
  await ada.post('/activities', { title: 'Harbour party', place: 'Roof', ...hourIn(2) });
  await publish('Harbour news', 'We move.');
  await ada.post('/topics', { title: 'Harbour lunch', text: 'Where?' });

  const found = await find(ada, 'ARBOUR');
  expect(Object.fromEntries(found.map(({ kind, place }) => [kind, place]))).toEqual({
    department: 'Sales',
    member: 'Harbour desk',
    scheduleItem: 'Pier 4',
    board: null,
    task: 'Harbour move',
    activity: 'Roof',
    article: null,
    topic: null,
  });
  expect(await find(ada, 'harbour', { kind: 'task' })).toMatchObject([
    { id: task.id, status: { name: 'To do', done: false, archived: true } },
  ]);
});

it('ranks titles above bodies, and what is near today above what is far', async () => {
  await publish('Old budget', 'Figures');
  server.advance(10 * DAY);
  await publish('New budget', 'Figures');
  await ada.post('/schedule', { title: 'Budget soon', ...hourIn(13) });
  await ada.post('/schedule', { title: 'Budget next year', ...hourIn(400) });
  server.advance(HOUR);
  await publish('Latest', 'About the budget');

  expect(await titles(ada, 'budget')).toEqual([
    'New budget',
    'Budget soon',
    'Old budget',
    'Budget next year',
    'Latest',
  ]);
});

it('shows the same passage of a long text as if it had read all of it', async () => {
  const filler = 'Nothing of note is here. '.repeat(40);
  const body = `${filler}Kiln, kiln. ${filler}\n\n${filler}The kiln and the glaze. ${filler}Fin`;
  await publish('Pottery', body);

  for (const q of ['pottery', 'kiln', 'glaze', 'kiln glaze', 'fin']) {
    expect(await find(ben, q)).toMatchObject([{ passage: passageOf(plainTextOf(body), q) }]);
  }
});

it('pages from a crowd of members on to the other kinds', async () => {
  await addCrowd(server, ben, CANDIDATE_LIMIT);
  await company.department('Okafor’s team');
  await publish('Okafor moves', 'To Lagos.');
  await publish('Moves', 'Okafor goes to Lagos.');

  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ada.get(`/search?q=okafor&limit=100&cursor=${cursor}`);
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(new Set(found.map(({ id }) => id)).size).toBe(CANDIDATE_LIMIT + 4);
  expect(found.slice(-2).map(({ title }) => title)).toEqual(['Okafor moves', 'Moves']);
});

it('follows every edit of a task, and shows its description without the Markdown', async () => {
  const board = await ada.post('/boards', { name: 'Plan', kind: 'personal' });
  const fields = { title: 'Lease', description: 'First\n\nRead the **small** print' };
  const { id } = await ada.post(`/boards/${board.id}/tasks`, fields);
  await ada.patch(`/tasks/${id}`, { title: 'Contract' });
  expect(await find(ada, 'contract small')).toMatchObject([{ passage: 'Read the small print' }]);

  await ada.patch(`/tasks/${id}`, { description: null });
  expect([...(await find(ada, 'lease')), ...(await find(ada, 'small'))]).toEqual([]);
  expect(await titles(ada, 'contract')).toEqual(['Contract']);
});

it('gives a post’s topic once, to open at the post, until that is removed', async () => {
  const topic = await ada.post('/topics', { title: 'Offsite', text: 'Ideas for the offsite?' });
  const text = `The ferry, says <@${ada.id}>`;
  const post = await ben.post(`/topics/${topic.id}/posts`, { text });

  for (const q of ['ferry', 'offsite ferry']) {
    expect(await find(ada, q)).toMatchObject([
      { id: topic.id, part: 'post', entryNumber: 2, passage: 'The ferry, says @Ada Admin' },
    ]);
  }
  await ben.delete(`/posts/${post.id}`);
  expect(await find(ada, 'ferry')).toEqual([]);
});

it('gives what a file hangs on, by the file’s name, and nothing for one that is pending', async () => {
  const topic = await ada.post('/topics', { title: 'Offsite', text: 'See this' });
  const bytes = Buffer.from('Bytes');
  const file = await ada.post(
    `/files?kind=topic&id=${topic.id}&entryNumber=1&name=Fähre.pdf`,
    bytes,
  );
  await ada.post('/files/pending?name=Pending.pdf', bytes);

  for (const q of ['.pdf', 'faehre']) {
    expect(await find(ada, q)).toMatchObject([
      { id: topic.id, part: 'file', entryNumber: 1, passage: 'Fähre.pdf' },
    ]);
  }
  await ada.delete(`/files/${file.id}`);
  expect(await find(ada, '.pdf')).toEqual([]);
});

it('needs every word, also those that are too many to be looked up', async () => {
  const words = 'planning meeting budget review spring office';
  await publish('With', `${words} 42`);
  await publish('Without', words);

  expect(await titles(ada, `42 ${words}`)).toEqual(['With']);
});

it('keeps a draft to its author, and another company’s things to it', async () => {
  await publish('Layoffs', 'Not yet', { status: 'draft' });
  await publish('Canteen', 'Open');
  const stranger = (await foundCompany(server)).admin;

  expect(await titles(ada, 'layoffs')).toEqual(['Layoffs']);
  expect(await find(ben, 'layoffs')).toEqual([]);
  expect(await find(stranger, 'canteen')).toEqual([]);
  expect(await find(stranger, 'okafor')).toEqual([]);
});

describe('people', () => {
  it.each([
    ['张伟', ['zhangwei', 'zw', 'Zhang Wei', '伟']],
    ['曾吕 (Lucy)', ['zenglv', 'zenglu', 'zl lucy']],
    ['Jan Müller', ['mueller', 'muller', 'MÜLLER']],
  ])('finds %s by %j, here and in the list of members', async (name, searches) => {
    const { id } = await company.hire(name);
    for (const q of searches) {
      expect(await find(ben, q), q).toMatchObject([{ kind: 'member', id, title: name }]);
      expect((await ben.get(`/members?q=${q}`)).items, q).toMatchObject([{ id }]);
    }
  });

  it('finds a conversation by its people’s present names, and nobody who has left', async () => {
    const { id } = await ada.post('/conversations', { memberIds: [ben.id] });
    await ada.post(`/topics/${id}/posts`, { text: `Hello <@${ben.id}>` });
    await ben.patch('/me', { displayName: 'Ben Lindqvist' });
    expect(await find(ada, 'okafor')).toEqual([]);
    expect(await find(ada, 'lindqvist')).toMatchObject([{ id: ben.id }, { id }]);

    await ada.delete(`/members/${ben.id}`);
    expect(await find(ada, 'lindqvist')).toEqual([]);
    expect(await find(ada, 'hello')).toMatchObject([
      { title: 'Former member', passage: 'Hello @Former member' },
    ]);
  });
});

it('takes wildcards, quotes and punctuation as text, at any length that is allowed', async () => {
  const long = 'w'.repeat(200);
  const texts = ['100%', 'snake_case', '"quoted"', "it's", 'C:\\x', '?!', '下周年会', long];
  for (const text of texts) await ada.post('/topics', { title: 'Odd', text });

  for (const [index, q] of ['%', '_', '"', "'", '\\', '?!', '年会', long].entries()) {
    const passage = expect.stringContaining(texts[index].slice(0, 20));
    expect(await find(ben, q), q).toMatchObject([{ passage }]);
  }
  expect(await find(ben, 'q')).toHaveLength(1);
  expect(await find(ben, ' \u200b ')).toEqual([]);
  for (const bad of [`q=${long}w`, 'q=%00', 'kind=room', 'cursor=x']) {
    const refusal = await ben.refusal('GET', `/search?${bad}`);
    expect(Object.keys(refusal.fields)).toEqual([bad.split('=')[0]]);
  }
});

it('keeps no statistics on search keys, which would take the database seconds to gather', async () => {
  const { rows } = await server.services.database.connection((db) =>
    db.execute(sql`select distinct attstattarget::integer as target
      from pg_index join pg_attribute on attrelid = indexrelid
      where pg_get_indexdef(indexrelid) like '%search_keys(%'`),
  );
  expect(rows).toEqual([{ target: 0 }]);
});
