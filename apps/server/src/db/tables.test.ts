import { createRequire } from 'node:module';

import { expect, it, onTestFinished } from 'vitest';

import { openTestDatabase } from '../testing/database';
import { blankForTest, migration, rowsOf } from '../testing/migrations';
import { migrate, readMigrations } from './migrate';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, udt_name, datetime_precision, collation_name,
                   is_nullable, column_default) as part
  from information_schema.columns where table_schema = 'public'
  union all
  select indexdef from pg_indexes where schemaname = 'public'
  union all
  select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
  order by 1`;

it('are the same whether made by the migrations or from the code', async () => {
  const files = Object.values(import.meta.glob('../**/tables.ts', { eager: true }));
  const describe = (tables) =>
    generateDrizzleJson({ ...tables }, undefined, undefined, 'snake_case');
  const statements = await generateMigration(describe([]), describe(files.flatMap(Object.values)));
  const [fromCode, migrated] = [await blankForTest(), await openTestDatabase()];
  onTestFinished(migrated.close);
  // Drizzle can't describe a function, so the migrations are its only home.
  const functions = readMigrations()
    .flatMap((each) => each.statements)
    .filter((statement) => /^\s*CREATE FUNCTION/.test(statement));
  await migrate(fromCode, [migration('0000_all', ...functions, ...statements)]);
  await migrate(migrated);

  expect(await rowsOf(migrated, SCHEMA)).toEqual(await rowsOf(fromCode, SCHEMA));
});
