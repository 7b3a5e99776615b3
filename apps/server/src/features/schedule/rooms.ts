import { randomUUID } from 'node:crypto';

import type { PlainDate } from '@office/core/common';
import {
  applyChange,
  itemIn,
  type Family,
  type ItemChange,
  type StoredItem,
} from '@office/core/schedule';

import type { MemberContext } from '../../http/context';
import { found } from '../../http/refusal';
import { findClashes, roomTaken, type Booker } from '../rooms';
import { lockFamily } from './lockFamily';
import { datesOfCut, notifyOfItem } from './notices';
import { requireOccurrence } from './policy';
import { storeItems } from './storeItems';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items } from './tables';

function withoutDate(family: Family, itemId: string, date: PlainDate): Family {
  const deletion: ItemChange = { type: 'delete', itemId, cut: { date, extent: 'one' } };
  return family.some(({ id }) => id === itemId) ? applyChange(family, deletion) : family;
}

/** Refuses a change to an item that would book a room twice, or if asked to, leaves those dates out. */
export async function withRoomsFree(
  context: MemberContext,
  before: Family,
  after: Family,
  { id, leaveOutTaken }: { id: string; leaveOutTaken?: boolean },
): Promise<Family> {
  const matters = (item: StoredItem): boolean => !item.seriesId || item.endAt > context.now;
  const clashes = await findClashes(context, 'scheduleItem', before, after.filter(matters));
  if (clashes.length === 0) return after;

  const taken = clashes.flatMap((clash) => clash.dates.map((date) => ({ itemId: clash.id, date })));
  const rest = taken.reduce((family, { itemId, date }) => withoutDate(family, itemId, date), after);
  const canLeaveOut =
    rest.some((item) => item.id === id) && !clashes.some(({ forever }) => forever);
  if (canLeaveOut && leaveOutTaken) return rest;
  throw roomTaken([...new Set(taken.map(({ date }) => date))].sort(), canLeaveOut);
}

export const itemBooker: Booker = {
  subject: scheduleItemSubject,
  ownerId: items.ownerId,

  async release(context, itemId, date) {
    const before = await lockFamily(context.db, itemId);
    const item = found(before.filter(({ id }) => id === itemId));
    if (date) requireOccurrence(item, date);
    const isPart = date && item.repeatRule !== 'none';
    const cut = isPart ? ({ date, extent: 'one', partId: randomUUID() } as const) : undefined;
    const after = applyChange(before, { type: 'edit', itemId, cut, fields: { roomId: null } });

    await storeItems(context, before, after);
    const { id, ownerId } = itemIn(after, cut?.partId ?? itemId);
    await notifyOfItem(context, [ownerId], 'room_released', id, cut && datesOfCut(cut));
  },
};
