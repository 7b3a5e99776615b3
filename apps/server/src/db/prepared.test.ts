import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { blankForTest } from '../testing/migrations';
import { prepared, preparedList } from './prepared';

const selectMultiples = preparedList((db, { step }, narrowing) =>
  db
    .select({ n: sql`n` })
    .from(sql`generate_series(0, 100, ${step}::int) as n`)
    .where(narrowing),
);

it('prepares a list once, whatever its length, and not when it is narrowed', async () => {
  const database = await blankForTest();
  await database.connection(async (db) => {
    expect(await selectMultiples(db, { step: 5 }, 1)).toEqual([{ n: 0 }]);
    expect(await selectMultiples(db, { step: 7 }, 1, sql`n > ${7}`)).toEqual([{ n: 14 }]);
    expect(await selectMultiples(db, { step: 3 }, 2)).toEqual([{ n: 0 }, { n: 3 }]);

    expect((await db.execute('select from pg_prepared_statements')).rows).toHaveLength(1);
  });
});

it('still runs a statement whose first use came after a failure', async () => {
  const database = await blankForTest();
  const selectOne = prepared((db) => db.select({ n: sql`n` }).from(sql`abs(1) as n`));
  const failed = database.transaction(async (db) => {
    db.enqueue(db.execute('select 1 / 0'));
    await Promise.all([selectOne(db, {}), selectOne(db, {})]);
  });

  await expect(failed).rejects.toThrow('1 / 0');
  expect(await database.connection((db) => selectOne(db, {}))).toEqual([{ n: 1 }]);
});
