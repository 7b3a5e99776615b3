import type { PlainDate, TimeRange } from '@office/core/common';
import {
  byStart,
  OCCURRENCE_LIMIT,
  occurrenceErrors,
  timesIn,
  withMargin,
  type BusyTime,
  type Series,
} from '@office/core/schedule';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { prepared, type Bound, type Slots } from '../../db/prepared';
import { isAnyOf, jsonObject, jsonRows, onlyRow } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { flatMapInSlices } from '../../priority';
import { members } from '../organization';
import { seriesFields } from './getItem';
import { groupInvitationsOf, involves, isPresent, mayFallIn, within } from './policy';
import { sharesWhere } from './shares';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

interface Search extends Viewer, TimeRange {
  memberIds: string[];
  ignoredId: string | null;
  withTitles: boolean;
}

/** An item, who of those asked about has it, and what they said. */
interface Attended extends Series {
  memberIds: string[];
  declinedBy: string[] | null;
  skippedBy: Record<string, PlainDate[]> | null;
  /** Null unless titles are asked for, and the caller sees the item. */
  seen: { id: string; title: string } | null;
}

interface Options {
  /** One of the caller's own items, which is being moved and so is in nobody's way. */
  ignoredId?: string;
  withTitles?: boolean;
  /** The most busy times of all the members together. */
  limit?: number;
}

export function isOwnItem(viewer: Bound<Viewer>, id: SQLWrapper | string | null): SQL {
  return sql`coalesce(${items.id} = ${id} and ${items.ownerId} = ${viewer.memberId}, false)`;
}

/** Pairs members with the items that they own, are invited to or have answered. A pair may recur. */
function attendances(search: Slots<Search>): SQL {
  const { memberId, itemId, named, answer, skippedDates } = participants;
  return sql`
    select ${memberId}, ${itemId}, ${named} as is_invited, ${answer}, ${skippedDates}
    from ${sharesWhere(isAnyOf(memberId, search.memberIds), within(search))}
    union all
    select ${items.ownerId}, ${items.id}, true, null, null
    from ${items} where ${isAnyOf(items.ownerId, search.memberIds)} and ${mayFallIn(items, search)}
    union all
    select ${members.id}, invited.item_id, true, null, null
    from ${members} cross join lateral (${groupInvitationsOf(members, within(search))}) as invited
    where ${isAnyOf(members.id, search.memberIds)}`;
}

const selectAttended = prepared((db, search: Slots<Search>) => {
  const isSeen = sql`${search.withTitles}::boolean and ${involves(search, within(search))}`;
  const attended = jsonRows<Attended>(
    {
      ...seriesFields,
      memberIds: sql`going.member_ids`,
      declinedBy: sql`going.declined_by`,
      skippedBy: sql`going.skipped_by`,
      seen: sql`case when ${isSeen} then ${jsonObject({ id: items.id, title: items.title })} end`,
    },
    sql`from (
        select item_id, array_agg(member_id) filter (where is_invited) as member_ids,
          array_agg(member_id) filter (where answer = 'no') as declined_by,
          json_object_agg(member_id, skipped_dates) filter (where skipped_dates <> '{}') as skipped_by
        from (${attendances(search)}) as attendance group by item_id having bool_or(is_invited)
      ) as going join ${items} on ${items.id} = going.item_id
      where ${isPresent} and ${items.sourceTemplateId} is null
        and (${items.away} or not ${items.allDay}) and not ${isOwnItem(search, search.ignoredId)}
      limit ${sql.raw(String(OCCURRENCE_LIMIT + 1))}`,
  );
  return db
    .select({ attended: sql<Attended[]>`attended` })
    .from(sql`${attended} as found (attended)`);
});

interface DatedTime {
  date: PlainDate;
  time: BusyTime;
}

function timesOf(item: Attended, range: TimeRange, zone: string): DatedTime[] {
  const { seen, allDay, repeatRule } = item;
  return timesIn(item, range, zone).map(({ date, startAt, endAt }) => {
    const shown = seen && { ...seen, occurrence: repeatRule === 'none' ? undefined : date };
    return { date, time: { startAt, endAt, away: allDay || undefined, item: shown ?? undefined } };
  });
}

/**
 * Reads when colleagues are busy. Gives the function that works it out, by their ids, which may take
 * long and so is for after the commit. An item that several of them share is expanded once.
 */
export async function readBusyTimes(
  { db, caller }: MemberContext,
  colleagues: { id: string; timeZone: string }[],
  range: TimeRange,
  { ignoredId, withTitles = false, limit }: Options = {},
): Promise<() => Promise<Map<string, BusyTime[]>>> {
  const zones = new Map(colleagues.map(({ id, timeZone }) => [id, timeZone]));
  const search = { memberIds: [...zones.keys()], ignoredId: ignoredId ?? null, withTitles };
  const { attended } = onlyRow(
    await selectAttended(db, { ...caller, ...withMargin(range), ...search }),
  );
  assertValid(occurrenceErrors(attended.length));

  const counts = { expanded: 0, listed: 0 };
  const busy = new Map(colleagues.map(({ id }) => [id, [] as BusyTime[]]));

  function expand(item: Attended): void {
    const byZone = new Map<string, DatedTime[]>();
    // Someone who is named, or who owns it, may be in an invited department as well.
    const going = new Set(item.memberIds);
    for (const memberId of item.declinedBy ?? []) going.delete(memberId);
    for (const memberId of going) {
      const zone = (item.allDay && zones.get(memberId)) || 'UTC';
      const times = byZone.get(zone) ?? timesOf(item, range, zone);
      counts.expanded += byZone.has(zone) ? 0 : times.length;
      counts.listed += times.length;
      byZone.set(zone, times);
      const skipped = item.skippedBy?.[memberId];
      for (const { date, time } of times) {
        if (!skipped?.includes(date)) busy.get(memberId)?.push(time);
      }
    }
    assertValid({
      ...occurrenceErrors(counts.listed, limit),
      ...occurrenceErrors(counts.expanded),
    });
  }

  return async () => {
    await flatMapInSlices(attended, expand);
    for (const times of busy.values()) times.sort(byStart);
    return busy;
  };
}
