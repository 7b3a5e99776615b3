import type { Endpoint, InputOf, ReplyOf } from '@office/core/common';

import type { Services } from '../services';
import type {
  AccountContext,
  MemberRequestContext,
  OrganizationLock,
  RequestContext,
} from './context';
import type { JsonText } from './jsonReply';
import type { Refusal } from './refusal';
import type { Upload } from './upload';

type ContextOf<E extends Endpoint> = E extends { access: 'public' }
  ? RequestContext
  : E extends { access: 'account' }
    ? AccountContext
    : MemberRequestContext;

type Input<E extends Endpoint> = InputOf<E> &
  (E extends { upload: true } ? { upload: Upload } : unknown) &
  (E extends { replyType: string } ? { range?: string } : unknown);

/** Opens another transaction for a member's request, in which they are identified anew. */
export type Transact = <Result>(
  work: (context: MemberRequestContext) => Promise<Result>,
  lock?: OrganizationLock,
) => Promise<Result>;

/** The rest of a request, which runs once its transaction has committed and holds no connection. */
export type AfterCommit<Reply> = (services: Services, transact: Transact) => Promise<Reply>;

/**
 * A `Response` is sent as it is. A `Refusal` that is returned, not thrown, lets the transaction
 * commit, which is how a wrong guess stays counted.
 */
type Outcome<E extends Endpoint> =
  ReplyOf<E> | JsonText | Response | Refusal | AfterCommit<ReplyOf<E> | Response>;

export interface Route {
  endpoint: Endpoint;
  lock: OrganizationLock;
  handle(context: RequestContext, input: unknown): Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: ContextOf<E>, input: Input<E>) => Promise<Outcome<E>>,
): Route {
  return { endpoint, handle, lock: 'shared' };
}

/** For routes that change members, roles or departments: no other write runs beside them. */
export function exclusively(routes: Route[]): Route[] {
  return routes.map((shared) => ({ ...shared, lock: 'exclusive' }));
}
