import { availabilityApi, scheduleApi } from '@office/core/schedule';

import { route, type Route } from '../../http/route';
import { listAbsences } from './absences';
import { declineMeetings, participate } from './answers';
import { checkTime, listAvailability, listTeam } from './availability';
import { createItem } from './createItem';
import { deleteItem, revertOccurrence } from './deleteItem';
import { editItem } from './editItem';
import { getItem } from './getItem';
import { listItems, listOccurrences } from './listItems';
import { listLocations, searchItems } from './searchItems';

export const scheduleRoutes: Route[] = [
  route(scheduleApi.list, (context, { query }) => listItems(context, query)),
  route(scheduleApi.occurrences, (context, { query }) => listOccurrences(context, query)),
  route(scheduleApi.search, (context, { query }) => searchItems(context, query)),
  route(scheduleApi.locations, listLocations),
  route(scheduleApi.create, (context, { body }) => createItem(context, body)),
  route(scheduleApi.get, (context, { params }) => getItem(context, params.id)),
  route(scheduleApi.edit, (context, { params, body, query }) =>
    editItem(context, params.id, body, query),
  ),
  route(scheduleApi.remove, (context, { params, query }) => deleteItem(context, params.id, query)),
  route(scheduleApi.revert, (context, { params }) => revertOccurrence(context, params.id)),
  route(scheduleApi.participate, (context, { params, body }) =>
    participate(context, params.id, body),
  ),
  route(scheduleApi.decline, (context, { body }) => declineMeetings(context, body)),
  route(availabilityApi.list, (context, { query }) => listAvailability(context, query)),
  route(availabilityApi.team, (context, { query }) => listTeam(context, query)),
  route(availabilityApi.absences, (context, { query }) => listAbsences(context, query)),
  route(availabilityApi.check, (context, { body }) => checkTime(context, body)),
];
