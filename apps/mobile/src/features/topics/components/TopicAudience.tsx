import type { Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components';
import { AudienceLine } from '@/features/organization';

interface TopicAudienceProps {
  topic: Pick<Topic, 'audience' | 'conversation'>;
  on: 'card' | 'page';
}

/** A conversation's title already names its people. */
export function TopicAudience({ topic, on }: TopicAudienceProps): ReactElement {
  const { t } = useTranslation('topics');
  return topic.conversation ? (
    <Fact icon="lock-closed-outline" text={t('message.private')} />
  ) : (
    <AudienceLine audience={topic.audience} on={on} />
  );
}
