import { isInAudience, limitedTo } from '@office/core/audiences';
import {
  applyChange,
  itemIn,
  withParticipantIds,
  type Declines,
  type ParticipationEdit,
  type ScheduleItem,
  type ScheduleItemDetail,
  type StoredItem,
} from '@office/core/schedule';
import { sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { publishEach } from '../live';
import { getItem, getListedItem } from './getItem';
import { lockFamily } from './lockFamily';
import { notifyOfItem } from './notices';
import { assertParticipant, audienceOf, requireOccurrence, visibleItem } from './policy';
import { storeShares } from './storeParticipants';
import { scheduleItems as items } from './tables';

/** The owner hears once of a No, and once of any number of dates that are skipped together. */
async function notifyOwner(
  context: MemberContext,
  item: StoredItem & ScheduleItem,
  edits: ParticipationEdit[],
): Promise<void> {
  const declines = edits.some(({ answer }) => answer === 'no');
  const skipped = edits
    .flatMap(({ occurrence }) => (occurrence?.skipped ? occurrence.date : []))
    .filter((date) => !item.skippedDates.includes(date));
  if (item.answer === 'no' || (!declines && skipped.length === 0)) return;

  const [firstDate, ...later] = declines ? [item.seriesId && item.seriesDate] : skipped.sort();
  const dates = firstDate ? { firstDate, lastDate: later.at(-1) ?? firstDate } : undefined;
  await notifyOfItem(context, [item.ownerId], 'meeting_declined', item.id, dates);
}

async function storeAnswers(
  context: MemberContext,
  itemId: string,
  edits: ParticipationEdit[],
): Promise<void> {
  const { memberId } = context.caller;
  const before = await lockFamily(context.db, itemId, memberId);
  const listed = await getListedItem(context, itemId);
  const item = { ...itemIn(before, itemId), ...listed };
  assertParticipant(item);
  for (const { occurrence } of edits) {
    if (occurrence?.skipped) requireOccurrence(item, occurrence.date);
  }

  const after = edits.reduce(
    (family, edit) => applyChange(family, { type: 'participate', itemId, memberId, edit }),
    before,
  );
  await storeShares(context.db, before, after);
  await notifyOwner(context, item, edits);
  // Not to whole departments, where each of hundreds of answers would reload hundreds of calendars.
  const audience = limitedTo({ memberIds: [item.ownerId, memberId, ...item.participantIds] });
  const singles = before.filter(
    (other) =>
      other.seriesId === itemId &&
      isInAudience(audienceOf(withParticipantIds(other)), context.caller),
  );
  publishEach(
    context,
    [item, ...singles].map(({ id }) => ({
      audience: id === itemId ? audience : limitedTo({ memberIds: [item.ownerId, memberId] }),
      change: { kind: 'scheduleItem', id },
    })),
  );
}

export async function participate(
  context: MemberContext,
  id: string,
  edit: ParticipationEdit,
): Promise<ScheduleItemDetail> {
  await storeAnswers(context, id, [edit]);
  return getItem(context, id);
}

export async function declineMeetings(
  context: MemberContext,
  { meetings }: Declines,
): Promise<void> {
  const { db, caller } = context;
  const ids = [...new Set(meetings.map(({ itemId }) => itemId))];
  // In the order of their series, so that two people who decline the same ones can't deadlock.
  const seen = await db
    .select({ id: items.id })
    .from(items)
    .where(
      sql`${isAnyOf(items.id, ids)} and ${visibleItem(caller, ({ itemId }) => isAnyOf(itemId, ids))}`,
    )
    .orderBy(sql`coalesce(${items.seriesId}, ${items.id})`);
  if (seen.length < ids.length) {
    throw invalid({ meetings: 'One of these is not in your schedule.' });
  }

  for (const { id } of seen) {
    const edits = meetings
      .filter(({ itemId }) => itemId === id)
      .map<ParticipationEdit>(({ date }) =>
        date ? { occurrence: { date, skipped: true } } : { answer: 'no' },
      );
    await storeAnswers(context, id, edits);
  }
}
