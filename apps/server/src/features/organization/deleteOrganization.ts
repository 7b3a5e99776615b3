import { eq, isNotNull, sql } from 'drizzle-orm';

import { cascadeInParts } from '../../db/cascade';
import type { Database, Db } from '../../db/database';
import { inShortTransactions } from '../../db/shortTransactions';
import type { MemberContext } from '../../http/context';
import { isQueued } from '../../mail/queue';
import type { Job } from '../../services';
import { discardSomeBlobsOf } from '../storage';
import { deleteInvitations } from './invitations';
import { organizationLock } from './lock';
import { invitations, members, organizations } from './tables';

/** For its only member. It closes every way in, and leaves the rest to `clearDeletedOrganizations`. */
export async function deleteOrganization(context: MemberContext): Promise<void> {
  const { db, now, caller } = context;
  // These would still be mailed. The others stop counting once their sender is gone.
  await deleteInvitations(context, isQueued(invitations.mailId));
  await db
    .update(members)
    .set({ status: 'removed', removedAt: now, userId: null })
    .where(eq(members.id, caller.memberId));
  await db
    .update(organizations)
    .set({ deletedAt: now, inviteCode: null })
    .where(eq(organizations.id, caller.orgId));
}

async function erase(database: Database, id: string, stopping?: AbortSignal): Promise<void> {
  const isIt = eq(organizations.id, id);
  const parts = [
    ...(await database.connection((db) => cascadeInParts(db, organizations, isIt))),
    (db: Db) => discardSomeBlobsOf(db, id),
    (db: Db) =>
      db
        .delete(organizations)
        .where(isIt)
        .then(() => false),
  ];
  for (const part of parts) {
    // Another server may be erasing it too, and a former member may be deleting their account.
    const underLock = async (db: Db): Promise<boolean> => {
      await db.execute(sql`select ${organizationLock('exclusive', id)}`);
      return part(db);
    };
    await inShortTransactions(database, underLock, stopping);
  }
}

export const clearDeletedOrganizations: Job = async ({ database }, stopping) => {
  const deleted = await database.connection((db) =>
    db
      .select({ id: organizations.id })
      .from(organizations)
      .where(isNotNull(organizations.deletedAt)),
  );
  for (const { id } of deleted) await erase(database, id, stopping);
};
