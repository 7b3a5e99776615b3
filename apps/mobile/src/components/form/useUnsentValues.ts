import { changedFields, isEmpty } from '@office/core/common';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showSuccess } from '@/components';
import { useUnsentSlot } from '@/hooks/useUnsentText';
import { i18n } from '@/i18n';

export interface UnsentOptions<Companion = unknown> {
  /** Names the form and its subject. With it, values outlive a reload and an expired session. */
  unsentKey?: string;
  /** State that is kept with the values, and restored with them. */
  keptWith?: [Companion, (companion: Companion) => void];
}

/** Keeps a changed form's values on the device, and puts them back. Returns how to let them go. */
export function useUnsentValues<Values extends FieldValues, Companion>(
  form: UseFormReturn<Values>,
  { unsentKey, keptWith }: UnsentOptions<Companion>,
): (values?: Values) => void {
  const slot = useUnsentSlot(`form:${unsentKey}`);
  const [companion, restoreCompanion] = keptWith ?? [];
  const lastSlot = useRef(slot);
  const letGo = useRef<Values>(undefined);

  const isUnsent = (values: Values): boolean =>
    [form.formState.defaultValues, letGo.current].every(
      (settled) => !settled || !isEmpty(changedFields<FieldValues>(settled, values)),
    );

  const restore = useEffectEvent(() => {
    const text = unsentKey && slot.read();
    if (!text) return;
    const kept = JSON.parse(text) as { values: Values; companion: Companion };
    if (!isUnsent(kept.values)) return;
    form.reset({ ...form.getValues(), ...kept.values }, { keepDefaultValues: true });
    restoreCompanion?.(kept.companion);
    showSuccess(i18n.t('unsentRestored'));
  });

  const keep = useEffectEvent(() => {
    // The key changes when a form stays open on the thing that it has just created.
    if (lastSlot.current !== slot) lastSlot.current.write('');
    lastSlot.current = slot;
    const values = form.getValues();
    if (unsentKey) slot.write(isUnsent(values) ? JSON.stringify({ values, companion }) : '');
  });

  const { subscribe } = form;
  useEffect(() => {
    restore();
    return subscribe({ formState: { values: true }, callback: () => keep() });
  }, [subscribe]);
  useEffect(() => keep(), [companion, slot]);

  return (values = form.getValues()) => {
    letGo.current = structuredClone(values);
    slot.write('');
  };
}
