import { diffArrays } from 'diff';

export interface Piece {
  kind: 'same' | 'added' | 'removed';
  text: string;
}

/** Changed lines, with the unchanged line before and after them. */
export type Passage = Piece[];

/** Past these, lines or words count as replaced together, which bounds the work and the drawing. */
const MOST_LINE_EDITS = 500;
const MOST_WORD_EDITS = 100;
/** A word, or any other character. Chinese and Japanese have no spaces, so go by the character. */
const WORD = /(?:(?![\u2e80-\u9fff])[\p{L}\p{M}\p{N}])+|[^]/gu;

function compare(before: string[], after: string[], maxEditLength: number): Piece[] {
  const changes = diffArrays(before, after, { maxEditLength }) ?? [
    { value: before, added: false, removed: true },
    { value: after, added: true, removed: false },
  ];
  return changes.map(({ value, added, removed }) => ({
    kind: added ? 'added' : removed ? 'removed' : 'same',
    text: value.join(''),
  }));
}

function linesOf(text: string): string[] {
  return text.split('\n').flatMap((line) => (line.trim() ? `${line}\n` : []));
}

function compareWords(before: string, after: string): Piece[] {
  const pieces = compare(before.match(WORD) ?? [], after.match(WORD) ?? [], MOST_WORD_EDITS);
  const kept = pieces.reduce((sum, { kind, text }) => sum + (kind === 'same' ? text.length : 0), 0);
  // Lines that share little more than their spaces read better whole.
  return 2 * kept >= Math.min(before.length, after.length)
    ? pieces
    : [
        { kind: 'removed', text: before },
        { kind: 'added', text: after },
      ];
}

/** What differs between two texts, down to the word. Blank lines don't count. */
export function compareTexts(before: string, after: string): Passage[] {
  const runs = compare(linesOf(before), linesOf(after), MOST_LINE_EDITS);
  let passage: Passage = [];
  const passages = [passage];
  runs.forEach(({ kind, text }, index) => {
    const [previous, lines] = [runs[index - 1], linesOf(text)];
    if (kind === 'added' && previous?.kind === 'removed') {
      passage.splice(-1, 1, ...compareWords(previous.text, text));
    } else if (kind === 'same' && lines.length > 2) {
      passage.push({ kind, text: lines[0] ?? '' });
      passage = [{ kind, text: lines.at(-1) ?? '' }];
      passages.push(passage);
    } else {
      passage.push({ kind, text });
    }
  });
  return passages.filter((pieces) => pieces.some(({ kind }) => kind !== 'same'));
}
