import { hash, randomBytes, randomInt } from 'node:crypto';

/** The form in which tokens and codes are stored. A session's id is the digest of its token. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
