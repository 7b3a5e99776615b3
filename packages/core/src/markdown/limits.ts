import type { MarkdownIt, StateBlock, StateCore, Token } from 'markdown-it';

/** A list takes two of these levels, and a quote one. */
export const DEPTH_LIMIT = 12;
/** How many pieces a reader draws: paragraphs, cells, bold words and the like. */
export const PIECE_LIMIT = 10_000;
/** How often a line without its `>` may be tried as part of the quote above it. */
const LAZY_LINE_LIMIT = 10_000;
/** These take more to draw than a word does, and so count as several pieces. */
const WEIGHTS: Record<string, number> = {
  image: 40,
  heading_open: 10,
  table_open: 10,
  fence: 10,
  code_block: 10,
};

/** Keeps a line that is nested too deeply as text. The parser's own limit would drop it. */
function flattenDeepLine(state: StateBlock, line: number): boolean {
  if (state.level < DEPTH_LIMIT) return false;
  state.push('paragraph_open', 'p', 1);
  const content = state.getLines(line, line + 1, state.blkIndent, false).trim();
  Object.assign(state.push('inline', '', 0), { content, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = line + 1;
  return true;
}

function flattenDeepEmphasis(tokens: Token[]): Token[] {
  for (const token of tokens) token.children &&= flattenDeepEmphasis(token.children);
  return tokens.filter(
    ({ block, nesting, level }) => block || nesting === 0 || level < DEPTH_LIMIT,
  );
}

/**
 * A quote reads ahead over every line that might continue it. Where none does, as in `> # a` and
 * `b` by turns, each quote would read the whole rest of the text.
 */
function endLazyQuote(state: StateBlock, _line: number, _end: number, isTrial: boolean): boolean {
  if (!isTrial || state.parentType !== 'blockquote') return false;
  const tried = Number(state.env.lazyLines ?? 0) + 1;
  state.env.lazyLines = tried;
  return tried > LAZY_LINE_LIMIT;
}

/** Ends a table, and skips the rest of the text, once there are sure to be too many pieces. */
function skipExcess(state: StateBlock, _line: number, end: number, isTrial: boolean): boolean {
  // At most half of the tokens close a piece.
  if (state.tokens.length <= 2 * PIECE_LIMIT) return false;
  if (!isTrial) state.line = end;
  return true;
}

function piecesIn({ type, children, nesting }: Token): number {
  if (!children?.length) return nesting < 0 ? 0 : (WEIGHTS[type] ?? 1);
  return children.reduce((sum, child) => sum + piecesIn(child), WEIGHTS[type] ?? 0);
}

/** From the block that goes over the limit, the text stays as it was typed. */
function leaveExcessPlain(state: StateCore): void {
  let pieces = 0;
  let block = { index: 0, line: 0 };
  for (const [index, token] of state.tokens.entries()) {
    if (token.level === 0 && token.map) block = { index, line: token.map[0] };
    pieces += piecesIn(token);
    if (pieces <= PIECE_LIMIT) continue;
    const content = state.src.split('\n').slice(block.line).join('\n');
    const rest = Object.assign(new state.Token('plain_block', '', 0), { content, block: true });
    state.tokens = [...state.tokens.slice(0, block.index), rest];
    return;
  }
}

/** Bounds what any text costs to parse and to draw, and loses none of its words. */
export function limits({ block, core }: MarkdownIt): void {
  // Quotes and tables ask the rules of this group whether a line ends them.
  const endsQuotes = { alt: ['blockquote'] };
  block.ruler.before('table', 'skip_excess', skipExcess, endsQuotes);
  block.ruler.before('table', 'lazy_quote', endLazyQuote, endsQuotes);
  block.ruler.before('table', 'deep_line', flattenDeepLine);
  core.ruler.before('inline', 'excess_blocks', leaveExcessPlain);
  core.ruler.push('deep_emphasis', (state) => {
    state.tokens = flattenDeepEmphasis(state.tokens);
  });
  core.ruler.push('excess', leaveExcessPlain);
}
