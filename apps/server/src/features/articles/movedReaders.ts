import { and, eq, isNotNull } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import { eachMember, inAudience, members } from '../organization';
import { isAskedToConfirm } from './policy';
import { articles, movedReaders } from './tables';

/** Records what members are asked to confirm through the department that they are about to leave. */
export async function rememberWhoWasAsked(db: Db, memberIds: string[]): Promise<void> {
  const throughDepartment = and(
    isNotNull(articles.announcedTo),
    inAudience(articles.announcedTo, eachMember),
  );
  const asked = db
    .select({ articleId: articles.id, memberId: members.id, departmentId: members.departmentId })
    .from(members)
    .innerJoin(articles, eq(articles.orgId, members.orgId))
    .where(and(isAnyOf(members.id, memberIds), isAskedToConfirm(eachMember), throughDepartment));
  await db.insert(movedReaders).select(asked).onConflictDoNothing();
}
