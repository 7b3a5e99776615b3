import { DAY, HOUR, MINUTE, shiftInstant, type Instant } from '@office/core/common';
import { and, eq, gt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../db/database';
import { isAnyOf } from '../db/sql';
import type { Context } from '../http/context';
import type { Job } from '../services';
import type { MailFailure } from './failure';
import type { Mail, MailLimits } from './mailer';
import { beginAttempt, endAttempt, mayQueueSend } from './pace';
import { mailAttempts, queuedMails } from './tables';

const KEPT_MS = 3 * DAY;
// Longer than an attempt can take, so that no other server claims a mail that is on its way.
const FIRST_RETRY_MS = 2 * MINUTE;
const LONGEST_RETRY_MS = 4 * HOUR;

export interface Claim {
  id: string;
  attemptId: string;
  mail: Mail;
}

function isDue(now: Instant): SQL | undefined {
  return and(lte(queuedMails.dueAt, now), gt(queuedMails.expiresAt, now));
}

/**
 * Sends any number of mails once the transaction commits, at the mail server's pace. What has not
 * gone by `expiresAt` is dropped. Until then the text is stored, so it must hold no secret.
 */
export async function queueMail(
  { db, now }: Context,
  mails: (Mail & { id?: string })[],
  expiresAt = shiftInstant(now, KEPT_MS),
): Promise<void> {
  await db.execute(sql`
    insert into ${queuedMails} (id, recipient, subject, text, due_at, expires_at)
    select coalesce(id, gen_random_uuid()), "to", subject, text, ${now}::timestamptz, ${expiresAt}::timestamptz
    from json_to_recordset(${JSON.stringify(mails)}) as mail (id uuid, "to" text, subject text, text text)`);
}

export function countDueMail({ db, now }: Context): Promise<number> {
  return db.$count(queuedMails, isDue(now));
}

/** For somebody who may no longer read what was written for them. */
export async function dropMailTo(db: Db, address: string): Promise<void> {
  await db.delete(queuedMails).where(eq(queuedMails.recipient, address));
}

/** For mails that were queued with an id. */
export async function dropMail(db: Db, ids: string[]): Promise<void> {
  await db.delete(queuedMails).where(isAnyOf(queuedMails.id, ids));
}

export function isQueued(id: SQLWrapper): SQL {
  return sql`exists (select from ${queuedMails} where ${queuedMails.id} = ${id})`;
}

/** Takes the mail that has waited longest, if the pace allows. Unless settled, it comes due again. */
export async function claimMail(context: Context, limits: MailLimits): Promise<Claim | undefined> {
  const { db, now } = context;
  const [next] = await db
    .select()
    .from(queuedMails)
    .where(isDue(now))
    .orderBy(queuedMails.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  if (!next || !(await mayQueueSend(context, limits))) return undefined;

  const { id, recipient: to, subject, text, failures } = next;
  const retryMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  await db
    .update(queuedMails)
    .set({ dueAt: shiftInstant(now, retryMs), failures: failures + 1 })
    .where(eq(queuedMails.id, id));
  return { id, attemptId: await beginAttempt(context), mail: { to, subject, text } };
}

export async function settleClaim(
  context: Context,
  { id, attemptId }: Claim,
  failure?: MailFailure,
): Promise<void> {
  await endAttempt(context, attemptId, failure);
  if (failure && failure.kind !== 'refused') return;
  await context.db.delete(queuedMails).where(eq(queuedMails.id, id));
}

export const clearOldMail: Job = ({ database, mailer, clock }) =>
  database.connection(async (db) => {
    const now = clock();
    // With no SMTP all of it goes, or it would be sent on the day that SMTP is set.
    const isOld = mailer.delivery === 'mail' ? lte(queuedMails.expiresAt, now) : undefined;
    await db.delete(queuedMails).where(isOld);
    await db.delete(mailAttempts).where(lte(mailAttempts.endsAt, shiftInstant(now, -DAY)));
  });
