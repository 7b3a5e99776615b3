// The characters after a black flag say whose flag it is, so they count as visible.
const INVISIBLE = /(\u{1f3f4}[\u{e0020}-\u{e007f}]+)|\p{Default_Ignorable_Code_Point}/gu;
// U+2800 is the empty Braille cell.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Control}\u2800]|\0/u;
/** Spaces, with or without width. Joiners and direction marks shape their neighbours, and stay. */
const PADDING = /[\s\u00ad\u180e\u200b\u2060\u3164\uffa0]/;
const DIGIT = /\p{Decimal_Number}/u;
const OTHER_DIGITS = /(?!\d)\p{Decimal_Number}/gu;

/** Typed or pasted text as it is stored: without padding, and blank if nothing in it shows. */
export function tidy(typed: string): string {
  if (!VISIBLE.test(typed)) return '';
  let [start, end] = [0, typed.length];
  while (PADDING.test(typed.charAt(start))) start += 1;
  while (PADDING.test(typed.charAt(end - 1))) end -= 1;
  return typed.slice(start, end);
}

/** Each run of white space, line breaks included, becomes one space. */
export function singleSpaced(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Unicode lists the digits of every script in a row, from 0 to 9. */
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before += 1;
  return String(before % 10);
}

/**
 * Text as a program reads it, for codes, numbers and search: nothing invisible, no full-width
 * forms, and the digits 0 to 9. It would take emoji and Persian words apart, so it is never shown.
 */
export function plainForm(typed: string): string {
  return typed.replace(INVISIBLE, '$1').normalize('NFKC').replace(OTHER_DIGITS, asciiDigit);
}

/** A code as people type it: in any case or script, and grouped by spaces or dashes. */
export function tidyCode(typed: string): string {
  return plainForm(typed)
    .replace(/[\s\p{Dash}ー]/gu, '')
    .toUpperCase();
}
