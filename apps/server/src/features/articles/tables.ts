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

import { audience, belongsTo, instant, primaryId, sortableText, version } from '../../db/columns';
import { searchIndex } from '../../db/searchIndex';
import { members, organizations } from '../organization/tables';
import { entriesTable } from '../threads/tables';

/** What lists and searches run over. The long texts stand apart, so that these rows stay small. */
export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    authorId: belongsTo(members),
    /** Who has a former member's article among their drafts. */
    holderId: uuid(),
    /** Who took it back to being a draft. */
    unpublishedById: uuid(),
    title: text().notNull(),
    type: text().$type<ArticleType>().notNull(),
    status: text().$type<ArticleStatus>().notNull(),
    pinned: boolean().notNull().default(false),
    /** Who sees it once it is published, besides its author. */
    audience: audience(),
    /** Its audience when it was last published. Only a draft's can differ from `audience`. */
    publishedTo: audience(),
    /** Who is told of an announcement. A deleted department's id stays. */
    announcedTo: audience(),
    mustRead: boolean().notNull().default(false),
    /** The number of its latest revision, or 0 if it was never published. */
    revision: integer().notNull().default(0),
    /** A confirmation counts if it is of this revision or a later one. */
    askedRevision: integer().notNull().default(0),
    publishedAt: instant(),
    /** A draft's last save, or the last change to the title or the body since publishing. */
    updatedAt: instant(),
    remindedAt: instant(),
    /** 2 for a pinned announcement, 1 for anything else pinned, and 0 for the rest and for drafts. */
    pinRank: integer().notNull(),
    excerpt: text().notNull(),
    /** The folded title. */
    searchTitle: text().notNull(),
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
    index('articles_by_date').on(table.orgId, sql`coalesce(published_at, updated_at)`, table.id),
    searchIndex('articles_title_keys', table.searchTitle),
    index('articles_author').on(table.authorId, table.status),
    index('articles_holder')
      .on(table.holderId)
      .where(sql`holder_id is not null`),
    index('articles_must_read')
      .on(table.orgId)
      .where(sql`must_read`),
  ],
);

export const articleTexts = pgTable(
  'article_texts',
  {
    articleId: uuid()
      .primaryKey()
      .references(() => articles.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    /** The body without its Markdown, a line for each block. */
    plainText: text().notNull(),
    /** The folded title and plain text. */
    searchText: text().notNull(),
  },
  (table) => [searchIndex('article_texts_keys', table.searchText)],
);

/** Each title and text that an article has been published with. */
export const articleRevisions = pgTable(
  'article_revisions',
  {
    id: primaryId(),
    articleId: belongsTo(articles),
    /** From 1 in each article. */
    number: integer().notNull(),
    editorId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The pictures that the body shows. */
    pictureIds: uuid().array().notNull(),
    /** All the audiences that the article had while this was its text. */
    audience: audience(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('article_revisions_in_order').on(table.articleId, table.number)],
);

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

/** How many published articles have a tag and an audience, so that counting them reads no article. */
export const tagTallies = pgTable(
  'tag_tallies',
  {
    id: primaryId(),
    tagId: belongsTo(tags),
    audience: audience(),
    articleCount: integer().notNull(),
  },
  (table) => [index('tag_tallies_tag').on(table.tagId)],
);

/** A row says that the member has opened the article. */
export const articleReads = pgTable(
  'article_reads',
  {
    articleId: belongsTo(articles),
    memberId: belongsTo(members),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.memberId] }),
    index('article_reads_member').on(table.memberId, table.articleId),
  ],
);

/** A row says that the member has confirmed reading one revision. */
export const articleConfirmations = pgTable(
  'article_confirmations',
  {
    articleId: belongsTo(articles),
    memberId: belongsTo(members),
    revision: integer().notNull(),
    confirmedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.memberId, table.revision] }),
    index('article_confirmations_member').on(table.memberId),
  ],
);

/** Who was asked to confirm as part of a department, and has moved out of it since. */
export const movedReaders = pgTable(
  'article_moved_readers',
  {
    articleId: belongsTo(articles),
    memberId: belongsTo(members),
    /** It may have been deleted. */
    departmentId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.memberId, table.departmentId] }),
    index('article_moved_readers_member').on(table.memberId),
  ],
);

export const articleComments = entriesTable('article_comments', articles);
