import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` for a FlashList that can shrink. A browser reports a layout a moment
 * late, and the list throws if it is then told of a row that it no longer has.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}
