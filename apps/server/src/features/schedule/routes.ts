import { scheduleApi } from '@office/core/schedule';

import { route, type Route } from '../../http/route';
import { getItem, listItems } from './reading';
import { createItem, deleteItem, editItem } from './writing';

export const scheduleRoutes: Route[] = [
  route(scheduleApi.list, (context, { query }) => listItems(context, query)),
  route(scheduleApi.create, (context, { body }) => createItem(context, body)),
  route(scheduleApi.get, (context, { params }) => getItem(context, params.id)),
  route(scheduleApi.edit, (context, { params, body }) => editItem(context, params.id, body)),
  route(scheduleApi.remove, (context, { params, query }) =>
    deleteItem(context, params.id, query.occurrence),
  ),
];
