import { NOTICE_HEADLINES, noticePath, noticeTitle, type Notice } from '@office/core/inbox';

import type { Mail } from '../../mail/mailer';

const MOST_LISTED = 50;

export function oneLine(words: string): string {
  return words.replace(/\s+/g, ' ');
}

export function dateInWords(date: string): string {
  return new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

function sentenceOf(notice: Notice): string {
  const { kind, actor } = notice;
  const headline = NOTICE_HEADLINES[kind].replace('{{actor}}', () => actor.displayName);
  return oneLine(`${headline}: ${noticeTitle(notice, dateInWords)}`);
}

/** One plain e-mail for a member's notices. Nothing when there are none. */
export function noticeMailOf(to: string, unread: Notice[], publicUrl: string): Mail | undefined {
  const [newest] = unread;
  if (!newest) return undefined;
  const unlisted = unread.length - MOST_LISTED;
  const paragraphs = [
    ...unread
      .slice(0, MOST_LISTED)
      .map((notice) => `${sentenceOf(notice)}\n${publicUrl}${noticePath(notice)}`),
    ...(unlisted > 0 ? [`And ${unlisted} more in your inbox:\n${publicUrl}/inbox`] : []),
    `Choose what you are told of, or switch these e-mails off:\n${publicUrl}/settings`,
  ];
  return {
    to,
    subject: unread.length === 1 ? sentenceOf(newest) : `${unread.length} unread notices`,
    text: paragraphs.join('\n\n'),
  };
}
