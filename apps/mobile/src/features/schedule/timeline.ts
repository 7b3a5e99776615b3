import type { PlainDate } from '@office/core/common';
import { MINUTES_IN_A_DAY, minutesInto, type Span, type Stretch } from '@office/core/schedule';

import { deviceZone } from '@/i18n/dates';

const OFFICE_HOURS: Stretch = { start: 8 * 60, end: 18 * 60 };
const SHORTEST_GAP = 15;

interface TimelineBlock extends Span {
  label: string;
  /** `seen` is for what the viewer may open. */
  kind: 'busy' | 'seen' | 'away';
  onPress?: () => void;
}

/** A person or a room. */
export interface TimelineEntry {
  id: string;
  name: string;
  detail?: string;
  blocks: TimelineBlock[];
  /** The times outside working hours. */
  off: Span[];
}

/** The parts of spans that fall within some minutes of a date. */
export function stretchesOn<Item extends Span>(
  spans: Item[],
  date: PlainDate,
  hours: Stretch,
): (Item & Stretch)[] {
  return spans
    .map((span) => ({
      ...span,
      start: Math.max(hours.start, minutesInto(date, span.startAt, deviceZone)),
      end: Math.min(hours.end, minutesInto(date, span.endAt, deviceZone)),
    }))
    .filter(({ start, end }) => start < end);
}

export function gapsBetween(taken: Stretch[], within: Stretch): Stretch[] {
  const gaps: Stretch[] = [];
  let { start } = within;
  for (const next of [...taken].sort((one, other) => one.start - other.start)) {
    gaps.push({ start, end: next.start });
    start = Math.max(start, next.end);
  }
  return [...gaps, { start, end: within.end }].filter((gap) => gap.end - gap.start >= SHORTEST_GAP);
}

/** Office hours, widened to whole hours that hold everybody's work and meetings. */
export function hoursShown(entries: TimelineEntry[], dates: PlainDate[]): Stretch {
  const day = { start: 0, end: MINUTES_IN_A_DAY };
  const used = entries.flatMap(({ blocks, off }) =>
    dates.flatMap((date) => [
      ...stretchesOn(blocks, date, day).filter(
        ({ kind, start, end }) => kind !== 'away' && end - start < MINUTES_IN_A_DAY,
      ),
      ...(off.length > 0 ? gapsBetween(stretchesOn(off, date, day), day) : []),
    ]),
  );
  return used.reduce(
    (hours, { start, end }) => ({
      start: Math.min(hours.start, Math.floor(start / 60) * 60),
      end: Math.max(hours.end, Math.ceil(end / 60) * 60),
    }),
    OFFICE_HOURS,
  );
}

/** A stretch in pieces, cut at every multiple of a step. */
export function cutEvery(step: number, { start, end }: Stretch): Stretch[] {
  const first = Math.floor(start / step);
  return Array.from({ length: Math.ceil(end / step) - first }, (_, index) => ({
    start: Math.max(start, (first + index) * step),
    end: Math.min(end, (first + index + 1) * step),
  }));
}

/** Minutes since midnight as `HH:MM`. */
export function clockTimeOf(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
