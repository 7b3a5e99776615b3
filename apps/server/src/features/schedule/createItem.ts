import { randomUUID } from 'node:crypto';

import {
  newItem,
  timingErrors,
  type NewScheduleItem,
  type ScheduleItemDetail,
} from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { getItem } from './getItem';
import { assertInvitees } from './invitees';
import { notifyOfNewItem } from './notices';
import { withRoomsFree } from './rooms';
import { rowOf, storeRelations } from './storeItems';
import { scheduleItems as items } from './tables';

export async function createItem(
  context: MemberContext,
  { id = randomUUID(), ...entered }: NewScheduleItem,
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const fields = { timeZone: caller.timeZone, ...entered };
  assertValid(timingErrors(fields));
  const item = newItem(id, caller.memberId, fields);
  // The room is booked once the row is known to be new, so that a retry can't clash with itself.
  const roomless = { ...item, roomId: null };

  if (await createOnce(db, items, ['ownerId'], rowOf(roomless))) {
    await assertInvitees(context, fields);
    const [booked = item] = await withRoomsFree(context, [], [item], { ...fields, id });
    if (booked.roomId) await db.update(items).set(rowOf(booked)).where(eq(items.id, id));
    await storeRelations(context, [], [booked]);
    await notifyOfNewItem(context, item);
  }
  return getItem(context, id);
}
