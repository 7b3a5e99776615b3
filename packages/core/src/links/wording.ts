import { lengthOf, TITLE_LIMIT } from '../common';

const ADDRESSES = / ?https?:\/\/\S+/g;
const CUT_WORD = /\s+\S{0,15}$/;

/** As much of a text's first line as a title holds, without addresses, which it could not open. */
export function titleFrom(text: string): string {
  const [line = ''] = text.replace(ADDRESSES, '').trim().split('\n');
  const start = Array.from(line)
    .slice(0, TITLE_LIMIT - 1)
    .join('');
  return lengthOf(line) > TITLE_LIMIT ? `${start.replace(CUT_WORD, '')}…` : line.trim();
}

/** The title and description of a task that is made from a text. */
export function taskWordingOf(text: string): { title: string; description: string } {
  const title = titleFrom(text);
  const [line, ...rest] = text.split('\n');
  return { title, description: line?.trim() === title ? rest.join('\n').trim() : text };
}
