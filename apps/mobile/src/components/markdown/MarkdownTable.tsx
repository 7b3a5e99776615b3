import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { colors, radius, space } from '@/theme';

import { textOf } from './nodes';

const LETTER_WIDTH = 9;
const CELL_PADDING = 12;
const COLUMN_LETTERS = { least: 4, most: 26 };

const ColumnWidths = createContext<number[]>([]);

interface NodeProps {
  node: ASTNode;
  children: ReactNode;
}

/** A cell wraps onto a second line, between words, before its table scrolls. */
function lettersAcross(cell: ASTNode): number {
  // An ideograph is about as wide as two letters, and a line may break after it.
  const text = textOf(cell).replace(/[\u2e80-\ud7ff]/g, '- ');
  const wordLengths = text.split(' ', COLUMN_LETTERS.most).map(({ length }) => length);
  return Math.max(text.length / 2, ...wordLengths);
}

/** Rows are laid out apart, so each column takes one width from its widest cell. */
function columnLetters(table: ASTNode): number[] {
  const widest: number[] = [];
  for (const row of table.children.flatMap((section) => section.children)) {
    for (const cell of row.children) {
      widest[cell.index] = Math.max(
        widest[cell.index] ?? COLUMN_LETTERS.least,
        lettersAcross(cell),
      );
    }
  }
  return widest.map((letters) => Math.min(letters + 1, COLUMN_LETTERS.most));
}

/** Fills the width, and scrolls sideways when its content needs more. */
export function WideBlock({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal tabIndex={0} style={styles.block} contentContainerStyle={styles.grown}>
      {children}
    </ScrollView>
  );
}

export function MarkdownTable({ node, children }: NodeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widths = columnLetters(node).map(
    (letters) => letters * LETTER_WIDTH * fontScale + 2 * CELL_PADDING,
  );
  return (
    <WideBlock>
      <View role="table" style={styles.grown}>
        <ColumnWidths value={widths}>{children}</ColumnWidths>
      </View>
    </WideBlock>
  );
}

export function MarkdownCell({ node, children }: NodeProps): ReactElement {
  const width = use(ColumnWidths)[node.index];
  const isHeader = node.type === 'th';
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      style={[styles.cell, isHeader && styles.header, { width, flexGrow: width }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 0, borderRadius: radius.field, backgroundColor: colors.card },
  grown: { flexGrow: 1 },
  cell: {
    paddingVertical: space.small,
    paddingHorizontal: CELL_PADDING,
    borderTopWidth: 1,
    borderColor: colors.control,
  },
  header: { backgroundColor: colors.control },
});
