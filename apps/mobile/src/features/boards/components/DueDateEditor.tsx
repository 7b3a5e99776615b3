import { TaskEdit, type Task } from '@office/core/boards';
import { PlainDate } from '@office/core/common';
import { repeatOf, type Repeat } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog, MomentField, useDiscardGuard, useEditor } from '@/components/form';
import { RepeatFields } from '@/features/schedule';

import { useEditTask } from '../hooks/tasks';
import { useToday } from '../hooks/today';
import { UsualDates } from './pickers';

function valuesOf(task: Task): Repeat & Pick<Task, 'dueDate'> {
  return { dueDate: task.dueDate, ...repeatOf(task) };
}

export function DueDateEditor({
  task,
  onClose,
}: {
  task: Task;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('boards');
  const today = useToday().date;
  const form = useEditor({
    schema: TaskEdit,
    initial: valuesOf(task),
    stored: task,
    valuesOf,
    edit: useEditTask(task.boardId).mutateAsync,
    onDone: onClose,
  });
  useDiscardGuard(form);
  const entered = PlainDate.safeParse(useWatch({ control: form.control, name: 'dueDate' }));

  function save(dueDate: PlainDate): Promise<void> {
    form.setValue('dueDate', dueDate, { shouldDirty: true });
    return form.submit();
  }

  return (
    <FormDialog form={form} title={t('task.edit.dueDate')} onClose={onClose}>
      <MomentField form={form} name="dueDate" mode="date" clearable label={t('task.dueDate')} />
      <UsualDates onChoose={save} />
      <RepeatFields form={form} start={entered.data ?? today} outcome={t('task.repeatHint')} />
    </FormDialog>
  );
}
