import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();

let admin, editor, reader, write, hire, department, sales, sam, onlySales;
beforeEach(async () => {
  ({ admin, editor, reader, write, hire, department } = await foundNewsroom(server));
  sales = await department('Sales');
  sam = await hire('Sam Sales', { department: sales });
  onlySales = { departmentIds: [sales.id] };
});

it('shows a limited announcement to its audience and its author, and to no rank', async () => {
  const stream = await server.follow(admin);
  const secret = { title: 'Bonus', type: 'announcement', mustRead: true, tags: ['Targets'] };
  const { id, audience } = await write({ ...secret, audience: onlySales });
  await editor.post(`/articles/${id}/reminder`);
  await sam.put(`/articles/${id}/confirmation`);
  await editor.patch(`/tags/${(await editor.get('/tags')).items[0].id}`, { name: 'Goals' });
  const open = await write({ title: 'Open' });

  expect(audience).toEqual({ ...onlySales, roleIds: [], memberIds: [] });
  for (const query of ['q=bonus', 'q=goals', 'tag=goals']) {
    expect(await titlesSeenBy(sam, query)).toEqual(['Bonus']);
    expect(await titlesSeenBy(editor, query)).toEqual(['Bonus']);
    expect(await titlesSeenBy(admin, query)).toEqual([]);
  }
  expect(await titlesSeenBy(admin)).toEqual(['Open']);
  expect(await titlesSeenBy(sam, 'forMyDepartment=true')).toEqual(['Bonus']);
  expect((await admin.get('/tags')).items).toEqual([]);
  expect(await admin.get('/articles/overview')).toMatchObject({ toConfirmCount: 0 });
  expect(await server.noticesTo(admin, id)).toEqual([]);
  expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({ asked: 1 });
  for (const path of ['', '/comments', '/confirmations', '/revisions']) {
    expect(await admin.refusal('GET', `/articles/${id}${path}`)).toMatchObject({ status: 404 });
  }
  await expect.poll(() => stream.changes).toMatchObject([{ kind: 'article', id: open.id }]);
});

it('refuses an unknown id, and stays limited when its only department goes', async () => {
  const closing = await department('Closing');
  const { id } = await write({ audience: { departmentIds: [closing.id] } });
  await admin.delete(`/departments/${closing.id}`);

  expect(await titlesSeenBy(reader)).toEqual([]);
  expect(
    await editor.refusal('PATCH', `/articles/${id}`, { audience: { roleIds: [randomUUID()] } }),
  ).toMatchObject({ status: 400, fields: { audience: expect.any(String) } });
});

it('lets an outsider neither learn of its tags nor change them', async () => {
  const hidden = await write({ tags: ['LayOffs', 'HR'], audience: onlySales });
  const open = await write({ tags: ['layoffs', 'HR'] }, admin);
  const { items } = await admin.get('/tags?counted=true');
  expect(items).toMatchObject([
    { name: 'HR', articleCount: 1 },
    { name: 'layoffs', articleCount: 1 },
  ]);

  await admin.patch(`/tags/${items[0].id}`, { name: 'People' });
  await admin.delete(`/tags/${items[1].id}`);
  expect((await sam.get(`/articles/${open.id}`)).tags).toEqual(['People']);
  expect((await sam.get(`/articles/${hidden.id}`)).tags).toEqual(['HR', 'layoffs']);
});

it('no longer asks someone to confirm who has left its audience', async () => {
  const mustRead = { type: 'announcement', mustRead: true, ...onlySales };
  const { id } = await write({ ...mustRead, audience: onlySales });
  await admin.patch(`/members/${sam.id}`, { departmentId: null });

  expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({ asked: 0 });
  expect(await sam.get('/articles/overview')).toMatchObject({ toConfirmCount: 0 });
});

it.each([
  ['at once', [{ audience: null }]],
  ['as a draft', [{ status: 'draft' }, { audience: null }, { status: 'published' }]],
])('tells its commenters and its new readers when it is widened %s', async (_how, edits) => {
  const { id } = await write({ type: 'announcement', audience: onlySales });
  await sam.post(`/articles/${id}/comments`, { text: 'Between us' });
  for (const edit of [...edits, { pinned: true }]) await editor.patch(`/articles/${id}`, edit);

  const notices = await server.noticesTo(sam, id);
  expect(notices.filter((kind) => kind === 'audience_widened')).toHaveLength(1);
  expect(await server.noticesTo(reader, id)).toEqual(['announcement']);
});

it('tells those who lose it, the editor who narrows it among them', async () => {
  const { id } = await write();
  const stream = await server.follow(reader);

  expect(await admin.patch(`/articles/${id}`, { audience: onlySales })).toMatchObject({
    audience: onlySales,
    can: { edit: false },
  });
  expect(await titlesSeenBy(admin)).toEqual([]);
  await expect.poll(() => stream.changes).toMatchObject([{ kind: 'article', id }]);
});

it('lets its longest-standing reader unpublish it, once no editor sees it', async () => {
  server.advance(1000);
  const sue = await hire('Sue Sales', { department: sales });
  const ed = await hire('Ed Sales', { department: sales, role: 'Editor' });
  const { id } = await write({ audience: onlySales });
  const statusOf = async (person, edit = { status: 'draft' }) =>
    (await person.request('PATCH', `/articles/${id}`, edit)).status;
  await admin.delete(`/members/${editor.id}`);
  expect(await statusOf(sam)).toBe(403);

  await admin.delete(`/members/${ed.id}`);
  expect(await statusOf(sue)).toBe(403);
  expect(await statusOf(sam, { status: 'draft', audience: null })).toBe(403);
  expect(await statusOf(sam)).toBe(200);
  expect(await statusOf(sam, { status: 'published' })).toBe(403);
  expect(await titlesSeenBy(sue)).toEqual([]);
  expect(await titlesSeenBy(sam, 'status=draft')).toEqual(['Handbook']);
});
