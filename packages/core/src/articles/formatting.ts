import { singleSpaced } from '../common';
import { pictureAddress } from '../pictures';

/** A text being written, and what is selected in it. */
export interface Selected {
  text: string;
  start: number;
  end: number;
}

const LINE_STYLES = {
  heading: { marker: () => '## ', pattern: /^#{1,6} / },
  bullets: { marker: () => '- ', pattern: /^[-*+] / },
  numbers: { marker: (count: number) => `${count}. `, pattern: /^\d+[.)] / },
  quote: { marker: () => '> ', pattern: /^> / },
};
type LineStyle = keyof typeof LINE_STYLES;

const ITEM_MARKER = /^ *([-*+>]|\d{1,9}[.)]) +/;
// ASCII punctuation may be Markdown's own, as a link's brackets are.
const NOT_WIDE_PUNCTUATION = /[\P{P}!-~]/u;

/** Puts `before`, `inner` and `after` in place of the selection, and selects `inner`. */
function replace(
  { text, start, end }: Selected,
  before: string,
  inner: string,
  after = '',
): Selected {
  return {
    text: text.slice(0, start) + before + inner + after + text.slice(end),
    start: start + before.length,
    end: start + before.length + inner.length,
  };
}

/** Markdown ignores a mark that touches a space, and a double click often selects one. */
function withoutEdgeSpaces({ text, start, end }: Selected): Selected {
  const selected = text.slice(start, end);
  const from = end - selected.trimStart().length;
  return { text, start: from, end: from + selected.trim().length };
}

export function selectedText({ text, start, end }: Selected): string {
  return text.slice(start, end).trim();
}

/** Puts a mark such as `**` around the selection, or around `sample`; or takes it off again. */
function toggleMark(selection: Selected, mark: string, sample: string): Selected {
  const { text, start, end } = withoutEdgeSpaces(selection);
  const inner = text.slice(start, end);
  let run = 0;
  while (text[start - run - 1] === mark[0] && text[end + run] === mark[0]) run += 1;
  // One star is italic, two are bold and three are both.
  const isMarked = mark.length === 1 ? run % 2 === 1 : run >= mark.length;
  return isMarked
    ? replace({ text, start: start - mark.length, end: end + mark.length }, '', inner)
    : replace({ text, start, end }, mark, inner || sample, mark);
}

function withoutLineStyle(line: string): string {
  const style = Object.values(LINE_STYLES).find(({ pattern }) => pattern.test(line));
  return style ? line.replace(style.pattern, '') : line;
}

/** Markdown ignores stars between punctuation and a letter, as they would stand in `注意：请`. */
function withoutEdgePunctuation({ text, start, end }: Selected): Selected {
  const inner = text.slice(start, end);
  const touchesLetter = (index: number): boolean => /[\p{L}\p{N}]/u.test(text.charAt(index));
  const opening = touchesLetter(start - 1) ? inner.search(NOT_WIDE_PUNCTUATION) : 0;
  const closing = touchesLetter(end)
    ? [...inner].reverse().join('').search(NOT_WIDE_PUNCTUATION)
    : 0;
  return { text, start: start + Math.max(opening, 0), end: end - Math.max(closing, 0) };
}

/** The words of a line, inside its line style and any stars around them. */
function wordsOf(line: string): Selected {
  const styled = withoutLineStyle(line);
  const stars = /^(\*{1,3}).*\1$/.exec(styled)?.[1]?.length ?? 0;
  return { text: line, start: line.length - styled.length + stars, end: line.length - stars };
}

/** Bold or italic. It can't span paragraphs or list items, so each line gets its own stars. */
export function toggleEmphasis(selection: Selected, stars: '*' | '**', sample: string): Selected {
  const trimmed = withoutEdgeSpaces(selection);
  const lines = selectedText(selection).split('\n');
  if (lines.length === 1) return toggleMark(withoutEdgePunctuation(trimmed), stars, sample);
  const marked = lines.map((line) => line.trim() && toggleMark(wordsOf(line), stars, sample).text);
  return replace(trimmed, '', marked.join('\n'));
}

