import { topicThread, type Topic } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, nameOf, Row, showSuccess } from '@/components';
import { DetailTitle, LoadedScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { ThreadScreen, type Stretch } from '@/features/threads';
import { translateTitle } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useGoBack } from '@/navigation/useGoBack';

import { Outcome } from '../components/Outcome';
import { PollCard } from '../components/PollCard';
import { TopicActions } from '../components/TopicActions';
import { TopicAudience } from '../components/TopicAudience';
import { TopicPills } from '../components/TopicPills';
import { useReadMark } from '../hooks/readMark';
import { useMarkOutcome, useMarkUnread, useTopic } from '../hooks/topics';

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
  const { firstUnreadNumber, lastNumber, readNumber, outcome, poll } = arrival.topic;
  // With nothing new to read, an outcome or a running poll matters more than the last post.
  const leadMatters = outcome !== null || poll?.ended === false;
  const goBack = useGoBack();
  const markUnread = useMarkUnread(topic.id);
  const markOutcome = useMarkOutcome(topic.id);
  const isLeaving = markUnread.isPending || markUnread.isSuccess;
  const flushReadMark = useReadMark(topic, provisional || isLeaving ? undefined : inView, openAt);

  function toggleOutcome(postId: string): void {
    markOutcome.mutate(postId === topic.outcome?.id ? null : postId, {
      onSuccess: ({ outcome }) => outcome && showSuccess(t('outcome.marked')),
    });
  }

  function leaveUnreadFrom(number: number): void {
    flushReadMark();
    markUnread.mutate(number, { onSuccess: goBack });
  }

  return (
    <ThreadScreen
      title={translateTitle(topic.title)}
      actions={<TopicActions topic={topic} />}
      kind={topicThread}
      subjectId={topic.id}
      heading={topic.conversation ? t('views.messages') : undefined}
      box={
        topic.conversation ? { label: t('message.box'), autoFocus: lastNumber === 0 } : undefined
      }
      openAt={openAt}
      resumeAt={firstUnreadNumber ?? (leadMatters ? 1 : Math.max(lastNumber, 1))}
      unreadFrom={readNumber > 0 ? firstUnreadNumber : null}
      onView={setInView}
      entryActions={({ id, number }) => [
        topic.can.markOutcome && {
          icon: 'checkmark-circle-outline',
          label: t(id === topic.outcome?.id ? 'outcome.unmark' : 'outcome.mark'),
          writes: true,
          onPress: () => toggleOutcome(id),
        },
        {
          icon: 'mail-unread-outline',
          label: t('actions.markUnread'),
          writes: true,
          onPress: () => leaveUnreadFrom(number),
        },
      ]}
      header={
        <>
          <DetailTitle>{translateTitle(topic.title)}</DetailTitle>
          <Row wrap>
            {!topic.conversation && (
              <>
                <Fact
                  icon="person-outline"
                  text={t('startedBy', {
                    name: nameOf(topic.author),
                    date: formatDate(topic.createdAt),
                  })}
                />
                <Fact icon="chatbubbles-outline" text={t('posts', { count: topic.postCount })} />
              </>
            )}
            <TopicAudience topic={topic} on="page" />
          </Row>
          <TopicPills topic={topic} />
          {topic.outcome && <Outcome post={topic.outcome} />}
          {topic.poll && <PollCard topic={topic} poll={topic.poll} />}
          <Files kind="topic" thing={topic} />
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
