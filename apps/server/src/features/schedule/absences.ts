import {
  DAY,
  shiftInstant,
  type Instant,
  type Page,
  type PlainDate,
  type TimeRange,
} from '@office/core/common';
import type { Person } from '@office/core/organization';
import {
  datesOf,
  occurrencesIn,
  rangeOf,
  spanFrom,
  spellOn,
  type Absence,
  type AbsenceQuery,
  type Series,
} from '@office/core/schedule';
import { sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { wholePage } from '../../http/paging';
import type { AfterCommit } from '../../http/route';
import { flatMapInSlices } from '../../priority';
import { activeColleague, members, personOf } from '../organization';
import { seriesFields } from './getItem';
import { mayFallIn } from './policy';
import { sharesInThisItem } from './shares';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

/** How far ahead one absence is looked for that carries on from another. */
const FOLLOWED_FOR = 90 * DAY;

type AwayItem = Series & { standIn: Person | null; skippedDates: PlainDate[] };

interface Search extends Viewer, TimeRange {
  latestStart: Instant;
  absenteeId: string | null;
}

// A holiday for a department or for everyone is nobody's own absence, so only the named count.
const selectAwayItems = prepared((db, slots: Slots<Search>) => {
  const item = jsonObject<AwayItem>({
    ...seriesFields,
    standIn: sql`case ${items.ownerId} when ${members.id} then ${personOf(items.standInId)} end`,
    skippedDates: sql`going.skipped_dates`,
  });
  return db
    .select({ memberId: sql<string>`going.member_id`, away: jsonList(item, items.startAt) })
    .from(
      sql`${items} cross join lateral (
          select ${items.ownerId} as member_id, '{}'::date[] as skipped_dates
          union all
          select ${participants.memberId}, ${participants.skippedDates} from ${sharesInThisItem}
            where ${participants.named} and ${participants.answer} is distinct from 'no'
        ) as going join ${members} on ${members.id} = going.member_id`,
    )
    .where(
      sql`${items.away} and ${items.allDay} and ${items.cancelledAt} is null
        and ${mayFallIn(items, slots)} and ${activeColleague(slots)}
        and coalesce(going.member_id = ${slots.absenteeId}, true)`,
    )
    .groupBy(sql`going.member_id`)
    .having(sql`min(${items.startAt}) <= ${slots.latestStart}`);
});

function absenceOn(date: PlainDate, memberId: string, away: AwayItem[]): Absence | [] {
  const range = rangeOf(spanFrom(shiftInstant(date, 0), FOLLOWED_FOR));
  const spells = away.flatMap(({ standIn, skippedDates, ...series }) =>
    occurrencesIn(series, range)
      .filter((occurrence) => !skippedDates.includes(occurrence.date))
      .map((occurrence) => ({ ...datesOf(occurrence, 'UTC'), standIn })),
  );
  const spell = spellOn(spells, date);
  return spell ? { memberId, date, lastDate: spell.lastDate, standIn: spell.standIn } : [];
}

export async function listAbsences(
  { db, caller }: MemberContext,
  query: AbsenceQuery,
): Promise<AfterCommit<Page<Absence>>> {
  const dates = [...new Set(query.date)].sort();
  const [first = '', last = first] = [dates[0], dates.at(-1)];
  const rows = await selectAwayItems(db, {
    ...caller,
    from: shiftInstant(first, 0),
    latestStart: shiftInstant(last, 0),
    to: shiftInstant(last, FOLLOWED_FOR),
    absenteeId: query.memberId ?? null,
  });
  const asked = rows.flatMap((row) => dates.map((date) => ({ ...row, date })));
  return async () =>
    wholePage(
      await flatMapInSlices(asked, ({ date, memberId, away }) => absenceOn(date, memberId, away)),
    );
}
