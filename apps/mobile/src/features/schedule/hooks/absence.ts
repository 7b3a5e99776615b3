import type { ListedTask } from '@office/core/boards';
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
import { randomUUID } from 'expo-crypto';

import { onceMoreIfUnanswered, RequestFailure } from '@/api/failure';
import type { Mutation } from '@/api/queryClient';
import type { ChangePattern } from '@/api/watches';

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
  tasks: ListedTask[];
  assigneeId?: string;
}

/** What the tasks of one board were handed over by. */
interface Handover {
  boardId: string;
  changeId: string;
}

export interface Cleared {
  meetings: MissedMeeting[];
  handovers: Handover[];
  /** How many tasks stayed, because the colleague does not work on their board. */
  keptCount: number;
}

/** A single meeting is declined, and a series is skipped date by date. */
function declinesOf({ item, occurrences }: MissedMeeting): Declines['meetings'] {
  return item.repeatRule === 'none'
    ? [{ itemId: item.id }]
    : occurrences.map(({ date }) => ({ itemId: item.id, date }));
}

async function clear({ meetings, tasks, assigneeId }: Clearance): Promise<Cleared> {
  const declined = meetings.flatMap(declinesOf);
  while (declined.length > 0) {
    const body = { meetings: declined.splice(0, DECLINE_LIMIT) };
    await onceMoreIfUnanswered(() => scheduleService.decline({ body }));
  }

  const cleared: Cleared = { meetings, handovers: [], keptCount: 0 };
  for (const boardId of new Set(tasks.map((task) => task.boardId))) {
    const taskIds = tasks.filter((task) => task.boardId === boardId).map(({ id }) => id);
    const request = {
      params: { id: boardId },
      body: { taskIds, assigneeId, changeId: randomUUID() },
    };
    try {
      const { changeId } = await onceMoreIfUnanswered(() => sourcesService.editTasks(request));
      if (changeId) cleared.handovers.push({ boardId, changeId });
    } catch (error) {
      if (!(error instanceof RequestFailure && error.fields.assigneeId)) throw error;
      cleared.keptCount += taskIds.length;
    }
  }
  return cleared;
}

async function undo({ meetings, handovers }: Cleared): Promise<void> {
  for (const { boardId, ...body } of handovers) {
    await sourcesService.undoTasks({ params: { id: boardId }, body });
  }
  for (const meeting of meetings) {
    const { id, answer } = meeting.item;
    for (const { date } of declinesOf(meeting)) {
      const body = date ? { occurrence: { date, skipped: false } } : { answer };
      await scheduleService.participate({ params: { id }, body });
    }
  }
}

const CHANGES: ChangePattern[] = ['scheduleItem', 'task', 'myTask'];

export function useClearAbsence(): Mutation<Clearance, Cleared> {
  return useMutation({ mutationFn: clear, meta: { changes: CHANGES } });
}

export function useUndoClearing(): Mutation<Cleared> {
  return useMutation({ mutationFn: undo, meta: { changes: CHANGES } });
}
