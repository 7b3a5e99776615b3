import type { Attention, PollSettings } from '@office/core/topics';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { audience, belongsTo, instant, primaryId, version } from '../../db/columns';
import { searchIndex } from '../../db/searchIndex';
import { members, organizations } from '../organization/tables';
import { entriesTable } from '../threads/tables';

/** The counts are kept with each vote, so that reading a poll reads no votes. */
export interface StoredPoll extends PollSettings {
  counts: number[];
  voterCount: number;
}

export const topics = pgTable(
  'topics',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    authorId: belongsTo(members),
    /** Who sees it, besides its author. */
    audience: audience(),
    /** A private exchange: its audience names all of its people, and never changes. */
    conversation: boolean().notNull().default(false),
    title: text().notNull(),
    /** The folded title. */
    searchText: text().notNull(),
    /** The posts that are not removed. */
    postCount: integer().notNull().default(0),
    /** The number of the latest post, removed or not. */
    lastNumber: integer().notNull().default(0),
    /** Of the latest post that is not removed; with none, when the topic was started. */
    lastPostAt: instant().notNull(),
    poll: jsonb().$type<StoredPoll>(),
    /** One of its posts. */
    outcomeId: uuid(),
    pinned: boolean().notNull().default(false),
    locked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    version: version(),
  },
  (table) => [
    index('topics_in_order').on(table.orgId, table.pinned, table.lastPostAt, table.id),
    index('topics_by_date').on(table.orgId, table.lastPostAt, table.id),
    searchIndex('topics_title_keys', table.searchText),
    index('topics_author').on(table.authorId),
    index('topics_conversations')
      .using('gin', table.audience)
      .with({ fastupdate: false })
      .where(sql`conversation`),
    uniqueIndex('topics_one_conversation')
      .on(table.audience)
      .where(sql`conversation`),
  ],
);

export const topicPosts = entriesTable('topic_posts', topics, (table) => [
  index('topic_posts_removed')
    .on(table.subjectId, table.number)
    .where(sql`deleted`),
]);

/** A member who has neither opened a topic nor chosen how to follow it has no row. */
export const topicReaders = pgTable(
  'topic_readers',
  {
    topicId: belongsTo(topics),
    memberId: belongsTo(members),
    readNumber: integer().notNull().default(0),
    attention: text().$type<Attention>().notNull().default('normal'),
    /** Whether they followed it when they muted it. */
    followedBefore: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.topicId] }),
    index('topic_readers_attention').on(table.topicId, table.attention),
  ],
);

/** A vote that is taken back keeps its row, with no choices. */
export const topicVotes = pgTable(
  'topic_votes',
  {
    topicId: belongsTo(topics),
    memberId: belongsTo(members),
    choices: integer().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.topicId, table.memberId] }),
    index('topic_votes_member').on(table.memberId),
  ],
);
