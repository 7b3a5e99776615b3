import { activitiesApi } from '@office/core/activities';

import { route, type Route } from '../../http/route';
import { countAnswers, giveAnswers } from './answers';
import { createActivity } from './createActivity';
import { editActivity } from './editActivity';
import { enrol } from './enrol';
import { giveFeedback, readFeedback, withdrawFeedback } from './feedback';
import { getActivity } from './getActivity';
import { listActivities } from './listActivities';
import { checkIn, listParticipants, removeParticipant } from './participants';
import { cancelSignup, signUp } from './signups';
import { postUpdate } from './updates';

export const activityRoutes: Route[] = [
  route(activitiesApi.list, (context, { query }) => listActivities(context, query)),
  route(activitiesApi.create, (context, { body }) => createActivity(context, body)),
  route(activitiesApi.get, (context, { params }) => getActivity(context, params.id)),
  route(activitiesApi.edit, (context, { params, body }) => editActivity(context, params.id, body)),
  route(activitiesApi.signUp, (context, { params, body }) =>
    signUp(context, params.id, body.answers, 'refuse'),
  ),
  route(activitiesApi.joinWaitingList, (context, { params, body }) =>
    signUp(context, params.id, body.answers, 'wait'),
  ),
  route(activitiesApi.cancelSignup, (context, { params }) => cancelSignup(context, params.id)),
  route(activitiesApi.participants, (context, { params, query }) =>
    listParticipants(context, params.id, query),
  ),
  route(activitiesApi.answer, (context, { params, body }) =>
    giveAnswers(context, params.id, body.answers),
  ),
  route(activitiesApi.answerTotals, (context, { params }) => countAnswers(context, params.id)),
  route(activitiesApi.enrol, (context, { params, body }) => enrol(context, params.id, body)),
  route(activitiesApi.checkIn, (context, { params, body }) =>
    checkIn(context, params.id, params.memberId, body.checkedIn),
  ),
  route(activitiesApi.postUpdate, (context, { params, body }) =>
    postUpdate(context, params.id, body),
  ),
  route(activitiesApi.removeParticipant, (context, { params }) =>
    removeParticipant(context, params.id, params.memberId),
  ),
  route(activitiesApi.giveFeedback, (context, { params, body }) =>
    giveFeedback(context, params.id, body),
  ),
  route(activitiesApi.withdrawFeedback, (context, { params }) =>
    withdrawFeedback(context, params.id),
  ),
  route(activitiesApi.feedback, (context, { params }) => readFeedback(context, params.id)),
];
