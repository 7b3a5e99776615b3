import { tagKey } from '@office/core/articles';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, jsonList, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { articles, articleTags, tags } from './tables';

/** The names of the tags of the article in the outer query. */
export const tagNames = subquery<string[]>(sql`
  select ${jsonList(sql`${tags.name}`, tags.key)}
  from ${articleTags} join ${tags} on ${tags.id} = ${articleTags.tagId}
  where ${articleTags.articleId} = ${articles.id}`);

export function tagsNamed({ orgId }: Viewer, names: string[]): SQL | undefined {
  return and(eq(tags.orgId, orgId), inArray(tags.key, names.map(tagKey)));
}

function linksToAny(viewer: Viewer, names: string[]): SQL {
  return sql`${articleTags.tagId} in (select ${tags.id} from ${tags} where ${tagsNamed(viewer, names)})`;
}

export function hasAnyTag(viewer: Viewer, names: string[]): SQL {
  return sql`exists (select from ${articleTags}
    where ${articleTags.articleId} = ${articles.id} and ${linksToAny(viewer, names)})`;
}

/** Without it, one write could drop a tag as unused while another puts it on an article. */
export async function lockTags({ db, caller }: MemberContext): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('tags'), hashtext(${caller.orgId}))`);
}

/** Takes all but the `kept` tags off articles, and drops those that no article has then. */
export async function untag(
  context: MemberContext,
  articleIds: string[],
  kept: string[] = [],
): Promise<void> {
  const { db, caller } = context;
  await lockTags(context);
  const links = await db
    .delete(articleTags)
    .where(and(isAnyOf(articleTags.articleId, articleIds), not(linksToAny(caller, kept))))
    .returning({ tagId: articleTags.tagId });
  const takenOff = links.map(({ tagId }) => tagId);
  const isUnused = sql`not exists (select from ${articleTags} where ${articleTags.tagId} = ${tags.id})`;
  await db.delete(tags).where(and(isAnyOf(tags.id, takenOff), isUnused));
}

/** A tag that exists keeps its spelling. */
export async function replaceTags(
  context: MemberContext,
  articleId: string,
  names: string[],
): Promise<void> {
  const { db, caller } = context;
  await untag(context, [articleId], names);
  if (names.length === 0) return;
  await db
    .insert(tags)
    .values(names.map((name) => ({ orgId: caller.orgId, name, key: tagKey(name) })))
    .onConflictDoNothing();
  await db
    .insert(articleTags)
    .select(sql`select ${articleId}, ${tags.id} from ${tags} where ${tagsNamed(caller, names)}`)
    .onConflictDoNothing();
}
