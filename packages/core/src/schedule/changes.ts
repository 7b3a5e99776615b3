import type { PlainDate } from '../common';
import { followSeries, isSingleOf, singleOn, withDateBack, withSeriesAnswers } from './editedAlone';
import type { ItemFields, ParticipationEdit } from './item';
import { occurrenceAt } from './repeats';
import { hasDates, movedDates, splitSeries, timingKey, type Extent } from './series';
import { askedAgain, newShare, withSkip, type Share } from './shares';
import { invitesGroups, withFields, type StoredItem } from './storedItem';

/** A series with its dates that were edited alone, or else one item. */
export type Family = StoredItem[];

/** A part of a series: one date, or that date and all that follow. */
export interface Cut {
  date: PlainDate;
  extent: Extent;
}

/** All that can be done to an item. A cut with an edit makes a new item, under `partId`. */
export type ItemChange = { itemId: string } & (
  | { type: 'edit'; fields: Partial<ItemFields>; cut?: Cut & { partId: string } }
  | { type: 'delete'; cut?: Cut }
  | { type: 'revert' }
  | { type: 'participate'; memberId: string; edit: ParticipationEdit }
);

const DELETED_PART = 'deleted';

export function itemIn(family: Family, id: string): StoredItem {
  const item = family.find((member) => member.id === id);
  if (!item) throw new Error('The item is not in its family');
  return item;
}

export function seriesIn(family: Family, item: StoredItem): StoredItem | undefined {
  return family.find((series) => isSingleOf(item, series));
}

function replaced(family: Family, item: StoredItem): Family {
  return family.map((member) => (member.id === item.id ? item : member));
}

/** Whether every date before a cut is deleted. The series then goes on under its own id. */
export function isWholeSeries(family: Family, series: StoredItem, { date, extent }: Cut): boolean {
  const { rest } = splitSeries(series, occurrenceAt(series, date), extent);
  const isEarlier = (item: StoredItem): boolean =>
    isSingleOf(item, series) && item.seriesDate < date;
  return extent === 'following' && !hasDates(rest) && !family.some(isEarlier);
}

/** Makes part of a series an item of its own, and gives its id. Nobody's calendar changes by it. */
function cutOut(family: Family, series: StoredItem, cut: Cut, id: string): [Family, string] {
  const { date, extent } = cut;
  if (series.repeatRule === 'none') return [family, series.id];
  const { part, rest } = splitSeries(series, occurrenceAt(series, date), extent);
  if (extent === 'one') return [[...replaced(family, rest), singleOn(series, date, id)], id];

  if (isWholeSeries(family, series, cut)) return [replaced(family, part), series.id];

  const sharesSkipping = (keeps: (skipped: PlainDate) => boolean): Share[] =>
    series.shares.map((share) => ({ ...share, skippedDates: share.skippedDates.filter(keeps) }));
  const head = { ...rest, nextSeriesId: id, shares: sharesSkipping((day) => day < date) };
  const tail = { ...part, id, shares: sharesSkipping((day) => day >= date) };
  const divided = replaced(family, head).map((item) =>
    isSingleOf(item, series) && item.seriesDate >= date ? { ...item, seriesId: id } : item,
  );
  return [[...divided, tail], id];
}

function editSingle(before: StoredItem, fields: Partial<ItemFields>): StoredItem {
  const after = withFields(before, fields);
  const move = { from: timingKey(before), to: timingKey(after) };
  return {
    ...after,
    // What is set to the series' own value follows the series again.
    ownFields: before.ownFields.filter((field) =>
      field === 'time' ? move.from === move.to : before[field] === after[field],
    ),
    shares: after.shares.map((share) => askedAgain(share, 'ownAnswer', move)),
  };
}

function edit(family: Family, id: string, fields: Partial<ItemFields>): Family {
  const before = itemIn(family, id);
  // A date that is given a rule of its own leaves the series that it came from.
  if (seriesIn(family, before) && (fields.repeatRule ?? 'none') === 'none') {
    return replaced(family, editSingle(before, fields));
  }

  const revised = withFields(before, fields);
  const move = { from: timingKey(before), to: timingKey(revised) };
  const shares = revised.shares.map((share) => ({
    ...askedAgain(share, 'answer', move),
    ownAnswer: null,
    skippedDates: movedDates(before, revised, share.skippedDates),
  }));
  const after = { ...revised, shares, seriesId: null, seriesDate: null, ownFields: [] };
  return replaced(family, after).flatMap((item) =>
    isSingleOf(item, before) ? followSeries(item, before, after) : item,
  );
}

function remove(family: Family, id: string): Family {
  const { nextSeriesId } = itemIn(family, id);
  return family
    .filter((item) => item.id !== id && item.seriesId !== id)
    .map((item) => (item.nextSeriesId === id ? { ...item, nextSeriesId } : item));
}

function revert(family: Family, single: StoredItem): Family {
  return family.flatMap((item) => {
    if (item === single) return [];
    return isSingleOf(single, item) ? withDateBack(item, single) : item;
  });
}

function participate(
  family: Family,
  target: StoredItem,
  memberId: string,
  { answer, reminderMinutes, occurrence }: ParticipationEdit,
): Family {
  const shareIn = (item: StoredItem): Share | undefined =>
    item.shares.find((share) => share.memberId === memberId) ??
    (invitesGroups(item) ? newShare(memberId, false) : undefined);
  const reminder = reminderMinutes === undefined ? {} : { reminderMinutes, hasOwnReminder: true };
  const seriesReminder = shareIn(target)?.reminderMinutes;

  function inTarget(share: Share): Share {
    const said =
      answer !== undefined && (seriesIn(family, target) ? { ownAnswer: answer } : { answer });
    const edited = { ...share, ...said, ...reminder };
    return occurrence ? withSkip(edited, occurrence.date, occurrence.skipped) : edited;
  }

  function inSingle(share: Share): Share {
    const keepsReminder = share.hasOwnReminder && share.reminderMinutes !== seriesReminder;
    const isOverruled = answer === 'no' && share.ownAnswer !== 'no';
    return {
      ...share,
      ...(!keepsReminder && reminder),
      ...(isOverruled && { ownAnswer: null, formerAnswer: null }),
    };
  }

  return family.map((item) => {
    const share = item === target || isSingleOf(item, target) ? shareIn(item) : undefined;
    if (!share) return item;
    const others = item.shares.filter((other) => other !== share);
    return { ...item, shares: [...others, item === target ? inTarget(share) : inSingle(share)] };
  });
}

function changed(family: Family, change: ItemChange): Family {
  const item = itemIn(family, change.itemId);
  const whole: [Family, string] = [family, item.id];
  switch (change.type) {
    case 'edit': {
      const { cut, fields } = change;
      return edit(...(cut ? cutOut(family, item, cut, cut.partId) : whole), fields);
    }
    case 'delete':
      return remove(...(change.cut ? cutOut(family, item, change.cut, DELETED_PART) : whole));
    case 'revert':
      return revert(family, item);
    case 'participate':
      return participate(family, item, change.memberId, change.edit);
  }
}

/**
 * The result of any change to an item or a series. The server only locks, checks and stores: what
 * happens to each date, answer and skip is decided here. A series with no date left is gone.
 */
export function applyChange(family: Family, change: ItemChange): Family {
  const after = changed(family, change);
  return after
    .filter((item) => hasDates(item) || after.some(({ seriesId }) => seriesId === item.id))
    .map((item) => {
      const series = seriesIn(after, item);
      return series && isSingleOf(item, series) ? withSeriesAnswers(item, series) : item;
    });
}
