import { DAY, HOUR, shiftInstant, type Instant } from '@office/core/common';
import { CHOICE_LIMIT, type PollSettings } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Choice, IconButton, Row, Text } from '@/components';
import {
  ChoiceListField,
  InstantField,
  SwitchField,
  useBoundField,
  type CheckedForm,
} from '@/components/form';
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
      <ChoiceListField
        form={form}
        name="poll.choices"
        limit={CHOICE_LIMIT}
        autoFocus={poll.choices[0] === ''}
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
