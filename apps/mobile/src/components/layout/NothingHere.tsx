import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';

export interface NothingHereProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function NothingHere({ icon, title, hint, children }: NothingHereProps): ReactElement {
  return (
    <Stack gap="small" style={styles.block}>
      <View aria-hidden style={styles.picture}>
        <View style={[styles.backTile, styles.left]} />
        <View style={[styles.backTile, styles.right]} />
        <View style={styles.frontTile}>
          <Icon name={icon} color="accent" size={36} />
        </View>
        <View style={[styles.dot, styles.largeDot]} />
        <View style={[styles.dot, styles.smallDot]} />
      </View>
      <Text variant="cardTitle" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {hint}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    padding: space.large,
  },
  picture: { width: 140, height: 96, alignItems: 'center', justifyContent: 'center' },
  frontTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.control,
  },
  backTile: {
    position: 'absolute',
    top: 22,
    width: 60,
    height: 60,
    borderRadius: 14,
    backgroundColor: colors.bar,
  },
  left: { left: 16, transform: [{ rotate: '-12deg' }] },
  right: { right: 16, transform: [{ rotate: '12deg' }] },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
  largeDot: { top: 6, right: 18, width: 8, backgroundColor: colors.accent },
  smallDot: { top: 15, left: 12, width: 5, backgroundColor: colors.link },
});
