import type { PlainDate } from '../common';
import { translateFormerMembers, type Say } from '../languages';
import type { Notice } from './contracts';

/** The subject's title, with the dates if the notice is about only some of a series. */
export function noticeTitle(
  notice: Notice,
  formatDate: (date: PlainDate) => string,
  say: Say,
): string {
  const { firstDate, lastDate } = notice;
  const title = translateFormerMembers(notice.title, say);
  if (!firstDate) return title;
  const first = formatDate(firstDate);
  if (!lastDate) return say('{{title}} (from {{first}} on)', { title, first });
  if (lastDate === firstDate) return say('{{title}} ({{first}} only)', { title, first });
  return say('{{title}} ({{first}} to {{last}})', { title, first, last: formatDate(lastDate) });
}