/** Gives the selected lines a style in place of the one they have; or takes it off again. */
export function toggleLineStyle({ text, start, end }: Selected, style: LineStyle): Selected {
  const { marker, pattern } = LINE_STYLES[style];
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
  const lines = text.slice(from, to).split('\n');
  const isGap = (line: string): boolean => lines.length > 1 && line.trim() === '';
  const isStyled = lines.every((line) => isGap(line) || pattern.test(line));

  let count = 0;
  const restyled = lines
    .map((line) =>
      isGap(line) ? line : (isStyled ? '' : marker((count += 1))) + withoutLineStyle(line),
    )
    .join('\n');
  const whole = { text, start: from, end: to };
  return lines.length > 1 ? replace(whole, '', restyled) : replace(whole, restyled, '');
}

/** For a caret that Enter has just put on a new line: starts the next item, or ends an empty one. */
export function continueList({ text, end }: Selected): Selected | undefined {
  const lineStart = text.slice(0, end - 1).lastIndexOf('\n') + 1;
  const line = text.slice(lineStart, end - 1);
  const marker = ITEM_MARKER.exec(line)?.[0];
  const isInCode = (text.slice(0, end).match(/^```/gm)?.length ?? 0) % 2 === 1;
  if (!marker || isInCode) return undefined;
  const isEmpty = line === marker && /^\n?$/.test(text.charAt(end));
  if (isEmpty) return replace({ text, start: lineStart, end }, '\n', '');
  const next = marker.replace(/\d+/, (count) => String(Number(count) + 1));
  return replace({ text, start: end, end }, next, '');
}

/** Puts a block in place of the selection, between blank lines, and the caret after it. */
function replaceWithBlock({ text, start, end }: Selected, block: string): Selected {
  const above = text.slice(0, start).trimEnd();
  const below = text.slice(end).trimStart();
  const gap = { text, start: above.length, end: text.length - below.length };
  return replace(gap, `${above && '\n\n'}${block}\n\n`, '');
}

/** Adds a block where the selection ends or, if that is within a line, below that line. */
export function addBlock({ text, end }: Selected, block: string): Selected {
  const place = `\n${text}`[end] === '\n' ? end : `${text}\n`.indexOf('\n', end);
  return replaceWithBlock({ text, start: place, end: place }, block);
}

/** A few words join the line that they are pasted into. Anything more is set apart. */
export function replaceWithPasted(selection: Selected, markdown: string): Selected {
  const isBlock = markdown.includes('\n') || withoutLineStyle(markdown) !== markdown;
  return isBlock ? replaceWithBlock(selection, markdown) : replace(selection, markdown, '');
}

/** Several lines become a block of code; less stays within its line. */
export function toggleCode(selection: Selected, sample: string): Selected {
  const code = selectedText(selection);
  return code.includes('\n')
    ? replaceWithBlock(selection, ['```', code, '```'].join('\n'))
    : toggleMark(selection, '`', sample);
}

/** A backslash in the label stays as typed, so a space keeps it from escaping a bracket. */
export function linkTo(address: string, label: string): string {
  const shown = singleSpaced(label)
    .replace(/\\(?=[[\]]|$)/g, '\\ ')
    .replace(/[[\]]/g, '\\$&');
  return `[${shown}](${address.replace(/[()]/g, '\\$&').replace(/\s/g, '%20')})`;
}

export function replaceWithLink(selection: Selected, address: string, label: string): Selected {
  return replace(withoutEdgeSpaces(selection), linkTo(address, label || address), '');
}

export function addPicture(selection: Selected, pictureId: string, label: string): Selected {
  return addBlock(selection, `!${linkTo(pictureAddress(pictureId), label)}`);
}

export function removePicture(text: string, pictureId: string): string {
  const picture = String.raw`!\[[^\]\n]*\]\(${pictureAddress(pictureId)}\)\n{0,2}`;
  return text.replace(new RegExp(picture, 'g'), '');
}
