import { sql, type Placeholder } from 'drizzle-orm';

import type { Db } from './database';

/** Stand-ins for the values that a prepared statement is given each time it runs. */
export type Slots<Values> = { [Name in keyof Values]-?: Placeholder<string, Values[Name]> };

/** Values or their slots, for a condition that serves prepared and one-off statements alike. */
export type Bound<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };

export interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const slots = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });
let statementCount = 0;

/** Builds and plans a statement once for each connection. Use it on hot paths. */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => { prepare(name: string): Statement<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const name = `statement_${(statementCount += 1)}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db, slots as Slots<Values>).prepare(name);
    statements.set(db, statement);
    return statement.execute(values as Record<string, unknown>);
  };
}

/** A limit that PostgreSQL can't see while it plans. Shown one, it plans the statement each time. */
export function unseenLimit(rows: Placeholder): Placeholder {
  // Drizzle writes any SQL as a limit, though its types name only numbers and placeholders.
  return sql`(select ${rows}::int)` as unknown as Placeholder;
}
