import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { OrganizationLock } from '../../http/context';

const LOCK_FUNCTIONS: Record<OrganizationLock, SQL> = {
  shared: sql`pg_advisory_xact_lock_shared`,
  exclusive: sql`pg_advisory_xact_lock`,
};

/** Selecting this takes an organization's lock, until the transaction ends. */
export function organizationLock(mode: OrganizationLock, orgId: SQLWrapper | string): SQL {
  return sql`${LOCK_FUNCTIONS[mode]}(hashtextextended(${orgId}::text, 0))`;
}
