import type { MarkdownIt, StateCore, Token } from 'markdown-it';

export interface Heading {
  /** From 1, for `#`. */
  level: number;
  text: string;
  /** What a link puts after `#` to point at it. */
  anchor: string;
}

/** As GitHub makes them, so that the links in a text that was written there still work. */
function anchorOf(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-');
}

function wordsOf(inline: Token | undefined): string {
  return (inline?.children ?? [])
    .map(({ content, tag }) => (tag === 'br' ? ' ' : content))
    .join('')
    .trim();
}

function nameHeadings({ tokens }: StateCore): void {
  const uses = new Map<string, number>();
  tokens.forEach((token, index) => {
    if (token.type !== 'heading_open') return;
    let anchor = anchorOf(wordsOf(tokens[index + 1])) || 'heading';
    for (let count = uses.get(anchor); count; count = uses.get(anchor)) {
      uses.set(anchor, count + 1);
      anchor = `${anchor}-${count}`;
    }
    uses.set(anchor, 1);
    token.attrSet('id', anchor);
  });
}

/** Gives each heading an `id` that no other has. */
export function anchors({ core }: MarkdownIt): void {
  core.ruler.push('anchors', nameHeadings);
}

/** A parsed text's own headings: not those in its quotes or lists. */
export function headingsIn(tokens: Token[]): Heading[] {
  return tokens.flatMap((token, index) => {
    const text = token.type === 'heading_open' && token.level === 0 && wordsOf(tokens[index + 1]);
    const level = Number(token.tag.slice(1));
    return text ? [{ level, text, anchor: String(token.attrGet('id')) }] : [];
  });
}
