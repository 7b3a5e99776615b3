import { titledSearchForm, type Instant } from '@office/core/common';
import {
  anchorOf,
  endsBy,
  NO_REPEAT,
  type Anchor,
  type ScheduleItem,
  type ScheduleItemDetail,
  type Series,
} from '@office/core/schedule';

type Source = Partial<Series & Pick<ScheduleItemDetail, 'description' | 'sourceTemplateId'>> &
  Pick<ScheduleItem, 'title' | 'location' | 'startAt' | 'endAt' | 'timeZone' | 'allDay'>;

interface ComputedColumns extends Anchor {
  endsBy: Instant;
  searchText: string;
}

/** The columns that follow from what a member entered. An item that has an anchor keeps it. */
export function computedColumns(item: Source): ComputedColumns {
  const series = { ...NO_REPEAT, seriesExceptions: [], ...anchorOf(item), ...item };
  // An activity's task has only the activity's title there, and would crowd out the activity.
  const description = item.sourceTemplateId ? null : item.description;
  return {
    wallTime: series.wallTime,
    monthDay: series.monthDay,
    endsBy: endsBy(series),
    searchText: titledSearchForm(item.title, item.location, description),
  };
}
