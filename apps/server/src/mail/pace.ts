import { DAY, MINUTE, shiftInstant, type Instant } from '@office/core/common';
import type { MailHealth } from '@office/core/health';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import { lockByName } from '../db/locks';
import { onlyRow } from '../db/sql';
import type { Context } from '../http/context';
import type { MailFailure } from './failure';
import type { MailLimits } from './mailer';
import { mailAttempts } from './tables';

type Attempt = typeof mailAttempts.$inferSelect;

export const LONGEST_ATTEMPT_MS = MINUTE;
/** The queue stops at this share of each limit, and leaves the rest to sign-in mail. */
const QUEUE_SHARE = 2 / 3;
/** The queue's pause after the mail server was unavailable once, twice or more times in a row. */
const OUTAGE_PAUSES_MS = [0.5, 1, 2, 5].map((minutes) => minutes * MINUTE);
/** Fewer refusals in a row are more likely mistyped addresses than a fault. */
const REFUSALS_OF_A_FAULT = 3;

const shareOf = (limit: number): number => Math.max(1, Math.floor(limit * QUEUE_SHARE));
const isOutage = ({ outcome }: Attempt): boolean => outcome === 'unavailable';

function countSince(
  { db }: Context,
  since: Instant,
  outcomes: Attempt['outcome'][] = mailAttempts.outcome.enumValues,
): Promise<number> {
  const { outcome, endsAt } = mailAttempts;
  return db.$count(mailAttempts, and(inArray(outcome, outcomes), gt(endsAt, since)));
}

/** The last few failures since a mail was accepted, newest first. */
function latestFailures({ db }: Context): Promise<Attempt[]> {
  const { outcome, endsAt } = mailAttempts;
  const lastSentAt = sql`(
    select coalesce(max(${endsAt}), '-infinity') from ${mailAttempts} where ${outcome} = 'sent')`;
  return db
    .select()
    .from(mailAttempts)
    .where(and(inArray(outcome, ['deferred', 'refused', 'unavailable']), gt(endsAt, lastSentAt)))
    .orderBy(desc(endsAt))
    .limit(OUTAGE_PAUSES_MS.length);
}

async function isPaused(context: Context): Promise<boolean> {
  const outages = (await latestFailures(context)).filter(isOutage);
  const pauseMs = OUTAGE_PAUSES_MS[outages.length - 1] ?? 0;
  return outages.some(({ endsAt }) => shiftInstant(endsAt, pauseMs) > context.now);
}

async function isDaySpent(context: Context, { perDay }: MailLimits): Promise<boolean> {
  const since = shiftInstant(context.now, -DAY);
  return (await countSince(context, since, ['sending', 'sent'])) >= shareOf(perDay);
}

/** It locks out other servers until the transaction ends, so that two can't take the last connection. */
export async function hasFreeConnection(context: Context, connections: number): Promise<boolean> {
  await lockByName(context.db, 'mail pace');
  return (await countSince(context, context.now, ['sending'])) < connections;
}

export async function mayQueueSend(context: Context, limits: MailLimits): Promise<boolean> {
  return (
    (await hasFreeConnection(context, queueConnections(limits))) &&
    (await countSince(context, shiftInstant(context.now, -MINUTE))) < shareOf(limits.perMinute) &&
    !(await isPaused(context)) &&
    !(await isDaySpent(context, limits))
  );
}

export function queueConnections({ connections }: MailLimits): number {
  return shareOf(connections);
}

/** Takes a connection, and gives the id to end the attempt with. */
export async function beginAttempt({ db, now }: Context): Promise<string> {
  const begun = await db
    .insert(mailAttempts)
    .values({ outcome: 'sending', endsAt: shiftInstant(now, LONGEST_ATTEMPT_MS) })
    .returning({ id: mailAttempts.id });
  return onlyRow(begun).id;
}

export async function endAttempt(
  { db, now }: Context,
  id: string,
  failure?: MailFailure,
): Promise<void> {
  await db
    .update(mailAttempts)
    .set({ outcome: failure?.kind ?? 'sent', reason: failure?.reason, endsAt: now })
    .where(eq(mailAttempts.id, id));
}

export async function mailHealth(context: Context, limits: MailLimits): Promise<MailHealth> {
  const failures = await latestFailures(context);
  const fault = failures.length >= REFUSALS_OF_A_FAULT ? failures[0] : failures.find(isOutage);
  if (fault) return { status: 'failing', reason: fault.reason };
  return { status: (await isDaySpent(context, limits)) ? 'quota_spent' : 'ok', reason: null };
}
