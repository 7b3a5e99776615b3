import { tagKey, type Tag, type TagEdit, type TagQuery } from '@office/core/articles';
import { isEmpty, text, type Page } from '@office/core/common';
import { and, eq, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { conflictAt, found, invalid } from '../../http/refusal';
import { freshChanges, nextVersion } from '../../http/writes';
import { publishEach } from '../live';
import { inAudience, requirePermission } from '../organization';
import { addTags, hasTagAmong, lockTags, tagsNamed } from './articleTags';
import { audienceOf, visibleArticle } from './policy';
import { articles, articleTags, tags } from './tables';
import { articleCountFor, tallyTags, visibleTag } from './tagTallies';

const byKey = keyset('asc', [tags.key], z.tuple([text(0, 1000)]));

/** A tag is seen by whoever sees an article that has it, so a draft or a limited one gives none away. */
function selectTags(
  { db, caller }: MemberContext,
  which: SQL | undefined,
  { rows = 1, counted = false } = {},
): Promise<Tag[]> {
  return db
    .select({
      id: tags.id,
      name: tags.name,
      version: tags.version,
      ...(counted && { articleCount: articleCountFor(caller) }),
    })
    .from(tags)
    .where(and(eq(tags.orgId, caller.orgId), which, visibleTag(caller)))
    .orderBy(...byKey.order)
    .limit(rows);
}

async function lockTag(context: MemberContext, id: string): Promise<Tag> {
  await lockTags(context);
  const tag = found(await selectTags(context, eq(tags.id, id)));
  requirePermission(context.caller, 'publish_article');
  return tag;
}

/** Takes a tag off the limited articles that the caller does not see, and gives their ids. */
async function untagUnseen({ db, caller }: MemberContext, tagId: string): Promise<string[]> {
  const unseen = db
    .select({ id: articles.id })
    .from(articles)
    .where(
      and(not(inAudience(articles.audience, caller)), sql`${visibleArticle(caller)} is not true`),
    );
  const links = await db
    .delete(articleTags)
    .where(and(eq(articleTags.tagId, tagId), inArray(articleTags.articleId, unseen)))
    .returning();
  return links.map(({ articleId }) => articleId);
}

/**
 * A change to a tag is an edit of each article that has it, so an editor that was opened earlier
 * can't bring the old name back. Limited articles that the caller does not see keep the old name.
 */
async function changeTag(
  context: MemberContext,
  tag: Tag,
  change: () => Promise<unknown>,
): Promise<void> {
  const unseenIds = await untagUnseen(context, tag.id);
  const { id, status, audience, authorId, holderId } = articles;
  const edited = await context.db
    .update(articles)
    .set({ version: nextVersion(articles) })
    .where(hasTagAmong(articles.id, [tag.id]))
    .returning({ id, status, audience, authorId, holderId });
  await change();
  await addTags(context, unseenIds, [tag.name]);
  await tallyTags(context.db, context.caller.orgId);
  publishEach(
    context,
    edited.map((article) => ({
      audience: audienceOf(article),
      change: { kind: 'tag', id: tag.id },
    })),
  );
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

export async function renameTag(context: MemberContext, id: string, edit: TagEdit): Promise<Tag> {
  const { db, caller } = context;
  const stored = await lockTag(context, id);
  if (isEmpty(freshChanges(stored, edit))) return stored;

  const tag = { id, name: edit.name, version: stored.version + 1 };
  const namesake = and(tagsNamed(caller, [tag.name]), ne(tags.id, id));
  if ((await selectTags(context, namesake)).length > 0) {
    throw conflictAt('name', 'name_taken', 'Another tag has this name. Merge the two instead.');
  }
  await changeTag(context, stored, async () => {
    // A namesake that the caller does not see is taken in, since a refusal would give it away.
    await absorb(context, id, namesake);
    await db
      .update(tags)
      .set({ ...tag, key: tagKey(tag.name) })
      .where(eq(tags.id, id));
  });
  return tag;
}

export async function mergeTag(context: MemberContext, id: string, intoId: string): Promise<Tag> {
  const tag = await lockTag(context, id);
  const [target] = await selectTags(context, and(eq(tags.id, intoId), ne(tags.id, id)));
  if (!target) throw invalid({ intoId: 'Choose another tag of your organization.' });
  await changeTag(context, tag, () => absorb(context, intoId, eq(tags.id, id)));
  return target;
}

export async function deleteTag(context: MemberContext, id: string): Promise<void> {
  const tag = await lockTag(context, id);
  await changeTag(context, tag, () => context.db.delete(tags).where(eq(tags.id, id)));
}
