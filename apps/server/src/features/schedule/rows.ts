import type { ScheduleItemDetail } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { computedColumns } from './computedColumns';
import { scheduleItems as items } from './tables';

/** An item's row, from its owner's view of it. Drizzle passes over fields that are no column. */
export function rowOf(item: ScheduleItemDetail): typeof items.$inferInsert {
  return { ...item, ...computedColumns(item) };
}

/** Writes a locked item back as its next version. */
export async function storeRevision(db: Db, item: ScheduleItemDetail): Promise<void> {
  await db
    .update(items)
    .set({ ...rowOf(item), version: item.version + 1 })
    .where(eq(items.id, item.id));
}
