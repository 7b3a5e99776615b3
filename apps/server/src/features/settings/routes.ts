import { settingsApi } from '@office/core/settings';

import { route, type Route } from '../../http/route';
import { editSettings, getSettings } from './switches';

export const settingsRoutes: Route[] = [
  route(settingsApi.get, getSettings),
  route(settingsApi.edit, (context, { body }) => editSettings(context, body)),
];
