import { offboardingApi } from '@office/core/offboarding';

import { exclusively, route, type Route } from '../../http/route';
import { deleteAccount, previewDeletion } from './deleteAccount';
import { previewRemoval, removeMember } from './removeMember';

export const offboardingRoutes: Route[] = [
  route(offboardingApi.handover, (context, { params }) => previewRemoval(context, params.id)),
  route(offboardingApi.departure, previewDeletion),
  ...exclusively([
    route(offboardingApi.removeMember, (context, { params, query }) =>
      removeMember(context, params.id, query.successorId),
    ),
    route(offboardingApi.deleteAccount, deleteAccount),
  ]),
];
