import type { NewActivity } from '@office/core/activities';
import { useFieldArray, type UseFieldArrayReturn } from 'react-hook-form';

import { useCaption, type CheckedForm } from '@/components/form';

/** The questions or the templates in an activity's form. A conflict speaks of them by `label`. */
export function useRows<Name extends 'questions' | 'templates'>(
  form: CheckedForm<NewActivity>,
  name: Name,
  label: string,
): UseFieldArrayReturn<NewActivity, Name, 'key'> {
  useCaption(form, name, { label });
  // Rows keep their own ids as keys, so a colleague's change does not take the focus from one.
  return useFieldArray({ control: form.control, name, keyName: 'key' });
}
