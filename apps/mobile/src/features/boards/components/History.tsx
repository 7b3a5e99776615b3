import type { TaskEvent } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { itemsOf } from '@/api/paging';
import { Avatar, Button, Loaded, Row, Section, Stack, Text } from '@/components';
import { formatDayAndTime } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, radius, space } from '@/theme';

import { useHistory } from '../hooks/tasks';
import { describeTaskEvent } from '../wording';

const LATEST_SHOWN = 3;

/** `inFull` adds the texts on both sides of a changed description. */
export function HistoryRow({
  event,
  inFull,
}: {
  event: TaskEvent;
  inFull?: boolean;
}): ReactElement {
  const { t } = useTranslation('boards');
  const sides = inFull && event.change === 'description' ? (['from', 'to'] as const) : [];
  return (
    <Row gap="medium" style={styles.row}>
      <Avatar person={event.actor} />
      <Stack fill gap="tiny">
        <Text>{describeTaskEvent(event)}</Text>
        {sides
          .filter((side) => event[side])
          .map((side) => (
            <Stack key={side} gap="tiny" style={styles.side}>
              <Text variant="overline">{t(`history.${side}`)}</Text>
              <Text selectable>{event[side]}</Text>
            </Stack>
          ))}
        <Text variant="meta">{formatDayAndTime(event.at)}</Text>
      </Stack>
    </Row>
  );
}

export function LatestHistory({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('history.title')}
      action={
        <Button
          compact
          kind="quiet"
          label={t('history.whole')}
          onPress={() => navigation.navigate('TaskHistory', { id: taskId })}
        />
      }
    >
      <Loaded query={useHistory(taskId)}>
        {(pages) =>
          itemsOf(pages)
            .slice(0, LATEST_SHOWN)
            .map((event) => <HistoryRow key={event.id} event={event} />)
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  side: { padding: space.small, borderRadius: radius.field, backgroundColor: colors.card },
});
