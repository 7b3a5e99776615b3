import { TimeRange } from '@office/core/common';
import { busyTimes, byStart, type ScheduleItem } from '@office/core/schedule';
import { useQuery } from '@tanstack/react-query';

import { deviceZone } from '@/i18n/dates';

import { itemsIn } from './items';

/** My items that keep me busy in a range, each with the times at which it first does. */
export function useClashingItems(range: TimeRange): ScheduleItem[] {
  const { data: items = [] } = useQuery({
    ...itemsIn(range),
    enabled: TimeRange.safeParse(range).success,
  });
  return items
    .flatMap((item) => {
      const [clash] = busyTimes(item, range, deviceZone);
      return clash ? [{ ...item, ...clash }] : [];
    })
    .sort(byStart);
}
