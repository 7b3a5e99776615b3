import { TOP_SCORE, type Activity } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { BarChart } from '@/components/charts';
import { formatDate } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import { formatAverage } from '../wording';

const MOST_COMPARED = 6;

/** The averages of the first activities in a list, side by side. */
export function AverageScores({ activities }: { activities: Activity[] }): ReactElement | null {
  const { t } = useTranslation('activities');
  const bars = activities
    .flatMap(({ title, startAt, rating }) => {
      const value = rating?.average;
      if (!value) return [];
      return { label: inOneLine(title, formatDate(startAt)), value, figure: formatAverage(value) };
    })
    .slice(0, MOST_COMPARED);
  if (bars.length < 2) return null;

  return (
    <Card>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {t('report.comparison')}
      </Text>
      <BarChart horizontal label={t('report.comparison')} bars={bars} most={TOP_SCORE} />
    </Card>
  );
}
