import { offboardingApi } from '@office/core/offboarding';

import { exclusively, route, type Route } from '../../http/route';
import { deleteAccount } from './deleteAccount';
import { leaveOrganization, previewDeparture } from './leave';
import { previewRemoval, removeMember } from './removeMember';

export const offboardingRoutes: Route[] = [
  route(offboardingApi.handover, (context, { params }) => previewRemoval(context, params.id)),
  route(offboardingApi.departure, previewDeparture),
  ...exclusively([
    route(offboardingApi.removeMember, (context, { params, query }) =>
      removeMember(context, params.id, query.successorId),
    ),
    route(offboardingApi.leave, leaveOrganization),
    route(offboardingApi.deleteAccount, deleteAccount),
  ]),
];
