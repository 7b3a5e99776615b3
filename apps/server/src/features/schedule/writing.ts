import { randomUUID } from 'node:crypto';

import { isEmpty, type PlainDate } from '@office/core/common';
import {
  occurrenceOn,
  timingErrors,
  type NewScheduleItem,
  type ScheduleItemDetail,
  type ScheduleItemEdit,
} from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid, invalid } from '../../http/refusal';
import { assertRetry, freshChanges } from '../../http/writes';
import { publish } from '../live';
import { derivedColumns } from './derived';
import { replaceParticipants, tell } from './participants';
import { assertEditable } from './policy';
import { getItem, lockItem } from './reading';
import { scheduleItems as items } from './tables';

const UNSET = { location: null, allDay: false, repeatRule: 'none', repeatUntil: null } as const;

function publishItem(
  { db, caller }: MemberContext,
  id: string,
  participantIds: string[],
): Promise<void> {
  return publish(
    db,
    { memberIds: [caller.memberId, ...participantIds] },
    { kind: 'scheduleItem', id },
  );
}

export async function createItem(
  context: MemberContext,
  { id = randomUUID(), participantIds = [], ...fields }: NewScheduleItem,
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const item = { ...UNSET, timeZone: caller.timeZone, ...fields };
  assertValid(timingErrors(item));

  const [created] = await db
    .insert(items)
    .values({ ...item, ...derivedColumns(item), id, ownerId: caller.memberId })
    .onConflictDoNothing()
    .returning({ id: items.id });
  if (created) {
    await replaceParticipants(context, id, [], participantIds);
    await publishItem(context, id, participantIds);
  } else {
    await assertRetry(db, items, id, eq(items.ownerId, caller.memberId));
  }
  return getItem(context, id);
}

export async function editItem(
  context: MemberContext,
  id: string,
  edit: ScheduleItemEdit,
): Promise<ScheduleItemDetail> {
  const stored = await lockItem(context, id);
  assertEditable(stored);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const { participantIds = stored.participantIds, ...fields } = changes;
  const item = { ...stored, ...fields };
  assertValid(timingErrors(item));
  await context.db
    .update(items)
    .set({ ...fields, ...derivedColumns(item), version: stored.version + 1 })
    .where(eq(items.id, id));
  await replaceParticipants(context, id, stored.participantIds, participantIds);
  if (changes.startAt || changes.endAt) {
    const staying = participantIds.filter((memberId) => stored.participantIds.includes(memberId));
    await tell(context, staying, 'meeting_moved', id);
  }
  await publishItem(context, id, [...stored.participantIds, ...participantIds]);
  return getItem(context, id);
}

export async function deleteItem(
  context: MemberContext,
  id: string,
  occurrence?: PlainDate,
): Promise<void> {
  const { db, now } = context;
  const item = await lockItem(context, id);
  assertEditable(item);
  if (occurrence && item.seriesExceptions.includes(occurrence)) return;
  if (occurrence && !occurrenceOn(item, occurrence))
    throw invalid({ occurrence: 'This item does not occur on that date.' });

  if (occurrence && item.repeatRule !== 'none') {
    const seriesExceptions = [...item.seriesExceptions, occurrence].sort();
    await db
      .update(items)
      .set({ seriesExceptions, version: item.version + 1 })
      .where(eq(items.id, id));
  } else if (item.participantIds.length > 0) {
    await db.update(items).set({ cancelledAt: now }).where(eq(items.id, id));
  } else {
    await db.delete(items).where(eq(items.id, id));
  }
  await tell(context, item.participantIds, 'meeting_cancelled', id);
  await publishItem(context, id, item.participantIds);
}
