import { changedFields, isEmpty } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { failedWith } from '@/api/failure';

import { useCheckedForm, type CheckedForm, type CheckedFormOptions } from './useCheckedForm';

interface Stored {
  id: string;
  version?: number;
}

export interface EditorOptions<Values extends FieldValues, Thing extends Stored> extends Omit<
  CheckedFormOptions<Values, Thing>,
  'send'
> {
  /** The thing being edited, as its query has it now. Leave it out to create one. */
  stored?: Thing;
  /** The form's values for a stored thing. */
  valuesOf: (thing: Thing) => Values;
  create?: (values: Values & { id: string }) => Promise<Thing>;
  edit: (changes: Partial<Values> & Stored) => Promise<Thing>;
}

/**
 * A form that creates or edits one thing, safely on a bad network. A create keeps one id over all
 * its tries. An edit sends what changed since the form opened, with the version it was made from.
 */
export function useEditor<Values extends FieldValues, Thing extends Stored>({
  stored,
  valuesOf,
  create,
  edit,
  ...options
}: EditorOptions<Values, Thing>): CheckedForm<Values> {
  const [origin] = useState(() => ({
    id: stored?.id ?? randomUUID(),
    version: stored?.version,
    values: options.initial,
  }));
  const [conflicted, setConflicted] = useState(false);
  const earlierTries = useRef<Values[]>([]);

  async function saveNew(values: Values, send: NonNullable<typeof create>): Promise<Thing> {
    // Any earlier try may be the one that was stored, so all that differs from one is sent again.
    const revised = earlierTries.current.reduce<Partial<Values>>(
      (all, tried) => ({ ...all, ...changedFields(tried, values) }),
      {},
    );
    earlierTries.current.push(values);
    const created = await send({ ...values, id: origin.id });
    const missing = changedFields(valuesOf(created), revised);
    return isEmpty(missing)
      ? created
      : edit({ ...missing, id: created.id, version: created.version });
  }

  async function saveChanges(values: Values): Promise<Thing> {
    // Once told of a conflict, the member has the latest version in view and saves over it.
    const version = conflicted ? stored?.version : origin.version;
    try {
      return await edit({ ...changedFields(origin.values, values), id: origin.id, version });
    } catch (error) {
      if (failedWith(error, 'conflict')) setConflicted(true);
      throw error;
    }
  }

  const form = useCheckedForm({
    ...options,
    send: (values) => (create && !stored ? saveNew(values, create) : saveChanges(values)),
  });
  return {
    ...form,
    theirs: conflicted && stored ? changedFields(origin.values, valuesOf(stored)) : undefined,
  };
}
