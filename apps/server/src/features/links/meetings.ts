import type { MeetingProposal } from '@office/core/links';
import { and, desc, max, ne, sql } from 'drizzle-orm';

import { idArray, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { found } from '../../http/refusal';
import { members, membersIn, personOf } from '../organization';
import type { Subject } from '../subjects';
import { hasThread, remainingEntries } from '../threads';
import { visibleLinks } from './links';

const PEOPLE_PROPOSED = 30;

/** The latest first. */
async function writersUnder(
  { db }: MemberContext,
  subject: Subject,
  id: string,
): Promise<string[]> {
  if (!hasThread(subject)) return [];
  const { entries } = subject.thread;
  const writers = await db
    .select({ id: entries.authorId })
    .from(entries)
    .where(remainingEntries(entries, id))
    .groupBy(entries.authorId)
    .orderBy(desc(max(entries.number)));
  return writers.map((writer) => writer.id);
}

/** A thing's own people and those who wrote under it, as far as they still see it. */
export async function proposeMeeting(
  context: MemberContext,
  subject: Subject,
  id: string,
): Promise<MeetingProposal> {
  const { db, caller } = context;
  const thing = await subject.get(context, id);
  const { title } = found(await visibleLinks(context, subject, [id]));
  const ids = [...(subject.peopleOf?.(thing) ?? []), ...(await writersUnder(context, subject, id))];
  const rows = await db
    .select({ person: personOf(members.id) })
    .from(members)
    .where(
      and(
        isAnyOf(members.id, ids),
        membersIn(subject.audienceOf(thing), caller),
        ne(members.id, caller.memberId),
      ),
    )
    .orderBy(sql`array_position(${idArray(ids)}, ${members.id})`)
    .limit(PEOPLE_PROPOSED);
  return { title, people: rows.map(({ person }) => person) };
}
