import { passageOf, type Instant } from '@office/core/common';
import type { ListedTopic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarRow, Card, Fact, MarkedText, nameOf, Row, Text } from '@/components';
import { FileCount } from '@/features/files';
import { previewOf } from '@/features/threads';
import { translateTitle } from '@/i18n';
import { formatAgo } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Outcome } from './Outcome';
import { TopicAudience } from './TopicAudience';
import { TopicPills } from './TopicPills';

interface TopicCardProps {
  topic: ListedTopic;
  /** The search whose words are marked. */
  query: string;
  now: Instant;
}

export function TopicCard({ topic, query, now }: TopicCardProps): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const { id, lastPost, matchingPost } = topic;
  const shown = matchingPost ?? (topic.outcome ? null : lastPost);

  return (
    <Card
      opens={id}
      onPress={() =>
        navigation.navigate(
          'Topic',
          matchingPost ? { id, entry: String(matchingPost.number) } : { id },
        )
      }
    >
      <MarkedText query={query} variant="cardTitle" color="accentText">
        {translateTitle(topic.title)}
      </MarkedText>
      <TopicPills topic={topic} unreadCount={topic.unreadCount} />
      {topic.outcome && <Outcome post={topic.outcome} lines={2} />}
      {shown && (
        <Text numberOfLines={2}>
          <Text variant="bodyStrong">{t('said', { name: nameOf(shown.author) })}</Text>
          <MarkedText query={query}>{passageOf(previewOf(shown), query)}</MarkedText>
        </Text>
      )}
      <Row>
        <Row fill wrap gap="medium">
          <Fact icon="chatbubbles-outline" text={t('posts', { count: topic.postCount })} />
          <Fact icon="time-outline" text={formatAgo(topic.lastPostAt, now)} />
          <FileCount count={topic.fileCount} />
          {topic.hasPoll && <Fact icon="stats-chart-outline" text={t('poll.title')} />}
          <TopicAudience topic={topic} on="card" />
        </Row>
        {topic.conversation ? (
          <AvatarRow people={topic.people} />
        ) : (
          lastPost && <AvatarRow people={[lastPost.author]} />
        )}
      </Row>
    </Card>
  );
}
