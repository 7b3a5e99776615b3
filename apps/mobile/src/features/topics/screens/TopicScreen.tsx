import { topicThread, type Topic } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, nameOf, Row } from '@/components';
import { DetailTitle, LoadedScreen } from '@/components/screen';
import { ThreadScreen, type Stretch } from '@/features/threads';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useGoBack } from '@/navigation/useGoBack';

import { TopicActions } from '../components/TopicActions';
import { TopicAudience } from '../components/TopicAudience';
import { TopicPills } from '../components/TopicPills';
import { useReadMark } from '../hooks/readMark';
import { useMarkUnread, useTopic } from '../hooks/topics';

interface DiscussionProps {
  topic: Topic;
  /** What is shown came from the cache, and the server's answer is on its way. */
  provisional: boolean;
  openAt?: string;
}

function Discussion({ topic, provisional, openAt }: DiscussionProps): ReactElement {
  const { t } = useTranslation('topics');
  const [inView, setInView] = useState<Stretch>();
  // What was unread on arrival decides where the topic opens, and stays marked while it is read.
  const [arrival, setArrival] = useState({ topic, provisional });
  if (arrival.provisional && !provisional) setArrival({ topic, provisional });
  const { firstUnreadNumber, lastNumber, readNumber } = arrival.topic;
  const goBack = useGoBack();
  const markUnread = useMarkUnread(topic.id);
  const isLeaving = markUnread.isPending || markUnread.isSuccess;
  const flushReadMark = useReadMark(topic, provisional || isLeaving ? undefined : inView, openAt);

  function leaveUnreadFrom(number: number): void {
    flushReadMark();
    markUnread.mutate(number, { onSuccess: goBack });
  }

  return (
    <ThreadScreen
      title={topic.title}
      actions={<TopicActions topic={topic} />}
      kind={topicThread}
      subjectId={topic.id}
      openAt={openAt}
      resumeAt={firstUnreadNumber ?? lastNumber}
      unreadFrom={readNumber > 0 ? firstUnreadNumber : null}
      onView={setInView}
      entryActions={({ number }) => [
        {
          icon: 'mail-unread-outline',
          label: t('actions.markUnread'),
          writes: true,
          onPress: () => leaveUnreadFrom(number),
        },
      ]}
      header={
        <>
          <DetailTitle>{topic.title}</DetailTitle>
          <Row wrap>
            {!topic.conversation && (
              <Fact
                icon="person-outline"
                text={t('startedBy', {
                  name: nameOf(topic.author),
                  date: formatDate(topic.createdAt),
                })}
              />
            )}
            <Fact icon="chatbubbles-outline" text={t('posts', { count: topic.postCount })} />
            <TopicAudience topic={topic} on="page" />
          </Row>
          <TopicPills topic={topic} />
        </>
      }
    />
  );
}

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { id, entry } = route.params;
  const query = useTopic(id);
  const provisional = query.isFetching && !query.isFetchedAfterMount;
  return (
    <LoadedScreen query={query}>
      {(topic) => <Discussion key={id} topic={topic} provisional={provisional} openAt={entry} />}
    </LoadedScreen>
  );
}
