import { taskThread, type BoardOutline, type Task } from '@office/core/boards';
import type { SubjectStatus } from '@office/core/subjects';
import { sql } from 'drizzle-orm';

import { jsonObject } from '../../db/sql';
import { publishCount } from '../live';
import type { Subject } from '../subjects';
import type { ThreadedSubject } from '../threads';
import { recordFiles } from './files';
import { getTask, lockTask } from './getTask';
import { taskNeeds } from './needs';
import { getOutline } from './outline';
import { archiveRefusal, audienceOf, editRefusal, visibleBoard } from './policy';
import { boardSearch, taskSearch } from './search';
import { boardColumns, boards, taskComments, tasks } from './tables';
import { countComment, selectWatchers } from './watching';

type OnBoard = Pick<Task, 'id' | 'board'>;

export const taskSubject = {
  kind: 'task',
  table: tasks,
  title: () => tasks.title,
  status: jsonObject<SubjectStatus>({
    name: sql`(select ${boardColumns.name} from ${boardColumns} where ${boardColumns.id} = ${tasks.columnId})`,
    done: sql`${tasks.doneAt} is not null`,
    archived: sql`${tasks.archivedAt} is not null`,
  }),
  visibleTo: (viewer) =>
    sql`(select ${visibleBoard(viewer)} from ${boards} where ${boards.id} = ${tasks.boardId})`,
  search: taskSearch,
  get: getTask,
  peopleOf: ({ assigneeId, creatorId }) => [assigneeId ?? creatorId, creatorId],
  audienceOf: ({ board }: OnBoard) => audienceOf(board),
  refusalToAdd: (task) => archiveRefusal(task.board, task),
  parentOf: ({ board }: OnBoard) => board.id,
  parentId: tasks.boardId,
  needsOf: taskNeeds,
  files: {
    ownersOf: ({ assigneeId, board }) => [assigneeId, board.ownerId],
    refusalToAttach: (task, { caller }) => editRefusal(task, caller),
    lockParent: lockTask,
    onChange: recordFiles,
  },
  thread: {
    kind: taskThread,
    entries: taskComments,
    rulesFor: ({ id, board }, context) => ({
      followers: selectWatchers(context, id),
      async onCountChange(by) {
        await countComment(context, id, by);
        publishCount(context, audienceOf(board), { kind: 'task', id, parentId: board.id });
      },
    }),
  },
} satisfies ThreadedSubject<Task>;

export const boardSubject = {
  kind: 'board',
  table: boards,
  title: () => boards.name,
  visibleTo: visibleBoard,
  search: boardSearch,
  get: getOutline,
  audienceOf,
  audienceColumns: [boards.audience, boards.viewers],
  children: [{ subject: taskSubject, parentId: tasks.boardId }],
} satisfies Subject<BoardOutline>;
