import type { ActivityDetail } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { BarChart } from '@/components/charts';

import { useAnswerTotals } from '../hooks/participants';

export function AnswerTotals({ activity }: { activity: ActivityDetail }): ReactElement[] {
  const { t } = useTranslation('activities');
  const { signupCount } = activity;
  const totals = useAnswerTotals(activity.id).data;

  return activity.questions.flatMap(({ id, text, choices }) => {
    const total = totals?.find((each) => each.id === id);
    if (!total || choices.length === 0) return [];
    const bars = choices.map((label, index) => ({ label, value: total.counts[index] ?? 0 }));
    return (
      <Card key={id}>
        <Text variant="strong">{text}</Text>
        <BarChart horizontal label={text} bars={bars} />
        <Text variant="meta">
          {t('report.answered', { count: total.answeredCount, signupCount })}
        </Text>
      </Card>
    );
  });
}
