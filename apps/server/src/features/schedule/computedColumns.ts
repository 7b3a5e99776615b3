import { fold, type Instant } from '@office/core/common';
import {
  anchorOf,
  endsBy,
  NO_REPEAT,
  type Anchor,
  type ScheduleItem,
  type Series,
} from '@office/core/schedule';

type Source = Partial<Series> &
  Pick<ScheduleItem, 'title' | 'location' | 'startAt' | 'endAt' | 'timeZone' | 'allDay'>;

interface ComputedColumns extends Anchor {
  endsBy: Instant;
  searchText: string;
}

/** The columns that follow from what a member entered. An item that has an anchor keeps it. */
export function computedColumns(item: Source): ComputedColumns {
  const series = { ...NO_REPEAT, seriesExceptions: [], ...anchorOf(item), ...item };
  return {
    wallTime: series.wallTime,
    monthDay: series.monthDay,
    endsBy: endsBy(series),
    searchText: fold(`${item.title}\n${item.location ?? ''}`),
  };
}
