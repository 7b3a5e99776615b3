import { base, en, Faker } from '@faker-js/faker';
import { DAY, MINUTE, shiftInstant, type Instant } from '@office/core/common';
import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import { onlyRow } from '../../db/sql';
import { members } from '../../features/organization';
import type { Context } from '../../http/context';

const PAST_DAYS = 3 * 365;
const COMING_DAYS = 60;

export interface Colleague {
  id: string;
  departmentId: string | null;
}

/** What writes rows by the thousand into the one organization of a database. */
export interface Bulk extends Context {
  orgId: string;
  people: Colleague[];
  faker: Faker;
  someone: () => string;
  /** A half hour within office hours, in the last three years or up to `daysAhead` from now. */
  someTime: (daysAhead?: number) => Instant;
  insert: <Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]) => Promise<void>;
}

export async function openBulk({ db, now }: Context, seed: number): Promise<Bulk> {
  const faker = new Faker({ locale: [en, base], seed });
  const people = await db
    .select({ id: members.id, orgId: members.orgId, departmentId: members.departmentId })
    .from(members)
    .orderBy(members.joinedAt, members.sortName);

  return {
    db,
    now,
    orgId: onlyRow(people).orgId,
    people,
    faker,
    someone: () => faker.helpers.arrayElement(people).id,
    someTime(daysAhead = COMING_DAYS) {
      const days = faker.number.int({ min: -PAST_DAYS, max: daysAhead });
      return shiftInstant(
        now.slice(0, 10),
        days * DAY + faker.number.int({ min: 16, max: 34 }) * 30 * MINUTE,
      );
    },
    // As one JSON parameter, which is many times faster than a parameter for each value.
    async insert(table, rows) {
      const given = Object.entries(getTableColumns(table))
        .filter(([key]) => rows.some((row) => key in row))
        .map(([key, column]) => [key, toSnakeCase(column.name), column] as const);
      if (given.length === 0) return;
      const records = rows.map((row: Record<string, unknown>) =>
        Object.fromEntries(
          given.map(([key, name, column]) => [name, jsonValueOf(row[key], column)]),
        ),
      );
      const names = sql.join(
        given.map(([, name]) => sql.identifier(name)),
        sql`, `,
      );
      await db.execute(sql`insert into ${table} (${names}) select ${names}
        from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`);
    },
  };
}

function jsonValueOf(given: unknown, column: Column): unknown {
  const value = column.dataType === 'custom' ? column.mapToDriverValue(given) : given;
  return value instanceof Uint8Array ? `\\x${Buffer.from(value).toString('hex')}` : value;
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
