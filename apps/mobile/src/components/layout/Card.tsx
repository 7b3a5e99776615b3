import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { revealsActions } from '@/platform/hover';
import { rowProps } from '@/platform/keys';
import { colors, radius, space, useIsCompact } from '@/theme';

import { Tappable } from '../basics/Tappable';
import { OpenMark } from '../lists/OpenMark';

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, named by all its text. */
  onPress?: () => void;
  /** For starting to load what it opens. The touch may yet turn into a scroll. */
  onPressIn?: () => void;
  /** The id of what it opens, so that it is marked while that is open beside it. */
  opens?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, onPressIn, opens, style }: CardProps): ReactElement {
  const isCompact = useIsCompact();
  return onPress ? (
    <Tappable
      {...rowProps}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.card, isCompact && styles.compact, style]}
    >
      {children}
      {opens && <OpenMark id={opens} borderRadius={radius.card} />}
    </Tappable>
  ) : (
    <View {...revealsActions} style={[styles.card, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    padding: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  compact: { gap: space.tiny, paddingVertical: 10 },
});
