import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf, subquery } from '../../db/sql';
import type { Viewer } from '../../http/context';
import { inAudience } from '../organization';
import { draftOf, isPublished } from './policy';
import { articles, articleTags, tags, tagTallies as tallies } from './tables';

const tagged = sql`${articleTags} join ${articles} on ${articles.id} = ${articleTags.articleId}`;

async function addToTallies(db: Db, which: SQL | undefined, by: 1 | -1): Promise<void> {
  await db.execute(sql`
    with change (tag_id, audience, article_count) as (
      select ${articleTags.tagId}, ${articles.audience}, count(*) * ${by}
      from ${tagged} where ${and(isPublished, which)} group by 1, 2),
    former as (
      delete from ${tallies} using change
      where ${tallies.tagId} = change.tag_id and ${tallies.audience} is not distinct from change.audience
      returning ${tallies.tagId}, ${tallies.audience}, ${tallies.articleCount})
    insert into ${tallies} (tag_id, audience, article_count)
    select tag_id, audience, sum(article_count) from (table change union all table former) as both_parts
    group by 1, 2 having sum(article_count) <> 0`);
}

/** Goes around a change to articles' tags, status or audience. Call it under `lockTags`. */
export async function keepingTallies<Result>(
  db: Db,
  articleIds: string[],
  change: () => Promise<Result>,
): Promise<Result> {
  await addToTallies(db, isAnyOf(articles.id, articleIds), -1);
  const result = await change();
  await addToTallies(db, isAnyOf(articles.id, articleIds), 1);
  return result;
}

/** Counts all of an organization's tags again. */
export async function tallyTags(db: Db, orgId: string): Promise<void> {
  const ours = db.select({ id: tags.id }).from(tags).where(eq(tags.orgId, orgId));
  await db.delete(tallies).where(inArray(tallies.tagId, ours));
  await addToTallies(db, eq(articles.orgId, orgId), 1);
}

/** How many of the articles that a member sees have the outer query's tag. */
export function articleCountFor(viewer: Viewer): SQL<number> {
  const isOwnAlone = and(
    isPublished,
    eq(articles.authorId, viewer.memberId),
    not(inAudience(articles.audience, viewer)),
  );
  const ownTagIds = sql`array(
    select ${articleTags.tagId} from ${tagged} where ${isOwnAlone} or ${draftOf(viewer)})`;
  return subquery(sql`
    select coalesce(sum(${tallies.articleCount}), 0)::int
      + cardinality(array_positions(${ownTagIds}, ${tags.id}))
    from ${tallies} where ${tallies.tagId} = ${tags.id} and ${inAudience(tallies.audience, viewer)}`);
}
