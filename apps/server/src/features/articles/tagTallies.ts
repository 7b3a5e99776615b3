import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf, subquery } from '../../db/sql';
import type { Viewer } from '../../http/context';
import { inAudience } from '../organization';
import { draftOf, isPublished } from './policy';
import { articles, articleTags, tags, tagTallies as tallies } from './tables';

const tagged = sql`${articleTags} join ${articles} on ${articles.id} = ${articleTags.articleId}`;

/** Selects each tag of some published articles, with the article's audience and a number to add. */
function usesBy(which: SQL, by: 1 | -1): SQL {
  return sql`select ${articleTags.tagId}, ${articles.audience}, ${by}::int
    from ${tagged} where ${and(isPublished, which)}`;
}

async function addToTallies(db: Db, uses: SQL): Promise<void> {
  await db.execute(sql`
    with change (tag_id, audience, article_count) as (
      select tag_id, audience, sum(added) from (${uses}) as use (tag_id, audience, added)
      group by 1, 2 having sum(added) <> 0),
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
  await addToTallies(db, usesBy(isAnyOf(articles.id, articleIds), -1));
  const result = await change();
  await addToTallies(db, usesBy(isAnyOf(articles.id, articleIds), 1));
  return result;
}

/** Counts all of an organization's tags again, and corrects the tallies that differ. */
export async function tallyTags(db: Db, orgId: string): Promise<void> {
  const ours = db.select({ id: tags.id }).from(tags).where(eq(tags.orgId, orgId));
  const tallied = sql`select tag_id, audience, -article_count from ${tallies}
    where ${inArray(tallies.tagId, ours)}`;
  await addToTallies(db, sql`${usesBy(eq(articles.orgId, orgId), 1)} union all ${tallied}`);
}

/** The tags of the articles that a member sees only because they are their own, with repeats. */
function ownTagIds(viewer: Viewer): SQL {
  const isOwnAlone = and(
    isPublished,
    eq(articles.authorId, viewer.memberId),
    not(inAudience(articles.audience, viewer)),
  );
  return sql`array(select ${articleTags.tagId} from ${tagged} where ${isOwnAlone} or ${draftOf(viewer)})`;
}

function fromTalliesFor(viewer: Viewer): SQL {
  return sql`from ${tallies}
    where ${tallies.tagId} = ${tags.id} and ${inAudience(tallies.audience, viewer)}`;
}

/** How many of the articles that a member sees have the outer query's tag. */
export function articleCountFor(viewer: Viewer): SQL<number> {
  return subquery(sql`
    select coalesce(sum(${tallies.articleCount}), 0)::int
      + cardinality(array_positions(${ownTagIds(viewer)}, ${tags.id}))
    ${fromTalliesFor(viewer)}`);
}

/** Whether a member sees any article that has the outer query's tag. */
export function visibleTag(viewer: Viewer): SQL {
  return sql`(exists (select ${fromTalliesFor(viewer)}) or ${tags.id} = any(${ownTagIds(viewer)}))`;
}
