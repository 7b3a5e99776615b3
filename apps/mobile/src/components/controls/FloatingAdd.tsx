import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useShortcut } from '@/navigation/useShortcut';
import { colors, radius, size, space, useIsWideWindow } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';

export interface AddAction {
  label: string;
  onPress: () => void;
}

/** Puts the action beside the screen's title. */
export const PlaceAdd = createContext<(add: AddAction | undefined) => void>(() => undefined);

/** A screen's way to make a new thing: a round button on a phone, and one beside the title when wide. */
export function FloatingAdd({ label, onPress }: AddAction): ReactNode {
  const place = use(PlaceAdd);
  const isWide = useIsWideWindow();
  useShortcut('c', onPress);
  useLayoutEffect(() => {
    if (!isWide) return undefined;
    place({ label, onPress });
    return () => place(undefined);
  }, [isWide, place, label, onPress]);

  if (isWide) return null;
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
