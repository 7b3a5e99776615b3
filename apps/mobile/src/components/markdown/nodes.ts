import type { ASTNode } from 'react-native-markdown-display';

export function attribute(node: ASTNode | undefined, name: string): string {
  return String(node?.attributes[name] ?? '');
}

export function textOf({ content, children }: ASTNode): string {
  return (content || '') + children.map(textOf).join('');
}

/** An address that was written as it is, with no words of its own. */
export function isBareLink({ markup }: ASTNode): boolean {
  return markup === 'linkify' || markup === 'autolink';
}

/** The parser marks each outermost block. The last of `parents` is the text as a whole. */
export function isRightToLeft(node: ASTNode, parents: ASTNode[]): boolean {
  return attribute(parents.at(-2) ?? node, 'dir') === 'rtl';
}
