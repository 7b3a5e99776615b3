import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scroller, Stack } from '@/components';
import { colors, layout, space } from '@/theme';

/** A screen's scrolling content, at a readable width. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <Scroller tabIndex={0}>
      <Stack style={[layout.readable, layout.gutter, layout.scrollEnd, styles.content]}>
        {children}
      </Stack>
    </Scroller>
  );
}

/** Stays in view under a screen's content, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.footer}>
      <Stack gap="small" style={[layout.readable, layout.gutter]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.tiny },
  footer: { paddingVertical: 10, backgroundColor: colors.bar },
});
