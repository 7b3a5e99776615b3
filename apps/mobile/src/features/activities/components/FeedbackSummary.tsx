import { RESPONSES_FOR_SCORES, TOP_SCORE, type FeedbackReport } from '@office/core/activities';
import { percentOf } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ProgressBar, Row, Section, Stack, Text } from '@/components';
import { BarChart, ProgressRing } from '@/components/charts';

import { formatAverage } from '../wording';

function Average({ average }: { average: number | null }): ReactElement {
  const { t } = useTranslation('activities');
  return (
    <Stack fill gap="small" style={styles.half}>
      {average === null ? (
        <Icon name="eye-off-outline" size={32} />
      ) : (
        <Text variant="figure">{formatAverage(average)}</Text>
      )}
      <Text color="muted" centered>
        {average === null
          ? t('report.hidden', { needed: RESPONSES_FOR_SCORES })
          : t('report.average', { top: TOP_SCORE })}
      </Text>
    </Stack>
  );
}

export function FeedbackSummary({
  report,
  signupCount,
  checkedInCount,
}: {
  report: FeedbackReport;
  signupCount: number;
  checkedInCount: number;
}): ReactElement {
  const { t } = useTranslation(['activities', 'common']);
  const { count, average, scoreCounts, comments } = report;
  const bars = scoreCounts
    ?.map((value, index) => ({ label: t('common:stars', { count: index + 1 }), value }))
    .reverse();

  return (
    <>
      <Card>
        <Row>
          <Stack fill gap="small" style={styles.half}>
            <ProgressRing label={t('report.rate')} percent={percentOf(count, signupCount)} />
            <Text color="muted" centered>
              {t('report.answered', { count, signupCount })}
            </Text>
          </Stack>
          <Average average={average} />
        </Row>
        {checkedInCount > 0 && (
          <>
            <Text variant="strong">
              {t('checkIn.attended', { count: checkedInCount, signupCount })}
            </Text>
            <ProgressBar
              percent={percentOf(checkedInCount, signupCount)}
              label={t('checkIn.attendance')}
            />
          </>
        )}
      </Card>
      {bars && (
        <Section title={t('report.scores')}>
          <Card>
            <BarChart horizontal label={t('report.scores')} bars={bars} />
          </Card>
        </Section>
      )}
      <Section title={t('report.comments')}>
        {comments.length === 0 && <Text color="muted">{t('report.noComments')}</Text>}
        {comments.map((comment, index) => (
          <Card key={index}>
            <Text selectable>{comment}</Text>
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ half: { alignItems: 'center' } });
