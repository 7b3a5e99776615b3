import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { expect, it, vi } from 'vitest';

import { blankForTest, migration, rowsOf } from '../testing/migrations';
import { migrate } from './migrate';
import { rebuildOf } from './rebuild';
import { loadSnapshot, takeSnapshot } from './snapshot';

const ROWS = 401;
const notes = pgTable('notes', { id: integer().primaryKey(), body: text(), shout: text() });
const schema = migration(
  '0000_notes',
  'create table notes (id int primary key, body text, shout text)',
);
const shout = ({ body }) => ({ shout: body.toUpperCase() });
const shoutsIn = (database) => rowsOf(database, 'select distinct shout from notes');

async function filledDatabase() {
  const database = await blankForTest();
  await migrate(database, [schema]);
  await rowsOf(database, `insert into notes select generate_series(1, ${ROWS}), 'a'`);
  return database;
}

it('reaches each row once for each version, however many servers start together', async () => {
  const database = await filledDatabase();
  const compute = vi.fn(shout);
  const start = (version) => migrate(database, [schema], [rebuildOf(notes, version, compute)]);

  await Promise.all([1, 1, 1].map(start));
  expect(compute).toHaveBeenCalledTimes(ROWS);
  expect(await shoutsIn(database)).toEqual([{ shout: 'A' }]);

  compute.mockReturnValue({ shout: 'A!' });
  await start(2);
  expect(await shoutsIn(database)).toEqual([{ shout: 'A!' }]);
});

it('changes nothing when it fails, and runs again at the next start', async () => {
  const database = await filledDatabase();
  const failing = (row) => (row.id === ROWS ? Promise.reject(new Error('Stopped')) : shout(row));

  await expect(migrate(database, [schema], [rebuildOf(notes, 1, failing)])).rejects.toThrow();
  expect(await shoutsIn(database)).toEqual([{ shout: null }]);
  await migrate(database, [schema], [rebuildOf(notes, 1, shout)]);
  expect(await shoutsIn(database)).toEqual([{ shout: 'A' }]);
});

it('runs after a restore, even in a database where it ran while that was empty', async () => {
  const [source, target] = [await filledDatabase(), await blankForTest()];
  const rebuilds = [rebuildOf(notes, 1, shout)];
  await migrate(target, [schema], rebuilds);
  await takeSnapshot(source, (snapshot) =>
    loadSnapshot(target, { before: [schema], all: [schema] }, snapshot, rebuilds),
  );

  expect(await shoutsIn(target)).toEqual([{ shout: 'A' }]);
});
