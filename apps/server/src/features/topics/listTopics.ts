import { Id, Instant, searchWords, type Page } from '@office/core/common';
import type { Quote } from '@office/core/threads';
import type { ListedTopic, TopicQuery, TopicView } from '@office/core/topics';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type PreparedList, type Slots } from '../../db/prepared';
import { patternOf } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { firstHolding, matching } from '../matching';
import { audienceFilter } from '../organization';
import { quoteOf, searchedEntries } from '../threads';
import { attention, hasUnread, ofLastPost, readBy, summaryFields } from './getTopic';
import { visibleTopic } from './policy';
import { hasBegun, topicSearch } from './search';
import { topicPosts as posts, topicReaders as readers, topics } from './tables';
import { otherPeople, shownTitle } from './titles';

const VIEWS: Record<TopicView, SQL | undefined> = {
  all: undefined,
  unread: sql`${attention} <> 'muted' and ${hasUnread}`,
  following: eq(readers.attention, 'following'),
  messages: sql`${topics.conversation}`,
};

const byLatestPost = keyset(
  'desc',
  [topics.pinned, topics.lastPostAt, topics.id],
  z.tuple([z.boolean(), Instant, Id]),
);

const searchedPosts = { ...searchedEntries(posts), value: sql`${posts.id}` };
const matchingTopics = matching(topicSearch, [searchedPosts]);

function bestMatch(words: string[]): SQL<Quote | null> {
  if (words.length === 0) return sql`null`;
  return quoteOf(posts, firstHolding(topics, searchedPosts, sql.param(words.map(patternOf))));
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
  context: MemberContext,
  { q = '', view, cursor, limit, ...filter }: TopicQuery,
): Promise<Page<ListedTopic>> {
  const { db, caller } = context;
  const words = searchWords(q);
  const select = words.length > 0 ? topicList(words) : selectTopics;
  const narrowing = and(
    VIEWS[view],
    audienceFilter(topics.audience, filter, caller),
    ...(await matchingTopics(context, q)),
    byLatestPost.after(cursor),
  );
  const rows = await select(db, caller, limit + 1, narrowing);
  return toPage(rows, limit, ({ pinned, lastPostAt, id }) => [pinned, lastPostAt, id]);
}
