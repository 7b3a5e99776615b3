import { fillPath } from '@office/core/common';
import { membersApi, type Person } from '@office/core/organization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/i18n';
import { colors, radius } from '@/theme';

import { Icon } from '../basics/Icon';
import { Picture } from '../basics/Picture';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

const SHOWN_IN_A_ROW = 3;

export function nameOf(person: Person): string {
  return person.status === 'removed' ? i18n.t('formerMember') : person.displayName;
}

/** Emoji and brackets are passed over, unless the name has nothing else. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = Array.from(name)[0] ?? '', ...others] = letters;
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function photoPath(id: string, photoId: string): string {
  return fillPath(membersApi.photo.path, (name) => (name === 'id' ? id : photoId));
}

/** Decoration: the name stands beside it, or in the label of whatever holds it. */
export function Avatar({ person, size = 32 }: { person: Person; size?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {person.status === 'removed' ? (
        <Icon name="person" color="body" size={size / 2} />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size }}
        >
          {initialsOf(person.displayName)}
        </Text>
      )}
      {person.photoId ? (
        <Picture path={photoPath(person.id, person.photoId)} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

export function AvatarRow({
  people,
  total = people.length,
}: {
  people: Person[];
  total?: number;
}): ReactElement | null {
  const shown = people.slice(0, SHOWN_IN_A_ROW);
  if (shown.length === 0) return null;
  return (
    <Row gap="tiny" role="img" aria-label={shown.map(nameOf).join(', ')}>
      {shown.map((person) => (
        <Avatar key={person.id} person={person} size={28} />
      ))}
      {total > shown.length && (
        <Text variant="metaStrong" color="muted">
          +{total - shown.length}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
});
