import { singleSpaced } from '@office/core/common';
import { NOTICE_HEADLINES, noticePath, noticeTitle, type Notice } from '@office/core/inbox';
import { LANGUAGES, translateFormerMembers, type Language, type Say } from '@office/core/languages';

import { speakers } from '../../languages';
import type { Mail } from '../../mail/mailer';
import type { MailReader } from './mailReaders';

const MOST_LISTED = 50;

export function dateInWords(date: string, language: Language): string {
  const { locale } = LANGUAGES[language];
  return new Date(date).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

export function headed(headline: string, title: string, say: Say): string {
  return singleSpaced(say('{{headline}}: {{title}}', { headline, title }));
}

/** The paragraph for what a mail has no room for, if there is any. */
export function restInInbox(count: number, publicUrl: string, say: Say): string[] {
  if (count <= 0) return [];
  return [`${say('And {{count}} more in your inbox:', { count })}\n${publicUrl}/inbox`];
}

function sentenceOf(notice: Notice, language: Language): string {
  const say = speakers[language];
  const actor = translateFormerMembers(notice.actor.displayName, say);
  const title = noticeTitle(notice, (date) => dateInWords(date, language), say);
  return headed(say(NOTICE_HEADLINES[notice.kind], { actor }), title, say);
}

/** One plain e-mail for a member's notices. Nothing when there are none. */
export function noticeMailOf(
  { email, language }: MailReader,
  unread: Notice[],
  publicUrl: string,
): Mail | undefined {
  const [newest] = unread;
  if (!newest) return undefined;
  const say = speakers[language];
  const count = unread.length;
  const paragraphs = [
    ...unread
      .slice(0, MOST_LISTED)
      .map((notice) => `${sentenceOf(notice, language)}\n${publicUrl}${noticePath(notice)}`),
    ...restInInbox(count - MOST_LISTED, publicUrl, say),
    `${say('Choose what you are told of, or switch these e-mails off:')}\n${publicUrl}/settings`,
  ];
  return {
    to: email,
    subject:
      count === 1 ? sentenceOf(newest, language) : say('{{count}} unread notices', { count }),
    text: paragraphs.join('\n\n'),
  };
}
