import { addressesOf, EVERYONE, type Audience } from '@office/core/audiences';
import type { PlainDate } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import {
  invitesGroups,
  namedIds,
  patternOf,
  timingKey,
  withParticipantIds,
  type Cut,
  type Family,
  type StoredItem,
} from '@office/core/schedule';
import { dequal } from 'dequal/lite';
import { and, not, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { deleteNoticesAbout, notify, type Recipients } from '../notices';
import { membersIn, membersWhere } from '../organization';
import { audienceOf } from './policy';
import { keepTitleFor } from './storeParticipants';

/** The item, or the part of a series, that a change was aimed at: as it was, and as it is. */
export interface Revision {
  was: StoredItem;
  /** Missing once it is deleted. */
  is?: StoredItem;
  /** The dates of a series that it stands for. */
  cut?: Cut;
}

interface Dates {
  firstDate: PlainDate;
  lastDate: PlainDate | null;
}

export function notifyOfItem(
  context: MemberContext,
  recipients: Recipients,
  kind: NoticeKind,
  itemId: string,
  dates?: Dates,
): Promise<void> {
  const cause = { kind, subjectKind: 'scheduleItem', subjectId: itemId, ...dates } as const;
  return notify(context, recipients, cause);
}

export function datesOfCut({ date, extent }: Cut): Dates {
  return { firstDate: date, lastDate: extent === 'one' ? date : null };
}

function audienceOfStored(item: StoredItem): Audience {
  return audienceOf(withParticipantIds(item));
}

/** Gives a test of whether everyone who sees an item is sure to see one of these too. */
function coveredBy(items: StoredItem[]): (item: StoredItem) => boolean {
  const audiences = items.map(audienceOfStored);
  if (audiences.includes(EVERYONE)) return () => true;
  const addresses = new Set(audiences.flatMap((audience) => addressesOf(audience ?? {})));
  return (item) => {
    const audience = audienceOfStored(item);
    return audience !== EVERYONE && addressesOf(audience).every((each) => addresses.has(each));
  };
}

/** Whoever sees each of some items, and none of some others. */
function whoSees({ caller }: MemberContext, each: StoredItem[], none: StoredItem[]): SQLWrapper {
  const sees = (item: StoredItem): SQL => membersIn(audienceOfStored(item), caller);
  return membersWhere(and(...each.map(sees), ...none.map((item) => not(sees(item)))));
}

export function notifyOfNewItem(context: MemberContext, item: StoredItem): Promise<void> {
  const invited = invitesGroups(item) ? whoSees(context, [item], []) : namedIds(item.shares);
  return notifyOfItem(context, invited, 'meeting_added', item.id);
}

/** The one thing that those who stay in an item most need to hear of an edit, if any. */
function newsOf(was: StoredItem, is: StoredItem): { kind: NoticeKind; dates?: Dates } | undefined {
  if (timingKey(was) !== timingKey(is)) return { kind: 'meeting_moved' };
  const [had, has] = [patternOf(was), patternOf(is)];
  const isElsewhere = was.location !== is.location || was.roomId !== is.roomId;
  if (isElsewhere || has.length > had.length) return { kind: 'meeting_changed' };
  if (has.length === had.length) return undefined;
  return {
    kind: 'meeting_cancelled',
    dates: { firstDate: has.dateAt(has.length), lastDate: null },
  };
}

/** Those who see any of `told` have heard of it through that item. */
async function notifyOfRevision(
  context: MemberContext,
  { was, is, cut }: Revision,
  remains: boolean,
  told: StoredItem[],
): Promise<void> {
  const { db } = context;
  const { id } = is ?? was;
  const dates = cut && datesOfCut(cut);
  const those = (each: StoredItem[], none: StoredItem[] = []): SQLWrapper =>
    whoSees(context, each, [...none, ...told]);
  // What they were told before would now lead nowhere, or say that they are off it.
  const takeBack = (each: StoredItem[], none: StoredItem[]): Promise<void> =>
    deleteNoticesAbout(db, 'scheduleItem', [id], whoSees(context, each, none));

  if (!is) {
    if (!remains) await takeBack([was], []);
    return notifyOfItem(context, those([was]), 'meeting_cancelled', id, dates);
  }
  if (!dequal(audienceOfStored(was), audienceOfStored(is))) {
    if (was.id === id) await Promise.all([takeBack([was], [is]), takeBack([is], [was])]);
    await keepTitleFor(db, those([was], [is]), { id, title: was.title });
    await notifyOfItem(context, those([was], [is]), 'meeting_removed', id, dates);
    await notifyOfItem(context, those([is], [was]), 'meeting_added', id, dates);
  }
  const news = newsOf(was, is);
  if (news) await notifyOfItem(context, those([was, is]), news.kind, id, news.dates ?? dates);
}

/** A date edited alone is named by the date that it has in its series. */
export function revisionOf(was: StoredItem, after: Family): Revision {
  const date = was.seriesId && was.seriesDate;
  const is = after.find(({ id }) => id === was.id);
  return { was, is, cut: date ? { date, extent: 'one' } : undefined };
}

/** Tells everyone whom a change affects, once: of a series, and not of each of its dates as well. */
export async function notifyOfChange(
  context: MemberContext,
  aimedAt: Revision,
  before: Family,
  after: Family,
): Promise<void> {
  const isShared = (item: StoredItem): boolean => invitesGroups(item) || item.shares.length > 0;
  if (![...before, ...after].some(isShared)) return;
  const remains = ({ was }: Revision): boolean => after.some(({ id }) => id === was.id);
  await notifyOfRevision(context, aimedAt, remains(aimedAt), []);

  const told = [aimedAt.was, aimedAt.is ?? aimedAt.was];
  const singles = before.filter(({ id, seriesId }) => seriesId && id !== aimedAt.was.id);
  const haveAllHeard = coveredBy(told);
  const goneIds: string[] = [];
  for (const revision of singles.map((single) => revisionOf(single, after))) {
    const { was, is = was } = revision;
    if (![was, is].every(haveAllHeard)) {
      await notifyOfRevision(context, revision, remains(revision), told);
    } else if (!remains(revision)) {
      goneIds.push(was.id);
    }
  }
  if (goneIds.length > 0) {
    await deleteNoticesAbout(
      context.db,
      'scheduleItem',
      goneIds,
      whoSees(context, [aimedAt.was], []),
    );
  }
}
