import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors, size, space } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';

const BACK_TILE = { y: 22, width: 60, height: 60, rx: 14, fill: colors.bar };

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
        <Svg viewBox="0 0 140 96" style={StyleSheet.absoluteFill}>
          <Rect x={16} {...BACK_TILE} transform="rotate(-12 46 52)" />
          <Rect x={64} {...BACK_TILE} transform="rotate(12 94 52)" />
          <Rect x={34} y={12} width={72} height={72} rx={16} fill={colors.control} />
          <Circle cx={118} cy={10} r={4} fill={colors.accent} />
          <Circle cx={14} cy={18} r={2.5} fill={colors.link} />
        </Svg>
        <View>
          <Icon name={icon} color="accent" size={36} />
        </View>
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
});
