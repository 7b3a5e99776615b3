import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { doingPendingParts } from '../../db/shortTransactions';
import { isAnyOf } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Job } from '../../services';
import { deleteSubjects } from '../deletion';
import { remainingParticipants } from './policy';
import { scheduleItemSubject } from './subject';
import {
  scheduleImports as imports,
  scheduleItems as items,
  pendingErasures as pending,
} from './tables';

export const ITEMS_DELETED_AT_ONCE = 500;

/** Deletes one transaction's worth of the items that meet a condition. Gives whether any may remain. */
export async function deleteSomeItems(db: Db, which: SQL | undefined): Promise<boolean> {
  const part = await db
    .select({ id: items.id })
    .from(items)
    .where(which)
    .limit(ITEMS_DELETED_AT_ONCE)
    .for('update', { skipLocked: true });
  const ids = part.map(({ id }) => id);
  await deleteSubjects(db, scheduleItemSubject, isAnyOf(items.id, ids));
  return ids.length === ITEMS_DELETED_AT_ONCE;
}

export function unseenItemOf(memberId: string): SQL {
  return sql`(${items.ownerId} = ${memberId} and not exists (select ${remainingParticipants}))`;
}

async function erasePart(db: Db, { memberId }: typeof pending.$inferSelect): Promise<void> {
  if (await deleteSomeItems(db, unseenItemOf(memberId))) {
    await db.insert(pending).values({ memberId });
  } else await db.delete(imports).where(eq(imports.ownerId, memberId));
}

export const erasePendingItems: Job = doingPendingParts(pending, erasePart);

/** Erases the items of a deleted account that nobody else sees. */
export async function eraseItems({ db, beforeReplying }: Context, memberId: string): Promise<void> {
  await db.insert(pending).values({ memberId });
  beforeReplying?.(erasePendingItems);
}
