import { searchWords, type Instant } from '@office/core/common';
import { and, like, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * A subquery as a selected field. Nesting it keeps Drizzle from dropping table names, which it
 * does in a select on one table and which would break the reference to the outer row.
 */
export function subquery<T>(query: SQL): SQL<T> {
  return sql<T>`(${query})`;
}

export function countOf(table: SQLWrapper, condition: SQL | undefined): SQL<number> {
  return subquery(sql`select count(*)::int from ${table} where ${condition}`);
}

/** Any number of ids as one parameter. */
export function idArray(ids: readonly string[] | SQLWrapper): SQL {
  // A slot is hidden from the planner, which would otherwise plan anew for each list's length.
  return sql`${Array.isArray(ids) ? sql.param(ids) : sql`(select ${ids}::uuid[])`}::uuid[]`;
}

export function isAnyOf(column: SQLWrapper, ids: readonly string[] | SQLWrapper): SQL {
  return sql`${column} = any(${idArray(ids)})`;
}

export function jsonObject<T>(fields: { [Name in keyof T]: SQLWrapper }): SQL<T> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql<T>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Aggregates rows into a JSON array, which is empty when there are none. */
export function jsonList<T>(item: SQL<T>, order: SQLWrapper): SQL<T[]> {
  return sql<T[]>`coalesce(json_agg(${item} order by ${order}), '[]')`;
}

/**
 * The rows of a query as a JSON array, built faster than a `jsonList` of `jsonObject`s.
 * `source` is the query from its `from` on.
 */
export function jsonRows<T>(fields: { [Name in keyof T]: SQLWrapper }, source: SQL): SQL<T[]> {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return subquery(sql`select to_json(array(
    select listed from (select ${sql.join(columns, sql`, `)} ${source}) as listed))`);
}

/** An instant in the API's form, for JSON that is built in SQL. */
export function instantText(column: SQLWrapper): SQL<Instant> {
  return sql<Instant>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The pattern, for `like`, of the texts that hold a word. */
export function patternOf(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Whether a column of folded text holds every word of a search. Nothing to match for a blank one. */
export function holdsEveryWord(folded: Column | SQL, query = ''): SQL | undefined {
  return and(...searchWords(query).map((word) => like(folded, patternOf(word))));
}

/** What to select from, for fields that need no table. */
export const noTable = sql`(select) as no_table`;

/** The row of a statement that always gives exactly one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}
