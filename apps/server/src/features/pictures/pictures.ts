import { randomUUID } from 'node:crypto';

import type { PictureUpload, StoredPicture } from '@office/core/pictures';
import type { SubjectKind, SubjectRef } from '@office/core/subjects';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { found } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { checkedMediaType } from './mediaType';
import { pictures } from './tables';

const SAFE_HEADERS = {
  // A browser's cache would outlive both the session and the right to see the picture.
  'cache-control': 'private, no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

export function picturesOf(kind: SubjectKind, subjectIds: string[]): SQL | undefined {
  return and(eq(pictures.subjectKind, kind), isAnyOf(pictures.subjectId, subjectIds));
}

export async function storePicture(
  { db, now, caller }: MemberContext,
  subject: SubjectRef,
  { id = randomUUID(), data }: PictureUpload,
): Promise<StoredPicture> {
  const content = Buffer.from(data, 'base64');
  await createOnce(db, pictures, ['subjectKind', 'subjectId'], {
    id,
    orgId: caller.orgId,
    subjectKind: subject.kind,
    subjectId: subject.id,
    mediaType: checkedMediaType(content),
    content,
    createdAt: now,
  });
  return { id };
}

export async function servePicture(db: Db, subject: SubjectRef, id: string): Promise<Response> {
  const { mediaType, content } = await db
    .select({ mediaType: pictures.mediaType, content: pictures.content })
    .from(pictures)
    .where(and(eq(pictures.id, id), picturesOf(subject.kind, [subject.id])))
    .then(found);
  return new Response(content, { headers: { ...SAFE_HEADERS, 'content-type': mediaType } });
}

/** Erases the subjects' pictures: all of them, or `only` some. */
export async function erasePictures(
  db: Db,
  kind: SubjectKind,
  subjectIds: string[],
  only?: SQL,
): Promise<void> {
  await db.delete(pictures).where(and(picturesOf(kind, subjectIds), only));
}
