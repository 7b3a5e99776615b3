import {
  withMembers,
  type Audience,
  type AudiencePreview,
  type AudienceProposal,
} from '@office/core/audiences';
import { and, exists, inArray, not, type SQL } from 'drizzle-orm';

import type { Caller, MemberContext } from '../../http/context';
import { files, filesOf } from '../files';
import { notify } from '../notices';
import { members, membersIn, membersWhere } from '../organization';
import { subjectOf, type Identified, type Subject } from '../subjects';
import { hasThread, remainingEntries } from '../threads';

const NOTHING_SHOWN = { entryCount: 0, fileCount: 0 };

/** The members who are in one audience and were not in the other. */
function newReaders(before: Audience, after: Audience, caller: Caller): SQL | undefined {
  return and(membersIn(after, caller), not(membersIn(before, caller)));
}

export async function previewAudience(
  context: MemberContext,
  subjects: Subject[],
  proposal: AudienceProposal,
): Promise<AudiencePreview> {
  const { db, caller } = context;
  const after = withMembers(proposal.audience, [proposal.ownerId ?? caller.memberId]);
  const memberCount = await db.$count(members, membersIn(after, caller));
  if (!proposal.subject) return { memberCount, newReaderCount: 0, ...NOTHING_SHOWN };

  const { kind, id } = proposal.subject;
  const subject = subjectOf(subjects, kind);
  const before = subject.audienceOf(await subject.get(context, id));
  const newReaderCount = await db.$count(members, newReaders(before, after, caller));
  if (newReaderCount === 0 || !hasThread(subject)) {
    return { memberCount, newReaderCount, ...NOTHING_SHOWN };
  }
  const { entries } = subject.thread;
  const entryCount = await db.$count(entries, remainingEntries(entries, id));
  const fileCount = await db.$count(files, filesOf(kind, id));
  return { memberCount, newReaderCount, entryCount, fileCount };
}

/** If an edit has let more people see a thing, tells those who had added text or files to it. */
export async function notifyOfWidening<Thing extends Identified>(
  context: MemberContext,
  subject: Subject & Pick<Subject<Thing>, 'audienceOf'>,
  was: NoInfer<Thing>,
  is: NoInfer<Thing>,
): Promise<void> {
  const { db, caller } = context;
  const [before, after] = [subject.audienceOf(was), subject.audienceOf(is)];
  if (!before || !hasThread(subject)) return;

  const { entries } = subject.thread;

  const writers = db
    .select({ id: entries.authorId })
    .from(entries)
    .where(remainingEntries(entries, is.id))
    .union(db.select({ id: files.uploaderId }).from(files).where(filesOf(subject.kind, is.id)));
  const isWider = exists(membersWhere(newReaders(before, after, caller)));
  await notify(
    context,
    membersWhere(and(inArray(members.id, writers), membersIn(after, caller), isWider)),
    {
      kind: 'audience_widened',
      subjectKind: subject.kind,
      subjectId: is.id,
    },
  );
}
