import { EVERYONE } from '@office/core/audiences';
import { changedFields, isEmpty } from '@office/core/common';
import { isMeeting, namedIds, withParticipantIds, type StoredItem } from '@office/core/schedule';
import { dequal } from 'dequal/lite';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { nextVersion } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { deleteFiles } from '../files';
import { recordDeletion } from '../links';
import { publishChange, publishDeletion, publishEach } from '../live';
import { storeBookings } from '../rooms';
import { computedColumns } from './computedColumns';
import type { Invitees } from './policy';
import { storeInvitations, storeShares } from './storeParticipants';
import { scheduleItemSubject } from './subject';
import { scheduleComments as comments, scheduleItems as items } from './tables';

/** Drizzle passes over the fields that are no column. */
export function rowOf(item: StoredItem): typeof items.$inferInsert & { id: string } {
  return { ...item, ...computedColumns(item) };
}

/** What an edit from a stale form could undo. Answers and reminders need no version. */
function versioned(item: StoredItem): object {
  return {
    ...item,
    shares: namedIds(item.shares),
    reminderMinutes: null,
    ownFields: null,
    monthDay: null,
  };
}

async function updateRow(db: Db, before: StoredItem, after: StoredItem): Promise<void> {
  const changes = changedFields(rowOf(before), rowOf({ ...after, shares: before.shares }));
  const isRevised = !dequal(versioned(before), versioned(after));
  if (!isRevised && isEmpty(changes)) return;
  await db
    .update(items)
    .set({ ...changes, ...(isRevised && { version: nextVersion(items) }) })
    .where(eq(items.id, after.id));
}

/** A meeting leaves its title behind, for the notice that it was cancelled. */
async function deleteRows({ db, now }: MemberContext, gone: StoredItem[]): Promise<void> {
  if (gone.length === 0) return;
  const meetingIds = gone
    .map(withParticipantIds)
    .filter(isMeeting)
    .map(({ id }) => id);
  const otherIds = gone.map(({ id }) => id).filter((id) => !meetingIds.includes(id));
  const erased = { description: null, location: null, roomId: null, searchText: '' };
  await db
    .update(items)
    .set({ ...erased, cancelledAt: now })
    .where(isAnyOf(items.id, meetingIds));
  await db.delete(comments).where(isAnyOf(comments.subjectId, meetingIds));
  await deleteFiles(db, 'scheduleItem', meetingIds);
  await recordDeletion(db, 'scheduleItem', meetingIds);
  await deleteSubjects(db, scheduleItemSubject, isAnyOf(items.id, otherIds));
}

function inviteesOf({ ownerId, participantIds, departmentIds, everyone }: Invitees): Invitees {
  return { ownerId, participantIds, departmentIds, everyone };
}

function publishItems(context: MemberContext, before: StoredItem[], after: StoredItem[]): void {
  const was = differing(before, after).map(withParticipantIds);
  const is = differing(after, before).map(withParticipantIds);
  const kept = new Map(is.map((item) => [item.id, inviteesOf(item)]));
  const reinvited = was.filter(
    (item) => kept.has(item.id) && !dequal(inviteesOf(item), kept.get(item.id)),
  );
  publishChange(context, scheduleItemSubject, ...reinvited, ...is);
  publishDeletion(context, scheduleItemSubject, ...was.filter(({ id }) => !kept.has(id)));
  publishEach(
    context,
    [...was, ...is]
      .filter(({ away }) => away)
      .map(({ ownerId: id }) => ({ audience: EVERYONE, change: { kind: 'absence', id } })),
  );
}

function differing(these: StoredItem[], others: StoredItem[]): StoredItem[] {
  const byId = new Map(others.map((other) => [other.id, other]));
  return these.filter((item) => !dequal(item, byId.get(item.id)));
}

/** Stores all that hangs on items whose own rows are written, and sends their live events. */
export async function storeRelations(
  context: MemberContext,
  before: StoredItem[],
  after: StoredItem[],
): Promise<void> {
  await Promise.all([
    storeShares(context.db, before, after),
    storeInvitations(context, before, after),
    storeBookings(context, 'scheduleItem', before, after),
  ]);
  publishItems(context, before, after);
}

/** Writes the difference between locked items and what they are to become. It checks and notifies nothing. */
export async function storeItems(
  context: MemberContext,
  before: StoredItem[],
  after: StoredItem[],
): Promise<void> {
  const { db } = context;
  const stored = new Map(before.map((item) => [item.id, item]));
  const kept = new Set(after.map(({ id }) => id));
  const added = after.filter(({ id }) => !stored.has(id));

  if (added.length > 0) await db.insert(items).values(added.map(rowOf));
  await Promise.all(
    after.flatMap((item) => {
      const was = stored.get(item.id);
      return was ? updateRow(db, was, item) : [];
    }),
  );
  await deleteRows(
    context,
    before.filter(({ id }) => !kept.has(id)),
  );
  await storeRelations(context, before, after);
}
