import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import type { PageProps } from './Page';

/** `public/index.html` has the styles that hide it. */
const MARK = { dataSet: { page: '' } };

export function Page({ ref, shown, style, ...view }: PageProps): ReactElement {
  const page = useRef<View & HTMLElement>(null);
  useImperativeHandle<View | null, View | null>(ref, () => page.current, []);
  useEffect(() => {
    // A browser lays out what is drawn ahead only when it is asked for a size.
    if (page.current?.ariaHidden) page.current.firstElementChild?.getBoundingClientRect();
  }, []);
  return <View {...MARK} {...view} ref={page} aria-hidden={!shown} style={[styles.page, style]} />;
}

const styles = StyleSheet.create({ page: { overflow: 'hidden', backgroundColor: colors.page } });
