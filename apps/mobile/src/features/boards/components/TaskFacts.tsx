import { needsOwner, urgencyOf, type Task, type TaskEdit } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/api/connection';
import { Chip, FactTile, FactTiles, nameOf, OptionSheet, Row } from '@/components';
import { useMembership } from '@/features/organization';
import { formatDay } from '@/i18n/dates';
import { tones } from '@/theme';

import { useEditTask } from '../hooks/tasks';
import { useToday } from '../hooks/today';
import { BoardMemberSheet } from './BoardMemberSheet';
import { FieldEditor, isTiled, type Editing } from './FieldEditor';
import { lookOf } from './marks';

const URGENCY_COLORS = { overdue: 'overdueText', near: 'toDo', none: undefined } as const;

interface PickerProps {
  task: Task;
  onEdit: (edit: TaskEdit) => void;
  onClose: () => void;
}

function ColumnPicker({ task, onEdit, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <OptionSheet
      writes
      title={t('move.title')}
      options={task.board.columns.map(({ id, name }) => ({ value: id, label: name }))}
      value={task.columnId}
      onChoose={(columnId) => columnId !== task.columnId && onEdit({ columnId })}
      onClose={onClose}
    />
  );
}

function OwnerPicker({ task, onEdit, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation('boards');
  const { member } = useMembership();

  function assign(assigneeId: string | null): void {
    onClose();
    onEdit({ assigneeId, version: task.version });
  }

  return (
    <BoardMemberSheet
      boardId={task.boardId}
      title={t('task.owner')}
      chosenId={task.assigneeId}
      onChoose={({ id }) => assign(id)}
      onClose={onClose}
    >
      <Row wrap>
        <Chip writes label={t('task.takeIt')} onPress={() => assign(member.id)} />
        <Chip writes label={t('task.noOwner')} onPress={() => assign(null)} />
      </Row>
    </BoardMemberSheet>
  );
}

export function TaskFacts({ task, editing }: { task: Task; editing: Editing }): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const [picking, setPicking] = useState<'column' | 'owner'>();
  const editTask = useEditTask(task.boardId);
  const isFree = useOnline() && editing.open && !editTask.isPending;
  const ifFree = (action: () => void): (() => void) | undefined => (isFree ? action : undefined);

  const state = { ...task, done: task.doneAt !== null };
  const urgency = urgencyOf(state, useToday().date);
  const column = task.board.columns.find(({ id }) => id === task.columnId);
  const picker: PickerProps = {
    task,
    onEdit: (edit) => editTask.mutate({ ...edit, id: task.id }),
    onClose: () => setPicking(undefined),
  };

  return (
    <>
      <FactTiles>
        {column && (
          <FactTile
            label={t('task.status')}
            value={column.name}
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
          detail={urgency === 'none' ? undefined : t(`due.${urgency}`)}
          color={URGENCY_COLORS[urgency]}
          onEdit={ifFree(() => editing.open?.('dueDate'))}
        />
        <FactTile
          label={t('task.progress')}
          value={t('common:percent', { percent: task.progress })}
          onEdit={state.done ? undefined : ifFree(() => editing.open?.('progress'))}
        />
      </FactTiles>
      {isTiled(editing.field) && (
        <FieldEditor task={task} name={editing.field} onClose={editing.close} />
      )}
      {picking === 'column' && <ColumnPicker {...picker} />}
      {picking === 'owner' && <OwnerPicker {...picker} />}
    </>
  );
}
