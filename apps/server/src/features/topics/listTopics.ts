import { Id, Instant, searchWords, type Page } from '@office/core/common';
import type { Quote } from '@office/core/threads';
import type { ListedTopic, TopicQuery, TopicView } from '@office/core/topics';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type PreparedList, type Slots } from '../../db/prepared';
import { holdsEveryWord, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { audienceFilter } from '../organization';
import { quoteOf } from '../threads';
import { attention, inThisTopic, ofLastPost, readBy, summaryFields, unreadCount } from './getTopic';
import { visibleTopic } from './policy';
import { topicPosts as posts, topicReaders as readers, topics } from './tables';
import { otherPeople, shownTitle, shownTitleHolds } from './titles';

const VIEWS: Record<TopicView, SQL | undefined> = {
  all: undefined,
  unread: sql`${attention} <> 'muted' and ${unreadCount} > 0`,
  following: eq(readers.attention, 'following'),
  messages: sql`${topics.conversation}`,
};

// A conversation that was opened but never written in concerns nobody yet.
const hasBegun = sql`${topics.lastNumber} > 0`;

const byLatestPost = keyset(
  'desc',
  [topics.pinned, topics.lastPostAt, topics.id],
  z.tuple([z.boolean(), Instant, Id]),
);

function inTitleOrAnyPost(viewer: Viewer, word: string): SQL | undefined {
  return or(
    shownTitleHolds(viewer, word),
    sql`exists (select from ${posts} where ${inThisTopic} and ${holdsEveryWord(posts.searchText, word)})`,
  );
}

/** The first post with every word, or else the first with any. */
function bestMatch(words: string[]): SQL<Quote | null> {
  if (words.length === 0) return sql`null`;
  const matches = words.map((word) => holdsEveryWord(posts.searchText, word));
  const first = (condition: SQL | undefined): SQL =>
    subquery(
      sql`select ${posts.id} from ${posts} where ${inThisTopic} and ${condition} order by ${posts.number} limit 1`,
    );
  return quoteOf(posts, sql`coalesce(${first(and(...matches))}, ${first(or(...matches))})`);
}

function topicList(words: string[]): PreparedList<Viewer, ListedTopic> {
  return preparedList((db, viewer: Slots<Viewer>, narrowing) =>
    db
      .select({
        ...summaryFields,
        title: shownTitle(viewer),
        people: otherPeople(viewer),
        lastPost: quoteOf(posts, ofLastPost(posts.id)),
        matchingPost: bestMatch(words),
        hasPoll: sql<boolean>`${topics.poll} is not null`,
      })
      .from(topics)
      .leftJoin(readers, readBy(viewer))
      .where(and(visibleTopic(viewer), hasBegun, narrowing))
      .orderBy(...byLatestPost.order),
  );
}

const selectTopics = topicList([]);

export async function listTopics(
  { db, caller }: MemberContext,
  { q = '', view, cursor, limit, ...filter }: TopicQuery,
): Promise<Page<ListedTopic>> {
  const words = searchWords(q);
  const select = words.length > 0 ? topicList(words) : selectTopics;
  const narrowing = and(
    VIEWS[view],
    audienceFilter(topics.audience, filter, caller),
    ...words.map((word) => inTitleOrAnyPost(caller, word)),
    byLatestPost.after(cursor),
  );
  const rows = await select(db, caller, limit + 1, narrowing);
  return toPage(rows, limit, ({ pinned, lastPostAt, id }) => [pinned, lastPostAt, id]);
}
