import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Text } from '@/components';
import { LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import type { ScreenProps } from '@/navigation/routes';

import { FeedbackSummary } from '../components/FeedbackSummary';
import { useActivity } from '../hooks/activities';
import { useFeedbackReport } from '../hooks/feedback';

export function FeedbackScreen({ route }: ScreenProps<'ActivityFeedback'>): ReactElement {
  const { t } = useTranslation('activities');
  const { id } = route.params;
  const feedback = useFeedbackReport(id);
  return (
    <LoadedScreen query={useActivity(id)}>
      {({ title, signupCount, checkedInCount }) => (
        <StackScreen title={t('report.title')}>
          <Scroll>
            <Text variant="overline">{title}</Text>
            <Loaded query={feedback}>
              {(report) => (
                <FeedbackSummary
                  report={report}
                  signupCount={signupCount}
                  checkedInCount={checkedInCount ?? 0}
                />
              )}
            </Loaded>
          </Scroll>
        </StackScreen>
      )}
    </LoadedScreen>
  );
}
