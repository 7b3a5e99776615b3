import '../../zoneRules';

export {
  activityTasksDoneBy,
  activityTasksOf,
  applyPendingActivityItems,
  reconcileActivityItems,
  takeRoomFromActivityItems,
} from './activityItems';
export type { PlannedItem } from './allotments';
export { clearCancelledMeetings } from './deleteItem';
export { erasePendingItems } from './eraseItems';
export { itemsIn } from './listItems';
export {
  clearDeletedImports,
  finishedImportIds,
  listImports,
  newEventsAmong,
  stageEvents,
  takeBackImport,
  type ImportedEvent,
} from './importedItems';
export { scheduleOffboarding } from './offboarding';
export { scheduleRebuilds } from './rebuilds';
export { itemBooker } from './rooms';
export { scheduleRoutes } from './routes';
export { scheduleItemSubject } from './subject';
