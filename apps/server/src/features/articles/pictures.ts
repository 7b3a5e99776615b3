import { ARTICLE_PICTURE_LIMIT, type Article } from '@office/core/articles';
import { DAY, shiftInstant } from '@office/core/common';
import type { PictureUpload, StoredPicture } from '@office/core/pictures';
import { and, lt, sql } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { erasePictures, pictures, picturesOf, servePicture, storePicture } from '../pictures';
import { getArticleState, lockAsEditor } from './getArticle';

/** A new picture is spared: it may belong to an edit that is not saved yet. */
export function eraseUnusedPictures(
  { db, now }: MemberContext,
  { id, body }: Article,
): Promise<void> {
  const isOld = lt(pictures.createdAt, shiftInstant(now, -7 * DAY));
  const isUnused = sql`strpos(${body}, ${pictures.id}::text) = 0`;
  return erasePictures(db, 'article', [id], and(isOld, isUnused));
}

export async function addArticlePicture(
  context: MemberContext,
  id: string,
  upload: PictureUpload,
): Promise<StoredPicture> {
  await lockAsEditor(context, id);
  const picture = await storePicture(context, { kind: 'article', id }, upload);
  if ((await context.db.$count(pictures, picturesOf('article', [id]))) > ARTICLE_PICTURE_LIMIT) {
    throw conflict(
      'too_many_pictures',
      `An article holds at most ${ARTICLE_PICTURE_LIMIT} pictures.`,
    );
  }
  return picture;
}

export async function getArticlePicture(
  context: MemberContext,
  id: string,
  pictureId: string,
): Promise<Response> {
  await getArticleState(context, id);
  return servePicture(context.db, { kind: 'article', id }, pictureId);
}
