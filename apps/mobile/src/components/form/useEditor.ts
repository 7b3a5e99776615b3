import { changedFields, isSame, type Side } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { createStore, useStore } from 'zustand';

import { useOnline } from '@/api/connection';
import { isUnanswered } from '@/api/failure';
import { ask, showSuccess } from '@/components';
import { i18n } from '@/i18n';

import { changesSince, isFromEarlierTry, rebase, reopened, type Origin } from './origin';
import {
  NotSent,
  useCheckedForm,
  type CheckedForm,
  type CheckedFormOptions,
} from './useCheckedForm';
import { useEditorKey } from './useEditorKey';
import { useNewerVersion, type Stored } from './useNewerVersion';

interface Named extends Stored {
  title?: string;
  name?: string;
}

interface EditorOptions<Values extends FieldValues, Thing extends Named> extends Pick<
  CheckedFormOptions<Values, Thing>,
  'schema' | 'initial' | 'unsentKey' | 'savesOnEnter' | 'onDone'
> {
  /** The thing being edited, as its query has it now. Leave it out to create one. */
  stored?: Thing;
  /** The form's values for a stored thing. It leaves out those that only the form has. */
  valuesOf: (thing: Thing) => Partial<NoInfer<Values>>;
  create?: (values: Values & { id: string }) => Promise<Thing>;
  /** After a lost reply: asks for what `create` may have made, with all that `valuesOf` reads. */
  find?: (id: string) => Promise<Thing | undefined>;
  edit: (changes: Partial<Values> & Stored) => Promise<Thing>;
  /** Whether the form goes on editing a thing that it has created, as it does a draft. */
  staysOpenOn?: (thing: Thing) => boolean;
}

const nameOf = ({ title, name }: Named): { name: string } => ({ name: name ?? title ?? '' });

function askAboutEarlier(thing: Named): Promise<'change' | 'add' | undefined> {
  return ask({
    title: i18n.t('savedEarlier.title', nameOf(thing)),
    message: i18n.t('savedEarlier.message'),
    answers: [
      { label: i18n.t('savedEarlier.change'), value: 'change' },
      { label: i18n.t('savedEarlier.add'), value: 'add' },
    ],
  });
}

/**
 * A form that creates or edits one thing, safely among colleagues and on a bad network.
 *
 * Untouched fields follow `stored`. An edit sends what changed, with its version, and asks only
 * about a field that a colleague changed too. A create keeps one id over all its tries. When a
 * reply is lost, the form finds out whether the save was stored, and says so.
 */
