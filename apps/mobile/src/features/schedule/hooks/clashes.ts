import { TimeRange } from '@office/core/common';
import { busyTimes, byStart, rangeOf, type ScheduleItem, type Span } from '@office/core/schedule';
import { useQuery } from '@tanstack/react-query';

import { deviceZone } from '@/i18n/dates';

import { itemsIn } from './items';

export const clashesKey = ({ id }: { id: string }): string[] => ['schedule', 'clashes', id];

/** What else keeps me busy during an item or an activity, each with the times at which it first does. */
export function useClashingItems(event: Span & { id: string }): ScheduleItem[] {
  const range = rangeOf(event);
  const { data: items = [] } = useQuery({
    ...itemsIn(range),
    queryKey: [...clashesKey(event), range],
    enabled: TimeRange.safeParse(range).success,
  });
  return items
    .filter(({ id, sourceActivityId }) => (sourceActivityId ?? id) !== event.id)
    .flatMap((item) => {
      const [clash] = busyTimes(item, range, deviceZone);
      return clash ? [{ ...item, ...clash }] : [];
    })
    .sort(byStart);
}
