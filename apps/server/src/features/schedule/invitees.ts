import { namedIds, type ItemFields, type StoredItem } from '@office/core/schedule';

import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { assertActiveMembers, assertDepartments } from '../organization';
import { assertInvitesEveryone } from './policy';

/** Checks whom a request names anew. Those whom the item had `before` may have left since. */
export async function assertInvitees(
  context: MemberContext,
  { participantIds = [], departmentIds = [], everyone, standInId }: Partial<ItemFields>,
  before?: StoredItem,
): Promise<void> {
  const { caller } = context;
  const known = new Set(before && namedIds(before.shares));
  const added = participantIds.filter((id) => !known.has(id));
  if (everyone) assertInvitesEveryone(caller);
  if (standInId === caller.memberId) {
    throw invalid({ standInId: 'Choose someone other than yourself.' });
  }
  await assertActiveMembers(context, added, 'participantIds');
  await assertDepartments(context, departmentIds, 'departmentIds');
  if (standInId) await assertActiveMembers(context, [standInId], 'standInId');
}
