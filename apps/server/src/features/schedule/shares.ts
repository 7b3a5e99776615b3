import {
  inheritedShare,
  newShare,
  type Family,
  type Share,
  type StoredItem,
} from '@office/core/schedule';
import { dequal } from 'dequal/lite';
import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { scheduleItems as items, scheduleParticipants as participants } from './tables';

// A date edited alone inherits each share of its series for which it has no row of its own.
// Otherwise moving a meeting of 500 with an agenda for each of 50 dates would write 25,000 rows.

/**
 * Which items a query is about, such as those in a range. Shares and invitations repeat their item's
 * id and times, so the condition is put on each of the three tables, and uses the index of each.
 */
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

/** By member. */
type Shares = Map<string, Share>;

/** What the dates of each series in a family inherit, by that series' id. */
function inheritedIn(family: Family): Map<string | null, Shares> {
  const inheritedFrom = ({ shares }: StoredItem): Shares =>
    new Map(shares.map((share) => [share.memberId, inheritedShare(share)]));
  const seriesIds = new Set(family.map(({ seriesId }) => seriesId));
  return new Map(
    family
      .filter(({ id }) => seriesIds.has(id))
      .map((series) => [series.id, inheritedFrom(series)]),
  );
}

/** Completes a family that was read with only each item's own rows. */
export function withInheritedShares(family: Family): Family {
  const inherited = inheritedIn(family);
  return family.map((item) => {
    const shares: Shares = new Map(inherited.get(item.seriesId));
    for (const share of item.shares) shares.set(share.memberId, share);
    return { ...item, shares: [...shares.values()] };
  });
}

/** Someone who is in the series and not in this date needs an empty share that says so. */
function ownShares({ shares }: StoredItem, inherited: Shares = new Map()): Share[] {
  const absentIds = new Set(inherited.keys());
  for (const share of shares) absentIds.delete(share.memberId);
  return [...shares, ...[...absentIds].map((id) => newShare(id, false))].filter(
    (share) => !dequal(share, inherited.get(share.memberId)),
  );
}

export type ShareRow = Share & { itemId: string; hasSingles: boolean };

/** The rows that a family's shares need, by item and member. */
export function shareRowsOf(family: Family): Map<string, ShareRow> {
  const inherited = inheritedIn(family);
  const rows = family.flatMap((item) =>
    ownShares(item, inherited.get(item.seriesId)).map((share) => ({
      ...share,
      itemId: item.id,
      hasSingles: inherited.has(item.id),
    })),
  );
  return new Map(rows.map((row) => [row.itemId + row.memberId, row]));
}
