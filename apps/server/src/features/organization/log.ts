import { wholeNumber, type Page, type PageQuery } from '@office/core/common';
import { Permission, type LogEntry, type LoggedChange } from '@office/core/organization';
import { and, eq, max } from 'drizzle-orm';
import { z } from 'zod';

import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { personOf } from './people';
import { requirePermission } from './policy';
import { logEntries } from './tables';

export type Deed = LoggedChange & { memberId?: string };

interface Grantor {
  name: string;
  permissions: Permission[];
}

const newestFirst = keyset('desc', [logEntries.number], z.tuple([wholeNumber(1, 2_000_000_000)]));

/** Logs what the caller did. The exclusive lock is what keeps the entries' numbers apart. */
export async function record({ db, now, caller }: MemberContext, ...deeds: Deed[]): Promise<void> {
  if (deeds.length === 0) return;
  const { orgId, memberId: actorId } = caller;
  const { last } = await db
    .select({ last: max(logEntries.number) })
    .from(logEntries)
    .where(eq(logEntries.orgId, orgId))
    .then(onlyRow);
  await db.insert(logEntries).values(
    deeds.map(({ memberId, ...change }, index) => ({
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
export function deedsOfEdit(what: 'role' | 'department', before: Grantor, after: Grantor): Deed[] {
  const { name } = after;
  const switched = Permission.options.flatMap((permission): Deed[] => {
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
): Promise<Page<LogEntry>> {
  requirePermission(caller, 'manage_org');
  const rows = await db
    .select({
      id: logEntries.id,
      number: logEntries.number,
      actor: personOf(logEntries.actorId),
      member: personOf<LogEntry['member']>(logEntries.memberId),
      change: logEntries.change,
      at: logEntries.at,
    })
    .from(logEntries)
    .where(and(eq(logEntries.orgId, caller.orgId), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ number }) => [number]);
}
