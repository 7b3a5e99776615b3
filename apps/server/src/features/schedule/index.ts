export {
  activityTasksDoneBy,
  activityTasksOf,
  reconcileActivityItems,
  type PlannedItem,
} from './activityItems';
export { scheduleItemTitle } from './policy';
export { scheduleRoutes } from './routes';
