import { isEmpty, type Failure, type FieldErrors } from '@office/core/common';

import { wordingOf } from '../languages';

export function failureOf(code: string, message: string, fields?: FieldErrors): Failure {
  const fieldKeys =
    fields &&
    Object.fromEntries(Object.entries(fields).map(([name, fault]) => [name, wordingOf(fault)]));
  return { error: { code, message, ...wordingOf(message), fields, fieldKeys } };
}

/** An answer other than success. Thrown, it rolls the request's transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 416 | 429 | 503,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  toJSON(): Failure {
    return failureOf(this.code, this.message, this.fields);
  }
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal(
    400,
    'invalid',
    Object.values(fields)[0] ?? 'This input is not valid.',
    fields,
  );
}

export function unauthenticated(): Refusal {
  return new Refusal(401, 'unauthenticated', 'Sign in to continue.');
}

export function forbidden(message = 'You don’t have permission to do this.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'This doesn’t exist, or is no longer available to you.');
}

/** What the thing's present state forbids. */
export function conflict(code: string, message: string, fields?: FieldErrors): Refusal {
  return new Refusal(409, code, message, fields);
}

/** A conflict that a form shows at one of its fields. */
export function conflictAt(field: string, code: string, message: string): Refusal {
  return conflict(code, message, { [field]: message });
}

export function tooMany(message: string): Refusal {
  return new Refusal(429, 'too_many', message);
}

/** The row that a lookup found; 404 when there is none. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

export function assertValid(errors: FieldErrors): void {
  if (!isEmpty(errors)) throw invalid(errors);
}
