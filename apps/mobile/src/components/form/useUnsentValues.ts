import { isSame } from '@office/core/common';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { StoreApi } from 'zustand';

import { showSuccess } from '@/components';
import { useUnsentSlot } from '@/hooks/useUnsentText';
import { i18n } from '@/i18n';

export interface UnsentOptions<Values, Companion = unknown> {
  /** Names the form and its subject. With it, values outlive a reload and an expired session. */
  unsentKey?: string;
  /** More state to keep and restore along with the values, such as an editor's `Origin`. */
  keptWith?: {
    store: StoreApi<Companion>;
    restore: (companion: Companion) => void;
    isUnsent: (values: Values) => boolean;
  };
}

/** Keeps a changed form's values on the device, and puts them back. Returns how to let them go. */
export function useUnsentValues<Values extends FieldValues, Companion>(
  form: UseFormReturn<Values>,
  { unsentKey, keptWith }: UnsentOptions<Values, Companion>,
): (values?: Values) => void {
  const slot = useUnsentSlot(`form:${unsentKey}`);
  const last = useRef({ slot, text: '' });
  const letGo = useRef<Values>(undefined);
  const store = keptWith?.store;

  const isChanged = (values: Values): boolean => !isSame(form.formState.defaultValues, values);
  const isUnsent = keptWith?.isUnsent ?? isChanged;

  function keep(): void {
    if (!unsentKey) return;
    const values = form.getValues();
    const isKept = isUnsent(values) && !isSame(letGo.current, values);
    last.current.text = isKept ? JSON.stringify({ values, companion: store?.getState() }) : '';
    last.current.slot.write(last.current.text);
  }

  const restore = useEffectEvent(() => {
    const text = unsentKey && slot.read();
    if (!text) return;
    const kept = JSON.parse(text) as { values: Values; companion?: Companion };
    const values = { ...form.getValues(), ...kept.values };
    if (isChanged(values)) showSuccess(i18n.t('unsentRestored'));
    form.reset(values, { keepDefaultValues: true });
    if (kept.companion) keptWith?.restore(kept.companion);
  });
  const onChange = useEffectEvent(keep);

  const { subscribe } = form;
  useEffect(() => {
    restore();
    return subscribe({ formState: { values: true }, callback: () => onChange() });
  }, [subscribe]);
  useEffect(() => store?.subscribe(() => onChange()), [store]);
  useEffect(() => {
    // The key changes when a form stays open on the thing that it has just created.
    if (last.current.slot !== slot) last.current.slot.write('');
    last.current.slot = slot;
    onChange();
  }, [slot]);

  return (values = form.getValues()) => {
    letGo.current = structuredClone(values);
    // By the time of a late reply, the same form may be open again with other text in it.
    if (last.current.slot.read() === last.current.text) keep();
  };
}
