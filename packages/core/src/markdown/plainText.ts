import type { Token } from 'markdown-it';

import { markdown } from './parser';

function textOf({ type, children, content, block, tag }: Token): string {
  if (type === 'image') return ' ';
  if (children) return children.map(textOf).join('');
  if (tag === 'td' || tag === 'th') return ' ';
  return block || tag === 'br' ? `${content}\n` : content;
}

/** What a reader sees of a text, without its formatting: a line for each paragraph or row. */
export function plainTextOf(source: string): string {
  return markdown
    .parse(source, {})
    .map(textOf)
    .join('')
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim();
}
