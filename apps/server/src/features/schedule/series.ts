import type { PlainDate } from '@office/core/common';
import { attends, movedDate, occurrenceOn, type ScheduleItemDetail } from '@office/core/schedule';
import { and, eq, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { publishChange } from '../live';
import { searchTextOf } from './computedColumns';
import { participantIds } from './getItem';
import { rowOf, storeRevision } from './rows';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

type Participation = typeof participants.$inferSelect;

/** The occurrences of a series that were edited alone: all, or those from a date on. */
export function editedAlone(seriesId: string, from?: PlainDate): SQL | undefined {
  return and(eq(items.seriesId, seriesId), from ? gte(items.seriesDate, from) : undefined);
}

function shareIn(part: ScheduleItemDetail, date: PlainDate, whole: Participation): Participation {
  return part.repeatRule === 'none'
    ? { ...whole, answer: attends(whole, date) ? whole.answer : 'no', skippedDates: [] }
    : { ...whole, skippedDates: whole.skippedDates.filter((skipped) => skipped >= date) };
}

/** Stores the two halves of a series cut at a date. Nobody's calendar changes by it. */
export async function splitOff(
  context: MemberContext,
  part: ScheduleItemDetail,
  rest: ScheduleItemDetail,
  date: PlainDate,
): Promise<void> {
  const { db } = context;
  const isOne = part.repeatRule === 'none';
  const row = { ...rowOf(part), ...(isOne && { seriesId: rest.id, seriesDate: date }), version: 1 };
  const ofPart = { itemId: part.id, startAt: row.startAt, endsBy: row.endsBy };

  await storeRevision(db, rest);
  await db.insert(items).values(row);
  if (!isOne) await db.update(items).set({ seriesId: part.id }).where(editedAlone(rest.id, date));

  const invited = await db.select().from(participants).where(eq(participants.itemId, rest.id));
  if (invited.length > 0) {
    await db
      .insert(participants)
      .values(invited.map((whole) => ({ ...shareIn(part, date, whole), ...ofPart })));
  }
  publishChange(context, scheduleItemSubject, rest);
}

/** Moves what other rows say of a series' dates along with it: skips, and occurrences edited alone. */
export async function followMove(
  db: Db,
  before: ScheduleItemDetail,
  after: ScheduleItemDetail,
): Promise<void> {
  /** Where one of `dates` went, or null if it has no place any more. */
  function moved(date: SQLWrapper, dates: PlainDate[], fits: (to: PlainDate) => boolean): SQL {
    const moves = [...new Set(dates)]
      .map((from) => [from, movedDate(before, after, from)] as const)
      .filter(([, to]) => fits(to));
    return sql`(${JSON.stringify(Object.fromEntries(moves))}::text::jsonb ->> ${date}::text)::date`;
  }

  const skipped = moved(
    sql`skipped`,
    before.participants.flatMap(({ skippedDates }) => skippedDates),
    (date) => after.repeatRule !== 'none' && occurrenceOn(after, date) !== undefined,
  );
  const seriesDate = moved(items.seriesDate, before.seriesExceptions, (date) =>
    after.seriesExceptions.includes(date),
  );
  await db
    .update(participants)
    .set({
      skippedDates: sql`array_remove(
        array(select ${skipped} from unnest(${participants.skippedDates}) as skipped), null)`,
    })
    .where(eq(participants.itemId, before.id));
  await db.update(items).set({ seriesDate }).where(editedAlone(before.id));
}

/** Gives the occurrences that were edited alone a series' new texts, except those that they changed. */
export async function followEdit(
  context: MemberContext,
  before: ScheduleItemDetail,
  after: ScheduleItemDetail,
): Promise<void> {
  const { db } = context;
  const { id, ownerId, title, location, description } = items;
  const occurrences = await db
    .select({ id, ownerId, participantIds, title, location, description })
    .from(items)
    .where(editedAlone(before.id))
    .for('update');
  if (occurrences.length === 0) return;

  const revised = occurrences.map((own) => {
    const texts = {
      title: (own.title === before.title ? after : own).title,
      location: (own.location === before.location ? after : own).location,
      description: (own.description === before.description ? after : own).description,
    };
    return { id: own.id, ...texts, search_text: searchTextOf(texts) };
  });
  await db.execute(sql`update ${items}
    set (title, location, description, search_text, version) =
      (revised.title, revised.location, revised.description, revised.search_text, ${items.version} + 1)
    from json_populate_recordset(null::${items}, ${JSON.stringify(revised)}::text::json) as revised
    where revised.id = ${items.id}`);
  publishChange(
    context,
    scheduleItemSubject,
    ...occurrences,
    ...occurrences.map((own) => ({
      ...own,
      participantIds: [...own.participantIds, ...before.participantIds],
    })),
  );
}
