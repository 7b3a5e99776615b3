import type { MarkdownIt, StateInline } from 'markdown-it';

/** `\\server`, `C:\` or `folder\file`. */
const PATH = /\\\\[\p{L}\p{N}]|\b[A-Za-z]:\\|[\p{L}\p{N}%]\\[\p{L}\p{N}]/u;
/** With the marks that may start a name. Two stars are left to close a bold path. */
const SEPARATOR = /\\(?![[\]])(?:_+|\*(?!\*))?/y;

const holdsPath = new WeakMap<StateInline, boolean>();

function keepSeparator(state: StateInline, isTrial: boolean): boolean {
  if (state.src[state.pos] !== '\\') return false;
  if (!holdsPath.has(state)) holdsPath.set(state, PATH.test(state.src));
  SEPARATOR.lastIndex = state.pos;
  const separator = holdsPath.get(state) && SEPARATOR.exec(state.src)?.[0];
  if (!separator) return false;
  if (!isTrial) state.pending += separator;
  state.pos += separator.length;
  return true;
}

/** In a paragraph that holds a Windows path, a backslash stays as typed and escapes only brackets. */
export function windowsPaths({ inline }: MarkdownIt): void {
  inline.ruler.before('escape', 'windows_path', keepSeparator);
}
