import { NewTask, type Board, type Task } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import {
  Field,
  FormDialog,
  MomentField,
  PickerBox,
  TextField,
  useBoundField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { useMembership } from '@/features/organization';

import { useBoards, useCreateBoard } from '../hooks/boards';
import { fetchTask, useAddTask, useEditTask } from '../hooks/tasks';
import { BoardSheet, UsualDates } from './pickers';

type NamedBoard = Pick<Board, 'id' | 'name'>;

interface TaskValues extends Pick<Task, 'title' | 'dueDate'> {
  /** Null stands for the member's first personal board, which is made if they have none. */
  board: NamedBoard | null;
}

function BoardField({
  form,
  personalName,
}: {
  form: CheckedForm<TaskValues>;
  personalName: string;
}): ReactElement {
  const { t } = useTranslation('boards');
  const [open, setOpen] = useState(false);
  const label = t('task.board');
  const { field } = useBoundField({ form, name: 'board', label }, (board) => board?.name);
  return (
    <Field label={label} hint={field.value ? undefined : t('kindHints.personal')}>
      <PickerBox
        label={label}
        value={field.value?.name ?? personalName}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BoardSheet
          chosenId={field.value?.id}
          onChoose={({ id, name }) => field.onChange({ id, name })}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** Adds a task of my own, to any board on which I work. */
export function NewTaskDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('boards');
  const { member } = useMembership();
  const personalBoards = useBoards({ kind: 'personal', archived: false });
  const [unmade] = useState(() => ({ id: randomUUID(), name: t('board.ownList') }));
  const createBoard = useCreateBoard();
  const addTask = useAddTask();

  async function personalBoard(): Promise<NamedBoard> {
    const [first] = itemsOf(personalBoards.data ?? (await personalBoards.refetch()).data);
    return first ?? createBoard.mutateAsync({ ...unmade, kind: 'personal' });
  }

  const form: CheckedForm<TaskValues> = useEditor<TaskValues, Task>({
    schema: NewTask,
    initial: { title: '', dueDate: null, board: null },
    valuesOf: ({ title, dueDate }) => ({ title, dueDate, board: form.getValues('board') }),
    async create({ board, ...fields }) {
      const { id: boardId } = board ?? (await personalBoard());
      return addTask.mutateAsync({ ...fields, boardId, assigneeId: member.id });
    },
    find: fetchTask,
    edit: useEditTask().mutateAsync,
    onDone: onClose,
  });

  return (
    <FormDialog form={form} title={t('task.new')} submitLabel={t('add')} onClose={onClose}>
      <TextField form={form} name="title" label={t('task.title')} limit={TITLE_LIMIT} autoFocus />
      <BoardField form={form} personalName={(itemsOf(personalBoards.data)[0] ?? unmade).name} />
      <MomentField form={form} name="dueDate" mode="date" clearable label={t('task.dueDate')} />
      <UsualDates onChoose={(date) => form.setValue('dueDate', date, { shouldDirty: true })} />
    </FormDialog>
  );
}
