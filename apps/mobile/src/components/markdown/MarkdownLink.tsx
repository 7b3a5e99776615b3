import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as Span, type GestureResponderEvent } from 'react-native';

import { isSafeLink, linkProps } from '@/components';
import { colors } from '@/theme';

import { HeadingsContext } from './headings';

/** Stands inside a text. An address that is not safe to open leaves its words plain. */
export function MarkdownLink({
  url,
  children,
}: {
  url: string;
  children: ReactNode;
}): ReactElement {
  const headings = use(HeadingsContext);
  const anchor = headings?.anchorIn(url);
  if (anchor) {
    const jump = (event: GestureResponderEvent): void => {
      event.preventDefault();
      headings?.scrollTo(anchor);
    };
    // In a browser, `href` makes it a link that the keyboard can follow.
    return (
      <Span role="link" style={styles.link} {...{ href: url }} onPress={jump}>
        {children}
      </Span>
    );
  }
  return isSafeLink(url) ? (
    <Span role="link" style={styles.link} {...linkProps(url)}>
      {children}
    </Span>
  ) : (
    <Span>{children}</Span>
  );
}

const styles = StyleSheet.create({ link: { color: colors.link, textDecorationLine: 'underline' } });
