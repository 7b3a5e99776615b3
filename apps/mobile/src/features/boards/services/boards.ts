import {
  archiveApi,
  batchApi,
  boardsApi,
  checklistApi,
  columnsApi,
  labelsApi,
  tasksApi,
} from '@office/core/boards';

import { serviceFor } from '@/api/service';

export const boardsService = serviceFor(boardsApi);
export const columnsService = serviceFor(columnsApi);
export const labelsService = serviceFor(labelsApi);
export const tasksService = serviceFor(tasksApi);
export const batchService = serviceFor(batchApi);
export const archiveService = serviceFor(archiveApi);
export const checklistService = serviceFor(checklistApi);
