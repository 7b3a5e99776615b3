import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { idArray, isAnyOf } from '../../db/sql';
import { invalid } from '../../http/refusal';
import type { Identified } from '../subjects';
import type { boardColumns, taskSteps } from './tables';

/** A board's columns, or a checklist's steps, with one moved to the position that a request names. */
export function reordered<Item>(items: Item[], moved: Item, position: number): Item[] {
  if (position >= items.length) {
    throw invalid({ position: `Choose a position from 0 to ${items.length - 1}.` });
  }
  const others = items.filter((item) => item !== moved);
  others.splice(position, 0, moved);
  return others;
}

/** Numbers the rows from 0, in the given order. */
export async function storePositions(
  db: Db,
  table: typeof boardColumns | typeof taskSteps,
  rows: Identified[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await db
    .update(table)
    .set({ position: sql`array_position(${idArray(ids)}, ${table.id}) - 1` })
    .where(isAnyOf(table.id, ids));
}
