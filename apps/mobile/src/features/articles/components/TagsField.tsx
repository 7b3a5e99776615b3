import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, PickerBox } from '@/components/form';

import type { ArticleEditor } from '../hooks/editor';
import { ChosenTags } from './ChosenTags';
import { TagSheet } from './TagSheet';

export function TagsField({ form }: Pick<ArticleEditor, 'form'>): ReactElement {
  const { t } = useTranslation('articles');
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const chosen = { names: field.value, onChange: field.onChange };
  const label = t('tags.title');

  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={undefined}
        placeholder={t('fields.addTags')}
        icon="pricetags-outline"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <ChosenTags {...chosen} />
      {open && <TagSheet {...chosen} creates title={label} onClose={() => setOpen(false)} />}
    </Field>
  );
}
