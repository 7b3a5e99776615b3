import { and, eq, isNull, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { NeedRows, ViewerToday } from '../subjects';
import { workedOnBy } from './policy';
import { boards, tasks } from './tables';

function ofItsBoard(value: SQLWrapper | undefined): SQL {
  return sql`(select ${value} from ${boards} where ${boards.id} = ${tasks.boardId})`;
}

export function taskNeeds(member: Bound<ViewerToday>): NeedRows[] {
  const isOpen = and(isNull(tasks.archivedAt), isNull(tasks.doneAt));
  const isWorkedOn = ofItsBoard(and(workedOnBy(member), isNull(boards.archivedAt)));
  return [
    {
      need: 'task',
      dueDate: tasks.dueDate,
      parentId: tasks.boardId,
      parentTitle: ofItsBoard(boards.name),
      where: and(
        eq(tasks.assigneeId, member.memberId),
        lte(tasks.dueDate, member.today),
        isOpen,
        isWorkedOn,
      ),
    },
  ];
}
