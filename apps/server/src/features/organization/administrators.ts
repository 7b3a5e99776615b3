import type { Change } from '@office/core/live';
import type { NoticeKind } from '@office/core/notices';
import type { Person } from '@office/core/organization';
import { and, ne } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Caller, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publishToMembers } from '../live';
import { deleteNoticesAbout, notify } from '../notices';
import { personOf } from './people';
import { activeAdministrator } from './policy';
import { members } from './tables';

export async function longestStandingAdministrator(
  { db, caller }: MemberContext,
  exceptId?: string,
): Promise<Person | undefined> {
  const [first] = await db
    .select({ person: personOf(members.id) })
    .from(members)
    .where(and(activeAdministrator(caller), exceptId ? ne(members.id, exceptId) : undefined))
    .orderBy(members.joinedAt, members.id)
    .limit(1);
  return first?.person;
}

/** Called after a change and under the exclusive lock, so that the refusal undoes the change. */
export async function requireAdministrator(context: MemberContext): Promise<Person> {
  const administrator = await longestStandingAdministrator(context);
  if (administrator) return administrator;
  throw conflict(
    'last_administrator',
    'This would leave nobody to manage the organization. Make someone else an administrator first.',
  );
}

export async function administratorIds(db: Db, caller: Pick<Caller, 'orgId'>): Promise<string[]> {
  const rows = await db.select({ id: members.id }).from(members).where(activeAdministrator(caller));
  return rows.map(({ id }) => id);
}

export async function publishToAdministrators(
  context: MemberContext,
  change: Change,
): Promise<void> {
  publishToMembers(context.db, await administratorIds(context.db, context.caller), change);
}

/** Tells them that the caller has come or gone, in place of what they were told before. */
export async function notifyAdministrators(
  context: MemberContext,
  kind: NoticeKind,
): Promise<void> {
  const { memberId } = context.caller;
  await deleteNoticesAbout(context.db, 'member', [memberId]);
  await notify(context, await administratorIds(context.db, context.caller), {
    kind,
    subjectKind: 'member',
    subjectId: memberId,
  });
}
