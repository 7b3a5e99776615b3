import { randomUUID } from 'node:crypto';

import { MINUTE } from '@office/core/common';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { serveForTests } from '../../testing/server';

const server = serveForTests();
const mention = ({ id }) => `<@${id}>`;

let company, sales, olu, gia, max, finn, outsider;
beforeAll(async () => {
  company = await foundCompany(server);
  sales = await company.department('Sales');
  const moderators = await company.department('Moderators', { permissions: ['moderate'] });
  olu = company.admin;
  gia = await company.hire('Gia Guest', { department: sales });
  max = await company.hire('Max Moderator', { department: moderators });
  finn = await company.hire('Finn Finance');
  outsider = (await foundCompany(server, 'Elsewhere')).admin;
});

async function newArticle(status = 'published') {
  const { id } = await olu.post('/articles', { title: 'News', type: 'news', body: 'Text', status });
  return { id, list: `/articles/${id}/comments`, one: (entry) => `/comments/${entry.id}` };
}

async function newTask() {
  const board = await olu.post('/boards', { name: 'Launch', kind: 'team' });
  await olu.put(`/boards/${board.id}/shares`, { departmentIds: [sales.id], memberIds: [max.id] });
  const { id } = await olu.post(`/boards/${board.id}/tasks`, { title: 'Plan' });
  return { id, board, list: `/tasks/${id}/comments`, one: (entry) => `/task-comments/${entry.id}` };
}

async function newTopic() {
  const { id } = await olu.post('/topics', { title: 'Lunch', text: 'Where to?' });
  return { id, list: `/topics/${id}/posts`, one: (entry) => `/posts/${entry.id}` };
}

/** The names of the tables that hold some words, in any column and any case. */
function tablesHolding(words) {
  return server.services.database.connection(async (db) => {
    const { rows } = await db.execute(sql`
      select tablename from pg_tables
      where case when schemaname = 'public'
        then query_to_xml(format('table %I', tablename), false, false, '')::text ilike ${`%${words}%`} end`);
    return rows.map(({ tablename }) => tablename);
  });
}

describe.each([
  { subject: 'article', make: newArticle, limit: 1000, event: 'comment', notice: 'comment' },
  { subject: 'task', make: newTask, limit: 1000, event: 'comment', notice: 'comment' },
  { subject: 'topic', make: newTopic, limit: 2000, event: 'post', notice: 'topic_post' },
])('the thread of any $subject', ({ subject, make, limit, event, notice }) => {
  it('takes an entry, tells whose subject it is, and sends a live event without its text', async () => {
    const { id, list } = await make();
    const stream = await server.follow(olu);
    const entry = await gia.post(list, { text: '  <b>Looks good</b> 🎉 ' });

    expect(entry).toMatchObject({
      [`${subject}Id`]: id,
      authorId: gia.id,
      text: '<b>Looks good</b> 🎉',
      deleted: false,
    });
    expect((await olu.get(list)).items.at(-1)).toMatchObject({
      id: entry.id,
      can: { edit: false },
    });
    expect(await server.noticesTo(olu, id)).toEqual([notice]);
    expect(await server.noticesTo(gia, id)).toEqual([]);
    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: event, id: entry.id, parentId: id });
  });

  it('refuses a blank or overlong text by name, counting an emoji or a mention as one', async () => {
    const { list } = await make();
    const before = await gia.get(list);
    for (const text of [
      undefined,
      ' \n ',
      'a\0b',
      'x'.repeat(limit + 1),
      mention(olu).repeat(51),
    ]) {
      expect(await gia.refusal('POST', list, { text })).toMatchObject({
        status: 400,
        fields: { text: expect.any(String) },
      });
    }
    expect(await gia.get(list)).toEqual(before);

    const text = '🎉'.repeat(limit - 1) + mention(olu);
    expect(await gia.post(list, { text })).toMatchObject({ text });
  });

  it('lets the author edit, the author or a moderator delete, and an outsider nothing', async () => {
    const { list, one } = await make();
    const entry = await olu.post(list, { text: 'Frist' });
    const edit = { text: 'First' };

    expect(await max.refusal('PATCH', one(entry), edit)).toMatchObject({ status: 403 });
    expect(await gia.refusal('DELETE', one(entry))).toMatchObject({ status: 403 });
    for (const request of [
      ['GET', list],
      ['GET', `${list}/mentionable`],
      ['POST', list, edit],
      ['PATCH', one(entry), edit],
      ['DELETE', one(entry)],
    ]) {
      expect(await outsider.refusal(...request)).toMatchObject({ status: 404 });
    }

    expect(await olu.patch(one(entry), { text: 'Frist' })).toMatchObject({ editedAt: null });
    server.advance(MINUTE);
    expect(await olu.patch(one(entry), edit)).toMatchObject({ ...edit, editedAt: server.now });
    await max.delete(one(entry));
    await olu.delete(one(entry));
    expect(await olu.refusal('PATCH', one(entry), edit)).toMatchObject({ status: 409 });
  });

  it('keeps a deleted text in no table, quote or notice', async () => {
    const { id, list, one } = await make();
    const secret = await gia.post(list, { text: `Zanzibar ${mention(max)}` });
    const reply = await olu.post(list, { text: 'Really?', quotedId: secret.id });
    expect(reply.quote).toMatchObject({ text: secret.text, author: { displayName: 'Gia Guest' } });
    expect(await tablesHolding('zanzibar')).toHaveLength(1);

    await gia.delete(one(secret));

    const erased = { id: secret.id, deleted: true, text: '', mentions: [] };
    expect((await olu.get(list)).items.slice(-2)).toMatchObject([erased, { quote: erased }]);
    expect(await tablesHolding('zanzibar')).toEqual([]);
    expect(await server.noticesTo(max, id)).toEqual([]);
    expect(await server.noticesTo(olu, id)).toEqual([]);
  });

  it('goes with its subject', async () => {
    const { id, list } = await make();
    await gia.post(list, { text: 'Timbuktu' });
    await olu.delete(`/${subject}s/${id}`);

    expect(await tablesHolding('timbuktu')).toEqual([]);
    expect(await gia.refusal('POST', list, { text: 'Hello?' })).toMatchObject({ status: 404 });
  });
});

