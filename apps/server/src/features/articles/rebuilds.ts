import { tagKey, tagSpelling } from '@office/core/articles';
import { desc, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { countOf, onlyRow } from '../../db/sql';
import { entriesRebuild } from '../threads';
import { articleTextColumns } from './computedColumns';
import { articleComments, articles, articleTags, articleTexts, tags } from './tables';
import { absorb } from './tags';
import { tallyTags } from './tagTallies';

/** Tags that now have the same key become one, spelled like the most used of them. */
async function rekeyTags(db: Db, orgId: string): Promise<void> {
  const stored = await db
    .select()
    .from(tags)
    .where(eq(tags.orgId, orgId))
    .orderBy(desc(countOf(articleTags, eq(articleTags.tagId, tags.id))), tags.key);
  const kept = new Map<string, typeof tags.$inferSelect>();
  for (const tag of stored) {
    const namesake = kept.get(tagKey(tag.name));
    if (namesake) await absorb({ db }, namesake.id, eq(tags.id, tag.id));
    else kept.set(tagKey(tag.name), tag);
  }

  const outdated = [...kept].filter(
    ([key, tag]) => key !== tag.key || tagSpelling(tag.name) !== tag.name,
  );
  // One tag's new key may be another's old one, so all first move to keys that no name can have.
  for (const prefix of ['\n', '']) {
    for (const [key, { id, name }] of outdated) {
      await db
        .update(tags)
        .set({ key: prefix + key, name: tagSpelling(name) })
        .where(eq(tags.id, id));
    }
  }
}

export const articleRebuilds: Rebuild[] = [
  rebuildOf(articles, 3, async ({ id, title }, db) => {
    const own = eq(articleTexts.articleId, id);
    const { body } = onlyRow(await db.select().from(articleTexts).where(own));
    const { article, texts } = articleTextColumns({ title, body });
    await db.update(articleTexts).set(texts).where(own);
    return article;
  }),
  entriesRebuild(articleComments),
  {
    name: 'tags',
    version: 3,
    async run(db) {
      const owners = await db.selectDistinct({ orgId: tags.orgId }).from(tags);
      for (const { orgId } of owners) {
        await rekeyTags(db, orgId);
        await tallyTags(db, orgId);
      }
    },
  },
];
