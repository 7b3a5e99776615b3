import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { OrganizationLock } from '../../http/context';
import { accounts } from '../auth';

const LOCK_FUNCTIONS: Record<OrganizationLock, SQL> = {
  shared: sql`pg_advisory_xact_lock_shared`,
  exclusive: sql`pg_advisory_xact_lock`,
};

/** Selecting this takes an organization's lock, until the transaction ends. */
export function organizationLock(mode: OrganizationLock, orgId: SQLWrapper | string): SQL {
  return sql`${LOCK_FUNCTIONS[mode]}(hashtextextended(${orgId}::text, 0))`;
}

/**
 * Of two changes to an account's membership, the second sees what the first did. Take it after
 * any organization's lock. Gives false when the account has been deleted.
 */
export async function lockAccount(db: Db, id: string): Promise<boolean> {
  const locked = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
  return locked.length > 0;
}
