import { randomUUID } from 'node:crypto';

import { changedFields, isEmpty } from '@office/core/common';
import {
  editSeries,
  occurrenceOn,
  splitSeries,
  takesAll,
  timingErrors,
  type ScheduleItemDetail,
  type ScheduleItemEdit,
  type SeriesPart,
} from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { assertRetry, freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { publishPreparation } from './activityItems';
import { getItem, lockItem } from './getItem';
import { notifyOfItem } from './notices';
import { replaceParticipants, requireOccurrence, withoutCaller } from './participants';
import { assertEditable, assertOwn, assertTickable } from './policy';
import { storeRevision } from './rows';
import { followEdit, followMove, splitOff } from './series';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

type Edit = Omit<ScheduleItemEdit, 'partId'>;

interface Changes {
  /** A tick and a reminder: they need no version, and a sign-up's items take them too. */
  personal: Pick<Edit, 'done' | 'reminderMinutes'>;
  content: Omit<Edit, 'done' | 'reminderMinutes' | 'version'>;
}

function allowedChanges(context: MemberContext, stored: ScheduleItemDetail, edit: Edit): Changes {
  const { done, reminderMinutes, version, ...fields } = edit;
  const participantIds = fields.participantIds && withoutCaller(context, fields.participantIds);
  const personal = changedFields(stored, { done, reminderMinutes });
  const content = changedFields(stored, { ...fields, participantIds });

  if ('done' in personal) assertTickable(stored, context.caller);
  if (!isEmpty(content)) assertEditable(stored, context.caller);
  return { personal, content: freshChanges(stored, { ...content, version }) };
}

function changesTime(before: ScheduleItemDetail, after: ScheduleItemDetail): boolean {
  const { startAt, endAt, allDay, repeatRule } = after;
  const timeZone = repeatRule === 'none' ? undefined : after.timeZone;
  return !isEmpty(changedFields(before, { startAt, endAt, allDay, repeatRule, timeZone }));
}

async function revise(
  context: MemberContext,
  before: ScheduleItemDetail,
  changes: Partial<ScheduleItemDetail>,
): Promise<void> {
  const { db } = context;
  const { id, participantIds } = before;
  assertValid(timingErrors({ ...before, ...changes }));
  const after = editSeries(before, changes);
  // An occurrence that is given a rule of its own leaves the series that it came from.
  const parent = after.repeatRule === 'none' ? {} : { seriesId: null, seriesDate: null };

  await storeRevision(db, { ...after, ...parent });
  await replaceParticipants(context, id, participantIds, after.participantIds);
  if (before.repeatRule !== 'none') await followEdit(context, before, after);
  if (!changesTime(before, after)) return;

  if (before.repeatRule !== 'none') await followMove(db, before, after);
  await db.update(participants).set({ answer: null }).where(eq(participants.itemId, id));
  const staying = after.participantIds.filter((memberId) => participantIds.includes(memberId));
  await notifyOfItem(context, staying, 'meeting_moved', id);
}

async function applyChanges(
  context: MemberContext,
  stored: ScheduleItemDetail,
  { personal, content }: Changes,
): Promise<ScheduleItemDetail> {
  const { db } = context;
  if (!isEmpty(content)) await revise(context, stored, { ...content, ...personal });
  else if (!isEmpty(personal)) await db.update(items).set(personal).where(eq(items.id, stored.id));
  else return stored;

  const participantIds = content.participantIds ?? stored.participantIds;
  publishChange(context, scheduleItemSubject, stored, { ...stored, participantIds });
  if ('done' in personal && stored.sourceActivityId) {
    await publishPreparation(context, stored.sourceActivityId);
  }
  return getItem(context, stored.id);
}

/** An edit of part of a series first makes that part an item of its own, and answers with it. */
export async function editItem(
  context: MemberContext,
  id: string,
  { partId = randomUUID(), ...edit }: ScheduleItemEdit,
  { occurrence: date, extent = 'one' }: SeriesPart = {},
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const stored = await lockItem(context, id);
  assertOwn(stored, caller);
  if (!date || (takesAll(stored, date, extent) && occurrenceOn(stored, date))) {
    return applyChanges(context, stored, allowedChanges(context, stored, edit));
  }

  if (await db.$count(items, eq(items.id, partId))) {
    await assertRetry(db, items, partId, eq(items.ownerId, caller.memberId));
    return editItem(context, partId, { ...edit, version: undefined });
  }

  const { part, rest } = splitSeries(stored, requireOccurrence(stored, date), extent);
  const changes = allowedChanges(context, part, edit);
  if (isEmpty({ ...changes.content, ...changes.personal })) return stored;
  await splitOff(context, { ...part, id: partId }, rest, date);
  return applyChanges(context, await getItem(context, partId), changes);
}
