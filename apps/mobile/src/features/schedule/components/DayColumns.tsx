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

import { dated, entriesOn, type Entry } from '../entries';
import { SNAP_MINUTES, useEntryDrag, withHeld, type Hold } from '../hooks/dragging';
import { useMoveEntry } from '../hooks/moving';
import { BAR_HEIGHT, EntryBlock, RESIZE_EDGE } from './EntryBlock';

/** One day's piece of an entry. `start` and `end` count minutes; `left` and `right`, columns. */
interface Block extends Stretch {
  entry: Entry;
  date: PlainDate;
  left: number;
  right: number;
}

function stretchOn(date: PlainDate, entry: Entry): Stretch & { entry: Entry } {
  const begins = Math.max(0, minutesInto(date, entry.startAt, deviceZone));
  const ends = Math.min(MINUTES_IN_A_DAY, minutesInto(date, entry.endAt, deviceZone));
  const start = Math.min(begins, MINUTES_IN_A_DAY - BAR_HEIGHT);
  return { entry, start, end: Math.max(ends, start + BAR_HEIGHT) };
}

function blocksOf(entries: Entry[], dates: PlainDate[]): Block[] {
  return dates.flatMap((date, column) =>
    inLanes(entriesOn(entries, date).map((entry) => stretchOn(date, entry))).map(
      ({ lane, lanes, ...stretch }) => ({
        ...stretch,
        date,
        left: column + lane / lanes,
        right: column + (lane + 1) / lanes,
      }),
    ),
  );
}

function isResizable({ entry, date }: Block): boolean {
  return Boolean(entry.item?.can.edit) && date === entry.lastDate;
}

function draftAt(date: PlainDate, minutes: number, title: string): Entry {
  const startAt = instantInto(date, Math.floor(minutes / SNAP_MINUTES) * SNAP_MINUTES, deviceZone);
  const timing = dated({ ...spanFrom(startAt, SNAP_MINUTES * MINUTE), allDay: false });
  return { key: 'draft', kind: 'own', id: '', title, place: null, ...timing };
}

interface DayColumnsProps {
  dates: PlainDate[];
  entries: Entry[];
  /** What lies under the entries. */
  children: ReactNode;
}

/** The entries of the time grid. Dragging one moves or resizes it; dragging beside them draws a new one. */
export function DayColumns({ dates, entries, children }: DayColumnsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const move = useMoveEntry();

  function holdAt({ x, y }: Point): Hold | undefined {
    const date = dates[Math.floor(x)];
    const block = blocksOf(entries, dates).find(
      ({ left, right, start, end }) => x >= left && x < right && y >= start && y < end,
    );
    if (!block) return date ? { entry: draftAt(date, y, t('newItem')), changes: 'end' } : undefined;
    if (!block.entry.item?.can.edit) return undefined;
    const isOnEdge = isResizable(block) && y >= block.end - RESIZE_EDGE;
    return { entry: block.entry, changes: isOnEdge ? 'end' : 'start' };
  }

  function create(draft: Entry): void {
    const { date, time } = wallClockAt(draft.startAt, deviceZone);
    const minutes = String(durationOf(draft) / MINUTE);
    navigation.navigate('NewScheduleItem', { date, time: time.slice(0, 5), minutes });
  }

  const { held, surface } = useEntryDrag({
    columns: dates.length,
    holdAt,
    onDrop: (before, after) => (after.item ? move(before, after) : create(after)),
  });

  return (
    <DragSurface {...surface} style={layout.fill}>
      {children}
      {blocksOf(withHeld(entries, held), dates).map((block) => {
        const { entry, date, start, end, left, right } = block;
        return (
          <EntryBlock
            key={`${entry.key} ${date === entry.firstDate ? 'first' : date}`}
            entry={entry}
            held={entry === held}
            resizable={isResizable(block)}
            height={end - start}
            place={{ top: start, from: left / dates.length, to: right / dates.length }}
          />
        );
      })}
    </DragSurface>
  );
}
