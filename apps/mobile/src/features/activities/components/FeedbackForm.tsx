import {
  FEEDBACK_LIMIT,
  NewFeedback,
  RESPONSES_FOR_SCORES,
  TOP_SCORE,
  type Activity,
} from '@office/core/activities';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, showSuccess, Stack, Text } from '@/components';
import { Field, Stars, SubmitButton, TextField, useCheckedForm } from '@/components/form';

import { useGiveFeedback } from '../hooks/feedback';

export function FeedbackForm({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activities');
  const { id, myFeedback } = activity;
  const form = useCheckedForm({
    schema: NewFeedback,
    initial: { score: myFeedback?.score ?? 0, comment: myFeedback?.comment ?? '' },
    unsentKey: `feedback:${id}`,
    send: useGiveFeedback(id).mutateAsync,
    onDone: () => showSuccess(t('feedback.saved')),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'score' });

  return (
    <Card>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {t('feedback.title')}
      </Text>
      <Stack>
        <Field label={t('feedback.score')} error={fieldState.error?.message}>
          <Stars
            label={t('feedback.score')}
            count={TOP_SCORE}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
        <TextField
          form={form}
          name="comment"
          label={t('feedback.comment')}
          limit={FEEDBACK_LIMIT}
          multiline
        />
        <Text color="muted">{t('feedback.readers', { needed: RESPONSES_FOR_SCORES })}</Text>
        <SubmitButton form={form} label={t(myFeedback ? 'feedback.update' : 'feedback.send')} />
      </Stack>
    </Card>
  );
}
