import { TITLE_LIMIT } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import {
  useFormState,
  useWatch,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import type { BoundFieldProps } from './Field';
import { TextField } from './TextField';

interface ChoiceListFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'form' | 'name'
> {
  limit: number;
  autoFocus?: boolean;
}

/** The choices that a poll or a question offers. Its schema drops those that are left blank. */
export function ChoiceListField<Values extends FieldValues>({
  form,
  name,
  limit,
  autoFocus,
}: ChoiceListFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const choices: string[] = useWatch({ control, name }) ?? [];
  const refusal = form.getFieldState(name, useFormState({ control })).error;
  const error = refusal?.root?.message ?? refusal?.message;
  // The list's error stands where it is likely mended: at a blank choice, or else at the last.
  const faultyIndex = choices.includes('') ? choices.indexOf('') : choices.length - 1;
  const nameAt = (index: number): Path<Values> => `${name}.${index}` as Path<Values>;
  const [addedIndex, setAddedIndex] = useState(autoFocus ? 0 : undefined);

  function add(): void {
    if (choices.length >= limit) return;
    setAddedIndex(choices.length);
    form.setValue(name, [...choices, ''] as PathValue<Values, Path<Values>>, { shouldDirty: true });
  }

  return (
    <>
      {choices.map((choice, index) => (
        <TextField
          key={index}
          form={form}
          name={nameAt(index)}
          label={t('choices.numbered', { number: index + 1 })}
          limit={TITLE_LIMIT}
          listError={index === faultyIndex ? error : undefined}
          autoFocus={index === addedIndex}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => {
            if (index + 1 < choices.length) form.setFocus(nameAt(index + 1));
            else if (choice) add();
          }}
        />
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t('choices.add')}
        disabled={choices.length >= limit}
        onPress={add}
      />
    </>
  );
}