describe('mentions', () => {
  it('are offered and allowed only for those who see the subject', async () => {
    const { list, one } = await newTask();
    const names = async (query) =>
      (await gia.get(`${list}/mentionable${query}`)).items.map(({ displayName }) => displayName);
    expect(await names('')).toEqual(['Ada Admin', 'Gia Guest', 'Max Moderator']);
    expect(await names('?q=MAX')).toEqual(['Max Moderator']);

    const entry = await gia.post(list, { text: 'Hello' });
    const refused = { status: 400, fields: { text: 'Mention only people who can see this task.' } };
    for (const person of [finn, outsider]) {
      expect(await gia.refusal('POST', list, { text: mention(person) })).toMatchObject(refused);
      expect(await gia.refusal('PATCH', one(entry), { text: mention(person) })).toMatchObject(
        refused,
      );
    }
    expect(await gia.get(list)).toMatchObject({ items: [entry], lastNumber: 1 });
  });

  it('read "Former member" once that member is removed, as do their entries and quotes', async () => {
    const leaver = await company.hire('Lena Leaver');
    const { list, one } = await newTopic();
    const theirs = await leaver.post(list, { text: 'Goodbye' });
    const mine = await gia.post(list, { text: `Bye ${mention(leaver)}`, quotedId: theirs.id });
    await olu.delete(`/members/${leaver.id}`);

    const former = { displayName: 'Former member' };
    expect(await gia.patch(one(mine), { text: `${mine.text}!` })).toMatchObject({
      mentions: [former],
      quote: { author: former },
    });
    expect(JSON.stringify([await gia.get(list), await gia.get('/topics')])).not.toContain('Lena');
  });
});

describe('notices of an entry', () => {
  it('are one for each person, of the most personal kind that they have switched on', async () => {
    const { id, list } = await newTopic();
    const question = await max.post(list, { text: 'Pizza?' });
    await finn.put(`/topics/${id}/attention`, { attention: 'following' });
    await finn.patch('/settings', { notices: { mention: false } });

    await gia.post(list, { text: `${mention(olu)} ${mention(finn)}`, quotedId: question.id });

    expect(await server.noticesTo(olu, id)).toEqual(['mention', 'topic_post']);
    expect(await server.noticesTo(max, id)).toEqual(['reply']);
    expect(await server.noticesTo(finn, id)).toEqual(['topic_post']);
  });

  it('reach somebody whom an edit mentions, once', async () => {
    const { id, list, one } = await newTopic();
    const entry = await gia.post(list, { text: 'Somebody should book' });
    await gia.patch(one(entry), { text: `${mention(olu)} should book` });
    await gia.patch(one(entry), { text: `${mention(olu)} should book today` });

    expect(await server.noticesTo(olu, id)).toEqual(['mention']);
  });

  it('and its live event pass over somebody who has lost sight of the subject', async () => {
    const { id, list, board } = await newTask();
    const entry = await gia.post(list, { text: 'On it' });
    await olu.put(`/boards/${board.id}/shares`, { departmentIds: [] });
    const stream = await server.follow(gia);

    await olu.post(list, { text: 'No need', quotedId: entry.id });
    const later = await newTopic();

    await expect.poll(() => stream.changes).toContainEqual({ kind: 'topic', id: later.id });
    expect(JSON.stringify(stream.changes)).not.toContain(id);
    expect(await server.noticesTo(gia, id)).toEqual([]);
  });
});

describe('adding an entry', () => {
  it('stores a request sent twice once, and refuses its id to anyone or anywhere else', async () => {
    const { id, list } = await newTopic();
    const body = { id: randomUUID(), text: 'Once' };
    const [first, second] = await Promise.all([gia.post(list, body), gia.post(list, body)]);

    expect(second).toEqual(first);
    expect(await gia.get(`/topics/${id}`)).toMatchObject({ postCount: 2 });
    expect(await server.noticesTo(olu, id)).toEqual(['topic_post']);
    expect(await max.refusal('POST', list, body)).toMatchObject({ status: 409 });
    expect(await gia.refusal('POST', (await newTopic()).list, body)).toMatchObject({ status: 409 });
  });

  it('numbers entries that race without a gap or a repeat', async () => {
    const { id, list } = await newTopic();
    const writers = [olu, gia, max, finn, olu, gia, max, finn];
    await Promise.all(writers.map((person) => person.post(list, { text: 'Me too' })));

    expect((await gia.get(list)).items.map(({ number }) => number)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
    expect(await gia.get(`/topics/${id}`)).toMatchObject({ postCount: 9, lastNumber: 9 });
  });

  it('quotes only an earlier entry of the same thread', async () => {
    const elsewhere = await olu.post((await newTask()).list, { text: 'Private' });
    const { list } = await newTask();
    const id = randomUUID();

    for (const quotedId of [elsewhere.id, id]) {
      expect(await gia.refusal('POST', list, { id, text: 'What?', quotedId })).toMatchObject({
        status: 400,
        fields: { quotedId: expect.any(String) },
      });
    }
  });

  it('finds no thread under somebody else’s draft', async () => {
    const { list } = await newArticle('draft');

    expect(await max.refusal('GET', list)).toMatchObject({ status: 404 });
    expect(await max.refusal('POST', list, { text: 'Early' })).toMatchObject({ status: 404 });
  });
});
