import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, layout, radius, size, space, tint, type ColorName } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';

const KINDS = {
  main: { fill: colors.accent, ink: 'onAccent' },
  secondary: { fill: colors.secondary, ink: 'text' },
  destructive: { fill: colors.destructive, ink: 'text' },
  /** Leads to a confirmation, whose own button is the destructive one. */
  caution: { fill: tint('overdue'), ink: 'overdueText' },
  quiet: { fill: 'transparent', ink: 'accentText' },
  link: { fill: 'transparent', ink: 'link' },
} satisfies Record<string, { fill: string; ink: ColorName }>;

export interface ButtonProps extends ActionProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** As wide as its label, instead of its container. */
  compact?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  compact,
  disabled,
  onPress,
  ...action
}: ButtonProps): ReactElement {
  const { fill, ink } = KINDS[kind];
  const isJustPressed = useRef(false);

  /** `busy` arrives a moment after the press, and a double click must not slip in before it. */
  function pressOnce(): void {
    if (isJustPressed.current) return;
    isJustPressed.current = true;
    onPress();
    setTimeout(() => (isJustPressed.current = false));
  }

  return (
    <Tappable
      {...action}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={busy === undefined ? onPress : pressOnce}
      style={[
        styles.button,
        { backgroundColor: fill },
        compact && styles.compact,
        compact && fill === 'transparent' && styles.flush,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant={compact ? 'bodyStrong' : 'strong'} color={ink} centered style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: size.button,
    paddingHorizontal: space.medium,
    borderRadius: radius.field,
  },
  compact: {
    alignSelf: 'flex-start',
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
  },
  flush: { paddingHorizontal: 0 },
});
