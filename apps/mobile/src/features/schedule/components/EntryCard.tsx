import type { Instant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Fact, Pill, Row, Text } from '@/components/common';
import { colors, space, type Tone } from '@/theme';

import { isDimmed, isOverdue, KIND_LOOKS, type Entry } from '../entries';
import { useOpenEntry } from '../hooks/entries';

const STATE_TONES = {
  unanswered: 'toDo',
  maybe: 'inProgress',
  declined: 'neutral',
  skipped: 'neutral',
  done: 'done',
  overdue: 'overdue',
  away: 'info',
} satisfies Record<string, Tone>;

interface EntryProps {
  entry: Entry;
  now: Instant;
}

export function EntryPills({ entry, now }: EntryProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const badge = entry.kind === 'own' || entry.kind === 'invitation' ? undefined : entry.kind;
  const state = isOverdue(entry, now) ? 'overdue' : entry.state;
  if (!badge && !state) return null;
  return (
    <Row wrap>
      {badge && <Pill label={t(`badges.${badge}`)} {...KIND_LOOKS[badge]} />}
      {state && <Pill label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
    </Row>
  );
}

export function EntryCard({ entry, now, when }: EntryProps & { when: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const open = useOpenEntry();
  const { item, place } = entry;
  const dimmed = isDimmed(entry);
  const isTask = entry.kind === 'boardTask';

  return (
    <Card onPress={() => open(entry)} style={dimmed && styles.dimmed}>
      {isTask && <Text variant="overline">{place}</Text>}
      <Text
        variant="cardTitle"
        color={dimmed ? 'muted' : 'accentText'}
        style={dimmed && styles.struck}
      >
        {entry.title}
      </Text>
      {!isTask && (
        <View style={styles.facts}>
          <Fact icon="time-outline" color={dimmed ? 'muted' : 'text'} text={when} />
          {place ? <Fact icon="location-outline" text={place} /> : null}
          {item && item.participantIds.length > 0 && (
            <Fact
              icon="people-outline"
              text={t('people', { count: item.participantIds.length + 1 })}
            />
          )}
          {item && item.repeatRule !== 'none' && (
            <Fact icon="repeat" text={t(`repeat.${item.repeatRule}`)} />
          )}
        </View>
      )}
      <EntryPills entry={entry} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: colors.bar },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.tiny },
});
