import { base, en, Faker } from '@faker-js/faker';
import { DAY, MINUTE, shiftInstant, type Instant } from '@office/core/common';
import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { insertRows } from '../../db/insertRows';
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
    .where(eq(members.status, 'active'))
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
    insert: (table, rows) => insertRows(db, table, rows),
  };
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
