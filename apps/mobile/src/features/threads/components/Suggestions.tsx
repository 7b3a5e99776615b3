import type { Member } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components';
import { colors, layout, radius, size, space } from '@/theme';

interface SuggestionsProps {
  people: Member[];
  /** The one that Enter would choose. */
  current: Member;
  onChoose: (person: Member) => void;
}

export function Suggestions({ people, current, onChoose }: SuggestionsProps): ReactElement {
  const { t } = useTranslation('threads');
  return (
    <View>
      {people.map((person) => (
        <Tappable
          key={person.id}
          aria-label={t('mention', { name: person.displayName })}
          onPress={() => onChoose(person)}
          style={[styles.row, person === current && styles.current]}
        >
          <Avatar person={person} size={28} />
          <Text variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {person.displayName}
          </Text>
          <Text color="muted" numberOfLines={1} style={layout.fill}>
            {person.title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: size.touch,
    paddingHorizontal: space.small,
    borderRadius: radius.field,
  },
  current: { backgroundColor: colors.control },
});
