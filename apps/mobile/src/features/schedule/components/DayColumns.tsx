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
import { useWindowDimensions } from 'react-native';

import { DragSurface, type Point } from '@/components/drag';
import { deviceZone } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout } from '@/theme';

import { dated, eventsOn, type CalendarEvent } from '../calendarEvents';
import { SNAP_MINUTES, useEventDrag, withHeld, type Hold } from '../hooks/dragEvent';
import { useMoveEvent } from '../hooks/moveEvent';
import { BAR_HEIGHT, EventBlock, resizeEdgeOf } from './EventBlock';
import { MoreEvents } from './MoreEvents';

/** A narrower block shows too little of its title. */
const READABLE_WIDTH = 70;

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

/** Events that overlap stand side by side, as many as there is `room` for. One in hand always shows. */
function blocksOf(
  events: CalendarEvent[],
  dates: PlainDate[],
  room: number,
  held?: CalendarEvent,
): Block[] {
  return dates.flatMap((date, column) =>
    inLanes(eventsOn(events, date).map((event) => stretchOn(date, event)))
      .filter(({ lane, event }) => lane < room || event === held)
      .map((stretch) => {
        const [lane, lanes] = [Math.min(stretch.lane, room - 1), Math.min(stretch.lanes, room)];
        return {
          ...stretch,
          date,
          left: column + lane / lanes,
          right: column + (lane + 1) / lanes,
        };
      }),
  );
}

/** A time at which `count` events found no room, with `all` that take place in it. */
interface Crowd extends Stretch {
  count: number;
  all: CalendarEvent[];
}

function crowdsOn(date: PlainDate, events: CalendarEvent[], blocks: Block[]): Crowd[] {
  const shown = new Set(blocks.flatMap((block) => (block.date === date ? block.event.key : [])));
  const stretches = eventsOn(events, date).map((event) => stretchOn(date, event));
  const crowds: Omit<Crowd, 'all'>[] = [];
  for (const { start, end } of stretches.filter(({ event }) => !shown.has(event.key))) {
    const last = crowds.at(-1);
    if (last && start < last.end) {
      Object.assign(last, { end: Math.max(last.end, end), count: last.count + 1 });
    } else {
      crowds.push({ start, end, count: 1 });
    }
  }
  return crowds.map((crowd) => ({
    ...crowd,
    all: stretches.flatMap(({ start, end, event }) =>
      start < crowd.end && end > crowd.start ? event : [],
    ),
  }));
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
  // The grid takes nearly all of the window.
  const room = Math.max(1, Math.floor(useWindowDimensions().width / dates.length / READABLE_WIDTH));

  function holdAt({ x, y }: Point): Hold | undefined {
    const date = dates[Math.floor(x)];
    const block = blocksOf(events, dates, room).find(
      ({ left, right, start, end }) => x >= left && x < right && y >= start && y < end,
    );
    if (!block) return date ? { event: draftAt(date, y, t('newItem')), changes: 'end' } : undefined;
    if (!block.event.item?.can.edit) return undefined;
    const isOnEdge = isResizable(block) && y >= block.end - resizeEdgeOf(block.end - block.start);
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

  const blocks = blocksOf(withHeld(events, held), dates, room, held);

  return (
    <DragSurface {...surface} style={layout.fill}>
      {children}
      {blocks.map((block) => {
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
      {dates.flatMap((date, column) =>
        crowdsOn(date, events, blocks).map(({ start, end, count, all }) => (
          <MoreEvents
            key={`${date} ${start}`}
            date={date}
            count={count}
            events={all}
            place={{ top: start, height: end - start, to: (column + 1) / dates.length }}
          />
        )),
      )}
    </DragSurface>
  );
}
