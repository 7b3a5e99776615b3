import { randomUUID } from 'node:crypto';

import type { PictureUpload, StoredPicture } from '@office/core/pictures';
import type { SubjectKind, SubjectRef } from '@office/core/subjects';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { Caller, MemberContext } from '../../http/context';
import { found } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { createOnce } from '../../http/writes';
import { discardBlobs, keepBlobs, serveBlob, withNewBlobs } from '../storage';
import { checkedMediaType } from './mediaType';
import { pictures } from './tables';

/** Gives a picture whose bytes are written to its subject. */
export type StorePicture = (subject: SubjectRef) => Promise<StoredPicture>;

export function picturesOf(kind: SubjectKind, subjectIds: string[]): SQL | undefined {
  return and(eq(pictures.subjectKind, kind), isAnyOf(pictures.subjectId, subjectIds));
}

/** Writes a picture's bytes, and then opens the transaction in which `work` stores it. */
export function withPicture<Reply>(
  { orgId }: Caller,
  { id = randomUUID(), data }: PictureUpload,
  work: (context: MemberContext, store: StorePicture) => Promise<Reply>,
): AfterCommit<Reply> {
  const content = Buffer.from(data, 'base64');
  const mediaType = checkedMediaType(content);

  return (services, transact) =>
    withNewBlobs(services, orgId, async (write) => {
      const blob = await write([content]);
      return transact(async (context) => {
        const picture = { id, orgId, mediaType, blobId: blob.id, createdAt: context.now };
        let isNew = false;
        const reply = await work(context, async ({ kind: subjectKind, id: subjectId }) => {
          const row = { ...picture, subjectKind, subjectId };
          isNew = await createOnce(context.db, pictures, ['subjectKind', 'subjectId'], row);
          return { id };
        });
        if (isNew) await keepBlobs(context, [blob]);
        return reply;
      });
    });
}

export async function servePicture(
  db: Db,
  subject: SubjectRef,
  id: string,
): Promise<AfterCommit<Response>> {
  const { mediaType, blobId } = await db
    .select()
    .from(pictures)
    .where(and(eq(pictures.id, id), picturesOf(subject.kind, [subject.id])))
    .then(found);
  return serveBlob(db, blobId, { 'content-type': mediaType });
}

/** Erases the subjects' pictures: all of them, or `only` some. */
export async function erasePictures(
  db: Db,
  kind: SubjectKind,
  subjectIds: string[],
  only?: SQL,
): Promise<void> {
  const erased = await db
    .delete(pictures)
    .where(and(picturesOf(kind, subjectIds), only))
    .returning();
  await discardBlobs(
    db,
    erased.map(({ blobId }) => blobId),
  );
}
