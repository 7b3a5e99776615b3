import { DESCRIPTION_LIMIT, singleSpaced, tidy, TITLE_LIMIT } from '@office/core/common';
import type { Say } from '@office/core/languages';

/** Tells the importer that something came in with a change. */
export type Remark = (message: string) => void;

/** Text from a file, without what the database can't store. */
export function storable(text: string): string {
  return tidy(text.replace(/[\0\p{Surrogate}]/gu, '').replace(/\r\n?/g, '\n'));
}

export function oneLine(text: string): string {
  return singleSpaced(storable(text));
}

export function cut(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const characters = Array.from(text.slice(0, 2 * limit + 1));
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join('')}…`;
}

export function paragraphs(...texts: (string | null | false)[]): string {
  return texts.filter(Boolean).join('\n\n');
}

/** A title that is too long is cut, and kept whole at the top of the description. */
export function titleAndDescription(
  given: { title: string; description: string },
  remark: Remark,
  say: Say,
): { title: string; description: string | null } {
  const wholeTitle = oneLine(given.title) || say('Untitled');
  const title = cut(wholeTitle, TITLE_LIMIT);
  const isCut = title !== wholeTitle;
  const whole = paragraphs(isCut && storable(given.title), storable(given.description));
  const description = cut(whole, DESCRIPTION_LIMIT);

  if (isCut) {
    remark(`The title is cut to ${TITLE_LIMIT} characters, and kept whole in the description.`);
  }
  if (description !== whole) remark(`The description is cut to ${DESCRIPTION_LIMIT} characters.`);
  return { title, description: description || null };
}

/** What a calendar or a board is called: as it calls itself, or else after its file. */
export function nameOf(ownName: string, fileName = ''): string {
  return cut(oneLine(ownName) || oneLine(fileName.replace(/\.\w+$/, '')), TITLE_LIMIT);
}
