import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { beforeAll, expect, it } from 'vitest';

import { openBlankDatabase } from '../testing/database';
import { rowsOf } from '../testing/migrations';
import { insertIfNew } from './insert';

const notes = pgTable('notes', {
  id: integer().primaryKey(),
  minutes: integer().default(15),
  shout: text().default(sql`upper('a')`),
  days: integer().array(),
  facts: jsonb(),
});

let database;
beforeAll(async () => {
  database = await openBlankDatabase();
  await rowsOf(
    database,
    `create table notes (id int primary key, minutes int default 15,
       shout text default upper('a'), days int[], facts jsonb)`,
  );
  return database.close;
});

const insert = (row) => database.transaction((db) => insertIfNew(db, notes, row));

it.each([
  ['gives what is left out its default', { id: 1, minutes: undefined }, '(1,15,A,,)'],
  ['keeps null', { id: 2, minutes: null, shout: null, days: null, facts: null }, '(2,,,,)'],
  ['keeps values', { id: 3, minutes: 0, shout: '', days: [1], facts: [2] }, '(3,0,"",{1},[2])'],
  ['passes over fields that are no column', { id: 4, other: 1 }, '(4,15,A,,)'],
])('%s', async (_case, row, stored) => {
  await insert(row);

  expect(await rowsOf(database, `select notes::text from notes where id = ${row.id}`)).toEqual([
    { notes: stored },
  ]);
});

it('says when the id is taken', async () => {
  expect([await insert({ id: 5 }), await insert({ id: 5, minutes: 1 })]).toEqual([true, false]);
});
