import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE } from '@office/core/common';
import { Semaphore, withTimeout } from 'async-mutex';

import type { Context } from '../http/context';
import type { Services } from '../services';
import type { MailFailure } from './failure';
import type { Mail, Mailer } from './mailer';
import { beginAttempt, endAttempt, hasFreeConnection, queueConnections } from './pace';
import { claimMail, settleClaim } from './queue';
import type { Transport } from './smtp';

const CONNECTION_POLL_MS = 100;
// Both are short enough for a sign-in code to arrive while it still works.
const RETRY_PAUSES_MS = [1, 2, 5, 15, 40, 60, 120].map((seconds) => seconds * 1000);
const LONGEST_WAIT_MS = 4 * MINUTE;

interface PacedMailer extends Mailer {
  /** Sends from the queue until nothing is due, or the pace allows no more. */
  sendQueued(): Promise<void>;
  /** Starts no more attempts, and waits for the sign-in mail that is on its way. */
  stop(): Promise<void>;
}

/** Keeps to the mail server's limits. No database connection is held while a mail is on its way. */
export function pacedMailer(
  transport: Transport,
  { config: { mailLimits }, database, clock, log }: Omit<Services, 'mailer'>,
): PacedMailer {
  const { connections } = mailLimits;
  // The limit on connections is kept in the database. This spares it a crowd that polls for one.
  const turns = withTimeout(new Semaphore(connections), LONGEST_WAIT_MS);
  let isStopped = false;

  function transact<T>(work: (context: Context) => Promise<T>): Promise<T> {
    return database.transaction((db) => work({ db, now: clock() }));
  }

  const attempt: Transport = async (mail, id) => {
    const failure = await transport(mail, id);
    if (failure) log.warn({ kind: failure.kind, reason: failure.reason }, 'mail could not be sent');
    return failure;
  };

  async function takeConnection(): Promise<string> {
    while (!isStopped) {
      const attemptId = await transact(
        async (context) => (await hasFreeConnection(context, connections)) && beginAttempt(context),
      );
      if (attemptId) return attemptId;
      await pause(CONNECTION_POLL_MS);
    }
    throw new Error('The server is stopping');
  }

  function attemptNow(mail: Mail, id: string): Promise<MailFailure | undefined> {
    return turns.runExclusive(async () => {
      const attemptId = await takeConnection();
      const failure = await attempt(mail, id);
      // The mail has gone even if that can't be recorded, and its connection frees itself.
      await transact((context) => endAttempt(context, attemptId, failure)).catch(() => undefined);
      return failure;
    });
  }

  async function workThroughQueue(): Promise<void> {
    while (!isStopped) {
      const claim = await transact((context) => claimMail(context, mailLimits));
      if (!claim) return;
      const failure = await attempt(claim.mail, claim.id);
      await transact((context) => settleClaim(context, claim, failure));
    }
  }

  return {
    delivery: 'mail',
    async send(mail) {
      const id = randomUUID();
      let failure = await attemptNow(mail, id);
      for (const pauseMs of RETRY_PAUSES_MS) {
        if (!failure?.isPassing) break;
        await pause(pauseMs, undefined, { ref: false });
        failure = await attemptNow(mail, id);
      }
      if (failure) throw failure;
    },
    async sendQueued() {
      const workers = Array.from({ length: queueConnections(mailLimits) }, workThroughQueue);
      await Promise.all(workers).finally(() => Promise.allSettled(workers));
    },
    async stop() {
      isStopped = true;
      await turns.waitForUnlock(connections);
    },
  };
}
