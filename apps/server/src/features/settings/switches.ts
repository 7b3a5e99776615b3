import { NoticeKind } from '@office/core/notices';
import type { Settings, SettingsEdit } from '@office/core/settings';
import { eq, sql } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { MemberRequestContext } from '../../http/context';
import { accounts } from '../auth';
import { publishToMembers } from '../live';
import { noticePreferences as preferences } from '../notices';
import { members } from '../organization';

export async function getSettings({
  db,
  caller,
  mailDelivery,
}: MemberRequestContext): Promise<Settings> {
  const { pushOptIn, language, chosen } = await db
    .select({ pushOptIn: members.pushOptIn, language: accounts.language, chosen: preferences })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .leftJoin(preferences, eq(preferences.memberId, members.id))
    .where(eq(members.id, caller.memberId))
    .then(onlyRow);
  const kinds = NoticeKind.options.map((kind) => [kind, chosen?.kinds[kind] ?? true]);
  return {
    reminders: chosen?.reminders ?? true,
    noticeEmails: chosen?.noticeEmails ?? true,
    morningEmails: chosen?.morningEmails ?? true,
    pushOptIn,
    notices: Object.fromEntries(kinds) as Settings['notices'],
    language,
    can: { email: mailDelivery === 'mail' },
  };
}

export async function editSettings(
  context: MemberRequestContext,
  { pushOptIn, language, notices: kinds = {}, ...switches }: SettingsEdit,
): Promise<Settings> {
  const { db, caller, account } = context;
  const { memberId } = caller;
  await db
    .insert(preferences)
    .values({ ...switches, kinds, memberId })
    .onConflictDoUpdate({
      target: preferences.memberId,
      set: { ...switches, kinds: sql`${preferences.kinds} || excluded.kinds` },
    });
  if (pushOptIn !== undefined) {
    await db.update(members).set({ pushOptIn }).where(eq(members.id, memberId));
  }
  if (language) await db.update(accounts).set({ language }).where(eq(accounts.id, account.id));
  publishToMembers(db, [memberId], { kind: 'settings', id: memberId });
  return getSettings(context);
}
