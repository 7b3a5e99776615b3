import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import { notify } from '../notices';
import type { OffboardingStep } from '../organization';
import { articleTextColumns } from './computedColumns';
import { eraseArticles } from './deleteArticle';
import { draftOf } from './policy';
import { caretakerIn } from './readers';
import { articleRevisions as revisions, articles, articleTexts as texts } from './tables';

const isLatestRevision = and(
  eq(revisions.articleId, articles.id),
  eq(revisions.number, articles.revision),
);

/** The member's drafts, but for those that have already passed to someone else. */
function heldBy(memberId: string): SQL {
  return sql`${draftOf({ memberId })} and coalesce(${articles.holderId}, ${articles.authorId}) = ${memberId}`;
}

/**
 * An article that was once published is the company's, so it passes to one of its readers. One that
 * has been rewritten since is private like any draft, and waits in case the member is reinstated.
 */
async function passOnUnpublished(
  context: MemberContext,
  memberId: string,
  successorId?: string,
): Promise<void> {
  const { db } = context;
  const { id, publishedTo, unpublishedById } = articles;
  const drafts = await db
    .select({ id, publishedTo, unpublishedById })
    .from(articles)
    .innerJoin(texts, eq(texts.articleId, articles.id))
    .innerJoin(revisions, isLatestRevision)
    .where(
      and(heldBy(memberId), eq(revisions.title, articles.title), eq(revisions.body, texts.body)),
    );
  for (const draft of drafts) {
    const preferredIds = [draft.unpublishedById ?? [], successorId ?? []].flat();
    const holderId = await caretakerIn(context, draft.publishedTo, preferredIds);
    if (!holderId) continue;
    await db.update(articles).set({ holderId }).where(eq(articles.id, draft.id));
    await notify(context, [holderId], {
      kind: 'article_handed_over',
      subjectKind: 'article',
      subjectId: draft.id,
    });
    publishToMembers(db, [holderId], { kind: 'article', id: draft.id });
  }
}

/** Takes the member's unpublished articles back to what their readers last saw. */
async function eraseRewrites({ db }: MemberContext, memberId: string): Promise<void> {
  const published = await db
    .select({ id: articles.id, title: revisions.title, body: revisions.body })
    .from(articles)
    .innerJoin(revisions, isLatestRevision)
    .where(heldBy(memberId));
  for (const { id, title, body } of published) {
    const computed = articleTextColumns({ title, body });
    await db
      .update(articles)
      .set({ ...computed.article, title })
      .where(eq(articles.id, id));
    await db.update(texts).set(computed.texts).where(eq(texts.articleId, id));
  }
}

/** What they published stays as it is, for the editors who see it to change. */
export const articlesOffboarding: OffboardingStep = {
  handOver: passOnUnpublished,
  async erase(context, memberId) {
    await eraseArticles(context, and(heldBy(memberId), eq(articles.revision, 0)));
    await eraseRewrites(context, memberId);
    await passOnUnpublished(context, memberId);
  },
};
