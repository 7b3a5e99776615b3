import type { Faker } from '@faker-js/faker';
import { ArticleType } from '@office/core/articles';

import { articleTextColumns } from '../../features/articles/computedColumns';
import {
  articleRevisions,
  articles,
  articleTags,
  articleTexts,
  tags,
} from '../../features/articles/tables';
import { tallyTags } from '../../features/articles/tagTallies';
import { times, type Bulk } from './bulk';

const BODY_LENGTH = 3000;
const COMMON_WORDS = 'the of and to in for with our team project customer meeting plan week'.split(
  ' ',
);
const CHINESE_WORDS = '年会 安排 项目 客户 会议 计划 团队 预算 下周 通知 培训 报告'.split(' ');

/** About 3 KB. Half of its words are common ones, and one body in ten has a line of Chinese. */
function someBody(faker: Faker): string {
  const { helpers } = faker;
  const word = (): string =>
    faker.datatype.boolean() ? helpers.arrayElement(COMMON_WORDS) : faker.word.noun();
  let body =
    helpers.maybe(() => `${helpers.arrayElements(CHINESE_WORDS, 4).join('')}。\n\n`, {
      probability: 0.1,
    }) ?? '';
  while (body.length < BODY_LENGTH) body += `${times(40, word).join(' ')}.\n\n`;
  return body;
}

export async function addArticles(
  { db, orgId, faker, someone, someTime, insert }: Bulk,
  count: number,
): Promise<void> {
  const knownTags = await db.select().from(tags).orderBy(tags.key);
  const pieces = times(count, () => {
    const title = faker.company.catchPhrase();
    return {
      id: faker.string.uuid(),
      title,
      authorId: someone(),
      publishedAt: someTime(-7),
      ...articleTextColumns({ title, body: someBody(faker) }),
    };
  });
  await insert(
    articles,
    pieces.map(({ id, title, authorId, publishedAt, article }) => ({
      ...article,
      id,
      orgId,
      title,
      authorId,
      type: faker.helpers.arrayElement(ArticleType.options),
      status: 'published' as const,
      pinRank: 0,
      revision: 1,
      publishedAt,
    })),
  );
  await insert(
    articleTexts,
    pieces.map(({ id, texts }) => ({ ...texts, articleId: id })),
  );
  await insert(
    articleRevisions,
    pieces.map(({ id, title, authorId, publishedAt, texts }) => ({
      articleId: id,
      number: 1,
      editorId: authorId,
      title,
      body: texts.body,
      pictureIds: [],
      createdAt: publishedAt,
    })),
  );
  await insert(
    articleTags,
    pieces.map(({ id }) => ({ articleId: id, tagId: faker.helpers.arrayElement(knownTags).id })),
  );
  await tallyTags(db, orgId);
}
