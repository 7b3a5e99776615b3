import type { Article } from '@office/core/articles';
import { and, eq } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import { instantText } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { idsIn, requirePermission } from '../organization';
import { personalFields, summaryFields } from './cardFields';
import {
  abilitiesOn,
  asksForConfirmation,
  confirmedAt,
  confirmedRevision,
  visibleArticle,
} from './policy';
import { isLastResortOf } from './readers';
import { articles, articleTexts } from './tables';

type OneArticle = Slots<Viewer & { id: string }>;

const selectArticle = prepared((db, slots: OneArticle) =>
  db
    .select({
      ...summaryFields,
      ...personalFields(slots),
      orgId: articles.orgId,
      holderId: articles.holderId,
      body: articleTexts.body,
      revision: articles.revision,
      departmentIds: idsIn(articles.announcedTo, 'departmentIds'),
      mustRead: articles.mustRead,
      confirmedAt: instantText(confirmedAt(slots)),
      confirmedRevision: confirmedRevision(slots),
      version: articles.version,
      asksForConfirmation,
    })
    .from(articles)
    .innerJoin(articleTexts, eq(articleTexts.articleId, articles.id))
    .where(and(eq(articles.id, slots.id), visibleArticle(slots))),
);

const selectState = prepared((db, slots: OneArticle) =>
  db
    .select({
      id: articles.id,
      authorId: articles.authorId,
      holderId: articles.holderId,
      status: articles.status,
      audience: articles.audience,
      publishedTo: articles.publishedTo,
      announcedTo: articles.announcedTo,
      remindedAt: articles.remindedAt,
    })
    .from(articles)
    .where(and(eq(articles.id, slots.id), visibleArticle(slots))),
);
export type ArticleState = Awaited<ReturnType<typeof selectState>>[number];

export async function getArticle(context: MemberContext, id: string): Promise<Article> {
  const { db, caller } = context;
  const { asksForConfirmation, ...article } = found(await selectArticle(db, { ...caller, id }));
  const isLastResort = await isLastResortOf(context, article);
  const can = abilitiesOn({ ...article, asksForConfirmation, isLastResort }, caller);
  return { ...article, can };
}

/** 404 unless the caller sees the article. It leaves the text unread. */
export function getArticleState({ db, caller }: MemberContext, id: string): Promise<ArticleState> {
  return selectState(db, { ...caller, id }).then(found);
}

/** Read after the lock is held, so that its text and tags are as current as its row. */
export function lockArticle(context: MemberContext, id: string): Promise<Article> {
  lockRow(context.db, articles, id);
  return getArticle(context, id);
}

export async function lockAsEditor(context: MemberContext, id: string): Promise<Article> {
  const article = await lockArticle(context, id);
  requirePermission(context.caller, 'publish_article');
  return article;
}
