import { z } from 'zod';

import { Audience, ChosenAudience } from '../audiences';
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
  /** Who sees it once it is published, besides its author. */
  audience: Audience,
  publishedAt: Instant.nullable(),
  /** A draft's last save, or the last change to the title or the body since publishing. */
  updatedAt: Instant.nullable(),
  tags: z.array(z.string()),
  /** Plain text: the start of the body or, in a search, the passage that matches. */
  excerpt: z.string(),
  commentCount: z.int(),
  fileCount: z.int(),
  /** Whether the caller has opened it, or wrote it. */
  read: z.boolean(),
  /** Whether the caller is asked to confirm it, and has not yet. */
  awaitsConfirmation: z.boolean(),
});
export type ArticleSummary = z.infer<typeof ArticleSummary>;

export const Article = ArticleSummary.extend({
  orgId: Id,
  /** Who has it among their drafts, since its author has left. */
  holderId: Id.nullable(),
  body: z.string(),
  /** The number of its latest revision, or 0 if it was never published. */
  revision: z.int(),
  departmentIds: z.array(Id),
  mustRead: z.boolean(),
  /** When the caller confirmed it, unless they have been asked again since. */
  confirmedAt: Instant.nullable(),
  /** The latest revision that the caller has confirmed. */
  confirmedRevision: z.int().nullable(),
  version: Version,
  can: z.object({
    edit: z.boolean(),
    unpublish: z.boolean(),
    delete: z.boolean(),
    seeConfirmations: z.boolean(),
  }),
});
export type Article = z.infer<typeof Article>;

export const ArticleFields = z.object({
  title: text(1, TITLE_LIMIT),
  type: ArticleType,
  body: text(0, BODY_LIMIT),
  status: ArticleStatus,
  tags: TagNames.optional(),
  pinned: z.boolean().optional(),
  audience: ChosenAudience.optional(),
  /** The departments that are told of an announcement; none means its whole audience. */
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

export const ArticleEdit = ArticleFields.extend({
  /** Asks those who confirmed an earlier revision to confirm again. */
  askAgain: z.boolean(),
  version: Version,
}).partial();
export type ArticleEdit = z.infer<typeof ArticleEdit>;

/** What waits for one member among the articles. */
export const ArticleOverview = z.object({
  toConfirmCount: z.int(),
  /** The first of those in the list. */
  nextToConfirm: ArticleSummary.pick({ id: true, title: true }).nullable(),
  draftCount: z.int(),
});
export type ArticleOverview = z.infer<typeof ArticleOverview>;
