import { Failure, type FieldErrors } from '@office/core/common';
import type { AxiosError } from 'axios';

import { i18n, translateMessage } from '@/i18n';

/** Why a request failed, with a message that is fit to show. */
export class RequestFailure extends Error {
  readonly status: number;
  /** The server's code, or `unreachable` when no answer came from it. */
  readonly code: string;
  readonly fields: FieldErrors;

  constructor({ response }: Pick<AxiosError, 'response'>) {
    const refusal = Failure.safeParse(response?.data).data?.error;
    super(refusal ? translateMessage(refusal.message) : i18n.t('offline.failure'));
    this.status = response?.status ?? 0;
    this.code = refusal?.code ?? 'unreachable';
    this.fields = refusal?.fields ?? {};
  }
}

/** An answer that does not fit its contract, as from a server of a very different release. */
export class UnreadableReply extends RequestFailure {
  override readonly code = 'unreadable';

  constructor() {
    super({});
    this.message = i18n.t('unreadableReply');
  }
}

export function failedWith(error: unknown, ...codes: string[]): boolean {
  return error instanceof RequestFailure && codes.includes(error.code);
}

/** Whether a write failed in a way that leaves open if it was stored. */
export function isUnanswered(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'unreadable', 'unavailable', 'internal');
}

/** For a write that is safe to repeat. Asking again is how the app learns what became of it. */
export function onceMoreIfUnanswered<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  return send().catch((error: unknown) => {
    if (isUnanswered(error)) return send();
    throw error;
  });
}
