import type { Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components';

interface TopicPillsProps {
  topic: Pick<Topic, 'pinned' | 'locked' | 'attention' | 'conversation'>;
  unreadCount?: number;
}

export function TopicPills({ topic, unreadCount = 0 }: TopicPillsProps): ReactElement | null {
  const { t } = useTranslation('topics');
  const { pinned, locked, attention } = topic;
  // It goes without saying that I follow my conversations.
  const following = attention === 'following' && !topic.conversation;
  if (!pinned && !locked && !following && attention !== 'muted' && unreadCount === 0) return null;
  return (
    <Row wrap>
      {unreadCount > 0 && attention !== 'muted' && (
        <Pill tone="accent" icon="chatbubble" label={t('unread', { count: unreadCount })} />
      )}
      {pinned && <Pill tone="toDo" icon="pin" label={t('pinned')} />}
      {locked && <Pill icon="lock-closed" label={t('locked')} />}
      {following && <Pill tone="info" icon="star" label={t('following')} />}
      {attention === 'muted' && <Pill icon="notifications-off" label={t('muted')} />}
    </Row>
  );
}
