import type { Task, TaskEdit } from '@office/core/boards';
import { useState, type ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { useQuickEdit } from '@/components/form';
import { AbsenceWarning } from '@/features/organization';
import { describeRepeat } from '@/features/schedule';

import { useEditTask } from '../hooks/tasks';
import { DueDateEditor } from './DueDateEditor';
import { FieldEditor, type Editing } from './FieldEditor';
import { ColumnSheet, OwnerSheet } from './pickers';
import { TaskTiles, type TileName } from './TaskTiles';

const valuesOf = ({ assigneeId }: Task): TaskEdit => ({ assigneeId });

export function TaskFacts({ task, editing }: { task: Task; editing: Editing }): ReactElement {
  const [picking, setPicking] = useState<'column' | 'owner'>();
  const editTask = useEditTask(task.boardId);
  const owner = useQuickEdit({ stored: task, valuesOf, edit: editTask.mutateAsync });
  const isFree = useOnline() && editing.open && !editTask.isPending;
  const state = { ...task, done: task.doneAt !== null };
  const repeats = task.repeatRule !== 'none' && !task.successorId;
  const sheet = { board: task.board, onClose: () => setPicking(undefined) };

  function edit(tile: TileName): void {
    if (tile === 'column' || tile === 'owner') setPicking(tile);
    else editing.open?.(tile);
  }

  return (
    <>
      <TaskTiles
        card={state}
        columns={task.board.columns}
        repeat={repeats && task.dueDate ? describeRepeat(task, task.dueDate) : undefined}
        onEdit={isFree ? edit : undefined}
      />
      {task.assignee && !state.done && (
        <AbsenceWarning tasks={[{ owner: task.assignee.member, dueDate: task.dueDate }]} />
      )}
      {editing.field === 'dueDate' && <DueDateEditor task={task} onClose={editing.close} />}
      {editing.field === 'progress' && (
        <FieldEditor task={task} name="progress" onClose={editing.close} />
      )}
      {picking === 'column' && (
        <ColumnSheet
          {...sheet}
          chosenId={task.columnId}
          onChoose={(columnId) =>
            columnId !== task.columnId && editTask.mutate({ id: task.id, columnId })
          }
        />
      )}
      {picking === 'owner' && (
        <OwnerSheet
          {...sheet}
          chosenId={task.assigneeId}
          onChoose={(assigneeId) => void owner.change({ assigneeId })}
        />
      )}
    </>
  );
}
