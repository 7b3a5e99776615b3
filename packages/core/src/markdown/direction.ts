import type { MarkdownIt, StateCore, Token } from 'markdown-it';

const LETTERS = /\p{L}/gu;
// Hebrew, Arabic and their neighbours, and their presentation forms.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

/** By most of its letters, since an Arabic line may well start with a name in Latin ones. */
function readsRightToLeft(text: string): boolean {
  const count = text.match(RIGHT_TO_LEFT)?.length;
  return count !== undefined && 2 * count >= (text.match(LETTERS)?.length ?? 0);
}

function markDirections({ tokens }: StateCore): void {
  let opening: Token | undefined;
  let text = '';
  for (const token of tokens) {
    if (token.type === 'inline') text += token.children?.map(({ content }) => content).join('');
    if (token.level > 0) continue;
    if (token.nesting < 0 && readsRightToLeft(text)) opening?.attrSet('dir', 'rtl');
    [opening, text] = [token, ''];
  }
}

/** Gives `dir="rtl"` to each outermost block, such as a list, that is written from right to left. */
export function direction({ core }: MarkdownIt): void {
  core.ruler.push('direction', markDirections);
}
