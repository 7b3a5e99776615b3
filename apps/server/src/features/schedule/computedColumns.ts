import { fold, type Instant } from '@office/core/common';
import {
  anchorOf,
  tallyUntil,
  type Anchor,
  type ScheduleItem,
  type Series,
} from '@office/core/schedule';

const NEVER: Instant = '9999-01-01T00:00:00.000Z';

type Source = Partial<Series> &
  Pick<
    ScheduleItem,
    | 'title'
    | 'location'
    | 'startAt'
    | 'endAt'
    | 'timeZone'
    | 'allDay'
    | 'repeatRule'
    | 'repeatUntil'
  >;

interface DerivedColumns extends Anchor {
  endsBy: Instant;
  searchText: string;
}

/** A series with every occurrence hidden ends as it starts. */
function endsBy(series: Series): Instant {
  if (series.repeatRule === 'none') return series.endAt;
  if (!series.repeatUntil) return NEVER;
  return tallyUntil(series, series.repeatUntil).last?.endAt ?? series.startAt;
}

export function searchTextOf({ title, location }: Pick<Source, 'title' | 'location'>): string {
  return fold(`${title}\n${location ?? ''}`);
}

/** The columns that follow from what a member entered. An item that has an anchor keeps it. */
export function computedColumns(item: Source): DerivedColumns {
  const series = { seriesExceptions: [], ...anchorOf(item), ...item };
  return {
    wallTime: series.wallTime,
    monthDay: series.monthDay,
    endsBy: endsBy(series),
    searchText: searchTextOf(item),
  };
}
