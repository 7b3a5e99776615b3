import { inArray, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { deleteFiles } from '../files';
import { recordDeletion } from '../links';
import { deleteNoticesAbout } from '../notices';
import { erasePictures } from '../pictures';
import type { Subject } from '../subjects';
import { deleteReactions } from '../threads';

/**
 * Deletes the things of one kind that meet a condition, and all that points at them. Notices and
 * the like can point at any kind, so no foreign key takes those along.
 */
export async function deleteSubjects(
  db: Db,
  { kind, table, children = [] }: Subject,
  which: SQL | undefined,
): Promise<void> {
  for (const { subject, parentId } of children) {
    const parents = db.select({ id: table.id }).from(table).where(which);
    await deleteSubjects(db, subject, inArray(parentId, parents));
  }
  const deleted = await db.delete(table).where(which).returning({ id: table.id });
  const ids = deleted.map(({ id }) => id as string);
  if (ids.length === 0) return;
  await Promise.all([
    deleteNoticesAbout(db, kind, ids),
    deleteReactions(db, kind, ids),
    deleteFiles(db, kind, ids),
    erasePictures(db, kind, ids),
    recordDeletion(db, kind, ids),
  ]);
}
