import { randomUUID } from 'node:crypto';

import { HOUR } from '@office/core/common';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { foundCompany } from '../../testing/company';
import { pngOf } from '../../testing/pictures';
import { serveForTests } from '../../testing/server';
import { pictures } from '../pictures';
import { articles, tags } from './tables';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();
const memo = { title: 'Memo', type: 'news', body: 'Text.', status: 'published' };
const picture = { data: pngOf(4, 3).toString('base64') };
const countRows = (table, where) =>
  server.services.database.connection((db) => db.$count(table, where));

let admin, editor, reader, write, hire, outsider, foreignDepartment;
beforeAll(async () => {
  ({ admin, editor, reader, write, hire } = await foundNewsroom(server));
  const elsewhere = await foundCompany(server, 'Elsewhere');
  outsider = elsewhere.admin;
  foreignDepartment = await elsewhere.department('Sales');
});

describe('writing an article', () => {
  it('gives readers a card with its excerpt, tags, comment count and whether they read it', async () => {
    const { id } = await write({
      title: ' Spring party 🎉 ',
      body: '# Plans\n\nBring **cake** and [sign up](https://example.com).',
      tags: ['Social', 'HR', ' hr '],
    });
    const card = async () => (await reader.get('/articles')).items.find((each) => each.id === id);
    expect(await card()).toMatchObject({
      title: 'Spring party 🎉',
      author: { displayName: 'Eda Editor' },
      excerpt: 'Plans · Bring cake and sign up.',
      tags: ['HR', 'Social'],
      publishedAt: server.now,
      commentCount: 0,
      read: false,
    });
    expect(await card()).not.toHaveProperty('body');

    await reader.put(`/articles/${id}/read`);
    await reader.post(`/articles/${id}/comments`, { text: 'Count me in' });
    const regret = await reader.post(`/articles/${id}/comments`, { text: 'Or not' });
    await reader.delete(`/comments/${regret.id}`);
    expect(await card()).toMatchObject({ commentCount: 1, read: true });
    expect(await server.noticesTo(editor, id)).toEqual(['comment']);
  });

  it.each([
    ['title', () => ({ title: '  ' })],
    ['title', () => ({ title: '🎉'.repeat(101) })],
    ['type', () => ({ type: 'poem' })],
    ['status', () => ({ status: undefined })],
    ['body', () => ({ body: ' \n ' })],
    ['body', () => ({ body: 'a'.repeat(100_001) })],
    ['body', () => ({ body: 'a\0b' })],
    ['tags', () => ({ tags: Array.from({ length: 21 }, (_, count) => `tag ${count}`) })],
    ['tags.0', () => ({ tags: [' '] })],
    ['departmentIds', () => ({ departmentIds: [foreignDepartment.id] })],
  ])('names a bad %s and stores nothing', async (field, bad) => {
    const id = randomUUID();
    const refusal = await editor.refusal('POST', '/articles', { ...memo, ...bad(), id });

    expect(refusal).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
    expect(await editor.refusal('GET', `/articles/${id}`)).toMatchObject({ status: 404 });
  });

  it('makes one announcement of a request sent twice, and refuses the id to anyone else', async () => {
    const body = { ...memo, type: 'announcement', tags: ['Twice'], id: randomUUID() };
    const [first, second] = await Promise.all([
      editor.post('/articles', body),
      editor.post('/articles', body),
    ]);

    expect(second).toEqual(first);
    expect(await server.noticesTo(reader, body.id)).toEqual(['announcement']);
    expect(await admin.refusal('POST', '/articles', body)).toMatchObject({ status: 409 });
  });

  it('is forbidden to a reader, and unknown to another organization', async () => {
    const { id } = await write();

    expect(await reader.refusal('POST', '/articles', memo)).toMatchObject({ status: 403 });
    for (const [person, status] of [
      [reader, 403],
      [outsider, 404],
    ]) {
      for (const [method, path, body] of [
        ['PATCH', '', { pinned: true }],
        ['DELETE', ''],
        ['POST', '/pictures', picture],
        ['GET', '/confirmations'],
        ['GET', '/confirmations/members'],
        ['POST', '/reminder'],
      ]) {
        expect((await person.request(method, `/articles/${id}${path}`, body)).status).toBe(status);
      }
    }
  });
});

