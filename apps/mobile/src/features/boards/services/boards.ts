import { archiveApi, boardsApi, checklistApi, columnsApi, tasksApi } from '@office/core/boards';

import { serviceFor } from '@/api/service';

export const boardsService = serviceFor(boardsApi);
export const columnsService = serviceFor(columnsApi);
export const tasksService = serviceFor(tasksApi);
export const archiveService = serviceFor(archiveApi);
export const checklistService = serviceFor(checklistApi);
