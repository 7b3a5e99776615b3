import { z } from 'zod';

import {
  Id,
  idList,
  Instant,
  refineWith,
  text,
  TITLE_LIMIT,
  Version,
  type FieldErrors,
} from '../common';
import { Person } from '../organization';
import { TagNames } from './tags';

export const BODY_LIMIT = 100_000;
export const ARTICLE_PICTURE_LIMIT = 100;
const DEPARTMENT_LIMIT = 1000;

export const ArticleType = z.enum(
  ['article', 'announcement', 'news'],
  'Choose article, announcement or news.',
);
export type ArticleType = z.infer<typeof ArticleType>;

export const ArticleStatus = z.enum(['draft', 'published'], 'Choose draft or published.');
export type ArticleStatus = z.infer<typeof ArticleStatus>;

/** What a card shows. */
export const ArticleSummary = z.object({
  id: Id,
  authorId: Id,
  author: Person,
  title: z.string(),
  type: ArticleType,
  status: ArticleStatus,
  pinned: z.boolean(),
  publishedAt: Instant.nullable(),
  /** A draft's last save, or the last change to the title or the body since publishing. */
  updatedAt: Instant.nullable(),
  tags: z.array(z.string()),
  /** Plain text: the start of the body or, in a search, the passage that matches. */
  excerpt: z.string(),
  commentCount: z.int(),
  /** Whether the caller has opened it, or wrote it. */
  read: z.boolean(),
  /** Whether the caller is asked to confirm it, and has not yet. */
  awaitsConfirmation: z.boolean(),
});
export type ArticleSummary = z.infer<typeof ArticleSummary>;

export const Article = ArticleSummary.extend({
  orgId: Id,
  body: z.string(),
  departmentIds: z.array(Id),
  mustRead: z.boolean(),
  /** When the caller confirmed it. */
  confirmedAt: Instant.nullable(),
  version: Version,
  can: z.object({ edit: z.boolean(), delete: z.boolean(), seeConfirmations: z.boolean() }),
});
export type Article = z.infer<typeof Article>;

export const ArticleFields = z.object({
  title: text(1, TITLE_LIMIT),
  type: ArticleType,
  body: text(0, BODY_LIMIT),
  status: ArticleStatus,
  tags: TagNames.optional(),
  pinned: z.boolean().optional(),
  /** The departments that are told of an announcement; none means everyone. */
  departmentIds: idList(DEPARTMENT_LIMIT).optional(),
  /** Whether an announcement asks them to confirm that they have read it. */
  mustRead: z.boolean().optional(),
});
export type ArticleFields = z.infer<typeof ArticleFields>;

/** Only a draft may be without a text. */
export function publishingErrors({ status, body }: ArticleFields): FieldErrors {
  return status === 'published' && body === '' ? { body: 'Write something to publish.' } : {};
}

export const NewArticle = ArticleFields.extend({ id: Id.optional() }).superRefine(
  refineWith(publishingErrors),
);
export type NewArticle = z.infer<typeof NewArticle>;

export const ArticleEdit = ArticleFields.extend({ version: Version }).partial();
export type ArticleEdit = z.infer<typeof ArticleEdit>;
