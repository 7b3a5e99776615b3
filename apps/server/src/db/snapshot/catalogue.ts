import { sql } from 'drizzle-orm';

import type { Db } from '../database';
import { MIGRATIONS_TABLE } from '../migrate';
import { REBUILDS_TABLE } from '../rebuild';

// Read from the database and not from the code, which describes only the newest migration.

export type Table = {
  name: string;
  /** Each column's SQL type, by name. */
  types: Record<string, string>;
};

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname as name,
           json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = quote_ident(current_schema())::regnamespace
      and relkind = 'r' and relname not in ${[MIGRATIONS_TABLE, REBUILDS_TABLE]}
      and attnum > 0 and not attisdropped
    group by relname
    order by relname`);
  return rows;
}

/** Lets rows arrive in any order, circular references too. Putting a key back checks every row. */
export async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  // In the order that they were made, which is the order that cascades fire in.
  const { rows: keys } = await db.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
           format('alter table %s add constraint %I %s',
                  conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace
    order by oid`);
  for (const { drop } of keys) await db.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await db.execute(sql.raw(add));
}
