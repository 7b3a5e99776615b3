import type { Route } from '../../http/route';
import { boardImportRoutes } from './board/routes';
import { calendarImportRoutes } from './calendar/routes';
import { peopleImportRoutes } from './people/routes';

export const importRoutes: Route[] = [
  ...peopleImportRoutes,
  ...calendarImportRoutes,
  ...boardImportRoutes,
];
