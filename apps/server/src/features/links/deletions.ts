import type { SubjectKind } from '@office/core/subjects';
import { and, eq, or, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { idArray, isAnyOf } from '../../db/sql';
import { deletedSubjects as deleted, origins } from './tables';

/** From now on, links to these things say that they are gone. */
export async function recordDeletion(db: Db, kind: SubjectKind, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await Promise.all([
    db
      .insert(deleted)
      .select(sql`select ${kind}, unnest(${idArray(ids)})`)
      .onConflictDoNothing(),
    db
      .delete(origins)
      .where(
        or(
          and(eq(origins.subjectKind, kind), isAnyOf(origins.subjectId, ids)),
          and(eq(origins.originKind, kind), isAnyOf(origins.originId, ids)),
        ),
      ),
  ]);
}

const selectDeleted = prepared((db, { kind, ids }: Slots<{ kind: SubjectKind; ids: string[] }>) =>
  db
    .select({ id: deleted.subjectId })
    .from(deleted)
    .where(and(eq(deleted.subjectKind, kind), isAnyOf(deleted.subjectId, ids))),
);

export async function deletedAmong(db: Db, kind: SubjectKind, ids: string[]): Promise<string[]> {
  return (await selectDeleted(db, { kind, ids })).map(({ id }) => id);
}