export function useEditor<Values extends FieldValues, Thing extends Named>({
  stored,
  valuesOf,
  create,
  find,
  edit,
  staysOpenOn,
  ...options
}: EditorOptions<Values, Thing>): CheckedForm<Values> {
  const { initial, schema } = options;
  const [store] = useState(() =>
    createStore<Origin<Values>>(() => ({
      version: stored?.version,
      values: initial,
      unanswered: [],
    })),
  );
  const origin = store.getState;
  const { id, version, unanswered, theirs } = useStore(store);
  const online = useOnline();
  const newerVersion = useNewerVersion(stored);
  const [isComparing, setComparing] = useState(false);
  /** Stands in for the reply that was lost. */
  const found = useRef<Thing>(undefined);

  const form = useCheckedForm({
    unsentKey: useEditorKey(stored, initial),
    ...options,
    keptWith: {
      store,
      restore: (kept) => store.setState(reopened(kept, initial, !stored), true),
      isUnsent: (values) => origin().unanswered.length > 0 || !isSame(origin().values, values),
    },
    send: save,
    onDoneLate: () => showSuccess(i18n.t('saved')),
  });
  const { isSubmitting, isSubmitted } = form.formState;

  function startFrom(next: Origin<Values>): void {
    store.setState(next, true);
    form.resetDefaultValues(next.values);
  }

  /** Takes in what is stored, and the sides that were chosen. */
  function follow(thing?: Thing, sides?: Record<string, Side>): void {
    const mine = form.getValues();
    const latest = thing && { version: thing.version, values: valuesOf(thing) };
    const next = structuredClone(rebase(origin(), mine, latest, sides));
    for (const [name, value] of Object.entries(changedFields(mine, next.values))) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>);
    }
    if (!isSame(origin(), next.origin)) startFrom(next.origin);
  }

  /** Counts the form's values as unanswered until the server has taken or refused them. */
  async function tryOnce(id: string, send: (values: Values) => Promise<Thing>): Promise<Thing> {
    const [before, values] = [origin(), structuredClone(form.getValues())];
    store.setState({ id, unanswered: [...before.unanswered, values] });
    try {
      const saved = await send(values);
      startFrom({ id, version: saved.version, values, unanswered: [] });
      return saved;
    } catch (error) {
      if (!isUnanswered(error)) store.setState(before, true);
      throw error;
    }
  }

  async function saveChanges(id: string, latest?: Thing): Promise<Thing> {
    follow(latest);
    const before = origin();
    if (before.theirs) setComparing(true);
    if (before.theirs || (latest && !(await form.trigger()))) throw new NotSent();
    const { version } = before;
    try {
      return await tryOnce(id, (values) => edit({ ...changesSince(before, values), id, version }));
    } catch (error) {
      return saveChanges(id, await newerVersion(error, version));
    }
  }

  async function saveNew(send: NonNullable<typeof create>): Promise<Thing> {
    const before = origin();
    const id = before.id ?? randomUUID();
    const thing = await tryOnce(id, async (values) => {
      const reply = await send({ ...values, id });
      return (before.id && (await find?.(id))) || reply;
    });
    if (!isFromEarlierTry(before, origin().values, valuesOf(thing))) return thing;

    startFrom(before);
    const answer = staysOpenOn?.(thing) ? 'change' : await askAboutEarlier(thing);
    if (!answer) throw new NotSent();
    if (answer === 'add') {
      startFrom({ values: before.values, unanswered: [] });
      return saveNew(send);
    }
    startFrom({ ...before, values: before.unanswered[0] ?? before.values });
    return saveChanges(id, thing);
  }

  async function save(values: Values): Promise<Thing> {
    const thing = found.current;
    if (thing) {
      startFrom({ id: thing.id, version: thing.version, values, unanswered: [] });
      return thing;
    }
    if (create && !stored && origin().version === undefined) return saveNew(create);
    return saveChanges(stored?.id ?? origin().id ?? '');
  }

  /** Ends as the save would have ended, had its reply arrived. */
  async function finishWith(thing: Thing): Promise<void> {
    found.current = thing;
    await form.submit().finally(() => (found.current = undefined));
  }

  const onStored = useEffectEvent((thing: Thing) => {
    const before = origin();
    if ((thing.version ?? 0) < (before.version ?? 0)) return;
    follow(thing);
    const isAnswered = isSubmitted && origin().unanswered.length < before.unanswered.length;
    if (!isAnswered || !isSame(form.getValues(), { ...initial, ...valuesOf(thing) })) return;
    showSuccess(i18n.t('saved'));
    void finishWith(thing);
  });
  useEffect(() => {
    if (stored && !isSubmitting) onStored(stored);
  }, [stored, isSubmitting]);

  const onFound = useEffectEvent((thing: Thing) => {
    showSuccess(i18n.t('savedEarlier.title', nameOf(thing)));
    // What was typed since stays, and the next save asks what it is meant for.
    if (isFromEarlierTry(origin(), form.getValues(), valuesOf(thing))) return;
    // A form that opens ready to save, such as a copy, would invite saving the same thing again.
    if (isSubmitted || schema.safeParse(initial).success) return void finishWith(thing);
    store.setState({ values: initial, unanswered: [] }, true);
    form.reset(initial);
  });
  const lookFor = useEffectEvent(async (id: string) => find?.(id).catch(() => undefined));
  const lostId = !stored && version === undefined && unanswered.length > 0 ? id : undefined;
  useEffect(() => {
    if (!lostId || !online || isSubmitting) return;
    let isCurrent = true;
    void lookFor(lostId).then((thing) => thing && isCurrent && onFound(thing));
    return () => void (isCurrent = false);
  }, [lostId, online, isSubmitting]);

  return {
    ...form,
    conflicts: theirs && {
      version,
      listFor: (values) => rebase(origin(), values).conflicts,
      resolve: (sides) => follow(undefined, sides),
      isComparing,
      setComparing,
    },
  };
}
