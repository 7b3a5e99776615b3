import { bestMatchAmong } from '@office/core/common';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { ScrollToView } from '@/components/screen';
import { radius, space, tint } from '@/theme';

import { textOf } from './nodes';

/** About what a phone shows of a text under its title, in characters. */
const FIRST_SCREEN = 300;

/** The search that led to a text. */
export const MatchContext = createContext<string | undefined>(undefined);

function MatchedBlock({
  isFarDown,
  children,
}: {
  isFarDown: boolean;
  children: ReactNode;
}): ReactElement {
  const scrollToView = use(ScrollToView);
  const view = useRef<View>(null);
  const reveal = useEffectEvent(() => {
    if (isFarDown && view.current) scrollToView(view.current);
  });
  useEffect(() => reveal(), []);
  return (
    <View ref={view} style={styles.matched}>
      {children}
    </View>
  );
}

/** A text's outermost blocks. The one that a search found stands out. */
export function MarkdownBlocks({
  node,
  children,
}: {
  node: ASTNode;
  children: ReactNode[];
}): ReactNode {
  const query = use(MatchContext);
  if (!query) return children;
  const texts = node.children.map(textOf);
  const best = bestMatchAmong(texts, query);
  return children.map((child, index) =>
    index === best ? (
      <MatchedBlock key="match" isFarDown={texts.slice(0, best).join('').length > FIRST_SCREEN}>
        {child}
      </MatchedBlock>
    ) : (
      child
    ),
  );
}

const styles = StyleSheet.create({
  matched: {
    margin: -space.small,
    padding: space.small,
    borderRadius: radius.field,
    backgroundColor: tint('accent'),
  },
});
