import type { Session } from '@office/core/auth';
import { eq, inArray } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { Context } from '../../http/context';
import { digest } from '../../secrets';
import { asciiAddress } from './addresses';
import { startSession } from './sessions';
import { accounts, emailCodes, signInLinks } from './tables';

export async function hasAccount({ db }: Context, email: string): Promise<boolean> {
  return (await db.$count(accounts, inArray(accounts.email, [email, asciiAddress(email)]))) > 0;
}

/** Once an address has signed in, by any means, nothing that was mailed to it works. */
export async function endCodesAndLinks({ db }: Context, email: string): Promise<void> {
  for (const table of [emailCodes, signInLinks]) {
    await db.delete(table).where(eq(table.emailHash, digest(email)));
  }
}

/** For whoever has proved that an address is theirs. The first time makes their account. */
export async function signInAs(context: Context, email: string): Promise<Session> {
  const { db, now } = context;
  await endCodesAndLinks(context, email);
  // An account may have been stored with its domain spelled `xn--…`.
  const ascii = asciiAddress(email);
  if (ascii !== email) await db.update(accounts).set({ email }).where(eq(accounts.email, ascii));
  const account = await db
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id })
    .then(onlyRow);
  return startSession(context, account.id);
}
