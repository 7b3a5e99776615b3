import { randomUUID } from 'node:crypto';

import type { Services } from '../../services';
import type { Subject } from '../subjects';
import { searchAmong } from './search';
import { searchablesOf } from './searchables';

/**
 * The embedded database compiles its code and learns of each table at their first use, and a search
 * uses most of both. Made before the server listens, for nobody, the first one holds up no request.
 */
export async function warmUpSearch(
  { database, clock }: Services,
  subjects: Subject[],
): Promise<void> {
  const id = randomUUID();
  const nobody = { memberId: id, orgId: id, roleId: id, departmentId: null };
  const caller = { ...nobody, timeZone: 'UTC', permissions: [] };
  const search = searchAmong(searchablesOf(subjects));
  await database.connection((db) => search({ db, now: clock(), caller }, { q: 'e', limit: 1 }));
}
