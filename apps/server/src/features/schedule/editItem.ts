import { randomUUID } from 'node:crypto';

import { changedFields, isEmpty } from '@office/core/common';
import {
  applyChange,
  editErrors,
  isWholeSeries,
  itemIn,
  occurrenceOn,
  takesAll,
  type Cut,
  type Family,
  type ItemFields,
  type ScheduleItemDetail,
  type ScheduleItemEdit,
  type SeriesPart,
} from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid, invalid } from '../../http/refusal';
import { assertRetry, freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { publishPreparation } from './activityItems';
import { getItem } from './getItem';
import { assertInvitees } from './invitees';
import { lockItem } from './lockFamily';
import { notifyOfChange, revisionOf } from './notices';
import { assertEditable, assertOwn, assertTickable, partOf } from './policy';
import { withRoomsFree } from './rooms';
import { storeItems } from './storeItems';
import { scheduleItemSubject } from './subject';
import { scheduleItems as items } from './tables';

type Edit = Omit<ScheduleItemEdit, 'partId' | 'done'>;

/** What an edit changes. A reminder needs no version, and a sign-up's items take one too. */
function allowedChanges(
  { caller }: MemberContext,
  stored: ScheduleItemDetail,
  { reminderMinutes, version, localTime, leaveOutTaken, ...fields }: Edit,
): Partial<ItemFields> {
  const participantIds = fields.participantIds?.filter((id) => id !== caller.memberId);
  const reminder = changedFields(stored, { reminderMinutes });
  const content = changedFields(stored, { ...fields, participantIds });
  if (isEmpty(content)) return reminder;

  assertEditable(stored, caller);
  const changes = freshChanges(stored, { ...content, version });
  assertValid(editErrors(stored, { ...fields, localTime }));
  return { ...changes, ...reminder, localTime, leaveOutTaken };
}

async function tick(
  context: MemberContext,
  item: ScheduleItemDetail,
  done: boolean,
): Promise<void> {
  assertTickable(item, context.caller);
  await context.db.update(items).set({ done }).where(eq(items.id, item.id));
  publishChange(context, scheduleItemSubject, item);
  if (item.sourceActivityId) await publishPreparation(context);
}

/** Gives the id of the item that holds the changes. */
async function revise(
  context: MemberContext,
  before: Family,
  itemId: string,
  fields: Partial<ItemFields>,
  cut?: Cut & { partId: string },
): Promise<string> {
  const item = itemIn(before, itemId);
  await assertInvitees(context, fields, item);
  const edited = applyChange(before, { type: 'edit', itemId, fields, cut });
  const id = cut && !isWholeSeries(before, item, cut) ? cut.partId : itemId;
  if (!edited.some((other) => other.id === id)) {
    throw invalid({ [fields.repeatCount ? 'repeatCount' : 'repeatUntil']: 'This leaves no date.' });
  }

  const after = await withRoomsFree(context, before, edited, { ...fields, id });
  await storeItems(context, before, after);
  const revision = cut
    ? { was: partOf(item, cut), is: itemIn(after, id), cut }
    : revisionOf(item, after);
  await notifyOfChange(context, revision, before, after);
  return id;
}

/** An edit of part of a series makes that part an item of its own, and answers with it. */
export async function editItem(
  context: MemberContext,
  id: string,
  { partId = randomUUID(), done, ...edit }: ScheduleItemEdit,
  { occurrence: date, extent = 'one' }: SeriesPart = {},
): Promise<ScheduleItemDetail> {
  const { db, caller } = context;
  const { item, family } = await lockItem(context, id);
  assertOwn(item, caller);
  const isWhole = !date || (takesAll(item, date, extent) && occurrenceOn(item, date));
  const cut = isWhole ? undefined : { date, extent, partId };

  if (cut && (await db.$count(items, eq(items.id, partId)))) {
    await assertRetry(db, items, partId, eq(items.ownerId, caller.memberId));
    return editItem(context, partId, { ...edit, version: undefined });
  }

  const fields = allowedChanges(context, cut ? partOf(item, cut) : item, edit);
  if (done !== undefined && done !== item.done) await tick(context, item, done);
  return getItem(context, isEmpty(fields) ? id : await revise(context, family, id, fields, cut));
}
