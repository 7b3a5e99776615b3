import { activitiesApi } from '@office/core/activities';

import { route, type Route } from '../../http/route';
import { createActivity } from './createActivity';
import { editActivity } from './editActivity';
import { giveFeedback, readFeedback } from './feedback';
import { getActivity } from './getActivity';
import { listActivities } from './listActivities';
import { listParticipants, removeParticipant } from './participants';
import { cancelSignup, signUp } from './signups';

export const activityRoutes: Route[] = [
  route(activitiesApi.list, (context, { query }) => listActivities(context, query)),
  route(activitiesApi.create, (context, { body }) => createActivity(context, body)),
  route(activitiesApi.get, (context, { params }) => getActivity(context, params.id)),
  route(activitiesApi.edit, (context, { params, body }) => editActivity(context, params.id, body)),
  route(activitiesApi.signUp, (context, { params }) => signUp(context, params.id, 'refuse')),
  route(activitiesApi.joinWaitingList, (context, { params }) => signUp(context, params.id, 'wait')),
  route(activitiesApi.cancelSignup, (context, { params }) => cancelSignup(context, params.id)),
  route(activitiesApi.participants, (context, { params, query }) =>
    listParticipants(context, params.id, query),
  ),
  route(activitiesApi.removeParticipant, (context, { params }) =>
    removeParticipant(context, params.id, params.memberId),
  ),
  route(activitiesApi.giveFeedback, (context, { params, body }) =>
    giveFeedback(context, params.id, body),
  ),
  route(activitiesApi.feedback, (context, { params }) => readFeedback(context, params.id)),
];
