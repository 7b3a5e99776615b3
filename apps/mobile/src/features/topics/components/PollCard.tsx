import { percentOf } from '@office/core/common';
import { voteAfterTap, type Poll, type Topic } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Choice, confirmed, ProgressBar, Row, Text } from '@/components';
import { formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import { useEndPoll, useRefreshAtEnd, useVote } from '../hooks/polls';
import { VotersSheet } from './VotersSheet';

interface PollCardProps {
  topic: Topic;
  poll: Poll;
}

function PollChoices({ topic, poll }: PollCardProps): ReactElement[] {
  const { t } = useTranslation('topics');
  const { choices, several, secret, counts, voterCount, ended } = poll;
  const vote = useVote(topic.id);
  const myChoices = vote.isPending ? vote.variables.choices : poll.myChoices;

  return choices.map((choice, index) => {
    const count = counts?.[index];
    const votes = count === undefined ? undefined : t('poll.votes', { count });
    const isMine = myChoices.includes(index);
    return (
      <View key={choice}>
        {ended || topic.locked ? (
          <>
            <Text variant="label">{choice}</Text>
            <Text color="muted">{inOneLine(votes, isMine && t('poll.mine'))}</Text>
          </>
        ) : (
          <Choice
            writes
            role={several ? 'checkbox' : 'radio'}
            label={choice}
            detail={votes}
            checked={isMine}
            onChange={() =>
              vote.mutate({
                choices: voteAfterTap({ several, myChoices }, index),
                seen: { choices, secret },
              })
            }
          />
        )}
        {count !== undefined && (
          <ProgressBar percent={percentOf(count, voterCount ?? 0)} label={choice} />
        )}
      </View>
    );
  });
}

export function PollCard({ topic, poll }: PollCardProps): ReactElement {
  const { t } = useTranslation('topics');
  const { choices, several, secret, endsAt, ended, voterCount } = poll;
  const [showsVoters, setShowsVoters] = useState(false);
  const endPoll = useEndPoll(topic.id);
  useRefreshAtEnd(topic.id, poll);

  async function end(): Promise<void> {
    const question = { title: t('poll.ending.title'), message: t('poll.ending.message') };
    if (await confirmed({ ...question, action: t('poll.end') })) endPoll.mutate();
  }

  return (
    <Card>
      <Text variant="overline">
        {inOneLine(t(secret ? 'poll.secretPoll' : 'poll.title'), several && t('poll.several'))}
      </Text>
      <PollChoices topic={topic} poll={poll} />
      <Text variant="meta">
        {inOneLine(
          voterCount === null ? t('poll.hidden') : t('poll.voted', { count: voterCount }),
          endsAt && t(ended ? 'poll.ended' : 'poll.ends', { when: formatDayAndTime(endsAt) }),
        )}
      </Text>
      <Row wrap gap="large">
        {!secret && Boolean(voterCount) && (
          <Button
            compact
            kind="quiet"
            label={t('poll.voters')}
            onPress={() => setShowsVoters(true)}
          />
        )}
        {topic.can.changePoll && !ended && (
          <Button
            compact
            writes
            kind="quiet"
            label={t('poll.end')}
            busy={endPoll.isPending}
            onPress={end}
          />
        )}
      </Row>
      {showsVoters && (
        <VotersSheet topicId={topic.id} choices={choices} onClose={() => setShowsVoters(false)} />
      )}
    </Card>
  );
}
