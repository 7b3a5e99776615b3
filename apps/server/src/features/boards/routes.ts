import { archiveApi, boardsApi, checklistApi, columnsApi, tasksApi } from '@office/core/boards';

import { route, type Route } from '../../http/route';
import { archiveDone, archiveTask, restoreTask } from './archive';
import { createBoard, deleteBoard, editBoard } from './boards';
import { addStep, editStep, removeStep } from './checklist';
import { createColumn, deleteColumn, editColumn } from './columns';
import { getBoard } from './getBoard';
import { getTask } from './getTask';
import { listHistory } from './history';
import { listBoards } from './listBoards';
import { listArchive, listMyTasks } from './listTasks';
import { listBoardMembers } from './members';
import { countDoneByWeek } from './report';
import { shareBoard } from './shares';
import { createTask, deleteTask, editTask } from './tasks';

export const boardRoutes: Route[] = [
  route(boardsApi.list, (context, { query }) => listBoards(context, query)),
  route(boardsApi.create, (context, { body }) => createBoard(context, body)),
  route(boardsApi.get, (context, { params }) => getBoard(context, params.id)),
  route(boardsApi.edit, (context, { params, body }) => editBoard(context, params.id, body)),
  route(boardsApi.remove, (context, { params }) => deleteBoard(context, params.id)),
  route(boardsApi.share, (context, { params, body }) => shareBoard(context, params.id, body)),
  route(boardsApi.members, (context, { params, query }) =>
    listBoardMembers(context, params.id, query),
  ),
  route(boardsApi.doneByWeek, (context, { params, query }) =>
    countDoneByWeek(context, params.id, query),
  ),

  route(columnsApi.create, (context, { params, body }) => createColumn(context, params.id, body)),
  route(columnsApi.edit, (context, { params, body }) => editColumn(context, params, body)),
  route(columnsApi.remove, (context, { params, query }) =>
    deleteColumn(context, params, query.replacementId),
  ),

  route(tasksApi.mine, (context, { query }) => listMyTasks(context, query)),
  route(tasksApi.create, (context, { params, body }) => createTask(context, params.id, body)),
  route(tasksApi.get, (context, { params }) => getTask(context, params.id)),
  route(tasksApi.edit, (context, { params, body }) => editTask(context, params.id, body)),
  route(tasksApi.remove, (context, { params }) => deleteTask(context, params.id)),
  route(tasksApi.history, (context, { params, query }) => listHistory(context, params.id, query)),

  route(archiveApi.list, (context, { params, query }) => listArchive(context, params.id, query)),
  route(archiveApi.archiveDone, (context, { params }) => archiveDone(context, params)),
  route(archiveApi.archive, (context, { params }) => archiveTask(context, params.id)),
  route(archiveApi.restore, (context, { params }) => restoreTask(context, params.id)),

  route(checklistApi.add, (context, { params, body }) => addStep(context, params.id, body)),
  route(checklistApi.edit, (context, { params, body }) => editStep(context, params, body)),
  route(checklistApi.remove, (context, { params }) => removeStep(context, params)),
];
