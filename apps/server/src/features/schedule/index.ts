export {
  activityTasksDoneBy,
  activityTasksOf,
  reconcileActivityItems,
  type PlannedItem,
} from './activityItems';
export { clearCancelledMeetings } from './deleteItem';
export { scheduleOffboarding } from './offboarding';
export { scheduleItemTitle } from './policy';
export { scheduleRoutes } from './routes';
