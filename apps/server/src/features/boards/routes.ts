import {
  archiveApi,
  batchApi,
  boardsApi,
  checklistApi,
  columnsApi,
  labelsApi,
  tasksApi,
} from '@office/core/boards';

import { route, type Route } from '../../http/route';
import type { Subject } from '../subjects';
import { archiveDone, archiveTask, restoreTask } from './archive';
import { editBatch } from './batch';
import { createBoard, editBoard } from './boards';
import { addStep, editStep, makeTaskOfStep, removeStep } from './checklist';
import { createColumn, deleteColumn, editColumn } from './columns';
import { copyBoard } from './copyBoard';
import { deleteBoard } from './deleteBoards';
import { editTask } from './editTask';
import { getBoard } from './getBoard';
import { getTask } from './getTask';
import { listHistory } from './history';
import { createLabel, deleteLabel, editLabel } from './labels';
import { listBoards } from './listBoards';
import { listArchive, listMyTasks } from './listTasks';
import { listBoardMembers } from './members';
import { countDoneByWeek } from './report';
import { shareBoard } from './shares';
import { createTaskFrom, deleteTask } from './tasks';
import { previewTransfer } from './transferTask';
import { undoBatch } from './undo';
import { setWatching } from './watching';

export const boardRoutes = (subjects: Subject[]): Route[] => [
  route(boardsApi.list, (context, { query }) => listBoards(context, query)),
  route(boardsApi.create, (context, { body }) => createBoard(context, body)),
  route(boardsApi.copy, (context, { params, body }) => copyBoard(context, params.id, body)),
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

  route(labelsApi.create, (context, { params, body }) => createLabel(context, params.id, body)),
  route(labelsApi.edit, (context, { params, body }) => editLabel(context, params, body)),
  route(labelsApi.remove, (context, { params }) => deleteLabel(context, params)),

  route(tasksApi.mine, (context, { query }) => listMyTasks(context, query)),
  route(tasksApi.create, (context, { params, body }) =>
    createTaskFrom(context, subjects, params.id, body),
  ),
  route(tasksApi.get, (context, { params }) => getTask(context, params.id)),
  route(tasksApi.edit, (context, { params, body }) => editTask(context, params.id, body)),
  route(tasksApi.remove, (context, { params }) => deleteTask(context, params.id)),
  route(tasksApi.history, (context, { params, query }) => listHistory(context, params.id, query)),
  route(tasksApi.previewTransfer, (context, { params, query }) =>
    previewTransfer(context, params.id, query.boardId),
  ),
  route(tasksApi.watch, (context, { params, body }) =>
    setWatching(context, params.id, body.watching),
  ),

  route(batchApi.edit, (context, { params, body }) => editBatch(context, params.id, body)),
  route(batchApi.undo, (context, { params, body }) => undoBatch(context, params.id, body.changeId)),

  route(archiveApi.list, (context, { params, query }) => listArchive(context, params.id, query)),
  route(archiveApi.archiveDone, (context, { params }) => archiveDone(context, params)),
  route(archiveApi.archive, (context, { params }) => archiveTask(context, params.id)),
  route(archiveApi.restore, (context, { params }) => restoreTask(context, params.id)),

  route(checklistApi.add, (context, { params, body }) => addStep(context, params.id, body)),
  route(checklistApi.edit, (context, { params, body }) => editStep(context, params, body)),
  route(checklistApi.remove, (context, { params }) => removeStep(context, params)),
  route(checklistApi.makeTask, (context, { params }) => makeTaskOfStep(context, params)),
];
