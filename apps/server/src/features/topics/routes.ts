import { topicsApi } from '@office/core/topics';

import { route, type Route } from '../../http/route';
import { openConversation } from './conversations';
import { getTopic } from './getTopic';
import { listTopics } from './listTopics';
import { endPoll, listVoters, vote } from './polls';
import { attend, markRead, markUnread } from './readers';
import { deleteTopic, editTopic, markOutcome, startTopic } from './topics';

export const topicRoutes: Route[] = [
  route(topicsApi.list, (context, { query }) => listTopics(context, query)),
  route(topicsApi.create, (context, { body }) => startTopic(context, body)),
  route(topicsApi.openConversation, (context, { body }) => openConversation(context, body)),
  route(topicsApi.get, (context, { params }) => getTopic(context, params.id)),
  route(topicsApi.edit, (context, { params, body }) => editTopic(context, params.id, body)),
  route(topicsApi.remove, (context, { params }) => deleteTopic(context, params.id)),
  route(topicsApi.vote, (context, { params, body }) => vote(context, params.id, body)),
  route(topicsApi.voters, (context, { params, query }) => listVoters(context, params.id, query)),
  route(topicsApi.endPoll, (context, { params }) => endPoll(context, params.id)),
  route(topicsApi.markOutcome, (context, { params, body }) =>
    markOutcome(context, params.id, body.postId),
  ),
  route(topicsApi.attend, (context, { params, body }) =>
    attend(context, params.id, body.attention),
  ),
  route(topicsApi.markRead, (context, { params, body }) => markRead(context, params.id, body)),
  route(topicsApi.markUnread, (context, { params, body }) =>
    markUnread(context, params.id, body.number),
  ),
];
