import { DAY, shiftInstant } from '@office/core/common';
import {
  occurrenceOn,
  splitSeries,
  takesAll,
  type ScheduleItemDetail,
  type SeriesPart,
} from '@office/core/schedule';
import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, type Refusal } from '../../http/refusal';
import type { Job } from '../../services';
import { deleteSubjects } from '../deletion';
import { publishChange, publishDeletion } from '../live';
import { notifyEach } from '../notices';
import { getItem, lockItem, participantIds } from './getItem';
import { notifyOfItem } from './notices';
import { requireOccurrence } from './participants';
import { assertEditable } from './policy';
import { storeRevision } from './rows';
import { editedAlone } from './series';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items } from './tables';

const CANCELLED_KEPT_FOR = 90 * DAY;

/**
 * Deletes some of the caller's items, and tells their participants unless they are `informed`
 * otherwise. A meeting leaves its title behind for that notice.
 */
async function discard(
  context: MemberContext,
  which: SQL | undefined,
  informed: string[],
): Promise<void> {
  const { db, now } = context;
  const cancelled = await db
    .update(items)
    .set({ cancelledAt: now, description: null, location: null, searchText: '', seriesId: null })
    .where(and(which, isNull(items.cancelledAt)))
    .returning({ id: items.id, ownerId: items.ownerId, participantIds });

  const unshared = cancelled.filter((item) => item.participantIds.length === 0).map(({ id }) => id);
  await deleteSubjects(db, scheduleItemSubject, isAnyOf(items.id, unshared));

  const unaware = cancelled.flatMap((meeting) =>
    meeting.participantIds
      .filter((memberId) => !informed.includes(memberId))
      .map((recipientId) => ({ recipientId, subjectId: meeting.id })),
  );
  await notifyEach(context, 'meeting_cancelled', 'scheduleItem', unaware);
  publishDeletion(context, scheduleItemSubject, ...cancelled);
}

function isAlreadyDeleted(item: ScheduleItemDetail, { occurrence, extent }: SeriesPart): boolean {
  return extent === 'following'
    ? item.repeatUntil === occurrence
    : item.seriesExceptions.some((date) => date === occurrence);
}

export async function deleteItem(
  context: MemberContext,
  id: string,
  part: SeriesPart,
): Promise<void> {
  const { db, caller } = context;
  const { extent = 'one' } = part;
  const item = await lockItem(context, id);
  assertEditable(item, caller);
  if (isAlreadyDeleted(item, part)) return;

  const occurrence = part.occurrence ? requireOccurrence(item, part.occurrence) : undefined;
  if (!occurrence || takesAll(item, occurrence.date, extent)) {
    await discard(context, or(eq(items.id, id), editedAlone(id)), item.participantIds);
  } else {
    await storeRevision(db, splitSeries(item, occurrence, extent).rest);
    if (extent === 'following') {
      await discard(context, editedAlone(id, occurrence.date), item.participantIds);
    }
    publishChange(context, scheduleItemSubject, item);
  }
  await notifyOfItem(context, item.participantIds, 'meeting_cancelled', id);
}

function notInSeries(): Refusal {
  return conflict('not_in_series', 'This item has no place in a series to go back to.');
}

/** Deletes an occurrence that was edited alone, and shows the one that it stood in for again. */
export async function revertOccurrence(
  context: MemberContext,
  id: string,
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const glimpse = await getItem(context, id);
  assertEditable(glimpse, caller);
  if (!glimpse.seriesId) throw notInSeries();

  // The series first, as every write that touches both takes them.
  const series = await lockItem(context, glimpse.seriesId);
  const item = await lockItem(context, id);
  const seriesExceptions = series.seriesExceptions.filter((date) => date !== item.seriesDate);
  const restored = { ...series, seriesExceptions };
  const occurrence =
    item.seriesId === series.id && item.seriesDate && occurrenceOn(restored, item.seriesDate);
  if (!occurrence) throw notInSeries();

  await storeRevision(db, restored);
  await discard(context, eq(items.id, id), series.participantIds);
  if (occurrence.startAt !== item.startAt || occurrence.endAt !== item.endAt) {
    await notifyOfItem(context, series.participantIds, 'meeting_moved', series.id);
  }
  publishChange(context, scheduleItemSubject, series);
  return getItem(context, series.id);
}

export const clearCancelledMeetings: Job = async ({ database, clock }) => {
  const isOld = lt(items.cancelledAt, shiftInstant(clock(), -CANCELLED_KEPT_FOR));
  await database.connection((db) => deleteSubjects(db, scheduleItemSubject, isOld));
};