describe('editing an article', () => {
  it('says when its text was updated, but not when it was only pinned', async () => {
    const { id, publishedAt } = await write({ body: 'Closed on Monday.' });
    server.advance(HOUR);

    expect(await admin.patch(`/articles/${id}`, { pinned: true })).toMatchObject({
      pinned: true,
      updatedAt: null,
    });
    expect(await admin.patch(`/articles/${id}`, { body: 'Closed on Tuesday.' })).toMatchObject({
      authorId: editor.id,
      excerpt: 'Closed on Tuesday.',
      publishedAt,
      updatedAt: server.now,
    });
    expect(await titlesSeenBy(reader, 'q=monday')).toEqual([]);
    expect(await titlesSeenBy(reader, 'q=tuesday')).toEqual(['Handbook']);
  });

  it('lets one of two edits of a version through, and takes a repeated one again', async () => {
    const { id, version } = await write({ tags: ['Office'] });
    const edits = ['Mine', 'Yours'].map((body) => ({ body, tags: ['rules', 'office'], version }));
    const replies = await Promise.all(
      edits.map((edit) => editor.request('PATCH', `/articles/${id}`, edit)),
    );
    const winner = replies.findIndex(({ status }) => status === 200);

    expect(replies[1 - winner]).toMatchObject({
      status: 409,
      body: { error: { code: 'conflict' } },
    });
    expect(await editor.patch(`/articles/${id}`, edits[winner])).toEqual(replies[winner].body);
  });

  it('keeps a draft without a text, but does not publish it', async () => {
    const { id } = await write({ status: 'draft', body: '' });

    expect(await editor.refusal('PATCH', `/articles/${id}`, { status: 'published' })).toMatchObject(
      {
        status: 400,
        fields: { body: expect.any(String) },
      },
    );
  });
});

describe('a draft', () => {
  it('shows in nobody else’s list, search, tags, notices or events', async () => {
    const stream = await server.follow(admin);
    const secret = { title: 'Merger', body: 'Hush', type: 'announcement', tags: ['Takeover'] };
    const { id } = await write({ ...secret, status: 'draft', pinned: true, mustRead: true });
    await editor.patch(`/articles/${id}`, { body: 'Hush hush' });
    const later = await write();

    for (const person of [admin, reader]) {
      for (const query of ['', 'status=draft', 'q=merger', 'tag=takeover', 'toConfirm=true']) {
        expect(await titlesSeenBy(person, query)).not.toContain('Merger');
      }
      for (const path of ['', '/comments', '/confirmations']) {
        expect(await person.refusal('GET', `/articles/${id}${path}`)).toMatchObject({
          status: 404,
        });
      }
      expect((await person.get('/tags?q=takeover')).items).toEqual([]);
      expect(await server.noticesTo(person, id)).toEqual([]);
    }
    await expect.poll(() => stream.changes).toEqual([{ kind: 'article', id: later.id }]);
    expect(await titlesSeenBy(editor, 'status=draft&q=hush')).toEqual(['Merger']);
    expect(await editor.refusal('POST', `/articles/${id}/comments`, { text: 'Hm' })).toMatchObject({
      status: 409,
    });
  });

  it('is what any editor makes of a colleague’s article by unpublishing it', async () => {
    const { id } = await write({ title: 'Retracted', type: 'announcement' });
    const inbox = async () => JSON.stringify(await reader.get('/inbox'));
    expect(await inbox()).toContain('Retracted');
    const stream = await server.follow(reader);

    expect(await admin.patch(`/articles/${id}`, { status: 'draft' })).toMatchObject({
      status: 'draft',
      publishedAt: null,
    });
    expect(await admin.refusal('GET', `/articles/${id}`)).toMatchObject({ status: 404 });
    expect(await titlesSeenBy(editor, 'status=draft')).toContain('Retracted');
    expect(await inbox()).not.toContain(id);
    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: 'article', id, accessChanged: true });
  });

  it('is erased with its author’s account, while what they published stays', async () => {
    const leaver = await hire('Lea Leaver', { role: 'Editor' });
    const published = await write({}, leaver);
    const draft = await write({ status: 'draft', tags: ['Memoirs'] }, leaver);
    await leaver.post(`/articles/${draft.id}/pictures`, picture);
    await leaver.delete('/me');

    expect((await reader.get(`/articles/${published.id}`)).author.displayName).toBe(
      'Former member',
    );
    expect(await countRows(articles, eq(articles.id, draft.id))).toBe(0);
    expect(await countRows(pictures, eq(pictures.subjectId, draft.id))).toBe(0);
    expect(await countRows(tags, eq(tags.name, 'Memoirs'))).toBe(0);
  });
});
