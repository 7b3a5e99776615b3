import { roomsApi } from '@office/core/rooms';

import { exclusively, route, type Route } from '../../http/route';
import { checkRooms } from './clashes';
import { listBookings, releaseBooking, type Booker } from './listBookings';
import { createRoom, editRoom, listRooms } from './rooms';

export const roomRoutes = (bookers: Booker[]): Route[] => [
  route(roomsApi.list, listRooms),
  route(roomsApi.check, (context, { body }) => checkRooms(context, body)),
  route(roomsApi.bookings, (context, { query }) => listBookings(context, bookers, query)),
  route(roomsApi.release, (context, { params, query }) =>
    releaseBooking(context, bookers, params.id, query.occurrence),
  ),
  ...exclusively([
    route(roomsApi.create, (context, { body }) => createRoom(context, body)),
    route(roomsApi.edit, (context, { params, body }) => editRoom(context, params.id, body)),
  ]),
];
