import type { Language } from '@office/core/languages';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Viewer } from '../../http/context';
import { accounts } from '../auth';
import { noticePreferences as preferences } from '../notices';
import { callerFields, isActive, members } from '../organization';

/** A member as their e-mails need them. */
export interface MailReader extends Viewer {
  timeZone: string;
  email: string;
  language: Language;
}

/** An active member who meets a condition, and has not switched this kind of e-mail off. */
export async function findMailReader(
  db: Db,
  kind: 'noticeEmails' | 'morningEmails',
  which: SQL | undefined,
): Promise<MailReader | undefined> {
  const [reader] = await db
    .select({ ...callerFields, email: accounts.email, language: accounts.language })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .leftJoin(preferences, eq(preferences.memberId, members.id))
    .where(and(isActive, sql`${preferences[kind]} is not false`, which))
    .limit(1);
  return reader;
}
