import { bigint, pgTable } from 'drizzle-orm/pg-core';

import { belongsTo } from '../../db/columns';
import { organizations } from '../organization/tables';

/** The sizes of an organization's blobs, added up, so that no upload has to read them all. */
export const storageTotals = pgTable('storage_totals', {
  orgId: belongsTo(organizations).primaryKey(),
  size: bigint({ mode: 'number' }).notNull(),
});
