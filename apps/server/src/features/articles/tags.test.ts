import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { serveForTests } from '../../testing/server';
import { articleRebuilds } from './rebuilds';
import { tags, tagTallies } from './tables';
import { foundNewsroom, titlesSeenBy } from './testing/newsroom';

const server = serveForTests();

async function tagsSeenBy(person) {
  const { items } = await person.get('/tags');
  return Object.fromEntries(items.map((tag) => [tag.name, tag]));
}

it('makes one tag of every spelling, and counts only what the caller sees', async () => {
  const { editor, reader, write } = await foundNewsroom(server);
  await write({ tags: ['HR', 'Year  end'] });
  await write({ tags: ['hr', 'Layoffs'], status: 'draft' });

  expect((await write({ tags: [' hr '] })).tags).toEqual(['HR']);
  expect((await reader.get('/tags?counted=true')).items).toMatchObject([
    { name: 'HR', articleCount: 2 },
    { name: 'Year end', articleCount: 1 },
  ]);
  const { items, nextCursor } = await editor.get('/tags?counted=true&limit=1');
  expect(items).toMatchObject([{ name: 'HR', articleCount: 3 }]);
  expect((await editor.get(`/tags?q=OFF&cursor=${nextCursor}`)).items).toMatchObject([
    { name: 'Layoffs' },
  ]);
});

it('counts as many articles as a tag lists, after any changes and after a rebuild', async () => {
  const { admin, department, editor, reader, write } = await foundNewsroom(server);
  const gone = await department('Gone');
  const fields = fc.record(
    {
      tags: fc.subarray(['HR', 'Office', 'Sales']),
      status: fc.constantFrom('published', 'published', 'draft'),
      audience: fc.constantFrom(null, { memberIds: [] }, { memberIds: [reader.id] }),
    },
    { requiredKeys: [] },
  );
  async function expectTrueCounts() {
    for (const person of [editor, reader]) {
      for (const { name, articleCount } of (await person.get('/tags?counted=true')).items) {
        const published = await titlesSeenBy(person, `tag=${name}`);
        const drafts = await titlesSeenBy(person, `tag=${name}&status=draft`);
        expect(articleCount).toBe(published.length + drafts.length);
      }
    }
  }

  const audience = { departmentIds: [gone.id], memberIds: [reader.id] };
  const ids = [(await write({ tags: ['HR', 'Sales'], audience })).id];
  await write({ tags: ['HR', 'Office'] });
  await admin.delete(`/departments/${gone.id}`);
  for (const [turn, drawn] of fc.sample(fields, { seed: 25, numRuns: 16 }).entries()) {
    if (turn % 3 === 0) ids.push((await write(drawn)).id);
    else if (turn % 10 === 0) await editor.delete(`/articles/${ids.shift()}`);
    else await editor.patch(`/articles/${ids[turn % ids.length]}`, drawn);
    await expectTrueCounts();
  }
  const { HR, Office } = await tagsSeenBy(editor);
  await editor.post(`/tags/${HR.id}/merge`, { intoId: Office.id });
  await expectTrueCounts();

  await server.services.database.transaction(async (db) => {
    await db.delete(tagTallies);
    await articleRebuilds.find(({ name }) => name === 'tags').run(db);
  });
  await expectTrueCounts();
});

it('forgets a tag’s spelling once no article has it', async () => {
  const { editor, write } = await foundNewsroom(server);
  const { id } = await write({ tags: ['hr'] });
  await editor.patch(`/articles/${id}`, { tags: [] });

  expect((await write({ tags: ['HR'] })).tags).toEqual(['HR']);
});

it('keeps a tag that one article gains just as its last other loses it', async () => {
  const { admin, editor, write } = await foundNewsroom(server);
  let holder = await write({ tags: ['Baton'] });
  for (let round = 0; round < 5; round += 1) {
    [holder] = await Promise.all([
      write({ tags: ['Baton'] }),
      admin.delete(`/articles/${holder.id}`),
    ]);
    expect((await editor.get(`/articles/${holder.id}`)).tags).toEqual(['Baton']);
  }
});

it('lets editors rename, merge and delete tags', async () => {
  const { editor, reader, write } = await foundNewsroom(server);
  const both = await write({ tags: ['HR', 'People', 'Old'] });
  const one = await write({ tags: ['HR'] });
  const { HR, People, Old } = await tagsSeenBy(editor);
  const stream = await server.follow(reader);

  expect(await editor.refusal('PATCH', `/tags/${HR.id}`, { name: 'people' })).toMatchObject({
    status: 409,
    fields: { name: expect.any(String) },
  });
  expect(await editor.post(`/tags/${HR.id}/merge`, { intoId: People.id })).toEqual(People);
  await editor.patch(`/tags/${People.id}`, { name: 'PEOPLE' });
  await editor.delete(`/tags/${Old.id}`);

  for (const { id } of [both, one]) {
    expect((await reader.get(`/articles/${id}`)).tags).toEqual(['PEOPLE']);
  }
  await expect.poll(() => stream.changes).toContainEqual({ kind: 'tag', id: Old.id });
});

