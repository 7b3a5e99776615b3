export { deleteBookings, storeBookings, type RoomUse } from './bookings';
export { findClashes, roomTaken } from './clashes';
export { takenTimesOf, type Booker } from './listBookings';
export { roomRebuilds } from './rebuilds';
export { roomNameOf } from './rooms';
export { roomRoutes } from './routes';
