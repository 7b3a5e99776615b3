import {
  fold,
  instantAt,
  isTimeZone,
  shiftDate,
  type Instant,
  type WallClock,
} from '@office/core/common';
import ICAL from 'ical.js';
import { findIana, IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { BadEntry } from '../problems';
import { parseBlock, type Block } from './blocks';

export interface Zone {
  /** Null for one that the file defines, and whose clocks are like no real zone's. */
  name: string | null;
  instantAt: (clock: WallClock) => Instant;
}

/** The zone that a file means by a name, in a year. */
export type FindZone = (label: string, year: string) => Zone;

/** Of the zones that share a Windows name, the one that stands for all. */
const MAIN_TERRITORY = '001';
const MAIN_ZONES = WINDOWS_TO_IANA_MAP.flatMap(({ territory, iana }) =>
  territory === MAIN_TERRITORY ? iana[0] : [],
);
const CITY_ZONES = IANA_ALIAS_MAP.flatMap(({ alias }): readonly string[] => alias).filter((name) =>
  /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(name),
);
const STATED_OFFSET = /\b(?:UTC|GMT) ?([+-])(\d\d?)[:.]?(\d\d)?\b/;

export function realZone(name: string): Zone {
  return { name, instantAt: (clock) => instantAt(clock, name) };
}

export const UTC = realZone('UTC');

function windowsZone(label: string): string | undefined {
  return findIana(label, MAIN_TERRITORY)[0];
}

/** An IANA name, alone or at the end of a program's own path, or a Windows name. */
function zoneNamed(label: string): string | undefined {
  const segments = label.split('/');
  const endings = [3, 2].map((count) => segments.slice(-count).join('/'));
  return segments.length > 1 ? endings.find(isTimeZone) : windowsZone(label);
}

/** The zones that a name for people hints at, as "(UTC-05:00) Eastern Time" or "Canberra, Sydney". */
function zonesHintedAt(label: string): string[] {
  const words = ` ${fold(label).replace(/[^a-z]+/g, ' ')} `;
  const cityOf = (name: string): string => fold(name.replace(/.*\//, '').replace(/[_-]/g, ' '));
  const region = /(\w+) Time\b/.exec(label)?.[1];
  const [offset, sign, hours] = STATED_OFFSET.exec(label) ?? [];
  return [
    windowsZone(`${region} Standard Time`),
    ...CITY_ZONES.filter((name) => words.includes(` ${cityOf(name)} `)),
    // The signs of these zones are the wrong way round.
    offset === label && `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`,
    words.includes(' universal time ') && 'UTC',
    label,
  ].filter((name): name is string => typeof name === 'string' && isTimeZone(name));
}

/** A name states the offset of its zone's winter, which is in January or in July. */
function hasStatedOffset(label: string, name: string, year: string): boolean {
  const [, sign, hours, minutes = '00'] = STATED_OFFSET.exec(label) ?? [];
  if (!hours) return true;
  return [`${year}-01-15`, `${year}-07-15`].some(
    (date) =>
      Date.parse(instantAt({ date, time: '12:00' }, name)) ===
      Date.parse(`${date}T12:00${sign}${hours.padStart(2, '0')}:${minutes}`),
  );
}

function definedZone(component: ICAL.Component): Zone {
  const rules = new ICAL.Timezone(component);
  return {
    name: null,
    instantAt({ date, time }) {
      const seconds = rules.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}`));
      return new Date(Date.parse(`${date}T${time}Z`) - seconds * 1000).toISOString();
    },
  };
}

/** The first of some real zones whose clocks agree with a defined one's on every day of a year. */
function realZoneLike(defined: Zone, names: string[], year: string): Zone | undefined {
  const noons = Array.from({ length: 365 }, (_, day) => {
    const clock = { date: shiftDate(`${year}-01-01`, day), time: '12:00:00' };
    return { clock, instant: defined.instantAt(clock) };
  });
  return names
    .map(realZone)
    .find((zone) => noons.every(({ clock, instant }) => zone.instantAt(clock) === instant));
}

/** Outlook makes names up, and then only the file's own definition says which zone is meant. */
export function zoneFinder(definitions: Block[], ownZone: string): FindZone {
  const found = new Map<string, Zone | undefined>();

  function find(label: string, year: string): Zone | undefined {
    const name = zoneNamed(label);
    if (name) return realZone(name);

    const hinted = zonesHintedAt(label);
    const definition = definitions.find(({ lines }) =>
      lines.some((line) => line.replace(/^TZID:\s*|\\/gi, '') === label),
    );
    if (!definition) {
      return hinted.filter((hint) => hasStatedOffset(label, hint, year)).map(realZone)[0];
    }
    const defined = definedZone(parseBlock(definition));
    return realZoneLike(defined, [...hinted, ownZone, ...MAIN_ZONES], year) ?? defined;
  }

  return (label, year) => {
    const key = `${year} ${label}`;
    if (!found.has(key)) found.set(key, find(label, year));
    const zone = found.get(key);
    if (zone) return zone;
    throw new BadEntry(
      `The file doesn’t say what the time zone “${label}” is. Give the event a city’s zone, and export it again.`,
    );
  };
}
