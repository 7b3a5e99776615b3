import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import {
  useFormState,
  useWatch,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { translateMessage } from '@/i18n';

import type { BoundFieldProps } from './Field';
import { TextField } from './TextField';

interface ChoiceListFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'form' | 'name'
> {
  limit: number;
}

/** The choices that a poll or a question offers. Its schema drops those that are left blank. */
export function ChoiceListField<Values extends FieldValues>({
  form,
  name,
  limit,
}: ChoiceListFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const choices: string[] = useWatch({ control, name }) ?? [];
  const refusal = form.getFieldState(name, useFormState({ control })).error;
  const error = refusal?.root?.message ?? refusal?.message;
  const nameAt = (index: number): Path<Values> => `${name}.${index}` as Path<Values>;

  return (
    <>
      {choices.map((_choice, index) => (
        <TextField
          key={index}
          form={form}
          name={nameAt(index)}
          label={t('choices.numbered', { number: index + 1 })}
          limit={TITLE_LIMIT}
          onSubmitEditing={() => form.setFocus(nameAt(index + 1))}
        />
      ))}
      {error ? (
        <Text role="alert" color="overdueText">
          {translateMessage(error)}
        </Text>
      ) : null}
      <Button
        kind="secondary"
        icon="add"
        label={t('choices.add')}
        disabled={choices.length >= limit}
        onPress={() =>
          form.setValue(name, [...choices, ''] as PathValue<Values, Path<Values>>, {
            shouldDirty: true,
          })
        }
      />
    </>
  );
}
