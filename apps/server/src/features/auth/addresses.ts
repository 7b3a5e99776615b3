import { domainToASCII, domainToUnicode } from 'node:url';

import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import { accounts } from './tables';

function withDomain(email: string, convert: (domain: string) => string): string {
  return email.replace(/(?<=@).+/, (domain) => convert(domain) || domain);
}

/** One spelling for each mailbox: `pat@xn--bcher-kva.example` is `pat@bücher.example`. */
export function canonicalAddress(email: string): string {
  return withDomain(email, domainToUnicode);
}

export function asciiAddress(email: string): string {
  return withDomain(email, domainToASCII);
}

export async function addressOf(db: Db, accountId: string): Promise<string> {
  return onlyRow(await db.select().from(accounts).where(eq(accounts.id, accountId))).email;
}
