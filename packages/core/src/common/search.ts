import { text } from './fields';

export const SEARCH_LIMIT = 200;
export const SearchText = text(0, SEARCH_LIMIT);

// Latin, Greek and Cyrillic accents only: in other scripts a mark makes a different word.
const ACCENTS = /[\u0300-\u036f]/g;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/** The form in which text is compared: without case or accents. */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC');
}

export function searchWords(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/).filter(Boolean))];
}

/** Whether every word of the query is somewhere in the value, inside words too. */
export function matchesSearch(value: string, query: string): boolean {
  const folded = fold(value);
  return searchWords(query).every((word) => folded.includes(word));
}
