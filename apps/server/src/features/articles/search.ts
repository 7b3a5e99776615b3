import { sql } from 'drizzle-orm';

import { instantText, subquery } from '../../db/sql';
import type { Search } from '../subjects';
import { visibleArticle } from './policy';
import { articles, articleTexts as texts } from './tables';

export const plainText = subquery<string>(
  sql`select ${texts.plainText} from ${texts} where ${texts.articleId} = ${articles.id}`,
);

const writtenAt = sql`coalesce(${articles.publishedAt}, ${articles.updatedAt})`;

export const articleSearch: Search = (searcher) => ({
  table: articles,
  visible: sql`(${articles.orgId} = ${searcher.orgId} and ${visibleArticle(searcher)})`,
  titles: [{ subjectId: articles.id, folded: articles.searchTitle }],
  texts: [{ subjectId: texts.articleId, folded: texts.searchText }],
  recency: writtenAt,
  body: plainText,
  date: instantText(writtenAt),
});
