import { articlesApi, tagsApi } from '@office/core/articles';

import { route, type Route } from '../../http/route';
import { lockThread, react } from '../threads';
import { getConfirmations, listReaders, remind } from './confirmationReport';
import { confirm, markRead } from './confirmations';
import { createArticle } from './createArticle';
import { deleteArticle } from './deleteArticle';
import { editArticle } from './editArticle';
import { getArticle } from './getArticle';
import { listArticles } from './listArticles';
import { getOverview } from './overview';
import { addArticlePicture, getArticlePicture } from './pictures';
import { getConfirmedRevision, listRevisions } from './revisions';
import { articleSubject } from './subject';
import { deleteTag, listTags, mergeTag, renameTag } from './tags';
import { withdrawConfirmation } from './withdrawConfirmation';

export const articleRoutes: Route[] = [
  route(articlesApi.list, (context, { query }) => listArticles(context, query)),
  route(articlesApi.overview, getOverview),
  route(articlesApi.create, (context, { body }) => createArticle(context, body)),
  route(articlesApi.get, (context, { params }) => getArticle(context, params.id)),
  route(articlesApi.edit, (context, { params, body }) => editArticle(context, params.id, body)),
  route(articlesApi.remove, (context, { params }) => deleteArticle(context, params.id)),
  route(articlesApi.revisions, (context, { params, query }) =>
    listRevisions(context, params.id, query),
  ),
  route(articlesApi.addPicture, (context, { params, body }) =>
    addArticlePicture(context, params.id, body),
  ),
  route(articlesApi.picture, (context, { params }) =>
    getArticlePicture(context, params.id, params.pictureId),
  ),
  route(articlesApi.react, async (context, { params, body }) =>
    react(context, await lockThread(context, articleSubject, params.id), body),
  ),
  route(articlesApi.markRead, (context, { params }) => markRead(context, params.id)),
  route(articlesApi.confirm, (context, { params, body }) => confirm(context, params.id, body)),
  route(articlesApi.withdrawConfirmation, (context, { params }) =>
    withdrawConfirmation(context, params.id),
  ),
  route(articlesApi.confirmedRevision, (context, { params }) =>
    getConfirmedRevision(context, params.id),
  ),
  route(articlesApi.confirmations, (context, { params }) => getConfirmations(context, params.id)),
  route(articlesApi.readers, (context, { params, query }) =>
    listReaders(context, params.id, query),
  ),
  route(articlesApi.remind, (context, { params }) => remind(context, params.id)),
  route(tagsApi.list, (context, { query }) => listTags(context, query)),
  route(tagsApi.rename, (context, { params, body }) => renameTag(context, params.id, body)),
  route(tagsApi.merge, (context, { params, body }) => mergeTag(context, params.id, body.intoId)),
  route(tagsApi.remove, (context, { params }) => deleteTag(context, params.id)),
];
