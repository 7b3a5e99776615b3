import { tagKey } from '@office/core/articles';
import { searchWords } from '@office/core/common';
import { and, eq, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { lockByName } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import { idArray, isAnyOf, jsonList, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { visibleArticle } from './policy';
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

export function hasTagAmong(articleId: SQLWrapper, tagIds: string[]): SQL {
  return sql`exists (select from ${articleTags}
    where ${articleTags.articleId} = ${articleId} and ${isAnyOf(articleTags.tagId, tagIds)})`;
}

/** Shown the tags' ids, the planner can tell a rare tag from a common one. */
export async function hasAnyTag({ db, caller }: MemberContext, names: string[]): Promise<SQL> {
  const named = await db.select({ id: tags.id }).from(tags).where(tagsNamed(caller, names));
  const tagIds = named.map(({ id }) => id);
  return hasTagAmong(articles.id, tagIds);
}

/** From `from` on, a query for the articles that have the outer query's tag and that a member sees. */
function usesSeenBy(viewer: Viewer): SQL {
  return sql`from ${articleTags} join ${articles} on ${articles.id} = ${articleTags.articleId}
    where ${articleTags.tagId} = ${tags.id} and ${visibleArticle(viewer)}`;
}

const selectTagsHolding = prepared((db, slots: Slots<{ orgId: string; parts: string[] }>) =>
  db
    .select({ id: tags.id, key: tags.key })
    .from(tags)
    .where(
      sql`${tags.orgId} = ${slots.orgId} and exists (
        select from unnest(${slots.parts}::text[]) as part where strpos(${tags.key}, part) > 0)`,
    ),
);

/** For each word of a search that some tag's name holds: whether an article has such a tag. */
export async function inTagNames(
  { db, caller: { orgId } }: MemberContext,
  q: string,
): Promise<(word: string) => SQL | undefined> {
  const matches = await selectTagsHolding(db, { orgId, parts: searchWords(q).map(tagKey) });
  return (word) => {
    const tagIds = matches.filter(({ key }) => key.includes(tagKey(word))).map(({ id }) => id);
    return tagIds.length > 0 ? hasTagAmong(articles.id, tagIds) : undefined;
  };
}

/**
 * Without it, one write could drop a tag as unused while another puts it on an article. Take it
 * before an article's own lock, since a change to a tag goes on to lock the articles that have it.
 */
export function lockTags({ db, caller }: MemberContext): Promise<void> {
  return lockByName(db, `tags ${caller.orgId}`);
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

function newTags({ orgId }: Viewer, names: string[]): (typeof tags.$inferInsert)[] {
  return names.map((name) => ({ orgId, name, key: tagKey(name) }));
}

/** Puts tags on articles, and makes those that are new. One that exists keeps its spelling. */
export async function addTags(
  { db, caller }: MemberContext,
  articleIds: string[],
  names: string[],
): Promise<void> {
  if (articleIds.length === 0 || names.length === 0) return;
  await db.insert(tags).values(newTags(caller, names)).onConflictDoNothing();
  await db
    .insert(articleTags)
    .select(
      sql`select unnest(${idArray(articleIds)}), ${tags.id} from ${tags} where ${tagsNamed(caller, names)}`,
    )
    .onConflictDoNothing();
}

export async function replaceTags(
  context: MemberContext,
  articleId: string,
  names: string[],
): Promise<void> {
  const { db, caller } = context;
  await untag(context, [articleId], names);
  if (names.length === 0) return;
  // A tag that the caller does not see takes their spelling, since its own would give it away.
  await db
    .insert(tags)
    .values(newTags(caller, names))
    .onConflictDoUpdate({
      target: [tags.orgId, tags.key],
      set: { name: sql`excluded.name` },
      setWhere: sql`${tags.name} <> excluded.name and not exists (select ${usesSeenBy(caller)})`,
    });
  await addTags(context, [articleId], names);
}
