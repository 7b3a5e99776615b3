import './zoneRules';

export {
  activityTasksDoneBy,
  activityTasksOf,
  reconcileActivityItems,
  takeRoomFromActivityItems,
  type PlannedItem,
} from './activityItems';
export { clearCancelledMeetings } from './deleteItem';
export { scheduleOffboarding } from './offboarding';
export { scheduleRebuilds } from './rebuilds';
export { itemBooker } from './rooms';
export { scheduleRoutes } from './routes';
export { scheduleItemSubject } from './subject';
