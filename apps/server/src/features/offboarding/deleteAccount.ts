import { eq } from 'drizzle-orm';

import type { AccountContext, MemberContext } from '../../http/context';
import { accounts, endSessions } from '../auth';
import {
  deleteOrganization,
  eraseProfile,
  lockMemberships,
  notifyAdministrators,
} from '../organization';
import { eraseBelongings } from './handover';
import { isOnlyMember } from './leave';
import { letGo } from './removeMember';

async function eraseMember(context: MemberContext): Promise<void> {
  await eraseBelongings(context);
  await eraseProfile(context);
}

async function leave(context: MemberContext): Promise<void> {
  if (await isOnlyMember(context)) return deleteOrganization(context);
  await letGo(context, context.caller.memberId);
  await notifyAdministrators(context, 'account_deleted');
  await eraseMember(context);
}

/** Also erases what the account left in organizations that it was part of earlier. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  const { db, account } = context;
  for (const caller of await lockMemberships(context)) {
    const isCurrent = caller.memberId === context.caller?.memberId;
    await (isCurrent ? leave : eraseMember)({ ...context, caller });
  }
  await endSessions(db, account.id);
  await db.delete(accounts).where(eq(accounts.id, account.id));
}
