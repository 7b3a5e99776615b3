import { z } from 'zod';

import { PageQuery, pageOf, QueryFlag, repeatable, SearchText, type Endpoint } from '../common';
import { Member } from '../organization';
import { pictureReply, PictureUpload, StoredPicture } from '../pictures';
import type { ThreadKind } from '../threads';
import {
  Article,
  ArticleEdit,
  ArticleStatus,
  ArticleSummary,
  ArticleType,
  NewArticle,
} from './article';
import { Confirmations, ReaderQuery } from './confirmations';
import { TagName } from './tags';

const FILTER_TAG_LIMIT = 100;

const ArticleFilter = z.object({
  /** Published ones when left out. */
  status: ArticleStatus.optional(),
  type: ArticleType.optional(),
  /** Any one of these. */
  tag: repeatable(TagName, FILTER_TAG_LIMIT).optional(),
  q: SearchText.optional(),
  /** Only those that the caller has yet to confirm. */
  toConfirm: QueryFlag.optional(),
});
export type ArticleFilter = z.infer<typeof ArticleFilter>;

export const ArticleQuery = PageQuery.extend(ArticleFilter.shape);
export type ArticleQuery = z.infer<typeof ArticleQuery>;

export const articleThread: ThreadKind = {
  subjectKind: 'article',
  entryKind: 'comment',
  listPath: '/articles/:id/comments',
  entryPath: '/comments/:id',
  limit: 1000,
};

export const articlesApi = {
  list: {
    method: 'get',
    path: '/articles',
    summary: 'List or search the published articles, or my drafts',
    query: ArticleQuery,
    reply: pageOf(ArticleSummary),
  },
  create: {
    method: 'post',
    path: '/articles',
    summary: 'Create an article',
    body: NewArticle,
    reply: Article,
  },
  get: { method: 'get', path: '/articles/:id', summary: 'Get an article', reply: Article },
  edit: {
    method: 'patch',
    path: '/articles/:id',
    summary: 'Edit, publish, pin or unpublish an article',
    body: ArticleEdit,
    reply: Article,
  },
  remove: { method: 'delete', path: '/articles/:id', summary: 'Delete an article' },
  addPicture: {
    method: 'post',
    path: '/articles/:id/pictures',
    summary: 'Store a picture, which the body shows with `![label](picture:<id>)`',
    body: PictureUpload,
    reply: StoredPicture,
  },
  picture: {
    method: 'get',
    path: '/articles/:id/pictures/:pictureId',
    summary: 'Get a picture of an article',
    ...pictureReply,
  },
  markRead: { method: 'put', path: '/articles/:id/read', summary: 'Mark an article as read' },
  confirm: {
    method: 'put',
    path: '/articles/:id/confirmation',
    summary: 'Confirm that I have read an announcement',
    reply: Article,
  },
  confirmations: {
    method: 'get',
    path: '/articles/:id/confirmations',
    summary: 'Count an announcement’s confirmations by department',
    reply: Confirmations,
  },
  readers: {
    method: 'get',
    path: '/articles/:id/confirmations/members',
    summary: 'List who has, or has not, confirmed an announcement',
    query: ReaderQuery,
    reply: pageOf(Member),
  },
  remind: {
    method: 'post',
    path: '/articles/:id/reminder',
    summary: 'Remind those who have not confirmed an announcement',
    reply: Confirmations,
  },
} as const satisfies Record<string, Endpoint>;
