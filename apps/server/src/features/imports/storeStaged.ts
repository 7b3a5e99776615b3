import { setTimeout as pause } from 'node:timers/promises';

import { lockRow } from '../../db/locks';
import { PAUSE_BETWEEN_PARTS_MS } from '../../db/shortTransactions';
import type { Staged } from '../../db/staging';
import type { MemberContext } from '../../http/context';
import type { Transact } from '../../http/route';
import { members } from '../organization';

/** Makes the imports of one member take turns, until the transaction ends. */
export function lockImports({ db, caller }: MemberContext): void {
  lockRow(db, members, caller.memberId);
}

/**
 * Stores the parts and shows them. Gives false, and shows nothing, if another import of the member
 * may have brought some of the same meanwhile, as when a file is sent twice.
 */
export async function storeStaged(
  transact: Transact,
  { parts, reveal }: Staged<MemberContext>,
  isOvertaken: (context: MemberContext) => Promise<boolean>,
): Promise<boolean> {
  for (const part of parts) {
    await pause(PAUSE_BETWEEN_PARTS_MS);
    await transact(({ db }) => part(db));
  }
  return transact(async (context) => {
    lockImports(context);
    if (await isOvertaken(context)) return false;
    await reveal(context);
    return true;
  });
}
