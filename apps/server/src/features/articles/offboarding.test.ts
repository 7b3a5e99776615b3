import { beforeEach, expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();
const draftsOf = (person) => titlesSeenBy(person, 'status=draft');

let admin, author, colleague, write;
beforeEach(async () => {
  const newsroom = await foundNewsroom(server);
  ({ admin, editor: author, write } = newsroom);
  colleague = await newsroom.hire('Col League', { role: 'Editor' });
});

it('leaves a former member’s article with whoever unpublishes it', async () => {
  const { id } = await write();
  await author.delete('/me');

  expect(await colleague.patch(`/articles/${id}`, { status: 'draft' })).toMatchObject({
    author: { displayName: 'Former member' },
    can: { edit: true, delete: true },
  });
  expect(await draftsOf(colleague)).toEqual(['Handbook']);
  expect(await draftsOf(admin)).toEqual([]);

  await colleague.delete('/me');
  expect(await admin.patch(`/articles/${id}`, { status: 'published' })).toMatchObject({
    authorId: author.id,
    holderId: null,
  });
});

it('passes on what was unpublished before its author left, but nothing private', async () => {
  const [untouched, rewritten, limited] = [
    await write({ title: 'Untouched' }),
    await write({ title: 'Rewritten' }),
    await write({ title: 'Limited', audience: {} }),
  ];
  await write({ title: 'Never published', status: 'draft' });
  await colleague.patch(`/articles/${untouched.id}`, { status: 'draft' });
  await author.patch(`/articles/${rewritten.id}`, { status: 'draft', body: 'My notes' });
  await author.patch(`/articles/${limited.id}`, { status: 'draft', audience: null });
  await admin.delete(`/members/${author.id}`);

  expect(await draftsOf(colleague)).toEqual(['Untouched']);
  expect(await draftsOf(admin)).toEqual([]);
});

it('erases with an account only what was never published', async () => {
  const { id } = await write();
  await colleague.patch(`/articles/${id}`, { status: 'draft' });
  await author.patch(`/articles/${id}`, { title: 'Why I leave', body: 'My notes' });
  await author.delete('/me');

  expect(await colleague.get(`/articles/${id}`)).toMatchObject({
    title: 'Handbook',
    body: 'Welcome.',
    excerpt: 'Welcome.',
  });
});
