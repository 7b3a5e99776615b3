import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { articleRevisions } from './tables';
import { foundNewsroom } from './testing/newsroom';

const server = serveForTests();
const POLICY = { type: 'announcement', mustRead: true, body: '25 days' };

let admin, editor, reader, write;
beforeAll(async () => {
  ({ admin, editor, reader, write } = await foundNewsroom(server));
});

const revisionsSeenBy = async (person, id) => (await person.get(`/articles/${id}/revisions`)).items;
const bodiesSeenBy = async (person, id) =>
  (await revisionsSeenBy(person, id)).map(({ body }) => body);

it('keeps each text that was published, and erases them with the article', async () => {
  const { id } = await write({ status: 'draft', body: 'Notes' });
  for (const edit of [
    { body: 'One', status: 'published' },
    { pinned: true },
    { status: 'draft' },
    { body: 'More notes' },
    { body: 'One', status: 'published' },
  ]) {
    await editor.patch(`/articles/${id}`, edit);
  }
  await admin.patch(`/articles/${id}`, { title: 'Rules', body: 'Two' });

  expect(await revisionsSeenBy(admin, id)).toMatchObject([
    { number: 2, title: 'Rules', body: 'Two', editor: { id: admin.id } },
    { number: 1, title: 'Handbook', body: 'One', editor: { id: editor.id } },
  ]);
  await admin.delete(`/articles/${id}`);
  const left = await server.services.database.connection((db) =>
    db.$count(articleRevisions, eq(articleRevisions.articleId, id)),
  );
  expect(left).toBe(0);
});

it('shows a revision only to those who could have seen it', async () => {
  const { id } = await write({ ...POLICY, body: 'With names', audience: {} });
  for (const edit of [
    { body: 'Without names' },
    { audience: { memberIds: [admin.id] } },
    { audience: {} },
    { body: 'With figures' },
    { body: 'For all', audience: null },
  ]) {
    await editor.patch(`/articles/${id}`, edit);
  }

  expect(await bodiesSeenBy(admin, id)).toEqual(['For all', 'Without names']);
  expect(await bodiesSeenBy(editor, id)).toHaveLength(4);
  expect(
    await reader.refusal('PUT', `/articles/${id}/confirmation`, { revision: 1 }),
  ).toMatchObject({ status: 409 });
  expect(await reader.refusal('GET', `/articles/${id}/confirmation/revision`)).toMatchObject({
    status: 404,
  });
});

it('gives long texts in shorter pages', async () => {
  const long = (count) => `${count} ${'会'.repeat(99_000)}`;
  const { id } = await write({ body: long(1) });
  for (const count of [2, 3, 4, 5]) await editor.patch(`/articles/${id}`, { body: long(count) });
  const { items, nextCursor } = await editor.get(`/articles/${id}/revisions`);

  expect(items.map(({ number }) => number)).toEqual([5, 4, 3, 2]);
  expect(await editor.get(`/articles/${id}/revisions?cursor=${nextCursor}`)).toMatchObject({
    items: [{ number: 1 }],
    nextCursor: null,
  });
});

it('records the revision that was on screen, and keeps it through a small correction', async () => {
  const { id } = await write(POLICY);
  await editor.patch(`/articles/${id}`, { body: '25 days.' });
  await reader.put(`/articles/${id}/confirmation`, { revision: 1 });

  expect(await reader.get(`/articles/${id}`)).toMatchObject({
    revision: 2,
    confirmedRevision: 1,
    awaitsConfirmation: false,
  });
  expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({
    confirmed: 1,
    outdated: 1,
  });
});

it('asks once more after a change of substance, and keeps both confirmations', async () => {
  const { id, version } = await write(POLICY);
  await reader.put(`/articles/${id}/confirmation`);
  const edit = { body: '30 days', askAgain: true, version };
  await editor.patch(`/articles/${id}`, edit);
  await editor.patch(`/articles/${id}`, edit);

  expect(await server.noticesTo(reader, id)).toEqual(['announcement', 'announcement_revised']);
  expect(await reader.get(`/articles/${id}`)).toMatchObject({
    awaitsConfirmation: true,
    confirmedAt: null,
  });
  expect(await reader.get(`/articles/${id}/confirmation/revision`)).toMatchObject({
    body: '25 days',
  });
  expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({ confirmed: 0 });
  expect(
    await reader.refusal('PUT', `/articles/${id}/confirmation`, { revision: 1 }),
  ).toMatchObject({
    status: 409,
    code: 'revised',
  });

  await reader.put(`/articles/${id}/confirmation`, { revision: 2 });
  expect(await editor.get(`/articles/${id}/confirmations`)).toMatchObject({
    confirmed: 1,
    outdated: 0,
  });
  expect(await revisionsSeenBy(editor, id)).toMatchObject([
    { confirmationCount: 1 },
    { confirmationCount: 1 },
  ]);
});
