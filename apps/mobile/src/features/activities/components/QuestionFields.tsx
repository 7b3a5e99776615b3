import {
  QUESTION_CHOICE_LIMIT,
  QUESTION_LIMIT,
  QUESTION_TEXT_LIMIT,
  QuestionKind,
  type NewActivity,
} from '@office/core/activities';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Section, Text } from '@/components';
import {
  ChoiceListField,
  SelectField,
  SwitchField,
  TextField,
  type CheckedForm,
} from '@/components/form';
import { useRows } from '../hooks/rows';

interface QuestionCardProps {
  form: CheckedForm<NewActivity>;
  index: number;
  onRemove: () => void;
}

function QuestionCard({ form, index, onRemove }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('activities');
  const kind = useWatch({ control: form.control, name: `questions.${index}.kind` });
  const numbered = { number: index + 1 };
  return (
    <Card>
      <TextField
        form={form}
        name={`questions.${index}.text`}
        label={t('questions.numbered', numbered)}
        limit={QUESTION_TEXT_LIMIT}
      />
      <SelectField
        form={form}
        name={`questions.${index}.kind`}
        label={t('questions.kind')}
        options={QuestionKind.options.map((value) => ({
          value,
          label: t(`questions.kinds.${value}`),
        }))}
      />
      {kind !== 'text' && (
        <ChoiceListField
          form={form}
          name={`questions.${index}.choices`}
          limit={QUESTION_CHOICE_LIMIT}
        />
      )}
      <SwitchField
        form={form}
        name={`questions.${index}.required`}
        label={t('questions.required')}
      />
      <Button
        kind="caution"
        icon="trash-outline"
        label={t('questions.remove', numbered)}
        onPress={onRemove}
      />
    </Card>
  );
}

export function QuestionFields({ form }: { form: CheckedForm<NewActivity> }): ReactElement {
  const { t } = useTranslation('activities');
  const { fields, append, remove } = useRows(form, 'questions', t('questions.title'));
  return (
    <Section title={t('questions.title')}>
      <Text color="muted">{t('questions.hint')}</Text>
      {fields.map(({ id }, index) => (
        <QuestionCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t('questions.add')}
        disabled={fields.length >= QUESTION_LIMIT}
        onPress={() =>
          append({ id: randomUUID(), text: '', kind: 'one', choices: ['', ''], required: false })
        }
      />
    </Section>
  );
}
