import { randomUUID } from 'node:crypto';

import {
  newItem,
  timingErrors,
  type NewScheduleItem,
  type ScheduleItemDetail,
} from '@office/core/schedule';

import type { MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { getItem } from './getItem';
import { assertInvitees } from './invitees';
import { notifyOfNewItem } from './notices';
import { withRoomsFree } from './rooms';
import { rowOf, storeItems, storeRelations } from './storeItems';
import { scheduleItems as items } from './tables';

export async function createItem(
  context: MemberContext,
  { id = randomUUID(), ...entered }: NewScheduleItem,
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const fields = { timeZone: caller.timeZone, ...entered };
  assertValid(timingErrors(fields));
  const item = newItem(id, caller.memberId, fields);

  // The checks follow the row, so that a retry is not refused for clashing with itself.
  if (await createOnce(db, items, ['ownerId'], rowOf(item))) {
    await assertInvitees(context, fields);
    const whole = [item];
    const free = await withRoomsFree(context, [], whole, { ...fields, id });
    await storeRelations(context, [], whole);
    if (free !== whole) await storeItems(context, whole, free);
    await notifyOfNewItem(context, item);
  }
  return getItem(context, id);
}
