import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';

import { confirmed } from '@/components';
import { i18n } from '@/i18n';

import type { CheckedForm } from './useCheckedForm';

async function confirmedDiscard(form: { forget: () => void }): Promise<boolean> {
  const discard = await confirmed({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    action: i18n.t('discard.action'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });
  if (discard) form.forget();
  return discard;
}

/** Gives an `onClose` that first asks whether to drop what was typed. */
export function useGuardedClose<Values extends FieldValues>(
  form: CheckedForm<Values>,
  onClose: () => void,
): () => void {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return () => {
    if (isDirty && !isSubmitting) {
      void confirmedDiscard(form).then((discard) => discard && onClose());
    } else onClose();
  };
}

/** Asks before a screen with unsaved changes is left. Leaving as a save ends needs no question. */
export function useDiscardGuard<Values extends FieldValues>(
  form: CheckedForm<Values>,
  holdsMore = false,
): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  usePreventRemove((isDirty || holdsMore) && !isSubmitting, ({ data }) => {
    void confirmedDiscard(form).then((discard) => discard && navigation.dispatch(data.action));
  });
}
