import { randomUUID } from 'node:crypto';

import { isEmpty } from '@office/core/common';
import type { Entry, EntryEdit, NewEntry, ReactionChange, Reactions } from '@office/core/threads';
import { and, eq, lt } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, forbidden, found, invalid } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { removeEntryFiles, type AssertOwnEntry } from '../files';
import { members } from '../organization';
import { entryTextColumns } from './computedColumns';
import { getEntry, lastNumberIn, remainingEntries } from './listEntries';
import { notifyOfEdit, notifyOfNewEntry, notifyOfRemoval } from './notices';
import { isAuthor, mayRemove, seesThread } from './policy';
import { deleteEntryReactions, react } from './reactions';
import { hasThread, lockThread, type Thread, type ThreadedSubject } from './thread';

interface Addition {
  number: number;
  quotedId?: string | null;
  mentionIds: string[];
}

/** Refuses what an entry may not bring into its thread. */
async function assertAdmissible(
  { db, caller }: MemberContext,
  thread: Thread,
  { number, quotedId, mentionIds }: Addition,
): Promise<void> {
  const { entries, subjectId, kind, closed } = thread;
  if (closed) throw closed;

  const isEarlier = and(eq(entries.subjectId, subjectId), lt(entries.number, number));
  if (quotedId && !(await db.$count(entries, and(eq(entries.id, quotedId), isEarlier)))) {
    throw invalid({
      quotedId: `Reply to an earlier ${kind.entryKind} of this ${kind.subjectKind}.`,
    });
  }

  const mayBeMentioned = and(isAnyOf(members.id, mentionIds), seesThread(thread, caller));
  if (mentionIds.length > 0 && (await db.$count(members, mayBeMentioned)) < mentionIds.length) {
    throw invalid({ text: `Mention only people who can see this ${kind.subjectKind}.` });
  }
}

export async function addEntry(
  context: MemberContext,
  subject: ThreadedSubject,
  subjectId: string,
  { id = randomUUID(), text, quotedId }: NewEntry,
): Promise<Entry> {
  const { db, now, caller } = context;
  const { entries } = subject.thread;
  const thread = await lockThread(context, subject, subjectId);
  const number = (await lastNumberIn(context, thread)) + 1;
  const addition = { ...entryTextColumns(text), number, quotedId };

  const isNew = await createOnce(db, entries, ['authorId', 'subjectId'], {
    ...addition,
    id,
    subjectId,
    authorId: caller.memberId,
    createdAt: now,
  });
  if (!isNew) return getEntry(context, thread, id);

  // Only now, so that a retry is answered even if the thread has closed since its first try.
  await assertAdmissible(context, thread, addition);
  await thread.onCountChange?.(1, number);
  const entry = await getEntry(context, thread, id);
  await notifyOfNewEntry(context, thread, entry);
  return entry;
}

async function lockEntry(
  context: MemberContext,
  subject: ThreadedSubject,
  id: string,
): Promise<[Thread, Entry]> {
  const { entries } = subject.thread;
  const { subjectId } = await context.db
    .select({ subjectId: entries.subjectId })
    .from(entries)
    .where(eq(entries.id, id))
    .then(found);
  const thread = await lockThread(context, subject, subjectId);
  return [thread, await getEntry(context, thread, id)];
}

function assertNotRemoved({ kind }: Thread, { deleted }: Entry): void {
  if (deleted) throw conflict('removed', `This ${kind.entryKind} was removed.`);
}

export async function editEntry(
  context: MemberContext,
  subject: ThreadedSubject,
  id: string,
  edit: EntryEdit,
): Promise<Entry> {
  const { db, now, caller } = context;
  const { entries, kind } = subject.thread;
  const [thread, stored] = await lockEntry(context, subject, id);
  if (!isAuthor(stored, caller)) throw forbidden(`Only its author can edit a ${kind.entryKind}.`);
  assertNotRemoved(thread, stored);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const columns = entryTextColumns(edit.text);
  const mentionIds = columns.mentionIds.filter(
    (memberId) => !stored.mentions.some((person) => person.id === memberId),
  );
  await assertAdmissible(context, thread, { ...changes, number: stored.number, mentionIds });
  await db
    .update(entries)
    .set({ ...changes, ...columns, editedAt: now, version: stored.version + 1 })
    .where(eq(entries.id, id));
  await notifyOfEdit(context, thread, stored, mentionIds);
  return getEntry(context, thread, id);
}

export const assertOwnEntry: AssertOwnEntry = async (
  { db, caller },
  { subject, thing },
  number,
) => {
  if (!hasThread(subject)) throw invalid({ entryNumber: `A ${subject.kind} has no comments.` });
  const { entries, kind } = subject.thread;
  const entry = await db
    .select({ authorId: entries.authorId })
    .from(entries)
    .where(and(remainingEntries(entries, thing.id), eq(entries.number, number)))
    .then(found);
  if (!isAuthor(entry, caller)) throw forbidden(`Only its author can edit a ${kind.entryKind}.`);
  const closed = subject.refusalToAdd?.(thing, caller);
  if (closed) throw closed;
};

export async function reactToEntry(
  context: MemberContext,
  subject: ThreadedSubject,
  id: string,
  change: ReactionChange,
): Promise<Reactions> {
  const [thread, entry] = await lockEntry(context, subject, id);
  assertNotRemoved(thread, entry);
  return react(context, thread, change, entry.number);
}

export async function removeEntry(
  context: MemberContext,
  subject: ThreadedSubject,
  id: string,
): Promise<void> {
  const { entries, kind } = subject.thread;
  const [thread, entry] = await lockEntry(context, subject, id);
  if (!mayRemove(entry, context.caller)) {
    throw forbidden(`Only its author or a moderator can delete a ${kind.entryKind}.`);
  }
  if (entry.deleted) return;

  await context.db
    .update(entries)
    .set({ ...entryTextColumns(''), quotedId: null, editedAt: null, deleted: true })
    .where(eq(entries.id, id));
  await deleteEntryReactions(context.db, thread, entry.number);
  await removeEntryFiles(context, thread.host, entry.number);
  await thread.onCountChange?.(-1, entry.number);
  await notifyOfRemoval(context, thread, entry);
}
