import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { space } from '@/theme';

/** Scrolls a view into sight. Of several that ask at once, the first is shown. */
export const Reveal = createContext<(view: View) => void>(() => undefined);

/** A scrolling view that can hold a form, whose fields may ask to be shown. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const start = useRef<View>(null);
  const wanted = useRef<View>(null);

  const reveal = useCallback((view: View) => {
    if (wanted.current) return;
    wanted.current = view;
    requestAnimationFrame(() => {
      wanted.current = null;
      start.current?.measureInWindow((_left, startY) =>
        view.measureInWindow((_x, y) =>
          scroller.current?.scrollTo({ y: y - startY - space.small }),
        ),
      );
    });
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={start} collapsable={false} style={styles.start} />
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ start: { position: 'absolute', top: 0 } });
