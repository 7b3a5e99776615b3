import type { Audience } from '@office/core/audiences';
import type { CopyQuery, LinkTarget, OriginLink, Origins } from '@office/core/links';
import type { SomePeople } from '@office/core/organization';
import type { SubjectRef } from '@office/core/subjects';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import { found, invalid } from '../../http/refusal';
import { publish } from '../live';
import { peopleOnlyIn } from '../organization';
import { subjectOf, type Subject } from '../subjects';
import { hasThread, remainingEntries } from '../threads';
import { visibleLinks } from './links';
import { origins } from './tables';

type OtherEnd = Pick<OriginLink, 'kind' | 'id' | 'entryNumber'>;

const madeEnd = { kind: origins.subjectKind, id: origins.subjectId };
const originEnd = { kind: origins.originKind, id: origins.originId };

type End = typeof madeEnd | typeof originEnd;

function follow(from: End, to: End): (db: Db, subject: SubjectRef) => Promise<OtherEnd[]> {
  return prepared((db, { kind, id }: Slots<SubjectRef>) =>
    db
      .select({ kind: to.kind, id: to.id, entryNumber: origins.entryNumber })
      .from(origins)
      .where(and(eq(from.kind, kind), eq(from.id, id)))
      .orderBy(origins.createdAt, origins.subjectId),
  );
}

const selectOrigin = follow(madeEnd, originEnd);
const selectMade = follow(originEnd, madeEnd);

async function audienceOf(
  context: MemberContext,
  subjects: Subject[],
  { kind, id }: SubjectRef,
): Promise<Audience> {
  const subject = subjectOf(subjects, kind);
  return subject.audienceOf(await subject.get(context, id));
}

async function sees(
  context: MemberContext,
  subject: Subject,
  { id, entryNumber }: LinkTarget,
): Promise<boolean> {
  if ((await visibleLinks(context, subject, [id])).length === 0) return false;
  if (!entryNumber) return true;
  if (!hasThread(subject)) return false;
  const { entries } = subject.thread;
  const entry = and(remainingEntries(entries, id), eq(entries.number, entryNumber));
  return (await context.db.$count(entries, entry)) > 0;
}

/** A thing keeps its first origin, so a create that is sent again changes nothing. */
export async function recordOrigin(
  context: MemberContext,
  subjects: Subject[],
  made: SubjectRef,
  origin: LinkTarget,
): Promise<void> {
  const { db, now, caller } = context;
  if ((await selectOrigin(db, made)).length > 0) return;
  if (!(await sees(context, subjectOf(subjects, origin.kind), origin))) {
    throw invalid({ origin: 'What this is made from is no longer available.' });
  }
  await db.insert(origins).values({
    orgId: caller.orgId,
    subjectKind: made.kind,
    subjectId: made.id,
    originKind: origin.kind,
    originId: origin.id,
    entryNumber: origin.entryNumber,
    createdAt: now,
  });
  // It does not name the origin, which not all who see the new thing may know of.
  publish(context, await audienceOf(context, subjects, made), { kind: 'origin', id: made.id });
}

async function visibleAmong(
  context: MemberContext,
  subjects: Subject[],
  ends: OtherEnd[],
): Promise<OriginLink[]> {
  const ofEachKind = subjects.map((subject) => {
    const ids = ends.filter(({ kind }) => kind === subject.kind).map(({ id }) => id);
    return visibleLinks(context, subject, ids);
  });
  const links = new Map(
    (await Promise.all(ofEachKind)).flat().map((link) => [link.kind + link.id, link]),
  );
  return ends.flatMap(({ kind, id, entryNumber }) => {
    const link = links.get(kind + id);
    return link ? { ...link, entryNumber } : [];
  });
}

export async function listMade(
  context: MemberContext,
  subjects: Subject[],
  from: SubjectRef,
): Promise<OriginLink[]> {
  return visibleAmong(context, subjects, await selectMade(context.db, from));
}

export async function getOrigins(
  context: MemberContext,
  subjects: Subject[],
  { kind, id }: SubjectRef,
): Promise<Origins> {
  const [own, [origin = null], made] = await Promise.all([
    visibleLinks(context, subjectOf(subjects, kind), [id]),
    selectOrigin(context.db, { kind, id }).then((ends) => visibleAmong(context, subjects, ends)),
    listMade(context, subjects, { kind, id }),
  ]);
  found(own);
  return { origin, made };
}

export async function listNewReaders(
  context: MemberContext,
  subjects: Subject[],
  { toKind, toId, ...from }: CopyQuery,
): Promise<SomePeople> {
  const before = await audienceOf(context, subjects, from);
  const after = await audienceOf(context, subjects, { kind: toKind, id: toId });
  return peopleOnlyIn(context, after, before);
}
