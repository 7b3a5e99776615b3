import { ARTICLE_PICTURE_LIMIT, type Article } from '@office/core/articles';
import { DAY, shiftInstant } from '@office/core/common';
import { pictureIdsIn, type PictureUpload, type StoredPicture } from '@office/core/pictures';
import { and, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, notFound } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { erasePictures, pictures, picturesOf, servePicture, withPicture } from '../pictures';
import { getArticleState, lockAsEditor } from './getArticle';
import { isOnlyInUnseenRevisions } from './revisions';
import { articleRevisions as revisions } from './tables';

/** For so long, a picture that was cut from the text can be pasted back. */
const UNUSED_PICTURE_MS = 7 * DAY;

function isInRevisionOf(articleId: string): SQL {
  return sql`${pictures.id} in (
    select unnest(${revisions.pictureIds}) from ${revisions} where ${revisions.articleId} = ${articleId})`;
}

/** Notes which pictures a new body leaves out, and erases those that nothing has shown for long. */
export async function trackUnusedPictures(
  { db, now }: MemberContext,
  { id, body }: Pick<Article, 'id' | 'body'>,
): Promise<void> {
  const isUsed = isAnyOf(pictures.id, pictureIdsIn(body));
  await db
    .update(pictures)
    .set({ unusedSince: sql`case when not ${isUsed} then ${now}::timestamptz end` })
    .where(and(picturesOf('article', [id]), sql`(${isUsed}) <> (${isNull(pictures.unusedSince)})`));
  const isLongUnused = lt(pictures.unusedSince, shiftInstant(now, -UNUSED_PICTURE_MS));
  await erasePictures(db, 'article', [id], and(isLongUnused, not(isInRevisionOf(id))));
}

async function assertWithinLimit({ db }: MemberContext, id: string): Promise<void> {
  // Those that are kept only for earlier revisions don't count, since nobody can remove them.
  const counts = or(isNull(pictures.unusedSince), not(isInRevisionOf(id)));
  const count = await db.$count(pictures, and(picturesOf('article', [id]), counts));
  if (count > ARTICLE_PICTURE_LIMIT) {
    throw conflict(
      'too_many_pictures',
      `An article holds at most ${ARTICLE_PICTURE_LIMIT} pictures.`,
    );
  }
}

export async function addArticlePicture(
  asked: MemberContext,
  id: string,
  upload: PictureUpload,
): Promise<AfterCommit<StoredPicture>> {
  await lockAsEditor(asked, id);
  return withPicture(asked.caller, upload, async (context, store) => {
    await lockAsEditor(context, id);
    const picture = await store({ kind: 'article', id });
    await assertWithinLimit(context, id);
    return picture;
  });
}

export async function getArticlePicture(
  context: MemberContext,
  id: string,
  pictureId: string,
): Promise<AfterCommit<Response>> {
  await getArticleState(context, id);
  if (await isOnlyInUnseenRevisions(context, id, pictureId)) throw notFound();
  return servePicture(context.db, { kind: 'article', id }, pictureId);
}
