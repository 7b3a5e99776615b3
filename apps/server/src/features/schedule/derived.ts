import { DAY, fold, shiftInstant, type Instant } from '@office/core/common';
import { anchorOf, type Anchor, type ScheduleItem } from '@office/core/schedule';

const NEVER: Instant = '9999-01-01T00:00:00.000Z';

type Source = Pick<
  ScheduleItem,
  'title' | 'location' | 'startAt' | 'endAt' | 'timeZone' | 'allDay' | 'repeatRule' | 'repeatUntil'
>;

export interface DerivedColumns extends Anchor {
  endsBy: Instant;
  searchText: string;
}

function endsBy({ startAt, endAt, repeatRule, repeatUntil }: Source): Instant {
  if (repeatRule === 'none') return endAt;
  if (!repeatUntil) return NEVER;
  return shiftInstant(repeatUntil, DAY + Date.parse(endAt) - Date.parse(startAt));
}

/** The columns that follow from what a member entered. */
export function derivedColumns(item: Source): DerivedColumns {
  return {
    ...anchorOf(item),
    endsBy: endsBy(item),
    searchText: fold(`${item.title}\n${item.location ?? ''}`),
  };
}
