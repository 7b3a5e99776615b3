import { tidy } from './tidy';
import { instantAt, wallClockAt, type WallClock } from './time';

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export type Side = 'mine' | 'theirs';

/** Two people's values, and the one that both began from. */
export interface Versions<Value = unknown> extends Record<Side, Value> {
  base: Value;
}

/** A value that both changed, differently. It is `undefined` for the one who removed it. */
export interface Conflict extends Record<Side, unknown> {
  /** As a form names its field, such as `templates.0.title`. */
  path: string;
}

interface MergeRules {
  /** In which an instant is parted into its date and its time. */
  zone: string;
  choose: (conflict: Conflict) => Side;
}

type Fields = Record<string, unknown>;
type Thing = Fields & { id: string };

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isSet = (value: unknown): value is unknown[] =>
  Array.isArray(value) && value.every((member) => typeof member !== 'object');
const isThings = (value: unknown): value is Thing[] =>
  Array.isArray(value) && value.every((item) => isFields(item) && typeof item.id === 'string');
const isInstant = (value: unknown): value is string =>
  typeof value === 'string' && INSTANT.test(value) && !Number.isNaN(Date.parse(value));

function all<Value>(
  versions: Versions,
  test: (value: unknown) => value is Value,
): versions is Versions<Value> {
  return [versions.base, versions.mine, versions.theirs].every(test);
}

function each<From, To>(versions: Versions<From>, take: (value: From) => To): Versions<To> {
  return { base: take(versions.base), mine: take(versions.mine), theirs: take(versions.theirs) };
}

/** Whether two values would be stored alike. */
export function isSame(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  if (typeof one === 'string' && typeof other === 'string') return tidy(one) === tidy(other);
  if (Array.isArray(one) && Array.isArray(other)) {
    return one.length === other.length && one.every((item, index) => isSame(item, other[index]));
  }
  if (!isFields(one) || !isFields(other)) return false;
  return Object.keys({ ...one, ...other }).every((name) => isSame(one[name], other[name]));
}

/** Whatever either removed is out, and whatever either added is in. */
function mergeSets({ base, mine, theirs }: Versions<unknown[]>): unknown[] {
  const kept = theirs.filter((member) => mine.includes(member) || !base.includes(member));
  return [...new Set([...kept, ...mine.filter((member) => !base.includes(member))])];
}

function mergeFields(path: string, versions: Versions<object>, rules: MergeRules): object {
  const merged = Object.keys({ ...versions.mine, ...versions.theirs }).map((name) => {
    const field = each(versions, (fields) => (fields as Fields)[name]);
    return [name, merge(`${path}.${name}`, field, rules)] as const;
  });
  return Object.fromEntries(merged);
}

function mergeThings(path: string, versions: Versions<Thing[]>, rules: MergeRules): unknown[] {
  const ids = new Set([...versions.mine, ...versions.theirs].map(({ id }) => id));
  return [...ids].flatMap((id, index) => {
    const thing = each(versions, (things) => things.find((other) => other.id === id));
    return merge(`${path}.${index}`, thing, rules) ?? [];
  });
}

/**
 * Joins two people's changes to the value at `path`: a set by member, a list of things by id, an
 * object by field, and an instant by its date and its time. What is left is a conflict.
 */
export function merge(path: string, versions: Versions, rules: MergeRules): unknown {
  const { base, mine, theirs } = versions;
  if (isSame(theirs, base) || isSame(theirs, mine)) return mine;
  if (isSame(mine, base)) return theirs;
  if (all(versions, isThings)) return mergeThings(path, versions, rules);
  if (all(versions, isSet)) return mergeSets(versions);
  if (all(versions, isFields)) return mergeFields(path, versions, rules);
  if (all(versions, isInstant)) {
    const clocks = each(versions, (instant) => wallClockAt(instant, rules.zone));
    const [one, other] = (['mine', 'theirs'] as const).map((side) =>
      mergeFields(path, clocks, { ...rules, choose: () => side }),
    );
    if (isSame(one, other)) return instantAt(one as WallClock, rules.zone);
  }
  return versions[rules.choose({ path, mine, theirs })];
}
