import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { generateNKeysBetween } from 'fractional-indexing';

import { adjustCounts } from '../counts';
import { tasks } from '../tables';

const ROWS_AT_ONCE = 500;

/** Stores `count` twins of the last card in a column, far faster than the API would. */
export function fillBoard({ services, now }, { id }, count) {
  return services.database.transaction(async (db) => {
    const [model] = await db.select().from(tasks).where(eq(tasks.id, id));
    const twins = generateNKeysBetween(model.sortKey, null, count).map((sortKey) => ({
      ...model,
      id: randomUUID(),
      sortKey,
    }));
    adjustCounts({ db, now }, model.boardId, [], twins);
    while (twins.length > 0) await db.insert(tasks).values(twins.splice(0, ROWS_AT_ONCE));
  });
}
