import { topicThread } from '@office/core/topics';
import { eq, sql } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { conflict } from '../../http/refusal';
import type { ThreadHost } from '../threads';
import { getTopic, ofLastPost } from './getTopic';
import { joinIn, readersWith } from './readers';
import { topicPosts, topics } from './tables';

const recount = prepared(
  (db, { id, by, postNumber }: Slots<{ id: string; by: number; postNumber: number }>) =>
    db
      .update(topics)
      .set({
        postCount: sql`${topics.postCount} + ${by}`,
        lastNumber: sql`greatest(${topics.lastNumber}, ${postNumber})`,
        lastPostAt: sql`coalesce(${ofLastPost(topicPosts.createdAt)}, ${topics.createdAt})`,
      })
      .where(eq(topics.id, id)),
);

export const topicHost: ThreadHost = {
  kind: topicThread,
  subjects: topics,
  entries: topicPosts,
  async open(context, id) {
    const { db } = context;
    const topic = await getTopic(context, id);
    return {
      audience: { orgId: topic.orgId },
      followers: readersWith('following', id),
      muted: readersWith('muted', id),
      closed: topic.locked
        ? conflict('locked', 'This topic is locked, and takes no new posts or edits.')
        : undefined,
      async onCountChange(by, postNumber) {
        db.enqueue(recount(db, { id, by, postNumber }));
        if (by > 0) await joinIn(context, topic, postNumber);
      },
    };
  },
};
