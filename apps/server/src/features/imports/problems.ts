import type { ImportProblem } from '@office/core/imports';

import { grouped } from './grouped';
import { cut, oneLine, type Remark } from './texts';

const TITLE_SHOWN = 40;
const PLACES_SHOWN = 3;

/** An event, a card or a row that can't be imported. The rest of its file still is. */
export class BadEntry extends Error {}

/** Something that is imported, with what had to be changed in it. */
export interface Remarked {
  where: string;
  remarks: string[];
}

export function placeOf(position: string, title = ''): string {
  const shown = cut(oneLine(title), TITLE_SHOWN);
  return shown ? `${position} (${shown})` : position;
}

/** Gives what `read` does, or nothing if the entry is bad, in which case it is listed in `leftOut`. */
export function attempt<Entry>(
  where: string,
  leftOut: ImportProblem[],
  read: () => Entry,
): Entry[] {
  try {
    return [read()];
  } catch (error) {
    if (!(error instanceof BadEntry)) throw error;
    leftOut.push({ where, message: error.message, leftOut: true });
    return [];
  }
}

export function withRemarks<Entry>(
  where: string,
  make: (remark: Remark) => Entry,
): Entry & Remarked {
  const remarks = new Set<string>();
  const entry = make((message) => remarks.add(message));
  return { ...entry, where, remarks: [...remarks] };
}

/** One problem for each kind of change, since thousands of entries may need the same. */
export function adjustmentsTo(entries: Remarked[]): ImportProblem[] {
  const each = entries.flatMap(({ where, remarks }) => remarks.map((text) => ({ where, text })));
  return [...grouped(each, ({ text }) => text)].map(([message, places]) => {
    const shown = places.slice(0, PLACES_SHOWN).map(({ where }) => where);
    const more = places.length - shown.length;
    const where = shown.join(', ') + (more > 0 ? ` and ${more.toLocaleString('en')} more` : '');
    return { where, message, leftOut: false };
  });
}
