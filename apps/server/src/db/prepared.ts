import { sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Db } from './database';

/** Stand-ins for the values that a prepared statement is given each time it runs. */
export type Slots<Values> = { [Name in keyof Values]-?: Placeholder<string, Values[Name]> };

/** Values or their slots, for a condition that serves prepared and one-off statements alike. */
export type Bound<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };

export type Fields = Record<string, unknown>;

interface Statement<Result> {
  execute(values: Fields): Promise<Result>;
}

export interface Query<Result> {
  prepare(name: string): Statement<Result>;
}

interface ListQuery<Row> {
  limit(rows: number | Placeholder): Query<Row[]> & Statement<Row[]>;
}

export type PreparedList<Values, Row> = (
  db: Db,
  values: Values,
  rowLimit: number,
  narrowing?: SQL,
) => Promise<Row[]>;

const slots = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });
let statementCount = 0;

/** Builds and plans a statement once for each connection. Use it on hot paths. */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => Query<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const name = `statement_${(statementCount += 1)}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db, slots as Slots<Values>).prepare(name);
    statements.set(db, statement);
    return statement.execute(values as Fields);
  };
}

/** As `prepared`, for a statement that has a few forms, such as one for each table. */
export function preparedForEach<Form, Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>, form: Form) => Query<Result>,
): (db: Db, values: Values, form: Form) => Promise<Result> {
  const forms = new Map<Form, (db: Db, values: Values) => Promise<Result>>();
  return (db, values, form) => {
    const run = forms.get(form) ?? prepared<Values, Result>((...given) => build(...given, form));
    forms.set(form, run);
    return run(db, values);
  };
}

// Shown a limit, PostgreSQL plans the statement each time, so a subquery hides it. Drizzle writes
// any SQL as a limit, though its types name only numbers and placeholders.
const unseenLimit = sql`(select ${sql.placeholder('rowLimit')}::int)` as unknown as Placeholder;

/**
 * A list that is prepared as it first opens. With a `narrowing`, from a search, a filter or a
 * cursor, it is planned for the values at hand.
 */
export function preparedList<Values extends object, Row>(
  build: (db: Db, slots: Slots<Values>, narrowing?: SQL) => ListQuery<Row>,
): PreparedList<Values, Row> {
  const selectWhole = prepared<Values, Row[]>((...given) => build(...given).limit(unseenLimit));
  return (db, values, rowLimit, narrowing) =>
    narrowing
      ? build(db, slots as Slots<Values>, narrowing)
          .limit(rowLimit)
          .execute(values as Fields)
      : selectWhole(db, { ...values, rowLimit });
}
