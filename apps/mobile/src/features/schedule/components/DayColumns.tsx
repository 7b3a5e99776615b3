import { MINUTE, wallClockAt, type PlainDate } from '@office/core/common';
import {
  durationOf,
  inLanes,
  instantInto,
  MINUTES_IN_A_DAY,
  minutesInto,
  spanFrom,
  type Stretch,
} from '@office/core/schedule';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DragSurface, type Point } from '@/components/drag';
import { deviceZone } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout } from '@/theme';

import { dated, eventsOn, type CalendarEvent } from '../calendarEvents';
import { SNAP_MINUTES, useEventDrag, withHeld, type Hold } from '../hooks/dragEvent';
import { useMoveEvent } from '../hooks/moveEvent';
import { BAR_HEIGHT, EventBlock, RESIZE_EDGE } from './EventBlock';

/** One day's piece of an event. `start` and `end` count minutes; `left` and `right`, columns. */
interface Block extends Stretch {
  event: CalendarEvent;
  date: PlainDate;
  left: number;
  right: number;
}

function stretchOn(date: PlainDate, event: CalendarEvent): Stretch & { event: CalendarEvent } {
  const begins = Math.max(0, minutesInto(date, event.startAt, deviceZone));
  const ends = Math.min(MINUTES_IN_A_DAY, minutesInto(date, event.endAt, deviceZone));
  const start = Math.min(begins, MINUTES_IN_A_DAY - BAR_HEIGHT);
  return { event, start, end: Math.max(ends, start + BAR_HEIGHT) };
}

function blocksOf(events: CalendarEvent[], dates: PlainDate[]): Block[] {
  return dates.flatMap((date, column) =>
    inLanes(eventsOn(events, date).map((event) => stretchOn(date, event))).map(
      ({ lane, lanes, ...stretch }) => ({
        ...stretch,
        date,
        left: column + lane / lanes,
        right: column + (lane + 1) / lanes,
      }),
    ),
  );
}

function isResizable({ event, date }: Block): boolean {
  return Boolean(event.item?.can.edit) && date === event.lastDate;
}

function draftAt(date: PlainDate, minutes: number, title: string): CalendarEvent {
  const startAt = instantInto(date, Math.floor(minutes / SNAP_MINUTES) * SNAP_MINUTES, deviceZone);
  const timing = dated({ ...spanFrom(startAt, SNAP_MINUTES * MINUTE), allDay: false });
  return { key: 'draft', kind: 'own', id: '', title, place: null, ...timing };
}

interface DayColumnsProps {
  dates: PlainDate[];
  events: CalendarEvent[];
  /** What lies under the events. */
  children: ReactNode;
}

/** The events of the time grid. Dragging one moves or resizes it; dragging beside them draws a new one. */
export function DayColumns({ dates, events, children }: DayColumnsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const move = useMoveEvent();

  function holdAt({ x, y }: Point): Hold | undefined {
    const date = dates[Math.floor(x)];
    const block = blocksOf(events, dates).find(
      ({ left, right, start, end }) => x >= left && x < right && y >= start && y < end,
    );
    if (!block) return date ? { event: draftAt(date, y, t('newItem')), changes: 'end' } : undefined;
    if (!block.event.item?.can.edit) return undefined;
    const isOnEdge = isResizable(block) && y >= block.end - RESIZE_EDGE;
    return { event: block.event, changes: isOnEdge ? 'end' : 'start' };
  }

  function create(draft: CalendarEvent): void {
    const { date, time } = wallClockAt(draft.startAt, deviceZone);
    const minutes = String(durationOf(draft) / MINUTE);
    navigation.navigate('NewScheduleItem', { date, time: time.slice(0, 5), minutes });
  }

  const { held, surface } = useEventDrag({
    columns: dates.length,
    holdAt,
    onDrop: (before, after) => (after.item ? move(before, after) : create(after)),
  });

  return (
    <DragSurface {...surface} style={layout.fill}>
      {children}
      {blocksOf(withHeld(events, held), dates).map((block) => {
        const { event, date, start, end, left, right } = block;
        return (
          <EventBlock
            key={`${event.key} ${date === event.firstDate ? 'first' : date}`}
            event={event}
            held={event === held}
            resizable={isResizable(block)}
            height={end - start}
            place={{ top: start, from: left / dates.length, to: right / dates.length }}
          />
        );
      })}
    </DragSurface>
  );
}
