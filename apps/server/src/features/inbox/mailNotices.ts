import { shiftInstant } from '@office/core/common';
import { eq, isNotNull, lte, sql } from 'drizzle-orm';

import { lockByName } from '../../db/locks';
import { inShortTransactions } from '../../db/shortTransactions';
import { isAnyOf } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Mail } from '../../mail/mailer';
import { countDueMail, queueMail } from '../../mail/queue';
import type { ApiConfig, Job } from '../../services';
import { MAIL_DELAY_MS, notices, unreadOf } from '../notices';
import { members } from '../organization';
import type { Subject } from '../subjects';
import { inboxOf, type Inbox } from './listNotices';
import { findMailReader } from './mailReaders';
import { noticeMailOf } from './noticeMail';
import { leaveNoticesUnmailed } from './retention';

interface DueNotices {
  recipientId: string;
  noticeIds: string[];
}

/** Nothing when the recipient wants no mail, has left, or no longer sees the subjects. */
async function mailFor(
  { db }: Context,
  { selectNotices }: Inbox,
  { recipientId, noticeIds }: DueNotices,
  publicUrl: string,
): Promise<Mail | undefined> {
  const reader = await findMailReader(db, 'noticeEmails', eq(members.id, recipientId));
  if (!reader) return undefined;
  const unread = await selectNotices(db, reader, noticeIds.length, isAnyOf(notices.id, noticeIds));
  return noticeMailOf(reader, unread, publicUrl);
}

/** Takes the due notices of whoever has waited longest. Servers take turns, so only one gets them. */
async function takeNext({ db, now }: Context): Promise<DueNotices | undefined> {
  const isDue = lte(notices.mailAt, now);
  await lockByName(db, 'notice mail');
  const [next] = await db
    .select({ recipientId: notices.recipientId })
    .from(notices)
    .where(isDue)
    .orderBy(notices.mailAt)
    .limit(1);
  if (!next) return undefined;

  const taken = await db
    .update(notices)
    .set({ mailAt: null })
    .where(unreadOf(db, next.recipientId, isDue))
    .returning({ id: notices.id });
  return { ...next, noticeIds: taken.map(({ id }) => id) };
}

/** The recipient's younger notices wait a full delay more, so a busy topic is no mail a minute. */
async function postponeRest({ db, now }: Context, recipientId: string): Promise<void> {
  await db
    .update(notices)
    .set({ mailAt: sql`greatest(${notices.mailAt}, ${shiftInstant(now, MAIL_DELAY_MS)})` })
    .where(unreadOf(db, recipientId, isNotNull(notices.mailAt)));
}

/**
 * Says whether to go on. The queue gets about a minute's worth at a time, so that a notice which is
 * read, or whose subject goes, during a long wait is never written into a mail.
 */
async function queueNext(
  context: Context,
  inbox: Inbox,
  { publicUrl, mailLimits }: ApiConfig,
): Promise<boolean> {
  const due = (await countDueMail(context)) < mailLimits.perMinute && (await takeNext(context));
  if (!due) return false;
  const mail = await mailFor(context, inbox, due, publicUrl);
  if (mail) {
    await queueMail(context, [mail]);
    await postponeRest(context, due.recipientId);
  }
  return true;
}

/** Queues for each member one e-mail of the notices that they have left unread. */
export function mailUnreadNotices(subjects: Subject[]): Job {
  const inbox = inboxOf(subjects);
  return (services, stopping) => {
    const { config, database, mailer, clock } = services;
    if (mailer.delivery !== 'mail') return leaveNoticesUnmailed(services, stopping);
    return inShortTransactions(
      database,
      (db) => queueNext({ db, now: clock() }, inbox, config),
      stopping,
    );
  };
}
