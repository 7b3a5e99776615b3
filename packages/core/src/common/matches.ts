import { fold, isAscii, otherSpellings, searchWords } from './search';

export const EXCERPT_LENGTH = 180;
/** How much of an excerpt comes before a match: little enough that a phone's card shows both. */
const LEAD_IN = 30;
const LONGEST_CUT_WORD = 15;
/** A long line is crossed in steps of this length, so that it is folded once and not many times. */
const STRIDE = 1000;
/** A heading or a list item, which has no full stop to part it from the next line. */
const OPEN_LINE_END = /([^\s.,:;!?…。，：；！？])\n+(?=.)/g;
/** Any white space but a single space. */
const ODD_SPACING = /\s{2,}|[^\S ]/g;

interface TextPiece {
  text: string;
  marked: boolean;
}

/**
 * The longest start of `text` that folds to at most `foldedLength`. Folding changes lengths (ß
 * grows and a loose accent vanishes), so a place in the folded text has to be searched for.
 */
function unfoldedLength(text: string, foldedLength: number): number {
  if (isAscii(text.slice(0, foldedLength + 1))) return Math.min(text.length, foldedLength);
  if (text.length > STRIDE) {
    const stride = text.slice(0, boundaryAt(text, STRIDE));
    const left = foldedLength - fold(stride).length;
    if (left < 0) return unfoldedLength(stride, foldedLength);
    return stride.length + unfoldedLength(text.slice(stride.length), left);
  }
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, boundaryAt(text, middle))).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return boundaryAt(text, low);
}

/** Steps back out of the middle of an emoji. */
function boundaryAt(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}

/** Each word of a search, with the folded words of a text that it finds by their other spelling. */
function wordsFoundBy(words: string[], text: string): string[][] {
  const spellings = [...otherSpellings(text)];
  return words.map((word) => [
    word,
    ...spellings
      .filter(([typed, folded]) => typed.includes(word) && !folded.includes(word))
      .map(([, folded]) => folded),
  ]);
}

/** Cuts a short text into the pieces that a search matches, and those between them. */
export function markMatches(text: string, query: string): TextPiece[] {
  const folded = fold(text);
  const isMatched = new Array<boolean>(folded.length).fill(false);
  for (const word of wordsFoundBy(searchWords(query), text).flat()) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      isMatched.fill(true, at, at + word.length);
    }
  }
  if (!isMatched.includes(true)) return [{ text, marked: false }];

  const pieces: TextPiece[] = [];
  let start = 0;
  isMatched.forEach((marked, at) => {
    if (marked === isMatched[at + 1]) return;
    const end = unfoldedLength(text, at + 1);
    if (end > start) pieces.push({ text: text.slice(start, end), marked });
    start = Math.max(start, end);
  });
  return pieces;
}

/** An excerpt's worth of text from `start`, on one line, and cut between words where there are any. */
function clip(text: string, start: number): string {
  const end = boundaryAt(text, start + EXCERPT_LENGTH);
  const clipped = text.slice(start, end).replace(OPEN_LINE_END, '$1 · ').replace(ODD_SPACING, ' ');
  if (end >= text.length) return clipped.trim();
  const lastSpace = clipped.lastIndexOf(' ');
  const isCutInWord = lastSpace >= 0 && clipped.length - lastSpace <= LONGEST_CUT_WORD;
  return `${(isCutInWord ? clipped.slice(0, lastSpace) : clipped).trim()}…`;
}

export function excerptOf(plainText: string): string {
  return clip(plainText, 0);
}

/** An excerpt from the first of the lines that hold the most words of a search. */
export function passageOf(plainText: string, query: string): string {
  const words = searchWords(query);
  let best = { line: '', lineStart: 0, places: [] as number[] };
  let lineStart = 0;
  for (const line of plainText.split('\n')) {
    const folded = fold(line);
    const places = wordsFoundBy(words, line).flatMap(
      (forms) => forms.map((form) => folded.indexOf(form)).find((place) => place >= 0) ?? [],
    );
    if (places.length > best.places.length) best = { line, lineStart, places };
    if (places.length === words.length) break;
    lineStart += line.length + 1;
  }
  if (best.places.length === 0) return excerptOf(plainText);

  const match = unfoldedLength(best.line, Math.min(...best.places));
  if (match <= LEAD_IN) return clip(plainText, best.lineStart);
  const space = best.line.indexOf(' ', match - LEAD_IN);
  const start = space >= 0 && space < match ? space : boundaryAt(best.line, match - LEAD_IN / 2);
  return `…${clip(plainText, best.lineStart + start)}`;
}

/** Two versions of a text, without most of what they have in common at the start and the end. */
export function differingParts(mine: string, theirs: string): { mine: string; theirs: string } {
  const shortest = Math.min(mine.length, theirs.length);
  let [head, tail] = [0, 0];
  while (head < shortest && mine[head] === theirs[head]) head += 1;
  while (head + tail < shortest && mine.at(-1 - tail) === theirs.at(-1 - tail)) tail += 1;

  const partOf = (text: string): string => {
    const start = head > EXCERPT_LENGTH ? boundaryAt(text, head - LEAD_IN) : 0;
    const end = boundaryAt(text, text.length - (tail > EXCERPT_LENGTH ? tail - LEAD_IN : 0));
    return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
  };
  return { mine: partOf(mine), theirs: partOf(theirs) };
}
