import {
  createContext,
  use,
  type ComponentProps,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useOnline } from '@/api/connection';

/** True among the fields of a form that is being saved, whose controls then take no input. */
export const Waiting = createContext(false);

export interface ActionProps {
  onPress: () => unknown;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
}

interface TappableProps
  extends ActionProps, Omit<PressableProps, keyof ActionProps | 'style' | 'children'> {
  ref?: ComponentProps<typeof Pressable>['ref'];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Never nest one in another: a screen reader would miss the inner. */
export function Tappable({
  onPress,
  disabled,
  writes,
  role = 'button',
  style,
  ...rest
}: TappableProps): ReactElement {
  const online = useOnline();
  const isOff = use(Waiting) || Boolean(disabled) || (Boolean(writes) && !online);
  // A browser presses only real buttons with the space bar.
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || isOff) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      role={role}
      disabled={isOff}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isOff && styles.off]}
      {...keyboard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, off: { opacity: 0.5 } });
