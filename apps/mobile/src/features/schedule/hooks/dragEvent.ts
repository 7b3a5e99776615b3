import { MINUTE } from '@office/core/common';
import {
  durationOf,
  instantInto,
  MINUTES_IN_A_DAY,
  minutesInto,
  spanFrom,
} from '@office/core/schedule';
import { useRef, useState, type ComponentProps } from 'react';
import { clamp, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useOnline } from '@/api/connection';
import type { DragSurface, Point } from '@/components/drag';
import { deviceZone } from '@/i18n/dates';

import { dated, type CalendarEvent } from '../calendarEvents';

export const SNAP_MINUTES = 15;

/** What a pointer took hold of. `days` moves it sideways only. */
export interface Hold {
  event: CalendarEvent;
  changes: 'start' | 'end' | 'days';
}

interface Lifted extends Hold {
  column: number;
}

interface Shift {
  days: number;
  minutes: number;
}

interface DragOptions {
  columns: number;
  /** `x` counts columns, with a fraction; `y` counts points, which in the grid are minutes. */
  holdAt: (at: Point) => Hold | undefined;
  onDrop: (before: CalendarEvent, after: CalendarEvent) => Promise<void> | void;
}

interface EventDrag {
  /** The event in hand, at the times that it would be dropped on. */
  held?: CalendarEvent;
  surface: Omit<ComponentProps<typeof DragSurface>, 'children'>;
}

const NO_SHIFT: Shift = { days: 0, minutes: 0 };

function snap({ x, y }: Point, columnWidth: number): Shift {
  'worklet';
  return {
    days: Math.round(x / columnWidth),
    minutes: Math.round(y / SNAP_MINUTES) * SNAP_MINUTES,
  };
}

function shifted({ event, changes, column }: Lifted, shift: Shift, columns: number): CalendarEvent {
  const { firstDate, startAt, allDay } = event;
  if (changes === 'end') {
    const duration = Math.max(durationOf(event) + shift.minutes * MINUTE, SNAP_MINUTES * MINUTE);
    return { ...event, ...dated({ ...spanFrom(startAt, duration), allDay }) };
  }
  const zone = allDay ? 'UTC' : deviceZone;
  const minutes =
    minutesInto(firstDate, startAt, zone) +
    clamp(shift.days, -column, columns - 1 - column) * MINUTES_IN_A_DAY +
    (changes === 'days' ? 0 : shift.minutes);
  const span = spanFrom(instantInto(firstDate, minutes, zone), durationOf(event));
  return { ...event, ...dated({ ...span, allDay }) };
}

/** Drags events over columns of days. It renders only as the pointer passes a step. */
export function useEventDrag({ columns, holdAt, onDrop }: DragOptions): EventDrag {
  const travel = useSharedValue({ x: 0, y: 0 });
  // Not state, or a panel that opens beside the grid would draw every event again.
  const width = useSharedValue(1);
  const [held, setHeld] = useState<CalendarEvent>();
  const lifted = useRef<Lifted>(undefined);

  function follow(shift: Shift): void {
    if (lifted.current) setHeld(shifted(lifted.current, shift, columns));
  }

  useAnimatedReaction(
    () => snap(travel.get(), width.get() / columns),
    (shift, before) => {
      if (shift.days !== before?.days || shift.minutes !== before.minutes) {
        scheduleOnRN(follow, shift);
      }
    },
  );

  function lift({ x, y }: Point): boolean {
    const column = (x * columns) / width.get();
    const hold = held ? undefined : holdAt({ x: column, y });
    lifted.current = hold && { ...hold, column: Math.floor(column) };
    follow(NO_SHIFT);
    return hold !== undefined;
  }

  async function release(dropped: boolean): Promise<void> {
    const hold = lifted.current;
    if (!hold) return;
    lifted.current = undefined;
    const shift = snap(travel.get(), width.get() / columns);
    if (dropped) await onDrop(hold.event, shifted(hold, shift, columns));
    setHeld(undefined);
  }

  return {
    held,
    surface: {
      travel,
      disabled: !useOnline(),
      onLift: lift,
      onRelease: (dropped) => void release(dropped),
      // A screen that is covered by another measures 0 on the web.
      onLayout: ({ nativeEvent }) => width.set(nativeEvent.layout.width || 1),
    },
  };
}

export function withHeld(
  events: CalendarEvent[],
  held: CalendarEvent | undefined,
): CalendarEvent[] {
  return held ? [...events.filter(({ key }) => key !== held.key), held] : events;
}
