import MarkdownIt, { type StateBlock, type StateCore, type Token } from 'markdown-it';

/** A list takes two of these levels, and a quote one. */
export const DEPTH_LIMIT = 12;
/** How many pieces a reader draws: paragraphs, cells, bold words and the like. */
export const PIECE_LIMIT = 10_000;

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

function piecesIn({ children, nesting }: Token): number {
  if (!children?.length) return nesting < 0 ? 0 : 1;
  return children.reduce((sum, child) => sum + piecesIn(child), 0);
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

/** The one dialect, for the reader and for search. HTML is text, and no input is too much to draw. */
export const markdown = new MarkdownIt({ html: false, linkify: true, maxNesting: 2 * DEPTH_LIMIT });
markdown.block.ruler.before('table', 'deep_line', flattenDeepLine);
markdown.core.ruler.push('deep_emphasis', (state) => {
  state.tokens = flattenDeepEmphasis(state.tokens);
});
markdown.core.ruler.push('excess', leaveExcessPlain);
