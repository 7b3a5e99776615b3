import type { Instant } from '@office/core/common';
import {
  busyTimes,
  byStart,
  DECLINE_LIMIT,
  isMeeting,
  type Declines,
  type Occurrence,
  type ScheduleItem,
  type Span,
} from '@office/core/schedule';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { scheduleService, sourcesService } from '../services/schedule';

/** A meeting with its dates that fall in an absence. */
export interface MissedMeeting {
  item: ScheduleItem;
  occurrences: [Occurrence, ...Occurrence[]];
}

export function meetingsIn(
  items: ScheduleItem[],
  span: Span,
  now: Instant,
  zone: string,
): MissedMeeting[] {
  const range = { from: span.startAt > now ? span.startAt : now, to: span.endAt };
  return items
    .filter((item) => !item.away && (isMeeting(item) || item.sourceActivityId))
    .flatMap<MissedMeeting>((item) => {
      const [first, ...later] = busyTimes(item, range, zone);
      return first ? { item, occurrences: [first, ...later] } : [];
    })
    .sort((one, other) => byStart(one.occurrences[0], other.occurrences[0]));
}

interface Clearance {
  meetings: MissedMeeting[];
  taskIds: string[];
  assigneeId?: string;
}

/** Gives how many tasks stayed, as those do whose board the colleague can't work on. */
async function clear({ meetings, taskIds, assigneeId }: Clearance): Promise<number> {
  const declined = meetings.flatMap<Declines['meetings'][number]>(({ item, occurrences }) =>
    item.repeatRule === 'none'
      ? { itemId: item.id }
      : occurrences.map(({ date }) => ({ itemId: item.id, date })),
  );
  while (declined.length > 0) {
    await scheduleService.decline({ body: { meetings: declined.splice(0, DECLINE_LIMIT) } });
  }
  const handovers = await Promise.allSettled(
    taskIds.map((id) => sourcesService.editTask({ params: { id }, body: { assigneeId } })),
  );
  return handovers.filter(({ status }) => status === 'rejected').length;
}

export function useClearAbsence(): Mutation<Clearance, number> {
  return useMutation({ mutationFn: clear, meta: { changes: ['scheduleItem', 'task'] } });
}
