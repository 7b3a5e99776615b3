import { DAY, shiftInstant } from '@office/core/common';
import type { SubjectKind } from '@office/core/subjects';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { forbidden } from '../../http/refusal';
import type { Job } from '../../services';
import { discardBlobs } from '../storage';
import type { Subject } from '../subjects';
import { reportChange } from './changes';
import { hangsOn } from './listFiles';
import { abilitiesOn, getFile, lockHost, type FileRow, type Host } from './policy';
import { fileLinks, files } from './tables';

const PENDING_FOR_MS = DAY;

const isPending = isNull(files.subjectId);

async function erase(db: Db, which: SQL | undefined): Promise<FileRow[]> {
  const erased = await db.delete(files).where(which).returning();
  const blobIds = erased.flatMap(({ blobId, thumbnailId }) => [blobId, thumbnailId ?? []]).flat();
  await discardBlobs(db, blobIds);
  return erased;
}

export async function removeFile(
  context: MemberContext,
  subjects: Subject[],
  id: string,
): Promise<void> {
  const { db, caller } = context;
  const { file, host } = await getFile(context, subjects, id, lockHost);
  if (!abilitiesOn(file.uploaderId, caller, host).remove) {
    throw forbidden('Only whoever added a file, the owner or a moderator can remove it.');
  }
  if (host) return reportChange(context, host, -1, await erase(db, eq(files.id, id)));
  const erased = await erase(db, and(eq(files.id, id), isPending));
  // It was attached meanwhile.
  if (erased.length === 0) await removeFile(context, subjects, id);
}

/** The thing's row must be locked. */
export async function removeEntryFiles(
  context: MemberContext,
  host: Host,
  entryNumber: number,
): Promise<void> {
  const entry = { kind: host.subject.kind, id: host.thing.id, entryNumber };
  await reportChange(context, host, -1, await erase(context.db, hangsOn(entry)));
}

/** For things that are going themselves. Their comments' and posts' files go too. */
export async function deleteFiles(db: Db, kind: SubjectKind, ids: string[]): Promise<void> {
  await erase(db, and(eq(files.subjectKind, kind), isAnyOf(files.subjectId, ids)));
}

export const clearUnusedFiles: Job = ({ database, clock }) =>
  database.transaction(async (db) => {
    await erase(db, and(isPending, lt(files.createdAt, shiftInstant(clock(), -PENDING_FOR_MS))));
    await db.delete(fileLinks).where(lt(fileLinks.expiresAt, clock()));
  });
