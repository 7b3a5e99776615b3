import { inheritedShare, newShare, type Share, type StoredItem } from '@office/core/schedule';
import { dequal } from 'dequal/lite';
import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { scheduleItems as items, scheduleParticipants as participants } from './tables';

// A date edited alone inherits each share of its series for which it has no row of its own.
// Otherwise moving a meeting of 500 with an agenda for each of 50 dates would write 25,000 rows.

/** Spares reading a member's shares in, and invitations to, items that a query leaves out anyway. */
export type Among = (item: Record<'itemId' | 'startAt' | 'endsBy', SQLWrapper>) => SQL;

const single = alias(items, 'single');
const own = alias(participants, 'own_share');
const { memberId, named, answer, hasOwnReminder, reminderMinutes } = participants;
const inheritedColumns = sql`${memberId}, ${named}, ${answer}, ${hasOwnReminder}, ${reminderMinutes}`;

function ownRows(which: SQL | undefined): SQL {
  const { itemId, skippedDates, lastTitle } = participants;
  return sql`select ${itemId}, ${inheritedColumns}, ${skippedDates}, ${lastTitle}
    from ${participants} where ${which}`;
}

function isInheritedBy({ id, seriesId }: Record<'id' | 'seriesId', SQLWrapper>): SQL {
  return sql`${isNotNull(seriesId)} and ${participants.itemId} = ${seriesId} and not exists (
    select from ${participants} as ${own} where ${own.itemId} = ${id} and ${own.memberId} = ${memberId})`;
}

/** The shares in the item of an outer query. It stands in a `from` in place of the table. */
export const sharesInThisItem = sql`(
  ${ownRows(eq(participants.itemId, items.id))}
  union all
  select ${items.id}, ${inheritedColumns}, '{}', null from ${participants} where ${isInheritedBy(items)}
) as ${participants}`;

/** The shares of some members. It stands in a `from` in place of the table. */
export function sharesWhere(which: SQL | undefined, among?: Among): SQL {
  const isAmong = among?.({ itemId: single.id, startAt: single.startAt, endsBy: single.endsBy });
  return sql`(
    ${ownRows(and(which, among?.(participants)))}
    union all
    select ${single.id}, ${inheritedColumns}, '{}', null from ${participants}, ${items} as ${single}
    where ${and(which, participants.hasSingles, isInheritedBy(single), isAmong)}
  ) as ${participants}`;
}

function sharesInheritedBy(item: StoredItem, family: StoredItem[]): Map<string, Share> {
  const shares = family.find(({ id }) => id === item.seriesId)?.shares ?? [];
  return new Map(shares.map((share) => [share.memberId, inheritedShare(share)]));
}

/** Completes an item that was read with only its own rows. */
export function withInheritedShares(item: StoredItem, family: StoredItem[]): StoredItem {
  const shares = sharesInheritedBy(item, family);
  for (const share of item.shares) shares.set(share.memberId, share);
  return { ...item, shares: [...shares.values()] };
}

/** The shares that need a row. Someone who is in the series and not in this date has an empty one. */
export function ownSharesOf(item: StoredItem, family: StoredItem[]): Share[] {
  const inherited = sharesInheritedBy(item, family);
  const absentIds = new Set(inherited.keys());
  for (const share of item.shares) absentIds.delete(share.memberId);
  return [...item.shares, ...[...absentIds].map((id) => newShare(id, false))].filter(
    (share) => !dequal(share, inherited.get(share.memberId)),
  );
}
