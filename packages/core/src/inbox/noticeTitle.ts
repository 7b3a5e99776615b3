import type { PlainDate } from '../common';
import type { Notice } from './contracts';

/** The subject's title, with the dates if the notice is about only some of a series. */
export function noticeTitle(
  { title, firstDate, lastDate }: Notice,
  formatDate: (date: PlainDate) => string,
): string {
  if (!firstDate) return title;
  const first = formatDate(firstDate);
  if (!lastDate) return `${title} (from ${first} on)`;
  return `${title} (${lastDate === firstDate ? `${first} only` : `${first} to ${formatDate(lastDate)}`})`;
}
