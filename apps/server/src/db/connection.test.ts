import { expect, it } from 'vitest';

import { blankForTest, rowsOf } from '../testing/migrations';

it('stores nothing of a failed transaction, not even of a branch that runs on', async () => {
  const database = await blankForTest();
  await rowsOf(database, 'create table notes (id int)');
  let writing;
  async function write(db) {
    for (let id = 0; id < 20; id += 1) await db.execute(`insert into notes values (${id})`);
  }
  async function refuse(db) {
    await db.execute('select 1');
    throw new Error('refused');
  }

  await expect(
    database.transaction((db) => Promise.all([(writing = write(db)), refuse(db)])),
  ).rejects.toThrow('refused');
  await expect(writing).rejects.toThrow('already failed');
  expect(await rowsOf(database, 'select * from notes')).toEqual([]);
});
