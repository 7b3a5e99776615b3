import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { blankForTest, rowsOf } from '../testing/migrations';
import { driverError } from './database';

async function notebook() {
  const database = await blankForTest();
  await rowsOf(database, 'create table notes (id int primary key)');
  return { database, stored: () => rowsOf(database, 'select * from notes order by id') };
}

const insert = (db, id) => db.execute(sql`insert into notes values (${id})`);

it('stores nothing of a failed transaction, not even of a branch that runs on', async () => {
  const { database, stored } = await notebook();
  let writing;
  async function write(db) {
    for (let id = 0; id < 20; id += 1) await insert(db, id);
  }
  async function refuse(db) {
    await db.execute('select 1');
    throw new Error('refused');
  }

  await expect(
    database.transaction((db) => Promise.all([(writing = write(db)), refuse(db)])),
  ).rejects.toThrow('refused');
  await expect(writing).rejects.toThrow('already ended');
  expect(await stored()).toEqual([]);
});

it('sends the notifications of committed work in order, and of no other', async () => {
  const { database } = await notebook();
  const heard = [];
  await database.listen('notes', { onMessage: (text) => heard.push(text), onDrop() {} });
  const notifying = (payloads, id) => async (db) => {
    for (const payload of payloads) db.notify('notes', payload);
    db.enqueue(insert(db, id));
  };

  await database.transaction(notifying(["it's", '\\"; commit'], 1));
  await expect(database.transaction(notifying(['failed'], 1))).rejects.toThrow('Failed query');
  const refused = database.transaction(async (db) => {
    db.notify('notes', 'refused');
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  await database.connection(notifying(['last'], 2));

  await vi.waitFor(() => expect(heard).toEqual(["it's", '\\"; commit', 'last']));
});

describe('a statement that is enqueued', () => {
  it.each(['transaction', 'connection'])('runs once, in its turn, in a %s', async (lend) => {
    const { database, stored } = await notebook();

    const seen = await database[lend](async (db) => {
      db.enqueue(insert(db, 1));
      const { rows } = await db.execute('select * from notes');
      db.enqueue(insert(db, 2));
      return rows;
    });

    expect(seen).toEqual([{ id: 1 }]);
    expect(await stored()).toEqual([{ id: 1 }, { id: 2 }]);
  });

  it.each([
    ['is the last', (db) => db.enqueue(insert(db, 1)), /duplicate key/],
    [
      'is followed by a read',
      (db) => {
        db.enqueue(insert(db, 1));
        return db.execute('select 1');
      },
      /duplicate key/,
    ],
    ['never leaves', (db) => db.enqueue(insert(db, sql.placeholder('unset'))), /No value/],
  ])('fails the whole transaction with its own error when it %s', async (_case, fail, reason) => {
    const { database, stored } = await notebook();

    const error = await database
      .transaction(async (db) => {
        await insert(db, 1);
        await fail(db);
      })
      .catch(driverError);

    expect(error.message).toMatch(reason);
    await database.transaction((db) => insert(db, 2));
    expect(await stored()).toEqual([{ id: 2 }]);
  });

  it('is undone by a later refusal', async () => {
    const { database, stored } = await notebook();
    const refused = database.transaction(async (db) => {
      db.enqueue(insert(db, 1));
      throw new Error('refused');
    });

    await expect(refused).rejects.toThrow('refused');
    expect(await stored()).toEqual([]);
  });
});
