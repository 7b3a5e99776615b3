import { endpointPath } from '@office/core/common';
import { FORMER_MEMBER, membersApi, type Person } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { say } from '@/i18n';
import { colors, radius } from '@/theme';

import { Icon } from '../basics/Icon';
import { Picture } from '../basics/Picture';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

const SHOWN_IN_A_ROW = 3;

export function nameOf(person: Person): string {
  return person.status === 'removed' ? say(FORMER_MEMBER) : person.displayName;
}

/** Emoji and brackets are passed over, unless the name has nothing else. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = Array.from(name)[0] ?? '', ...others] = letters;
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function Initials({ person, size }: { person: Person; size: number }): ReactElement {
  if (person.status === 'removed') return <Icon name="person" color="body" size={size / 2} />;
  return (
    <Text
      variant="strong"
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size }}
    >
      {initialsOf(person.displayName)}
    </Text>
  );
}

/** Decoration: the name stands beside it, or in the label of whatever holds it. */
export function Avatar({ person, size = 32 }: { person: Person; size?: number }): ReactElement {
  const { id, photoId } = person;
  // The initials stand in until the photo has loaded, and would then show through a clear one.
  const [loadedId, setLoadedId] = useState<string>();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {photoId !== loadedId && <Initials person={person} size={size} />}
      {photoId ? (
        <Picture
          path={endpointPath(membersApi.photo, { id, photoId })}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedId(photoId)}
        />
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
