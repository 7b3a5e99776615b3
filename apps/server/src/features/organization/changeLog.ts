import { wholeNumber, type Page, type PageQuery } from '@office/core/common';
import { Permission, type LoggedChange, type LogRecord } from '@office/core/organization';
import { and, eq, max } from 'drizzle-orm';
import { z } from 'zod';

import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { loggedPersonOf } from './people';
import { requirePermission } from './policy';
import { changeLog } from './tables';

/** Its actor is the caller, unless it names another. */
export type NewLogRecord = LoggedChange & { memberId?: string; actorId?: string };

interface Grantor {
  name: string;
  permissions: Permission[];
}

const newestFirst = keyset('desc', [changeLog.number], z.tuple([wholeNumber(1, 2_000_000_000)]));

/** Logs what the caller did. The exclusive lock is what keeps the records' numbers apart. */
export async function logChanges(
  { db, now, caller }: MemberContext,
  ...records: NewLogRecord[]
): Promise<void> {
  if (records.length === 0) return;
  const { orgId } = caller;
  const { last } = await db
    .select({ last: max(changeLog.number) })
    .from(changeLog)
    .where(eq(changeLog.orgId, orgId))
    .then(onlyRow);
  await db.insert(changeLog).values(
    records.map(({ memberId, actorId = caller.memberId, ...change }, index) => ({
      orgId,
      number: (last ?? 0) + index + 1,
      actorId,
      memberId,
      change,
      at: now,
    })),
  );
}

/** What an edit did to the name and the permissions of a role or a department. */
export function recordsOfEdit(
  what: 'role' | 'department',
  before: Grantor,
  after: Grantor,
): NewLogRecord[] {
  const { name } = after;
  const switched = Permission.options.flatMap((permission): NewLogRecord[] => {
    const allowed = after.permissions.includes(permission);
    if (allowed === before.permissions.includes(permission)) return [];
    return [{ kind: `${what}_${allowed ? 'allowed' : 'disallowed'}`, name, permission }];
  });
  return name === before.name
    ? switched
    : [{ kind: `${what}_renamed`, from: before.name, to: name }, ...switched];
}

export async function listLog(
  { db, caller }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<LogRecord>> {
  requirePermission(caller, 'manage_org');
  const rows = await db
    .select({
      id: changeLog.id,
      number: changeLog.number,
      actor: loggedPersonOf(changeLog.actorId),
      member: loggedPersonOf<LogRecord['member']>(changeLog.memberId),
      change: changeLog.change,
      at: changeLog.at,
    })
    .from(changeLog)
    .where(and(eq(changeLog.orgId, caller.orgId), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ number }) => [number]);
}
