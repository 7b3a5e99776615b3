import type { Departure } from '@office/core/offboarding';
import { and, eq, ne } from 'drizzle-orm';

import type { AccountContext, MemberContext } from '../../http/context';
import { accounts, endSessions } from '../auth';
import {
  activeColleague,
  deleteOrganization,
  eraseProfile,
  lockMemberships,
  longestStandingAdministrator,
  members,
} from '../organization';
import { countHandover, eraseBelongings } from './handover';
import { letGo } from './removeMember';

async function isOnlyMember({ db, caller }: MemberContext): Promise<boolean> {
  const [colleague] = await db
    .select({ id: members.id })
    .from(members)
    .where(and(activeColleague(caller), ne(members.id, caller.memberId)))
    .limit(1);
  return !colleague;
}

async function eraseMember(context: MemberContext): Promise<void> {
  await eraseBelongings(context);
  await eraseProfile(context);
}

async function leave(context: MemberContext): Promise<void> {
  if (await isOnlyMember(context)) return deleteOrganization(context);
  await letGo(context, context.caller.memberId);
  await eraseMember(context);
}

export async function previewDeletion({ db, now, caller }: AccountContext): Promise<Departure> {
  if (!caller) return { outcome: 'no_organization' };
  const context = { db, now, caller };
  const successor = await longestStandingAdministrator(context, caller.memberId);
  if (!successor) {
    return { outcome: (await isOnlyMember(context)) ? 'only_member' : 'last_administrator' };
  }
  return {
    outcome: 'handover',
    successor,
    handover: await countHandover(context, caller.memberId),
  };
}

/** Also erases what the account left in organizations that removed it earlier. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  const { db, now, account } = context;
  for (const caller of await lockMemberships(context)) {
    const isCurrent = caller.memberId === context.caller?.memberId;
    await (isCurrent ? leave : eraseMember)({ db, now, caller });
  }
  await endSessions(db, account.id);
  await db.delete(accounts).where(eq(accounts.id, account.id));
}