it('gives a colleague’s draft away neither by a rename nor by a merge', async () => {
  const { admin, editor, write } = await foundNewsroom(server);
  await write({ tags: ['Plans'] });
  const draft = await write({ tags: ['Merger'], status: 'draft' });
  const { Plans, Merger } = await tagsSeenBy(editor);

  expect(await admin.refusal('DELETE', `/tags/${Merger.id}`)).toMatchObject({ status: 404 });
  for (const intoId of [Merger.id, Plans.id]) {
    expect(await admin.refusal('POST', `/tags/${Plans.id}/merge`, { intoId })).toMatchObject({
      status: 400,
    });
  }
  expect(await admin.patch(`/tags/${Plans.id}`, { name: 'MERGER' })).toEqual({
    id: Plans.id,
    name: 'MERGER',
    version: 2,
  });
  expect((await editor.get(`/articles/${draft.id}`)).tags).toEqual(['MERGER']);
});

it('refuses changes to a reader, and hides tags from another organization', async () => {
  const { reader, write } = await foundNewsroom(server);
  const { editor: outsider } = await foundNewsroom(server);
  await write({ tags: ['HR', 'IT'] });
  const { HR, IT } = await tagsSeenBy(reader);

  expect(await tagsSeenBy(outsider)).toEqual({});
  for (const [method, path, body] of [
    ['PATCH', `/tags/${HR.id}`, { name: 'Mine' }],
    ['POST', `/tags/${HR.id}/merge`, { intoId: IT.id }],
    ['DELETE', `/tags/${HR.id}`],
  ]) {
    expect((await reader.request(method, path, body)).status).toBe(403);
    expect((await outsider.request(method, path, body)).status).toBe(404);
  }
});

it('takes tags as people type them', async () => {
  const { editor, reader, write } = await foundNewsroom(server);
  await write({ tags: ['#HR'] });

  expect((await write({ tags: ['HR\u200b', 'h\u200br', 'one, #two,', 'C#'] })).tags).toEqual([
    'C#',
    'HR',
    'one',
    'two',
  ]);
  const { HR, ...others } = await tagsSeenBy(reader);
  expect(Object.keys(others)).toEqual(['C#', 'one', 'two']);
  expect(await editor.refusal('PATCH', `/tags/${HR.id}`, { name: 'a, b' })).toMatchObject({
    status: 400,
  });
});

it('finds articles by their tags’ names, together with words of their texts', async () => {
  const { reader, write } = await foundNewsroom(server);
  await write({ title: 'Leave', body: 'Thirty days.', tags: ['People team'] });
  await write({ title: 'Pay', tags: ['People team'] });
  await write({ title: 'Lifts', body: 'Six people at most.' });

  expect(await titlesSeenBy(reader, 'q=people')).toEqual(['Lifts', 'Pay', 'Leave']);
  expect(await titlesSeenBy(reader, 'q=%23people')).toEqual(['Pay', 'Leave']);
  expect(await titlesSeenBy(reader, 'q=team+days')).toEqual(['Leave']);
});

it('lets no form that was opened earlier undo a change to a tag', async () => {
  const { admin, editor, write } = await foundNewsroom(server);
  const { id, version } = await write({ tags: ['HR'] });
  const { HR } = await tagsSeenBy(editor);
  const rename = { name: 'People', version: HR.version };
  const renamed = await admin.patch(`/tags/${HR.id}`, rename);

  expect(await admin.patch(`/tags/${HR.id}`, rename)).toEqual(renamed);
  for (const [path, edit] of [
    [`/tags/${HR.id}`, { ...rename, name: 'Staff' }],
    [`/articles/${id}`, { tags: ['HR', 'Pay'], version }],
  ]) {
    expect(await editor.refusal('PATCH', path, edit)).toMatchObject({
      status: 409,
      code: 'conflict',
    });
  }
});

it('drops the # from a tag that was stored with one', async () => {
  const { reader, write } = await foundNewsroom(server);
  await write({ tags: ['Hashed'] });
  await server.services.database.transaction(async (db) => {
    await db.update(tags).set({ name: '#Hashed', key: '#hashed' }).where(eq(tags.key, 'hashed'));
    await articleRebuilds.find(({ name }) => name === 'tags').run(db);
  });

  expect((await reader.get('/articles?tag=hashed')).items).toMatchObject([{ tags: ['Hashed'] }]);
});
