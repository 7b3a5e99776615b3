import type { Endpoint } from '@office/core/common';
import { dequal } from 'dequal/lite';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { digest } from '../secrets';
import type { Context, Identify, Identity, OrganizationLock } from './context';
import { Refusal, tooMany, unauthenticated } from './refusal';

const SESSIONS_REMEMBERED = 10_000;

interface Applicant {
  endpoint: Endpoint;
  lock: OrganizationLock;
  /** The request's header of that name. */
  authorization: string | undefined;
}

/** Identifies the caller, and gives the result of the work as done for them. */
type Admit = <Result>(
  context: Context,
  applicant: Applicant,
  work: (identity: Identity) => Promise<Result>,
) => Promise<Result>;

function sessionIdOf(authorization = ''): string {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw unauthenticated();
  return digest(token);
}

export function createAdmission(identify: Identify, requestsPerMinute: number): Admit {
  const requests = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  const lastAdmitted = new LRUCache<string, Identity>({ max: SESSIONS_REMEMBERED });

  async function check(identity: Identity | null, endpoint: Endpoint): Promise<Identity> {
    if (!identity) throw unauthenticated();
    await requests.consume(identity.account.id).catch(() => {
      throw tooMany('Too many requests. Try again in a minute.');
    });
    if (endpoint.access !== 'account' && !identity.caller) {
      throw new Refusal(403, 'no_organization', 'Create or join an organization first.');
    }
    return identity;
  }

  /**
   * Starts a read for the caller as last admitted, so that it shares a round trip with their
   * identification. If that shows any difference, the result is thrown away and the read is redone.
   */
  async function withHeadStart<Result>(
    sessionId: string,
    admission: Promise<Identity>,
    read: (identity: Identity) => Promise<Result>,
  ): Promise<Result> {
    const presumed = lastAdmitted.get(sessionId);
    const headStart = presumed?.caller && read(presumed);
    const [{ status }] = await Promise.allSettled([admission, headStart]);
    if (status === 'rejected') lastAdmitted.delete(sessionId);

    const identity = await admission;
    if (headStart && dequal(identity, presumed)) return headStart;
    lastAdmitted.set(sessionId, identity);
    return read(identity);
  }

  return async (context, { endpoint, lock, authorization }, work) => {
    const sessionId = sessionIdOf(authorization);
    const isRead = endpoint.method === 'get';
    const admission = identify(context, sessionId, isRead ? undefined : lock).then((identity) =>
      check(identity, endpoint),
    );
    // A file or a live stream, once opened, can't just be thrown away.
    return isRead && !endpoint.replyType
      ? withHeadStart(sessionId, admission, work)
      : admission.then(work);
  };
}
