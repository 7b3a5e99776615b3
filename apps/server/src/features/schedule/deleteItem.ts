import { DAY, shiftInstant } from '@office/core/common';
import {
  applyChange,
  itemIn,
  occurrenceOn,
  patternOf,
  seriesIn,
  type Cut,
  type ScheduleItemDetail,
  type Series,
  type SeriesPart,
} from '@office/core/schedule';
import { lt } from 'drizzle-orm';

import { inShortTransactions } from '../../db/shortTransactions';
import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import type { Job } from '../../services';
import { deleteNoticesAbout } from '../notices';
import { deleteSomeItems } from './eraseItems';
import { getItem } from './getItem';
import { lockItem } from './lockFamily';
import { notifyOfChange, revisionOf } from './notices';
import { assertEditable, partOf } from './policy';
import { withRoomsFree } from './rooms';
import { storeItems } from './storeItems';
import { scheduleItems as items } from './tables';

const CANCELLED_KEPT_FOR = 90 * DAY;

function isAlreadyDeleted(series: Series, { date, extent }: Cut): boolean {
  if (extent === 'one') return series.seriesExceptions.includes(date);
  const { repeatUntil, repeatCount } = series;
  return date === (repeatCount ? patternOf(series).dateAt(repeatCount) : repeatUntil);
}

export async function deleteItem(
  context: MemberContext,
  itemId: string,
  { occurrence: date, extent = 'one' }: SeriesPart,
): Promise<void> {
  const { item, family: before } = await lockItem(context, itemId);
  assertEditable(item, context.caller);
  const named = date ? { date, extent } : undefined;
  if (named && isAlreadyDeleted(item, named)) return;

  const stored = itemIn(before, itemId);
  const was = named ? partOf(stored, named) : stored;
  const after = applyChange(before, { type: 'delete', itemId, cut: named });
  await storeItems(context, before, after);

  // With its last date the series as a whole is cancelled, and the notice says so.
  const whole = { was: seriesIn(before, stored) ?? stored };
  const part = named && !stored.seriesId ? { was, cut: named } : revisionOf(stored, after);
  await notifyOfChange(context, after.length === 0 ? whole : part, before, after);
}

/** Deletes a date that was edited alone, and shows the one that it stood in for again. */
export async function revertOccurrence(
  context: MemberContext,
  itemId: string,
): Promise<ScheduleItemDetail> {
  const { item, family: before } = await lockItem(context, itemId);
  assertEditable(item, context.caller);
  const was = itemIn(before, itemId);
  const series = seriesIn(before, was);
  const date = was.seriesDate;
  if (!series || !date || !occurrenceOn({ ...series, seriesExceptions: [] }, date)) {
    throw conflict('not_in_series', 'This item has no place in a series to go back to.');
  }

  const reverted = applyChange(before, { type: 'revert', itemId });
  const after = await withRoomsFree(context, before, reverted, series);
  await storeItems(context, before, after);
  await deleteNoticesAbout(context.db, 'scheduleItem', [itemId]);
  const cut = { date, extent: 'one' } as const;
  await notifyOfChange(
    context,
    { was, is: partOf(itemIn(after, series.id), cut), cut },
    before,
    after,
  );
  return getItem(context, series.id);
}

export const clearCancelledMeetings: Job = ({ database, clock }, stopping) => {
  const isOld = lt(items.cancelledAt, shiftInstant(clock(), -CANCELLED_KEPT_FOR));
  return inShortTransactions(database, (db) => deleteSomeItems(db, isOld), stopping);
};
