import type { Session } from '@office/core/auth';
import type { Departure } from '@office/core/offboarding';
import { and, ne } from 'drizzle-orm';

import type { AccountContext, MemberContext, MemberRequestContext } from '../../http/context';
import { endSessions, startSession } from '../auth';
import {
  activeColleague,
  deleteOrganization,
  longestStandingAdministrator,
  members,
} from '../organization';
import { countHandover } from './handover';
import { letGo } from './removeMember';

export async function isOnlyMember({ db, caller }: MemberContext): Promise<boolean> {
  const [colleague] = await db
    .select({ id: members.id })
    .from(members)
    .where(and(activeColleague(caller), ne(members.id, caller.memberId)))
    .limit(1);
  return !colleague;
}

export async function previewDeparture({ db, now, caller }: AccountContext): Promise<Departure> {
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

/** Ends every session, since that is what makes each device forget the organization. */
export async function leaveOrganization(context: MemberRequestContext): Promise<Session> {
  const { db, account, caller } = context;
  if (await isOnlyMember(context)) await deleteOrganization(context);
  else await letGo(context, caller.memberId);
  await endSessions(db, account.id);
  return startSession(context, account.id);
}
