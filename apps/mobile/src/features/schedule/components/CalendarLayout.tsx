import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, size, space } from '@/theme';

const SMALLEST_CALENDAR = 2 * size.touch;

/** A calendar under its banners and controls. With large text those scroll, and leave it some room. */
export function CalendarLayout({
  top,
  children,
}: {
  top: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.top}
        contentContainerStyle={[layout.gutter, styles.controls]}
      >
        {top}
      </ScrollView>
      <View style={styles.calendar}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 0, flexShrink: 1 },
  controls: { gap: space.small, paddingBottom: space.small },
  calendar: { flexGrow: 1, flexShrink: 0, flexBasis: SMALLEST_CALENDAR },
});
