import '../../../zoneRules';

import { IMPORT_ROW_LIMIT, type ImportProblem } from '@office/core/imports';

import { digest } from '../../../secrets';
import type { ImportedEvent } from '../../schedule';
import { assertFewEnough, refuseFile } from '../file';
import { grouped } from '../grouped';
import { attempt, BadEntry, placeOf, withRemarks, type Remarked } from '../problems';
import type { Remark } from '../texts';
import { parseBlock, splitCalendar, titleOf, type Block } from './blocks';
import { readEvent, textIn, type CalendarEvent } from './events';
import { RepeatsTooOften } from './expandRule';
import { itemsOf, type Importer } from './items';
import { realZone, zoneFinder } from './zones';

export interface CalendarFile {
  name: string;
  events: (ImportedEvent & Remarked)[];
  leftOut: ImportProblem[];
}

interface Entry extends CalendarEvent {
  where: string;
  uid: string;
  sequence: number;
}

/** What tells an event from others where its id doesn't. */
function looksOf({ title, start, length, location, rules }: Entry): string {
  const repeats = rules.map(({ recur }) => recur.toString());
  return JSON.stringify([title, start.date, start.time, length, location, repeats]);
}

/** Of the versions of one event, the latest. Some programs give one id to events that differ. */
function latestOf(versions: Entry[]): Entry[] {
  const latest = versions.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
  const current = versions.filter(({ sequence }) => sequence === latest);
  return [...new Map(current.map((entry) => [looksOf(entry), entry])).values()];
}

/** Each event with its changed dates. A changed date whose series is not in the file stands alone. */
function* eventsAmong(entries: Entry[]): Iterable<{ id: string; event: Entry; changes: Entry[] }> {
  for (const [uid, family] of grouped(entries, (entry) => entry.uid || looksOf(entry))) {
    const byDate = grouped(family, ({ replaces }) => replaces?.instant ?? '');
    const current = [...byDate.values()].flatMap(latestOf);
    const main = current.find(({ replaces }) => !replaces);
    if (main) yield { id: uid, event: main, changes: current.filter(({ replaces }) => replaces) };
    for (const other of current) {
      if (other === main || (main && other.replaces)) continue;
      const event = other.replaces ? { ...other, rules: [] } : other;
      yield { id: uid + (other.replaces?.instant ?? looksOf(other)), event, changes: [] };
    }
  }
}

function entriesIn(blocks: Block[], timeZone: string, leftOut: ImportProblem[]): Entry[] {
  const zones = blocks.filter(({ kind }) => kind === 'VTIMEZONE');
  const others = blocks.filter(({ kind }) => kind !== 'VTIMEZONE');
  assertFewEnough(others.length, 'events');
  const [findZone, ownZone] = [zoneFinder(zones, timeZone), realZone(timeZone)];

  return others.flatMap((block) => {
    const where = placeOf(`Line ${block.line}`, titleOf(block));
    return attempt(where, leftOut, () => {
      if (block.kind !== 'VEVENT') throw new BadEntry('It is a to-do or a note, not an event.');
      const component = parseBlock(block);
      const sequence = Number(component.getFirstPropertyValue('sequence')) || 0;
      const event = readEvent(component, findZone, ownZone);
      return { ...event, where, uid: textIn(component, 'uid'), sequence };
    });
  });
}

export function readCalendar(bytes: Uint8Array, importer: Importer): CalendarFile {
  const { name, blocks } = splitCalendar(bytes);
  const leftOut: ImportProblem[] = [];
  const entries = entriesIn(blocks, importer.timeZone, leftOut);

  let repeats = 0;
  const events = [...eventsAmong(entries)].flatMap(({ id, event, changes }) => {
    function convert(remark: Remark): ImportedEvent {
      const items = itemsOf(event, changes, { ...importer, remark });
      repeats += items.length - 1;
      if (repeats > IMPORT_ROW_LIMIT) throw new RepeatsTooOften();
      return { key: digest(id), items };
    }
    try {
      return attempt(event.where, leftOut, () => withRemarks(event.where, convert));
    } catch (error) {
      if (!(error instanceof RepeatsTooOften)) throw error;
      return refuseFile(
        `${event.where} repeats too often: a file’s repeats may make at most ${IMPORT_ROW_LIMIT.toLocaleString('en')} single items. Delete that event, and export again.`,
      );
    }
  });
  return { name, events, leftOut };
}
