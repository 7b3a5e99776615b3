import type { ArticleOverview } from '@office/core/articles';
import { and, count, desc, eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { onlyRow } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { awaitsConfirmation, draftOf } from './policy';
import { articles } from './tables';

const selectAwaited = prepared((db, viewer: Slots<Viewer>) =>
  db
    .select({
      next: { id: articles.id, title: articles.title },
      count: sql<number>`(count(*) over ())::int`,
    })
    .from(articles)
    .where(and(eq(articles.orgId, viewer.orgId), awaitsConfirmation(viewer)))
    .orderBy(desc(articles.pinRank), desc(articles.publishedAt), desc(articles.id))
    .limit(1),
);

const countDrafts = prepared((db, viewer: Slots<Viewer>) =>
  db.select({ count: count() }).from(articles).where(draftOf(viewer)),
);

export async function getOverview({ db, caller }: MemberContext): Promise<ArticleOverview> {
  const [[awaited], drafts] = await Promise.all([
    selectAwaited(db, caller),
    countDrafts(db, caller),
  ]);
  return {
    toConfirmCount: awaited?.count ?? 0,
    nextToConfirm: awaited?.next ?? null,
    draftCount: onlyRow(drafts).count,
  };
}
