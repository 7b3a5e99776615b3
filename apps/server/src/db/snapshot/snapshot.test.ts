import { Readable } from 'node:stream';

import { beforeAll, describe, expect, it } from 'vitest';

import { openBlankDatabase } from '../../testing/database';
import { blankForTest, migration, rowsOf } from '../../testing/migrations';
import { migrate } from '../migrate';
import { fromLines, loadSnapshot, planLoad, takeSnapshot, toLines } from '.';

const schema = migration(
  '0000_farm',
  'create table hens (id int primary key, mother int references hens, egg int not null)',
  `create table eggs (id int primary key, hen int not null references hens on delete cascade,
     "order" text, shell bytea, marks text[], facts jsonb, laid timestamptz(3), due date[], big bigint)`,
  'alter table hens add foreign key (egg) references eggs',
);
const later = migration('0001_rename', 'alter table eggs rename big to huge');

const FILL = String.raw`
  with laid as (
    insert into eggs values
      (1, 1, E'🎉 年会 "a"\n\\ \u2028', '\x00ff5c', '{"a,b",NULL,"NULL",""}', '{"n": 1.10}',
       '2027-03-01 08:00:00.123Z', '{2027-03-01}', 9007199254740993),
      (2, 2, '', '', '{}', 'null', null, '{}', null),
      (3, 3, null, null, null, null, null, null, null))
  insert into hens select id, id % 500 + 1, 1 from generate_series(1, 500) as id`;
const EVERYTHING = 'select eggs::text from eggs union all select hens::text from hens order by 1';
const KEYS = `select pg_get_constraintdef(oid) from pg_constraint where contype = 'f' order by oid`;
const TABLES = `select tablename from pg_tables where schemaname = 'public'`;

let source, lines;
beforeAll(async () => {
  source = await openBlankDatabase();
  await migrate(source, [schema]);
  await rowsOf(source, FILL);
  lines = await takeSnapshot(source, (snapshot) => Readable.from(toLines(snapshot)).toArray());
  return source.close;
});

/** In small pieces, which split lines and characters as a file's do. */
function read(text) {
  const bytes = Buffer.from(text.join(''));
  const pieces = Array.from({ length: Math.ceil(bytes.length / 3) }, (_, index) =>
    bytes.subarray(index * 3, index * 3 + 3),
  );
  return fromLines(Readable.from(pieces, { objectMode: false }));
}

async function restore(database, text = lines, migrations = [schema]) {
  await loadSnapshot(database, await planLoad(read(text), migrations), read(text));
}

describe('a snapshot', () => {
  it('has its migration first and its row counts last', () => {
    expect(JSON.parse(lines[0]).migration.id).toBe('0000_farm');
    expect(JSON.parse(lines.at(-1))).toEqual({ counts: { eggs: 3, hens: 500 } });
  });

  it('restores every value and circular reference, migrates on, and does so only once', async () => {
    const target = await blankForTest();
    await restore(target, lines, [schema, later]);
    await expect(restore(target, lines, [schema, later])).rejects.toThrow('already holds data');

    expect(await rowsOf(target, EVERYTHING)).toEqual(await rowsOf(source, EVERYTHING));
    expect(await rowsOf(target, KEYS)).toEqual(await rowsOf(source, KEYS));
    expect(await rowsOf(target, 'select max(huge)::text from eggs')).toEqual([
      { max: '9007199254740993' },
    ]);
  });

  it('restores into a database that was set up but never used', async () => {
    const target = await blankForTest();
    await migrate(target, [schema]);
    await restore(target);

    expect(await rowsOf(target, EVERYTHING)).toHaveLength(503);
  });

  it('changes nothing when its rows break a rule', async () => {
    const target = await blankForTest();
    const orphaned = lines.map((line) => line.replace('["3","3",null', '["3","999",null'));

    await expect(restore(target, orphaned)).rejects.toMatchObject({ cause: { code: '23503' } });
    expect(await rowsOf(target, TABLES)).toEqual([]);
  });

  it.each([
    ['is empty', () => []],
    ['lacks its first line', () => lines.slice(1)],
    ['lacks a batch', () => lines.toSpliced(2, 1)],
    ['lacks its last line', () => lines.slice(0, -1)],
    ['ends within a line', () => [lines.join('').slice(0, -5)]],
    ['goes on after its end', () => [...lines, lines[1]]],
  ])('is refused when it %s', async (_case, text) => {
    await expect(planLoad(read(text()), [schema])).rejects.toThrow('cut off or damaged');
  });

  it('is refused when it comes from a newer release', async () => {
    await expect(planLoad(read(lines), [])).rejects.toThrow(/newer release.*0000_farm/);
  });
});
