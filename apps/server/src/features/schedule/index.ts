export {
  activityTasksDoneBy,
  activityTasksOf,
  reconcileActivityItems,
  type PlannedItem,
} from './activityItems';
export { clearCancelledMeetings } from './deleting';
export { scheduleLeaving } from './leaving';
export { scheduleItemTitle } from './policy';
export { scheduleRoutes } from './routes';
