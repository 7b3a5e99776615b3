import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Tappable } from '../basics/Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, named by all its text. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  return onPress ? (
    <Tappable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tappable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    padding: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
