import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, size, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';

export function FloatingAdd({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" color="text" size={34} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.large,
    bottom: space.large,
    width: size.floating,
    height: size.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 10px ${colors.scrim}`,
  },
});
