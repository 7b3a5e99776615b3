import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as Span,
  View,
  type Role,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { Text } from '@/components';
import { colors, faces, italic, layout, monospace, space, typography } from '@/theme';

import { MarkdownBlocks } from './MarkdownBlocks';
import { MarkdownHeading } from './MarkdownHeading';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownPicture } from './MarkdownPicture';
import { MarkdownCell, MarkdownTable, WideBlock } from './MarkdownTable';
import { attribute, isBareLink, isRightToLeft } from './nodes';

/** Puts a number's full stop on its left. */
const RIGHT_TO_LEFT_MARK = '\u200f';

const styles = StyleSheet.create({
  body: { gap: space.medium },
  prose: { ...typography.label, lineHeight: 25 },
  bright: { color: colors.text },
  strong: faces.bold,
  struck: { textDecorationLine: 'line-through' },
  inlineCode: { fontFamily: monospace, fontSize: 14, backgroundColor: colors.control },
  code: { fontFamily: monospace, padding: space.medium },
  quote: {
    gap: space.small,
    paddingLeft: space.medium,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
  rule: { height: 1, marginVertical: space.small, backgroundColor: colors.secondary },
  list: { gap: space.tiny },
  row: { flexDirection: 'row' },
  item: { flexDirection: 'row', gap: space.tiny },
  marker: { minWidth: space.large - space.tiny },
});

/** What differs in a block that is written from right to left. */
const mirrored = StyleSheet.create({
  words: { textAlign: 'right', writingDirection: 'rtl' },
  row: { flexDirection: 'row-reverse' },
  quote: { paddingLeft: 0, paddingRight: space.medium, borderLeftWidth: 0, borderRightWidth: 3 },
});

/** How words look in the blocks that set them apart from prose. */
const TEXT_STYLES: Record<string, StyleProp<TextStyle>> = {
  heading1: [typography.dialogTitle, styles.bright],
  heading2: [typography.cardTitle, styles.bright],
  heading3: [typography.strong, styles.bright],
  heading4: typography.strong,
  heading5: typography.bodyStrong,
  heading6: typography.bodyStrong,
  th: [typography.bodyStrong, styles.bright],
  td: typography.body,
};

const ALIGNMENTS: Record<string, TextStyle> = {
  'text-align:center': { textAlign: 'center' },
  'text-align:right': { textAlign: 'right' },
};

// Keys are places, not the parser's one-off ids, so that a preview is updated and not rebuilt.
function block(style?: ViewStyle, role?: Role, whenMirrored?: ViewStyle): RenderFunction {
  return function draw(node, children, parents) {
    return (
      <View
        key={node.index}
        role={role}
        style={[style, whenMirrored && isRightToLeft(node, parents) && whenMirrored]}
      >
        {children}
      </View>
    );
  };
}

function span(style: TextStyle): RenderFunction {
  return function draw(node, children) {
    return (
      <Span key={node.index} style={style}>
        {node.content || children}
      </Span>
    );
  };
}

function words(node: ASTNode, children: ReactNode, parents: ASTNode[]): ReactNode {
  const [parent] = parents;
  const look = [
    isRightToLeft(node, parents) && mirrored.words,
    TEXT_STYLES[parent?.type ?? ''],
    ALIGNMENTS[attribute(parent, 'style')],
  ];
  return (
    <Text key={node.index} selectable style={[styles.prose, look]}>
      {children}
    </Text>
  );
}

const heading: RenderFunction = (node, children) => (
  <MarkdownHeading key={node.index} node={node}>
    {children}
  </MarkdownHeading>
);

const listItem: RenderFunction = (node, children, parents) => {
  const [list] = parents;
  const isMirrored = isRightToLeft(node, parents);
  return (
    <View key={node.index} role="listitem" style={[styles.item, isMirrored && mirrored.row]}>
      <Text color="accentText" style={[styles.prose, styles.marker, isMirrored && mirrored.words]}>
        {list?.type === 'ordered_list'
          ? `${isMirrored ? RIGHT_TO_LEFT_MARK : ''}${Number(attribute(list, 'start') || 1) + node.index}.`
          : '•'}
      </Text>
      <View style={[layout.fill, styles.list]}>{children}</View>
    </View>
  );
};

const code: RenderFunction = (node) => (
  <WideBlock key={node.index}>
    <Text selectable style={styles.code}>
      {node.content.trimEnd()}
    </Text>
  </WideBlock>
);

const cell: RenderFunction = (node, children) => (
  <MarkdownCell key={node.index} node={node}>
    {children}
  </MarkdownCell>
);

/** A link around a picture shows its address beneath it. */
const blockLink: RenderFunction = (node, children, parents) => {
  const url = attribute(node, 'href');
  return (
    <View key={node.index}>
      {children}
      {words(node, <MarkdownLink url={url}>{url}</MarkdownLink>, parents)}
    </View>
  );
};

export const renderRules: RenderRules = {
  body: (node, children) => (
    <View key={node.index} style={styles.body}>
      <MarkdownBlocks node={node}>{children}</MarkdownBlocks>
    </View>
  ),
  paragraph: block(),
  plain_block: (node) => words(node, node.content, []),
  blockquote: block(styles.quote, undefined, mirrored.quote),
  hr: block(styles.rule, 'separator'),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),

  bullet_list: block(styles.list, 'list'),
  ordered_list: block(styles.list, 'list'),
  list_item: listItem,

  code_block: code,
  fence: code,

  table: (node, children) => (
    <MarkdownTable key={node.index} node={node}>
      {children}
    </MarkdownTable>
  ),
  thead: block(undefined, 'rowgroup'),
  tbody: block(undefined, 'rowgroup'),
  tr: block(styles.row, 'row', mirrored.row),
  th: cell,
  td: cell,

  textgroup: words,
  inline: () => null,
  text: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: (_node, _children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
  strong: span(styles.strong),
  em: span(italic),
  s: span(styles.struck),
  code_inline: span(styles.inlineCode),

  link: (node, children) => (
    <MarkdownLink key={node.index} url={attribute(node, 'href')} bare={isBareLink(node)}>
      {children}
    </MarkdownLink>
  ),
  blocklink: blockLink,
  image: (node) => (
    <MarkdownPicture key={node.index} url={attribute(node, 'src')} label={attribute(node, 'alt')} />
  ),
};
