import type { Article } from '@office/core/articles';
import { excerptOf, searchForm, type Instant } from '@office/core/common';
import { plainTextOf } from '@office/core/markdown';

import type { articles, articleTexts } from './tables';

interface TextColumns {
  article: Pick<typeof articles.$inferInsert, 'excerpt' | 'searchTitle'>;
  texts: Omit<typeof articleTexts.$inferInsert, 'articleId'>;
}

/** The columns, of both tables, that follow from the title and the body. */
export function articleTextColumns({ title, body }: Pick<Article, 'title' | 'body'>): TextColumns {
  const plainText = plainTextOf(body);
  const searched = `${title}\n${plainText}`;
  return {
    article: { excerpt: excerptOf(plainText), searchTitle: searchForm(title) },
    texts: { body, plainText, searchText: searchForm(searched) },
  };
}

export function pinRankOf({
  status,
  pinned,
  type,
}: Pick<Article, 'status' | 'pinned' | 'type'>): number {
  if (status === 'draft' || !pinned) return 0;
  return type === 'announcement' ? 2 : 1;
}

/** The dates of a draft that is being saved, or of an article that is being published. */
export function freshDates(
  { status }: Pick<Article, 'status'>,
  now: Instant,
): Pick<Article, 'publishedAt' | 'updatedAt'> {
  return status === 'draft'
    ? { publishedAt: null, updatedAt: now }
    : { publishedAt: now, updatedAt: null };
}
