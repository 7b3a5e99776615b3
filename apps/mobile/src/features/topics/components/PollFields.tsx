import { DAY, HOUR, shiftInstant, TITLE_LIMIT, type Instant } from '@office/core/common';
import { CHOICE_LIMIT, type PollSettings } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Choice, IconButton, Row, Text } from '@/components';
import {
  InstantField,
  SwitchField,
  TextField,
  useBoundField,
  type CheckedForm,
} from '@/components/form';
import { translateMessage } from '@/i18n';
import { layout } from '@/theme';

export interface PollValues {
  poll: PollSettings | null;
}

const BLANK_POLL: PollSettings = { choices: ['', ''], several: false, secret: false, endsAt: null };

function onTheHourTomorrow(): Instant {
  return shiftInstant(new Date().toISOString(), DAY + HOUR - (Date.now() % HOUR));
}

/** A button until a poll is wanted. A choice that is left blank is dropped. */
export function PollFields<Values extends PollValues>(props: {
  form: CheckedForm<Values>;
}): ReactElement {
  // React Hook Form can't check paths against a form whose other fields are unknown.
  const form = props.form as unknown as CheckedForm<PollValues>;
  const { t } = useTranslation('topics');
  const { field } = useBoundField({ form, name: 'poll', label: t('poll.title') });
  const poll = useWatch({ control: form.control, name: 'poll' });
  const { choices: refusal } = useFormState({ control: form.control }).errors.poll ?? {};
  const error = refusal?.root?.message ?? refusal?.message;

  if (!poll) {
    return (
      <Button
        kind="secondary"
        icon="stats-chart-outline"
        label={t('poll.add')}
        onPress={() => field.onChange(BLANK_POLL)}
      />
    );
  }
  return (
    <Card>
      <Row>
        <Text variant="overline" style={layout.fill}>
          {t('poll.title')}
        </Text>
        <IconButton
          icon="trash-outline"
          label={t('poll.remove')}
          onPress={() => field.onChange(null)}
        />
      </Row>
      {poll.choices.map((_choice, index) => (
        <TextField
          key={index}
          form={form}
          name={`poll.choices.${index}`}
          label={t('poll.choice', { number: index + 1 })}
          limit={TITLE_LIMIT}
          onSubmitEditing={() => form.setFocus(`poll.choices.${index + 1}`)}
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
        label={t('poll.addChoice')}
        disabled={poll.choices.length >= CHOICE_LIMIT}
        onPress={() => field.onChange({ ...poll, choices: [...poll.choices, ''] })}
      />
      <SwitchField form={form} name="poll.several" label={t('poll.several')} />
      <SwitchField
        form={form}
        name="poll.secret"
        label={t('poll.secret')}
        hint={t('poll.secretHint')}
      />
      <Choice
        role="switch"
        label={t('poll.timed')}
        checked={poll.endsAt !== null}
        onChange={(isTimed) =>
          field.onChange({ ...poll, endsAt: isTimed ? onTheHourTomorrow() : null })
        }
      />
      {poll.endsAt !== null && (
        <InstantField form={form} name="poll.endsAt" label={t('poll.endsAt')} />
      )}
    </Card>
  );
}
