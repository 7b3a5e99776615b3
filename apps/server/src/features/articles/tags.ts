import { tagKey, type Tag, type TagQuery } from '@office/core/articles';
import { EVERYONE } from '@office/core/audiences';
import { text, type Page } from '@office/core/common';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord, subquery } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { conflict, found, invalid } from '../../http/refusal';
import { publish } from '../live';
import { requirePermission } from '../organization';
import { lockTags, tagsNamed } from './articleTags';
import { visibleArticle } from './policy';
import { articles, articleTags, tags } from './tables';

const byKey = keyset('asc', [tags.key], z.tuple([text(0, 1000)]));

/** A tag is seen by whoever sees an article that has it, so a draft gives none away. */
function selectTags(
  { db, caller }: MemberContext,
  which: SQL | undefined,
  { rows = 1, counted = false } = {},
): Promise<Tag[]> {
  const uses = sql`from ${articleTags} join ${articles} on ${articles.id} = ${articleTags.articleId}
    where ${articleTags.tagId} = ${tags.id} and ${visibleArticle(caller)}`;
  const articleCount = subquery<number>(sql`select count(*)::int ${uses}`);
  return db
    .select({ id: tags.id, name: tags.name, ...(counted && { articleCount }) })
    .from(tags)
    .where(and(eq(tags.orgId, caller.orgId), which, sql`(select true ${uses} limit 1)`))
    .orderBy(...byKey.order)
    .limit(rows);
}

async function lockTag(context: MemberContext, id: string): Promise<void> {
  await lockTags(context);
  found(await selectTags(context, eq(tags.id, id)));
  requirePermission(context.caller, 'publish_article');
}

function publishTag(context: MemberContext, id: string): void {
  publish(context, EVERYONE, { kind: 'tag', id });
}

/** Gives a tag the articles of others, and drops those others. */
export async function absorb(
  { db }: Pick<MemberContext, 'db'>,
  id: string,
  others: SQL | undefined,
): Promise<void> {
  await db
    .insert(articleTags)
    .select(
      sql`select ${articleTags.articleId}, ${id}
        from ${articleTags} join ${tags} on ${tags.id} = ${articleTags.tagId} where ${others}`,
    )
    .onConflictDoNothing();
  await db.delete(tags).where(others);
}

export async function listTags(
  context: MemberContext,
  { q, counted, cursor, limit }: TagQuery,
): Promise<Page<Tag>> {
  const which = and(holdsEveryWord(tags.key, q), byKey.after(cursor));
  const rows = await selectTags(context, which, { rows: limit + 1, counted });
  return toPage(rows, limit, ({ name }) => [tagKey(name)]);
}

export async function renameTag(context: MemberContext, id: string, name: string): Promise<Tag> {
  await lockTag(context, id);
  const namesake = and(tagsNamed(context.caller, [name]), ne(tags.id, id));
  if ((await selectTags(context, namesake)).length > 0) {
    const message = 'Another tag has this name. Merge the two instead.';
    throw conflict('name_taken', message, { name: message });
  }
  // One that only colleagues' drafts have is taken in, since a refusal would give it away.
  await absorb(context, id, namesake);
  await context.db
    .update(tags)
    .set({ name, key: tagKey(name) })
    .where(eq(tags.id, id));
  publishTag(context, id);
  return { id, name };
}

export async function mergeTag(context: MemberContext, id: string, intoId: string): Promise<Tag> {
  await lockTag(context, id);
  const [target] = await selectTags(context, and(eq(tags.id, intoId), ne(tags.id, id)));
  if (!target) throw invalid({ intoId: 'Choose another tag of your organization.' });
  await absorb(context, intoId, eq(tags.id, id));
  publishTag(context, id);
  return target;
}

export async function deleteTag(context: MemberContext, id: string): Promise<void> {
  await lockTag(context, id);
  await context.db.delete(tags).where(eq(tags.id, id));
  publishTag(context, id);
}
