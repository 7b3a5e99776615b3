import { peopleImportApi } from '@office/core/imports';

import type { Route } from '../../http/route';
import { requirePermission } from '../organization';
import { boardImportRoutes } from './board/routes';
import { calendarImportRoutes } from './calendar/routes';
import { importRoute } from './importRoute';
import { planPeople } from './people/plan';

export const importRoutes: Route[] = [
  importRoute(peopleImportApi.run, {
    format: 'people',
    lock: 'exclusive',
    authorize: ({ caller }) => requirePermission(caller, 'manage_org'),
    plan: planPeople,
  }),
  ...calendarImportRoutes,
  ...boardImportRoutes,
];
