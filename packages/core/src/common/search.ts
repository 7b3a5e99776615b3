import { text } from './fields';
import { plainForm } from './tidy';

export const SEARCH_LIMIT = 200;
export const SearchText = text(0, SEARCH_LIMIT);

// Accents, Hebrew points, and Arabic vowel signs, hamzas and stretching, all of which people leave
// out as they type. In other scripts a mark makes a different word.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u0640]/g;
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
  // Arabic and Persian keyboards type these letters differently.
  '\u0671': '\u0627',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '\u0629': '\u0647',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;

/** What people type for these letters when their keyboard lacks them. */
const RESPELLED: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const RESPELLED_LETTERS = new RegExp(`[${Object.keys(RESPELLED).join('')}]`, 'g');

/** Such text folds letter for letter, and has no other spellings. */
export function isAscii(value: string): boolean {
  return !BEYOND_ASCII.test(value);
}

/** The form in which text is compared: without case, accents or anything invisible. */
export function fold(value: string): string {
  if (isAscii(value)) return value.toLowerCase();
  return plainForm(value)
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC');
}

/** The one that has a name, without regard to case or accents. */
export function namesakeIn<Named extends { name: string }>(
  named: Named[],
  name: string,
): Named | undefined {
  return named.find((other) => fold(other.name) === fold(name));
}

/** The words of a text that are also typed another way: `mueller` leads to `muller`, for Müller. */
export function otherSpellings(value: string): Map<string, string> {
  if (isAscii(value)) return new Map();
  const written = value.normalize('NFC').toLowerCase();
  const isRespelled = (part: string): boolean => part.search(RESPELLED_LETTERS) >= 0;
  const words = isRespelled(written) ? written.split(/\s+/).filter(isRespelled) : [];
  return new Map(
    words.map((word) => [
      fold(word.replace(RESPELLED_LETTERS, (letter) => RESPELLED[letter] ?? letter)),
      fold(word),
    ]),
  );
}

/** What a search looks through: the folded text, and the other spellings of its words. */
export function searchForm(value: string): string {
  return [fold(value), ...otherSpellings(value).keys()].join(' ');
}

/** The search form of a thing. Its first line is the title's. */
export function titledSearchForm(title: string, ...texts: (string | null | undefined)[]): string {
  return `${searchForm(title).replaceAll('\n', ' ')}\n${searchForm(texts.join('\n'))}`;
}

export function searchWords(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/).filter(Boolean))];
}

/** Whether every word of the query is somewhere in the value, inside words too. */
export function matchesSearch(value: string, query: string): boolean {
  const searched = searchForm(value);
  return searchWords(query).every((word) => searched.includes(word));
}

/** The place of the first of the values that hold the most words of a query. -1 if none holds any. */
export function bestMatchAmong(values: string[], query: string): number {
  const words = searchWords(query);
  const counts = values
    .map(searchForm)
    .map((form) => words.filter((word) => form.includes(word)).length);
  return counts.indexOf(Math.max(1, ...counts));
}
