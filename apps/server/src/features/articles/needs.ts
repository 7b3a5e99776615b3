import { SHORT_ANNOUNCEMENT } from '@office/core/inbox';
import { and, sql } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { NeedRows, ViewerToday } from '../subjects';
import { awaitsConfirmation, visibleArticle } from './policy';
import { articles, articleTexts as texts } from './tables';

export function articleNeeds(member: Bound<ViewerToday>): NeedRows[] {
  return [
    {
      need: 'confirmation',
      at: articles.publishedAt,
      body: sql`(select ${texts.body} from ${texts}
        where ${texts.articleId} = ${articles.id} and length(${texts.body}) <= ${SHORT_ANNOUNCEMENT})`,
      revision: articles.revision,
      where: and(visibleArticle(member), awaitsConfirmation(member)),
    },
  ];
}
