import type { z } from 'zod';

import { AudienceFilter } from '../audiences';
import { pageOf, PageQuery, QueryFlag, repeatable, SearchText, type Endpoint } from '../common';
import { Member } from '../organization';
import { pictureReply, PictureUpload, StoredPicture } from '../pictures';
import { ReactionChange, Reactions, type ThreadKind } from '../threads';
import {
  Article,
  ArticleEdit,
  ArticleOverview,
  ArticleStatus,
  ArticleSummary,
  ArticleType,
  NewArticle,
} from './article';
import { Confirmations, NewConfirmation, ReaderQuery } from './confirmations';
import { CountedRevision, Revision } from './revisions';
import { TagName } from './tags';

const FILTER_TAG_LIMIT = 100;

const ArticleFilter = AudienceFilter.extend({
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
  overview: {
    method: 'get',
    path: '/articles/overview',
    summary: 'Count the announcements that I have yet to confirm, and my drafts',
    reply: ArticleOverview,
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
  revisions: {
    method: 'get',
    path: '/articles/:id/revisions',
    summary: 'List what an article has said, newest first. A page of long texts holds fewer',
    query: PageQuery,
    reply: pageOf(CountedRevision),
  },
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
  react: {
    method: 'put',
    path: '/articles/:id/reactions',
    summary: 'Give an article a reaction, or take mine back',
    body: ReactionChange,
    reply: Reactions,
  },
  markRead: {
    method: 'put',
    path: '/articles/:id/read',
    summary: 'Mark an article as read',
    reply: Article,
  },
  confirm: {
    method: 'put',
    path: '/articles/:id/confirmation',
    summary: 'Confirm that I have read an announcement',
    body: NewConfirmation,
    reply: Article,
  },
  withdrawConfirmation: {
    method: 'delete',
    path: '/articles/:id/confirmation',
    summary: 'Take back a confirmation that I gave in the last minute',
  },
  confirmedRevision: {
    method: 'get',
    path: '/articles/:id/confirmation/revision',
    summary: 'Get an announcement as it was when I last confirmed it',
    reply: Revision,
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
