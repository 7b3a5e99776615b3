import { HOUR } from '@office/core/common';
import { beforeAll, describe, expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();

let newsroom, editor, unplaced, sales, finance, sam, sue, fay;
const announce = (fields) => newsroom.write({ type: 'announcement', ...fields });

beforeAll(async () => {
  newsroom = await foundNewsroom(server);
  ({ editor, reader: unplaced } = newsroom);
  sales = await newsroom.department('Sales');
  finance = await newsroom.department('Finance');
  sam = await newsroom.hire('Sam Sales', { department: sales });
  sue = await newsroom.hire('Sue Sales', { department: sales });
  fay = await newsroom.hire('Fay Finance', { department: finance });
});

describe('an announcement', () => {
  it('tells everyone but its author once it is published, and news tells nobody', async () => {
    const news = await newsroom.write({ type: 'news', mustRead: true });
    const { id } = await announce({ status: 'draft' });
    await editor.patch(`/articles/${id}`, { status: 'published' });
    await editor.patch(`/articles/${id}`, { title: 'Corrected' });

    expect(await server.noticesTo(sam, id)).toEqual(['announcement']);
    expect(await server.noticesTo(unplaced, id)).toEqual(['announcement']);
    expect(await server.noticesTo(editor, id)).toEqual([]);
    expect(await server.noticesTo(sam, news.id)).toEqual([]);
    expect(await sam.get(`/articles/${news.id}`)).toMatchObject({ awaitsConfirmation: false });
  });

  it('tells only its departments, then only those that are added, while anyone reads it', async () => {
    const { id } = await announce({ departmentIds: [sales.id] });
    expect(await server.noticesTo(fay, id)).toEqual([]);
    expect(await fay.get(`/articles/${id}`)).toMatchObject({ body: 'Welcome.' });

    await editor.patch(`/articles/${id}`, { departmentIds: [] });
    for (const person of [sam, fay, unplaced]) {
      expect(await server.noticesTo(person, id)).toEqual(['announcement']);
    }
  });

  it('does not widen to everyone when its only department is deleted', async () => {
    const closing = await newsroom.department('Closing');
    const { id } = await announce({ departmentIds: [closing.id], mustRead: true });
    await newsroom.admin.delete(`/departments/${closing.id}`);
    await editor.patch(`/articles/${id}`, { title: 'Still editable' });

    expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({ asked: 0 });
  });
});

describe('a must-read announcement', () => {
  it('stays marked for each who is asked until they confirm', async () => {
    const { id } = await announce({ title: 'Safety', departmentIds: [sales.id], mustRead: true });
    const stream = await server.follow(editor);
    await sam.put(`/articles/${id}/read`);
    expect(await titlesSeenBy(sam, 'toConfirm=true')).toEqual(['Safety']);

    const confirmedAt = server.now;
    await sam.put(`/articles/${id}/confirmation`);
    server.advance(HOUR);

    expect(await sam.put(`/articles/${id}/confirmation`)).toMatchObject({ confirmedAt });
    expect(await titlesSeenBy(sam, 'toConfirm=true')).toEqual([]);
    expect(await titlesSeenBy(sue, 'toConfirm=true')).toEqual(['Safety']);
    for (const person of [fay, unplaced]) {
      expect(await person.refusal('PUT', `/articles/${id}/confirmation`)).toMatchObject({
        status: 409,
        code: 'not_asked',
      });
    }
    await expect
      .poll(() => stream.changes)
      .toContainEqual({ kind: 'article', id, countsOnly: true });
  });

  it('shows editors who has confirmed, by department, without former members', async () => {
    const leaver = await newsroom.hire('Lea Leaver', { department: sales });
    const { id } = await announce({ mustRead: true });
    for (const person of [sam, unplaced, leaver]) await person.put(`/articles/${id}/confirmation`);
    await newsroom.admin.delete(`/members/${leaver.id}`);
    const names = async (query) =>
      (await editor.get(`/articles/${id}/confirmations/members?${query}`)).items.map(
        ({ displayName }) => displayName,
      );

    expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({
      asked: 5,
      confirmed: 2,
      departments: [
        { name: 'Finance', asked: 1, confirmed: 0 },
        { name: 'Sales', asked: 2, confirmed: 1 },
        { name: null, asked: 2, confirmed: 1 },
      ],
    });
    expect(await names('confirmed=true')).toEqual(['Rui Reader', 'Sam Sales']);
    expect(await names(`confirmed=false&departmentId=${sales.id}`)).toEqual(['Sue Sales']);
  });

  it('keeps asking whoever was asked, wherever they move', async () => {
    const { admin, editor, department, hire, write } = await foundNewsroom(server);
    const [sales, north] = [await department('Sales'), await department('North')];
    const early = await hire('Ela Early', { department: sales });
    const { id } = await write({ type: 'announcement', mustRead: true, departmentIds: [sales.id] });
    const late = await hire('Lou Late', { department: sales });
    const tally = () => editor.get(`/articles/${id}/confirmations`);
    await early.put(`/articles/${id}/confirmation`);
    for (const person of [early, late, admin]) {
      await admin.patch(`/members/${person.id}`, { departmentId: north.id });
    }
    await admin.delete(`/departments/${sales.id}`);

    expect(await tally()).toMatchObject({ asked: 2, confirmed: 1 });
    expect(await late.get(`/articles/${id}`)).toMatchObject({ awaitsConfirmation: true });

    await editor.patch(`/articles/${id}`, { departmentIds: [(await department('South')).id] });
    expect(await tally()).toMatchObject({ asked: 0 });
  });

  it('is counted with all the others that wait, past a page of them', async () => {
    const { editor, reader, write } = await foundNewsroom(server);
    const mustRead = { type: 'announcement', mustRead: true };
    const { id } = await write({ ...mustRead, title: 'First', pinned: true });
    for (let count = 1; count < 32; count += 1) await write(mustRead);
    await write({ ...mustRead, status: 'draft' });

    expect(await reader.get('/articles/overview')).toEqual({
      toConfirmCount: 32,
      nextToConfirm: { id, title: 'First' },
      draftCount: 0,
    });
    expect(await editor.get('/articles/overview')).toMatchObject({
      toConfirmCount: 0,
      draftCount: 1,
    });
  });

  it('reminds only the rest, and at most once an hour', async () => {
    const { id } = await announce({ departmentIds: [sales.id], mustRead: true });
    const remind = async () => (await editor.request('POST', `/articles/${id}/reminder`)).status;
    await sam.put(`/articles/${id}/confirmation`);

    expect((await Promise.all([remind(), remind()])).sort()).toEqual([200, 409]);
    expect(await server.noticesTo(sue, id)).toEqual(['announcement', 'confirmation_reminder']);
    expect(await server.noticesTo(sam, id)).toEqual(['announcement']);
    expect(await server.noticesTo(fay, id)).toEqual([]);

    server.advance(HOUR);
    expect(await remind()).toBe(200);
  });
});
