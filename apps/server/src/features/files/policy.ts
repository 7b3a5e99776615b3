import type { FileTarget, StoredFile } from '@office/core/files';
import type { SubjectRef } from '@office/core/subjects';
import { eq } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import type { Caller, MemberContext } from '../../http/context';
import { found, invalid, notFound } from '../../http/refusal';
import { holds } from '../organization';
import { subjectOf, type Identified, type Subject } from '../subjects';
import { files } from './tables';

export type FileRow = typeof files.$inferSelect;

/** The thing that files hang on, which the caller is known to see. */
export interface Host {
  subject: Subject;
  thing: Identified;
}

/** Throws unless the caller wrote that comment or post, and may still edit it. */
export type AssertOwnEntry = (context: MemberContext, host: Host, number: number) => Promise<void>;

export interface Hosts {
  subjects: Subject[];
  assertOwnEntry: AssertOwnEntry;
}

export async function openHost(
  context: MemberContext,
  subjects: Subject[],
  { kind, id }: SubjectRef,
): Promise<Host> {
  const subject = subjectOf(subjects, kind);
  return { subject, thing: await subject.get(context, id) };
}

/** Whoever deletes the thing, or one of its entries, then waits and takes the new files along. */
export async function lockHost(
  context: MemberContext,
  subjects: Subject[],
  { kind, id }: SubjectRef,
): Promise<Host> {
  const subject = subjectOf(subjects, kind);
  await subject.files?.lockParent?.(context, id);
  lockRow(context.db, subject.table, id);
  return openHost(context, subjects, { kind, id });
}

/** Throws unless the caller may put files there. */
export async function lockTarget(
  context: MemberContext,
  { subjects, assertOwnEntry }: Hosts,
  target: FileTarget,
): Promise<Host> {
  const host = await lockHost(context, subjects, target);
  if (target.entryNumber) {
    await assertOwnEntry(context, host, target.entryNumber);
    return host;
  }
  const { subject, thing } = host;
  if (!subject.files) throw invalid({ kind: `A ${subject.kind} takes no files.` });
  const refusal = await subject.files.refusalToAttach(thing, context);
  if (refusal) throw refusal;
  return host;
}

const selectFile = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select().from(files).where(eq(files.id, id)),
);

/** 404 unless the caller sees its subject. A pending file has none, and is its uploader's alone. */
export async function getFile(
  context: MemberContext,
  subjects: Subject[],
  id: string,
  open = openHost,
): Promise<{ file: FileRow; host?: Host }> {
  const file = found(await selectFile(context.db, { id }));
  const { subjectKind: kind, subjectId, uploaderId } = file;
  if (kind && subjectId) {
    return { file, host: await open(context, subjects, { kind, id: subjectId }) };
  }
  if (uploaderId !== context.caller.memberId) throw notFound();
  return { file };
}

export function abilitiesOn(uploaderId: string, caller: Caller, host?: Host): StoredFile['can'] {
  const ownerIds = host?.subject.files?.ownersOf(host.thing) ?? [];
  return {
    remove: [uploaderId, ...ownerIds].includes(caller.memberId) || holds(caller, 'moderate'),
  };
}
