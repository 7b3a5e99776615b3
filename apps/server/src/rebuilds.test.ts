import { hash } from 'node:crypto';

import { tagKey } from '@office/core/articles';
import { searchForm } from '@office/core/common';
import { describe, expect, it } from 'vitest';

import { applyRebuilds, FOLD_VERSION, forgetRebuilds } from './db/rebuild';
import { articleTextColumns } from './features/articles/computedColumns';
import { foundCompany } from './testing/company';
import { rowsOf } from './testing/migrations';
import { serveForTests } from './testing/server';
import { buildWorld } from './testing/world';
import { rebuilds } from './upgrade';

const server = serveForTests();
const query = (text) => rowsOf(server.services.database, text);
const rebuildAll = () =>
  server.services.database.transaction((db) =>
    forgetRebuilds(db).then(() => applyRebuilds(db, rebuilds)),
  );

// When one of these fails, stored rows are out of date. Raise the version, and add its digest.
describe('what is stored changes only with its version', () => {
  const span = (first, last) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));
  const CHARACTERS = [
    span(0x0001, 0x06ff),
    span(0x1e00, 0x206f),
    span(0x3000, 0x30ff),
    span(0xfe00, 0xffee),
    '年会 한글 हिन्दी ไทย ﬁ 🎉 👩‍💻',
  ].join(' ');
  const body = [
    '# Straße',
    'A **bold**, *slanted* and ~~struck~~ `word`, **「年会」**です.\nA [link](https://a.test) ![map](b)',
    '- one\n  1. two\n- [x] three',
    '> quoted <b>&amp;</b>',
    '| a | b |\n|---|---|\n| c | d |',
    '```js\ncode\n```',
    'long '.repeat(100),
  ].join('\n\n');
  const digestOf = (value) => hash('md5', JSON.stringify(value)).slice(0, 8);
  const versionOf = (name) => rebuilds.find((rebuild) => rebuild.name === name).version;

  it.each([
    [
      'folded text',
      FOLD_VERSION,
      searchForm(CHARACTERS),
      { 1: 'b8c5d3a0', 2: '62fe583e', 3: 'ceac54eb' },
    ],
    [
      'an article’s columns',
      versionOf('articles'),
      articleTextColumns({ title: 'Café', body }),
      { 1: 'f736e088', 2: '7b210203', 3: 'df4ac20d' },
    ],
    [
      'a tag’s key',
      versionOf('tags'),
      tagKey(' #Café  how-to_2, C++ & 年会! '),
      { 1: 'ad7019ac', 2: 'fa5f4860', 3: 'fa5f4860' },
    ],
  ])('%s, at version %i', (_name, version, value, digests) => {
    expect(digestOf(value)).toBe(digests[version]);
  });
});

it('gives every computed column the value that the API wrote', async () => {
  await buildWorld(server);
  const columns = await query(`
    select table_name as table, column_name as column, data_type as type
    from information_schema.columns
    where table_schema = 'public' and column_name ~ '^(search_.*|sort_name|plain_text|excerpt)$'
       or (table_name, column_name) = ('tags', 'key')`);
  const contents = () =>
    Promise.all(
      columns.map(({ table }) => query(`select t::text as ${table} from ${table} t order by 1`)),
    );
  const written = await contents();

  for (const { table, column, type } of columns) {
    await query(`update ${table} set ${column} = gen_random_uuid()::text::${type}`);
  }
  await rebuildAll();

  expect(await contents()).toEqual(written);
});

it('merges tags whose keys become equal, and lets two others swap keys', async () => {
  const { admin } = await foundCompany(server);
  const article = { title: 'News', type: 'news', body: 'Body', status: 'published' };
  for (const tags of [['Café', 'Twin'], ['Café', 'Left'], ['Café'], ['Twin', 'Right']]) {
    await admin.post('/articles', { ...article, tags });
  }
  for (const [key, name] of Object.entries({ twin: 'CAFE', left: 'Right', right: 'Left' })) {
    await query(`update tags set name = '${name}' where key = '${key}'`);
  }
  await rebuildAll();

  expect((await admin.get('/tags?counted=true')).items).toMatchObject([
    { name: 'Café', articleCount: 4 },
    { name: 'Left', articleCount: 1 },
    { name: 'Right', articleCount: 1 },
  ]);
});
