import type { ArticleStatus, ArticleType } from '@office/core/articles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  audience,
  belongsTo,
  bytes,
  instant,
  primaryId,
  sortableText,
  version,
} from '../../db/columns';
import { members, organizations } from '../organization/tables';
import { entriesTable } from '../threads/tables';

/** What lists and searches run over. The long texts stand apart, so that these rows stay small. */
export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    authorId: belongsTo(members),
    title: text().notNull(),
    type: text().$type<ArticleType>().notNull(),
    status: text().$type<ArticleStatus>().notNull(),
    pinned: boolean().notNull().default(false),
    /** Who sees it once it is published, besides its author. */
    audience: audience(),
    /** Who is told of an announcement. A deleted department's id stays. */
    announcedTo: audience(),
    mustRead: boolean().notNull().default(false),
    publishedAt: instant(),
    /** A draft's last save, or the last change to the title or the body since publishing. */
    updatedAt: instant(),
    remindedAt: instant(),
    /** 2 for a pinned announcement, 1 for anything else pinned, and 0 for the rest and for drafts. */
    pinRank: integer().notNull(),
    excerpt: text().notNull(),
    /** The folded title. */
    searchTitle: text().notNull(),
    /** Sums up the search text, so that a search can pass over most texts unread. */
    signature: bytes().notNull(),
    version: version(),
  },
  (table) => [
    index('articles_feed').on(
      table.orgId,
      table.status,
      table.pinRank,
      table.publishedAt,
      table.id,
    ),
    index('articles_author').on(table.authorId, table.status),
    index('articles_must_read')
      .on(table.orgId)
      .where(sql`must_read`),
  ],
);

export const articleTexts = pgTable('article_texts', {
  articleId: uuid()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  body: text().notNull(),
  /** The body without its Markdown, a line for each block. */
  plainText: text().notNull(),
  /** The folded title and plain text. */
  searchText: text().notNull(),
});

/** A tag lasts as long as some article has it. */
export const tags = pgTable(
  'tags',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    name: text().notNull(),
    /** The name's `tagKey`. */
    key: sortableText().notNull(),
    version: version(),
  },
  (table) => [uniqueIndex('tags_by_key').on(table.orgId, table.key)],
);

export const articleTags = pgTable(
  'article_tags',
  {
    articleId: belongsTo(articles),
    tagId: belongsTo(tags),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.tagId] }),
    index('article_tags_tag').on(table.tagId, table.articleId),
  ],
);

/** A row says that the member has opened the article. */
export const articleReads = pgTable(
  'article_reads',
  {
    articleId: belongsTo(articles),
    memberId: belongsTo(members),
    confirmedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.memberId] }),
    index('article_reads_member').on(table.memberId, table.articleId),
  ],
);

export const articleComments = entriesTable('article_comments', articles);
