import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet, View, type Text } from 'react-native';

import type { ModalLayerProps } from './types';

/**
 * A plain view, not a `Modal`. iOS can leave an invisible `Modal` over the app when two close
 * together, and Android opens one unfocusable, so that `autoFocus` brings up no keyboard.
 */
export function ModalLayer({ onClose, covered, children }: ModalLayerProps): ReactElement {
  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  // The listener that was added last is asked first, so each layer adds its own only once.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal={!covered}
      aria-hidden={covered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** The ref of a layer's heading, which a screen reader then moves to. */
export function announceHeading(heading: Text | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

/** Marks the field with `autoFocus`, where its layer has to find it. */
export const autoFocusProps = {};
