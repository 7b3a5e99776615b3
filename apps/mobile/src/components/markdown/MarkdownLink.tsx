import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import { isSafeLink, linkProps } from '@/components';
import { colors } from '@/theme';

/** Stands inside a text. An address that is not safe to open leaves its words plain. */
export function MarkdownLink({
  url,
  children,
}: {
  url: string;
  children: ReactNode;
}): ReactElement {
  return isSafeLink(url) ? (
    <Span role="link" style={styles.link} {...linkProps(url)}>
      {children}
    </Span>
  ) : (
    <Span>{children}</Span>
  );
}

const styles = StyleSheet.create({ link: { color: colors.link, textDecorationLine: 'underline' } });
