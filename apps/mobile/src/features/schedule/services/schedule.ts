import { activitiesApi } from '@office/core/activities';
import { batchApi, tasksApi } from '@office/core/boards';
import { roomsApi } from '@office/core/rooms';
import { availabilityApi, scheduleApi } from '@office/core/schedule';

import { serviceFor } from '@/api/service';

export const scheduleService = serviceFor(scheduleApi);
export const availabilityService = serviceFor(availabilityApi);
export const roomsService = serviceFor(roomsApi);

/** What the calendar gathers from boards and activities. */
export const sourcesService = serviceFor({
  dueTasks: tasksApi.mine,
  editTasks: batchApi.edit,
  undoTasks: batchApi.undo,
  activities: activitiesApi.list,
  activity: activitiesApi.get,
  cancelSignup: activitiesApi.cancelSignup,
});
