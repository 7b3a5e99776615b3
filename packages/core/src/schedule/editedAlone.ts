import type { PlainDate } from '../common';
import type { ItemFields } from './item';
import { occurrenceAt, timesOf } from './repeats';
import { movedDate, splitSeries, timingKey } from './series';
import { askedAgain, inheritedShare, namedIds, withSkip } from './shares';
import { DETAILS, withFields, type OwnField, type StoredItem } from './storedItem';

/** A date that was edited alone. It is an item of its own, and its series hides that date. */
type Single = StoredItem & { seriesId: string; seriesDate: PlainDate };

export function isSingleOf(item: StoredItem, series: StoredItem): item is Single {
  return item.seriesId === series.id && item.seriesDate !== null;
}

/** One date of a series as an item of its own that has changed nothing yet. */
export function singleOn(series: StoredItem, date: PlainDate, id: string): Single {
  return {
    ...splitSeries(series, occurrenceAt(series, date), 'one').part,
    id,
    seriesId: series.id,
    seriesDate: date,
    nextSeriesId: null,
    shares: series.shares.map((share) => ({
      ...inheritedShare(share),
      ownAnswer: share.skippedDates.includes(date) ? 'no' : null,
    })),
  };
}

function isMoved(single: Single, series: StoredItem): boolean {
  const { startAt, endAt } = occurrenceAt(series, single.seriesDate);
  return (
    single.ownFields.includes('time') ||
    timingKey(single) !== timingKey({ ...single, startAt, endAt, allDay: series.allDay })
  );
}

function ownFieldsOf(single: Single, series: StoredItem): OwnField[] {
  const details = DETAILS.filter(
    (field) => single.ownFields.includes(field) || single[field] !== series[field],
  );
  return isMoved(single, series) ? [...details, 'time'] : details;
}

/** A list with the ids that another list gained, and without those that it lost. */
function changedLike(own: string[], before: string[], after: string[]): string[] {
  const [had, has] = [new Set(before), new Set(after)];
  const kept = own.filter((id) => has.has(id) || !had.has(id));
  return [...new Set([...kept, ...after.filter((id) => !had.has(id))])].sort();
}

/** A date edited alone once its series has changed. It lapses if the series has no place for it. */
export function followSeries(single: Single, before: StoredItem, after: StoredItem): Single[] {
  const seriesDate = movedDate(before, after, single.seriesDate);
  if (!seriesDate) return [];
  const ownFields = ownFieldsOf(single, before);
  const details: Partial<ItemFields> = Object.fromEntries(
    DETAILS.filter((field) => !ownFields.includes(field)).map((field) => [field, after[field]]),
  );
  const revised = withFields(single, {
    ...details,
    participantIds: changedLike(
      namedIds(single.shares),
      namedIds(before.shares),
      namedIds(after.shares),
    ),
    departmentIds: changedLike(single.departmentIds, before.departmentIds, after.departmentIds),
    everyone: before.everyone === after.everyone ? single.everyone : after.everyone,
  });

  const times = timesOf(
    ownFields.includes('time')
      ? single
      : splitSeries(after, occurrenceAt(after, seriesDate), 'one').part,
  );
  const move = { from: timingKey(single), to: timingKey(times) };
  // A No to this date is a skip, and a skip outlasts a move of the series.
  const shares = revised.shares.map((share) =>
    share.ownAnswer === 'no' ? share : askedAgain(share, 'ownAnswer', move),
  );
  return [{ ...revised, ...times, seriesId: after.id, seriesDate, ownFields, shares }];
}

/** An answer to the series holds until the date is answered or moved. A No holds for a moved one too. */
export function withSeriesAnswers(single: Single, series: StoredItem): Single {
  const toSeries = new Map(series.shares.map(({ memberId, answer }) => [memberId, answer]));
  const moved = isMoved(single, series);
  const shares = single.shares.map((share) => {
    const given = toSeries.get(share.memberId) ?? null;
    return { ...share, answer: share.ownAnswer ?? (moved && given !== 'no' ? null : given) };
  });
  return { ...single, shares };
}

/** The series with the date back in it. Whoever said No to it, at the series' own time, skips it. */
export function withDateBack(series: StoredItem, single: Single): StoredItem {
  const date = single.seriesDate;
  const toDate = new Map(single.shares.map(({ memberId, ownAnswer }) => [memberId, ownAnswer]));
  const moved = isMoved(single, series);
  return {
    ...series,
    seriesExceptions: series.seriesExceptions.filter((other) => other !== date),
    shares: series.shares.map((share) => {
      const answer = toDate.get(share.memberId);
      return answer && !moved ? withSkip(share, date, answer === 'no') : share;
    }),
  };
}
