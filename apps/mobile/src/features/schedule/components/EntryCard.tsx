import type { Instant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Fact, Text } from '@/components/common';
import { colors, space } from '@/theme';

import { isDimmed, type Entry } from '../entries';
import { useOpenEntry } from '../hooks/entries';
import { EntryPills } from './EntryPills';

interface EntryCardProps {
  entry: Entry;
  now: Instant;
  when: string;
}

export function EntryCard({ entry, now, when }: EntryCardProps): ReactElement {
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
