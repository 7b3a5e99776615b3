import type { Change } from '@office/core/live';
import type { Entry } from '@office/core/threads';
import { and, inArray, notInArray, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publish } from '../live';
import { notify, withdrawNotices, type NoticeEntry, type Recipients } from '../notices';
import { members, membersWhere } from '../organization';
import { seesThread } from './policy';
import type { Thread } from './thread';

function causeOf({ kind, subjectId }: Thread, { number }: Entry): NoticeEntry {
  return { subjectKind: kind.subjectKind, subjectId, entryNumber: number };
}

function changeOf({ kind, subjectId }: Thread, { id }: Entry): Change {
  return { kind: kind.entryKind, id, parentId: subjectId };
}

/** A member gets one notice of an entry, so the most personal kind is written first. */
export async function notifyOfNewEntry(
  context: MemberContext,
  thread: Thread,
  entry: Entry,
): Promise<void> {
  const cause = causeOf(thread, entry);
  const stillSeeing = (named: Recipients, condition?: SQL): SQL =>
    membersWhere(and(inArray(members.id, named), seesThread(thread, context.caller), condition));

  await notify(
    context,
    entry.mentions.map(({ id }) => id),
    { ...cause, kind: 'mention' },
  );
  if (entry.quote) {
    const listening = thread.muted && notInArray(members.id, thread.muted);
    await notify(context, stillSeeing([entry.quote.author.id], listening), {
      ...cause,
      kind: 'reply',
    });
  }
  const kind = thread.noticeKind ?? 'comment';
  await notify(context, stillSeeing(thread.followers), { ...cause, kind });
  publish(context, thread.audience, changeOf(thread, entry));
}

export async function notifyOfEdit(
  context: MemberContext,
  thread: Thread,
  entry: Entry,
  newlyMentioned: string[],
): Promise<void> {
  if (newlyMentioned.length > 0) {
    const cause = causeOf(thread, entry);
    await withdrawNotices(context, cause, newlyMentioned);
    await notify(context, newlyMentioned, { ...cause, kind: 'mention' });
  }
  publish(context, thread.audience, changeOf(thread, entry));
}

export async function notifyOfRemoval(
  context: MemberContext,
  thread: Thread,
  entry: Entry,
): Promise<void> {
  await withdrawNotices(context, causeOf(thread, entry));
  publish(context, thread.audience, { ...changeOf(thread, entry), accessChanged: true });
}
