import { MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Mail } from '../../mail/mailer';
import type { Job, Services } from '../../services';
import { accounts } from '../auth';
import { MAIL_DELAY_MS, noticePreferences as preferences, notices, unreadOf } from '../notices';
import { members } from '../organization';
import type { Subject } from '../subjects';
import { inboxOf, type Inbox } from './listNotices';
import { noticeMailOf } from './noticeMail';
import { batchOf } from './retention';

/** Claimed notices come due again after this, unless their mail went out. */
const RETRY_MS = 10 * MINUTE;
/** What is still due after this waits for the next run, so that the other jobs get their turn. */
const LONGEST_RUN_MS = MINUTE / 2;

interface Claim {
  recipientId: string;
  noticeIds: string[];
  /** Nothing when the recipient wants no mail, has left, or no longer sees the subjects. */
  mail: Mail | undefined;
}

async function mailFor(
  { db }: Context,
  { selectNotices }: Inbox,
  recipientId: string,
  noticeIds: string[],
  publicUrl: string,
): Promise<Mail | undefined> {
  const [reader] = await db
    .select({
      memberId: members.id,
      orgId: members.orgId,
      departmentId: members.departmentId,
      roleId: members.roleId,
      email: accounts.email,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .leftJoin(preferences, eq(preferences.memberId, members.id))
    .where(
      and(
        eq(members.id, recipientId),
        eq(members.status, 'active'),
        sql`${preferences.noticeEmails} is not false`,
      ),
    );
  if (!reader) return undefined;
  const unread = await selectNotices(db, reader, noticeIds.length, isAnyOf(notices.id, noticeIds));
  return noticeMailOf(reader.email, unread, publicUrl);
}

/** Takes the due notices of whoever has waited longest. Servers take turns, so only one gets them. */
async function claimNext(
  context: Context,
  inbox: Inbox,
  publicUrl: string,
): Promise<Claim | undefined> {
  const { db, now } = context;
  const isDue = lte(notices.mailAt, now);
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('notice mail', 0))`);
  const [next] = await db
    .select({ recipientId: notices.recipientId })
    .from(notices)
    .where(isDue)
    .orderBy(notices.mailAt)
    .limit(1);
  if (!next) return undefined;

  const claimed = await db
    .update(notices)
    .set({ mailAt: shiftInstant(now, RETRY_MS) })
    .where(unreadOf(db, next.recipientId, isDue))
    .returning({ id: notices.id });
  const noticeIds = claimed.map(({ id }) => id);
  return {
    ...next,
    noticeIds,
    mail: await mailFor(context, inbox, next.recipientId, noticeIds, publicUrl),
  };
}

/** The recipient's younger notices wait a full delay more, so a busy topic is no mail a minute. */
async function settle(
  { db, now }: Context,
  { recipientId, noticeIds, mail }: Claim,
): Promise<void> {
  await db
    .update(notices)
    .set({ mailAt: null })
    .where(unreadOf(db, recipientId, isAnyOf(notices.id, noticeIds)));
  if (!mail) return;
  await db
    .update(notices)
    .set({ mailAt: sql`greatest(${notices.mailAt}, ${shiftInstant(now, MAIL_DELAY_MS)})` })
    .where(unreadOf(db, recipientId, isNotNull(notices.mailAt)));
}

/** Says whether to go on. No connection is held while the mail is on its way. */
async function mailNext(
  { database, mailer, clock, config, log }: Services,
  inbox: Inbox,
): Promise<boolean> {
  const claim = await database.transaction((db) =>
    claimNext({ db, now: clock() }, inbox, config.publicUrl),
  );
  if (!claim) return false;
  try {
    if (claim.mail) await mailer.send(claim.mail);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    log.warn({ code }, 'notices could not be mailed, and will be tried again');
    // One refused address must not hold up the others. Any other failure would meet them too.
    return code === 'EENVELOPE';
  }
  await database.connection((db) => settle({ db, now: clock() }, claim));
  return true;
}

async function mailDue(services: Services, inbox: Inbox, stopping?: AbortSignal): Promise<void> {
  const { database, mailer, clock } = services;
  if (mailer.delivery !== 'mail') {
    // Otherwise they would all go out on the day that SMTP is set.
    await database.connection((db) =>
      db
        .update(notices)
        .set({ mailAt: null })
        .where(batchOf(db, lte(notices.mailAt, clock()))),
    );
    return;
  }
  const stopAt = shiftInstant(clock(), LONGEST_RUN_MS);
  let more = true;
  while (more && clock() < stopAt && !stopping?.aborted) more = await mailNext(services, inbox);
}

/** Sends each member one e-mail of the notices that they have left unread. */
export function mailUnreadNotices(subjects: Subject[]): Job {
  const inbox = inboxOf(subjects);
  return (services, stopping) => mailDue(services, inbox, stopping);
}
