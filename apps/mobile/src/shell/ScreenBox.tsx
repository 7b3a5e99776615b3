import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/theme';

const MARK = { dataSet: { screen: '' } };

interface ScreenBoxProps extends ViewProps {
  ref?: Ref<View>;
  shown: boolean;
}

/** Holds a screen or a tab in a browser. The page's stylesheet hides it while it is not shown. */
export function ScreenBox({ shown, style, ...view }: ScreenBoxProps): ReactElement {
  return <View {...MARK} {...view} aria-hidden={!shown} style={[styles.box, style]} />;
}

const styles = StyleSheet.create({ box: { overflow: 'hidden', backgroundColor: colors.page } });
