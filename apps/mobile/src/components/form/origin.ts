import {
  changedFields,
  isEmpty,
  isSame,
  merge,
  type Conflict,
  type Side,
} from '@office/core/common';
import type { FieldValues } from 'react-hook-form';

import { deviceZone as zone } from '@/i18n/dates';

/** What an editor's changes are counted from. The device keeps it with the unsent values. */
export interface Origin<Values> {
  /** The thing's id. For a new thing, the one that every try at creating it sends. */
  id?: string;
  version?: number;
  values: Values;
  /** Tries that got no answer. Any one of them may have been stored. */
  unanswered: Values[];
  /** A colleague's values in the fields that conflict. There, `values` is what both began from. */
  theirs?: Partial<Values>;
}

interface Rebased<Values> {
  origin: Origin<Values>;
  /** What the form shows from now on. */
  values: Values;
  conflicts: Conflict[];
}

type Fields = Record<string, unknown>;

function changedFromAny<Values extends FieldValues>(
  earlier: Values[],
  values: Values,
): Partial<Values> {
  return earlier.reduce((all, each) => ({ ...all, ...changedFields(each, values) }), {});
}

/** What an edit sends. A field that an unanswered try changed goes too, in case that was stored. */
export function changesSince<Values extends FieldValues>(
  origin: Origin<Values>,
  values: Values,
): Partial<Values> {
  return changedFromAny([origin.values, ...origin.unanswered], values);
}

/** Whether a thing was made by an earlier try, and lacks what has been typed since. */
export function isFromEarlierTry<Values extends FieldValues>(
  { unanswered }: Origin<Values>,
  values: Values,
  stored: Partial<Values>,
): boolean {
  const retyped = Object.keys(changedFromAny(unanswered, values));
  return retyped.some((name) => name in stored && !isSame(values[name], stored[name]));
}

/** What my change to a field began from: an unanswered try, if what is stored holds its change. */
function baseOf({ values, unanswered }: Origin<Fields>, name: string, theirs: unknown): unknown {
  const base = values[name];
  const isStored = (mine: unknown): boolean =>
    !isSame(mine, base) &&
    isSame(theirs, merge(name, { base, mine, theirs }, { zone, choose: () => 'mine' }));
  return (unanswered.findLast((tried) => isStored(tried[name])) ?? values)[name];
}

/** Moves my changes onto what is stored. A field in conflict stays as it is until it has a side. */
export function rebase<Values extends FieldValues>(
  origin: Origin<Values>,
  mine: Values,
  stored: { version?: number; values: Partial<Values> } = {
    version: origin.version,
    values: { ...origin.values, ...origin.theirs },
  },
  sides: Record<string, Side> = {},
): Rebased<Values> {
  const [bases, values, disputed]: [Fields, Fields, Fields] = [{}, {}, {}];
  const conflicts: Conflict[] = [];

  for (const [name, theirs] of Object.entries<unknown>(stored.values)) {
    const base = baseOf(origin, name, theirs);
    const choose = (conflict: Conflict): Side => {
      const side = sides[conflict.path];
      if (side) return side;
      conflicts.push(conflict);
      disputed[name] = theirs;
      return 'mine';
    };
    const merged = merge(name, { base, mine: mine[name], theirs }, { zone, choose });
    bases[name] = name in disputed ? base : isSame(merged, theirs) ? merged : theirs;
    if (!(name in disputed)) values[name] = merged;
  }

  return {
    origin: {
      id: origin.id,
      version: stored.version,
      values: { ...origin.values, ...bases },
      // A try that names an older version can no longer be stored.
      unanswered: stored.version === origin.version ? origin.unanswered : [],
      theirs: isEmpty(disputed) ? undefined : (disputed as Partial<Values>),
    },
    values: { ...mine, ...values },
    conflicts,
  };
}

/** The origin for kept values, in a form that opens with `initial` and may have gained fields. */
export function reopened<Values>(
  kept: Origin<Values>,
  initial: Values,
  isNew: boolean,
): Origin<Values> {
  const values = { ...initial, ...kept.values };
  const unanswered = kept.unanswered.map((tried) => ({ ...initial, ...tried }));
  // A form that opens for a new thing never goes on editing the one that it made last time.
  return isNew && kept.version !== undefined
    ? { id: kept.id, values: initial, unanswered: kept.id ? [values, ...unanswered] : [] }
    : { ...kept, values, unanswered };
}
