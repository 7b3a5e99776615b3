import { use, type ReactElement } from 'react';
import { Text as Span, type GestureResponderEvent } from 'react-native';

import { isSafeLink, linkStyles, TextLinkSlot, type TextLinkProps } from '@/components';

import { HeadingsContext } from './headings';

/** Stands inside a text. An address that is not safe to open leaves its words plain. */
export function MarkdownLink(link: TextLinkProps): ReactElement {
  const { url, children } = link;
  const headings = use(HeadingsContext);
  const anchor = headings?.anchorIn(url);
  if (anchor) {
    const jump = (event: GestureResponderEvent): void => {
      event.preventDefault();
      headings?.scrollTo(anchor);
    };
    // In a browser, `href` makes it a link that the keyboard can follow.
    return (
      <Span role="link" style={linkStyles.link} {...{ href: url }} onPress={jump}>
        {children}
      </Span>
    );
  }
  return isSafeLink(url) ? <TextLinkSlot.View {...link} /> : <Span>{children}</Span>;
}
