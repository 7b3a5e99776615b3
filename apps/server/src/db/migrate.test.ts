import { expect, it } from 'vitest';

import { blankForTest, migration, rowsOf } from '../testing/migrations';
import { migrate } from './migrate';

const first = migration('0000_notes', 'create table notes (id int)');
const second = migration('0001_welcome', 'insert into notes values (1)');

it('applies each migration once, however many servers start together', async () => {
  const database = await blankForTest();
  await Promise.all([1, 2, 3].map(() => migrate(database, [first, second])));

  expect(await rowsOf(database, 'select * from notes')).toEqual([{ id: 1 }]);
});

it('leaves the data as it was when a migration fails', async () => {
  const database = await blankForTest();
  await migrate(database, [first]);
  const broken = migration('0002_broken', 'select 1 / 0');

  await expect(migrate(database, [first, second, broken])).rejects.toThrow();
  expect(await rowsOf(database, 'select * from notes')).toEqual([]);
});

it('refuses data from a newer release by name, and a migration that was rewritten', async () => {
  const database = await blankForTest();
  await migrate(database, [first, second]);
  await rowsOf(database, `update applied_migrations set release = '9.1.0'`);

  await expect(migrate(database, [first])).rejects.toThrow(/newer release, 9\.1\.0.*0001_welcome/);
  await expect(migrate(database, [first, { ...second, hash: 'other' }])).rejects.toThrow('0001');
});
