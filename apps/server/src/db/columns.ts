import {
  addressesOf,
  audienceAt,
  type Audience,
  type LimitedAudience,
} from '@office/core/audiences';
import type { Instant } from '@office/core/common';
import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  customType,
  integer,
  uuid,
  type PgColumn,
  type PgIntegerBuilderInitial,
  type PgTable,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export type KeyedTable = PgTable & { id: PgColumn };

type IdColumn = NotNull<PgUUIDBuilderInitial<''>>;

export function primaryId(): HasDefault<IsPrimaryKey<IdColumn>> {
  return uuid().primaryKey().defaultRandom();
}

/** Names the row that this one belongs to, and is deleted with. */
export function belongsTo(table: KeyedTable): IdColumn {
  return uuid()
    .notNull()
    .references(() => table.id, { onDelete: 'cascade' });
}

/** Raised by each edit, so that one made from an older state can be told apart. */
export function version(): HasDefault<NotNull<PgIntegerBuilderInitial<''>>> {
  return integer().notNull().default(1);
}

/** Read and written as the API's own ISO string, so that rows need no converting. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Stored as its addresses, so that one comparison says whether a member is in it. */
export const audience = customType<{ data: LimitedAudience; driverData: string[] | null }>({
  dataType: () => 'text[]',
  // A prepared statement passes null through here too.
  toDriver: (value: Audience) => value && addressesOf(value),
  fromDriver: (addresses) => audienceAt(addresses ?? []),
});

/** Text that sorts by code point, whatever the database's own collation. */
export const sortableText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
