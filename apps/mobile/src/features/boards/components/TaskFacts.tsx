import { needsOwner, urgencyOf, type Task, type TaskEdit } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/api/connection';
import { FactTile, FactTiles, nameOf } from '@/components';
import { useQuickEdit } from '@/components/form';
import { AbsenceWarning } from '@/features/organization';
import { describeRepeat } from '@/features/schedule';
import { translateName } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { tones } from '@/theme';

import { useEditTask } from '../hooks/tasks';
import { useToday } from '../hooks/today';
import { DueDateEditor } from './DueDateEditor';
import { FieldEditor, type Editing } from './FieldEditor';
import { lookOf } from './marks';
import { ColumnSheet, OwnerSheet } from './pickers';

const URGENCY_COLORS = { overdue: 'overdueText', near: 'toDo', none: undefined } as const;

const valuesOf = ({ assigneeId }: Task): TaskEdit => ({ assigneeId });

export function TaskFacts({ task, editing }: { task: Task; editing: Editing }): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const [picking, setPicking] = useState<'column' | 'owner'>();
  const editTask = useEditTask(task.boardId);
  const owner = useQuickEdit({ stored: task, valuesOf, edit: editTask.mutateAsync });
  const isFree = useOnline() && editing.open && !editTask.isPending;
  const ifFree = (action: () => void): (() => void) | undefined => (isFree ? action : undefined);

  const state = { ...task, done: task.doneAt !== null };
  const urgency = urgencyOf(state, useToday().date);
  const column = task.board.columns.find(({ id }) => id === task.columnId);
  const repeats = task.repeatRule !== 'none' && !task.successorId;
  const sheet = { board: task.board, onClose: () => setPicking(undefined) };

  return (
    <>
      <FactTiles>
        {column && (
          <FactTile
            label={t('task.status')}
            value={translateName(column.name)}
            color={tones[lookOf(column).tone].text}
            onEdit={ifFree(() => setPicking('column'))}
          />
        )}
        <FactTile
          label={t('task.owner')}
          value={task.assignee ? nameOf(task.assignee.member) : t('task.noOwner')}
          {...(needsOwner(state) && { detail: t('task.lostAccess'), color: 'overdueText' })}
          onEdit={ifFree(() => setPicking('owner'))}
        />
        <FactTile
          label={t('task.dueDate')}
          value={task.dueDate ? formatDay(task.dueDate) : t('due.undated')}
          detail={inOneLine(
            urgency !== 'none' && t(`due.${urgency}`),
            repeats && task.dueDate && describeRepeat(task, task.dueDate),
          )}
          color={URGENCY_COLORS[urgency]}
          onEdit={ifFree(() => editing.open?.('dueDate'))}
        />
        <FactTile
          label={t('task.progress')}
          value={t('common:percent', { percent: task.progress })}
          onEdit={state.done ? undefined : ifFree(() => editing.open?.('progress'))}
        />
      </FactTiles>
      {task.assignee && !state.done && (
        <AbsenceWarning member={task.assignee.member} dueDate={task.dueDate} />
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
