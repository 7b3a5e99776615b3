import { changedFields, isEmpty } from '@office/core/common';
import { NavigationRouteContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { failedWith } from '@/api/failure';
import { hideFailure } from '@/components';

import { useCheckedForm, type CheckedForm, type CheckedFormOptions } from './useCheckedForm';

const FIRST_VERSION = 1;

interface Stored {
  id: string;
  version?: number;
}

/** What a save is measured against. */
interface Origin<Values> {
  /** The id that the unanswered tries were sent with. */
  id?: string;
  version?: number;
  values: Values;
  /** Tries that got no answer. Any one of them may have been stored. */
  unanswered: Values[];
}

interface EditorOptions<Values extends FieldValues, Thing extends Stored> extends Omit<
  CheckedFormOptions<Values, Thing>,
  'send' | 'keptWith'
> {
  /** The thing being edited, as its query has it now. Leave it out to create one. */
  stored?: Thing;
  /** The form's values for a stored thing. */
  valuesOf: (thing: Thing) => Values;
  create?: (values: Values & { id: string }) => Promise<Thing>;
  edit: (changes: Partial<Values> & Stored) => Promise<Thing>;
}

function changedFromAny<Values extends FieldValues>(
  earlier: Values[],
  values: Values,
): Partial<Values> {
  return earlier.reduce((all, each) => ({ ...all, ...changedFields(each, values) }), {});
}

/** An editor is known by its screen, its fields and its thing; a new thing, by what it goes into. */
function useEditorKey(stored: Stored | undefined, initial: FieldValues): string {
  const route = use(NavigationRouteContext);
  const params: { id?: string } = { ...route?.params };
  const subject = stored ? [stored.id, params] : params.id;
  const [key] = useState(() => hashKey([route?.name, Object.keys(initial).sort(), subject]));
  return key;
}

/**
 * A form that creates or edits one thing, safely on a bad network. A create keeps one id over all
 * its tries. An edit sends what changed since the form opened, with the version it was made from.
 * Unsent values come back after a reload with that id and that version.
 */
export function useEditor<Values extends FieldValues, Thing extends Stored>({
  stored,
  valuesOf,
  create,
  edit,
  ...options
}: EditorOptions<Values, Thing>): CheckedForm<Values> {
  const [origin, setOrigin] = useState<Origin<Values>>(() => ({
    version: stored?.version,
    values: options.initial,
    unanswered: [],
  }));
  const [conflicted, setConflicted] = useState(false);
  const [madeEarlier, setMadeEarlier] = useState<Thing>();
  const { unanswered } = origin;
  const known = stored ?? madeEarlier;

  async function saveNew(
    id: string,
    values: Values,
    send: NonNullable<typeof create>,
  ): Promise<Thing> {
    const created = await send({ ...values, id });
    const missing = changedFields(valuesOf(created), changedFromAny(unanswered, values));
    if (isEmpty(missing)) return created;
    // A colleague may have edited it since the try that stored it.
    setMadeEarlier(created);
    const version = conflicted ? madeEarlier?.version : created.version && FIRST_VERSION;
    return edit({ ...missing, id, version });
  }

  /**
   * The stored thing, if only an unanswered try has changed it. With the version known to be
   * stale, the server accepts a try again only when it has it already, and changes nothing.
   */
  async function changedOnlyByMe(id: string): Promise<Thing | undefined> {
    for (const tried of unanswered) {
      const mine = changedFields(origin.values, tried);
      const latest = await edit({ ...mine, id, version: origin.version }).catch(() => undefined);
      if (!latest) continue;
      const changed = Object.keys(changedFields(origin.values, valuesOf(latest)));
      if (changed.every((field) => field in mine)) return latest;
    }
    return undefined;
  }

  async function saveChanges(id: string, values: Values): Promise<Thing> {
    const changes = { ...changedFromAny([origin.values, ...unanswered], values), id };
    try {
      // Once told of a conflict, the member has the latest version in view and saves over it.
      return await edit({ ...changes, version: conflicted ? stored?.version : origin.version });
    } catch (error) {
      const latest = failedWith(error, 'conflict') && (await changedOnlyByMe(id));
      if (!latest) throw error;
      hideFailure();
      return edit({ ...changes, version: latest.version });
    }
  }

  async function save(values: Values): Promise<Thing> {
    const id = stored?.id ?? origin.id ?? randomUUID();
    setOrigin({ ...origin, id, unanswered: [...unanswered, values] });
    try {
      const saved = await (create && !stored
        ? saveNew(id, values, create)
        : saveChanges(id, values));
      setOrigin({ version: saved.version, values, unanswered: [] });
      setConflicted(false);
      return saved;
    } catch (error) {
      if (!failedWith(error, 'unreachable', 'unavailable', 'internal')) setOrigin(origin);
      if (failedWith(error, 'conflict')) setConflicted(true);
      throw error;
    }
  }

  const form = useCheckedForm({
    unsentKey: useEditorKey(stored, options.initial),
    ...options,
    keptWith: [origin, setOrigin],
    send: save,
  });
  return {
    ...form,
    theirs: conflicted && known ? changedFields(origin.values, valuesOf(known)) : undefined,
  };
}
