import type { ASTNode } from 'react-native-markdown-display';

export function attribute(node: ASTNode | undefined, name: string): string {
  return String(node?.attributes[name] ?? '');
}

export function textOf({ content, children }: ASTNode): string {
  return (content || '') + children.map(textOf).join('');
}

/** The parser marks each outermost block. The last of `parents` is the text as a whole. */
export function isRightToLeft(node: ASTNode, parents: ASTNode[]): boolean {
  return attribute(parents.at(-2) ?? node, 'dir') === 'rtl';
}
