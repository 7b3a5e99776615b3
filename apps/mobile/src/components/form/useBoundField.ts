import { useCallback } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type PathValue,
  type UseControllerReturn,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { useCaption } from './captions';
import type { CheckedForm } from './useCheckedForm';

/** Binds a control to a field. `describe` puts a value such as an id into words, for a conflict. */
export function useBoundField<Values extends FieldValues, Name extends Path<Values>>(
  { form, name, label }: { form: CheckedForm<Values>; name: Name; label: string },
  describe?: (value: PathValue<Values, Name>) => string | undefined,
): UseControllerReturn<Values, Name> {
  useCaption(form, name, { label, describe });
  const controller = useController({ control: form.control, name });

  const { inputs } = form;
  const { ref: register } = controller.field;
  const ref = useCallback(
    (input: TextInput | null) => {
      register(input);
      inputs.set(name, input);
    },
    [register, inputs, name],
  );

  return { ...controller, field: { ...controller.field, ref } };
}
