import { NewTask, type Board, type Task } from '@office/core/boards';
import { DESCRIPTION_LIMIT, TITLE_LIMIT } from '@office/core/common';
import { linkPath, taskWordingOf } from '@office/core/links';
import type { Person } from '@office/core/organization';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { Banner, NotLoaded, showSuccess } from '@/components';
import {
  Field,
  FormDialog,
  MomentField,
  NotSent,
  PickerBox,
  TextField,
  useBoundField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { useNewReaders, type MakeTaskProps } from '@/features/links';
import { AbsenceWarning, useMembership } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsWideWindow } from '@/theme';

import { useBoards, useCreateBoard } from '../hooks/boards';
import { fetchTask, useAddTask, useEditTask } from '../hooks/tasks';
import { describePeople } from '../wording';
import { BoardMemberSheet } from './BoardMemberSheet';
import { BoardSheet, UsualDates } from './pickers';

type NamedBoard = Pick<Board, 'id' | 'name'>;

interface TaskValues extends Pick<Task, 'title' | 'dueDate'> {
  /** Null stands for the member's first personal board, which is made if they have none. */
  board: NamedBoard | null;
  description: string;
  /** Null stands for the member. */
  owner: Pick<Person, 'id' | 'displayName'> | null;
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
          onChoose={({ id, name }) => {
            // The owner need not work on another board.
            if (id !== field.value?.id) form.setValue('owner', null, { shouldDirty: true });
            field.onChange({ id, name });
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

function OwnerField({
  form,
  boardId,
}: {
  form: CheckedForm<TaskValues>;
  boardId: string;
}): ReactElement {
  const { t } = useTranslation('boards');
  const { member } = useMembership();
  const [open, setOpen] = useState(false);
  const label = t('task.owner');
  const { field } = useBoundField({ form, name: 'owner', label }, (owner) => owner?.displayName);
  const owner = field.value ?? member;
  return (
    <Field label={label}>
      <PickerBox label={label} value={owner.displayName} onPress={() => setOpen(true)} />
      {open && (
        <BoardMemberSheet
          working
          boardId={boardId}
          title={label}
          chosenId={owner.id}
          onChoose={({ id, displayName }) => {
            setOpen(false);
            field.onChange({ id, displayName });
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** Adds a task to any board on which I work: my own, or one that is made from a `source`. */
export function NewTaskDialog({ source, onClose }: MakeTaskProps): ReactElement {
  const { t } = useTranslation(['boards', 'links']);
  const navigation = useAppNavigation();
  const isWide = useIsWideWindow();
  const { member } = useMembership();
  const origin = source?.origin;
  const personalBoards = useBoards({ kind: 'personal', archived: false });
  const [unmade] = useState(() => ({ id: randomUUID(), name: t('board.ownList') }));
  const createBoard = useCreateBoard();
  const addTask = useAddTask();

  async function personalBoard(): Promise<NamedBoard> {
    const [first] = itemsOf(personalBoards.data ?? (await personalBoards.refetch()).data);
    return first ?? createBoard.mutateAsync({ ...unmade, kind: 'personal' });
  }

  /** Nothing is copied before the form has said who would newly see it. */
  async function awaitWarning(): Promise<void> {
    if (!origin || !board || newReaders.data) return;
    if ((await newReaders.refetch()).data?.count !== 0) throw new NotSent();
  }

  const form: CheckedForm<TaskValues> = useEditor<TaskValues, Task>({
    schema: NewTask,
    initial: { ...taskWordingOf(source?.text ?? ''), dueDate: null, board: null, owner: null },
    ...(origin && { unsentKey: `task-from:${linkPath(origin)}` }),
    valuesOf: ({ title, description, dueDate }) => ({
      ...form.getValues(),
      title,
      description: description ?? '',
      dueDate,
    }),
    async create({ board, owner, ...fields }) {
      await awaitWarning();
      const { id: boardId } = board ?? (await personalBoard());
      return addTask.mutateAsync({ ...fields, boardId, assigneeId: (owner ?? member).id, origin });
    },
    find: fetchTask,
    edit: useEditTask().mutateAsync,
    onDone({ id, board: { name } }) {
      onClose();
      const open = { label: t('links:open'), onPress: () => navigation.push('Task', { id }) };
      if (origin) showSuccess(t('links:taskMade', { name }), open);
    },
  });
  const [board, owner, dueDate] = useWatch({
    control: form.control,
    name: ['board', 'owner', 'dueDate'],
  });
  const newReaders = useNewReaders(origin, board ? { kind: 'board', id: board.id } : undefined);

  return (
    <FormDialog
      form={form}
      title={t(origin ? 'links:makeTask' : 'task.new')}
      submitLabel={t('add')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="title"
        label={t('task.title')}
        limit={TITLE_LIMIT}
        // A phone's keyboard would cover what is left to choose.
        autoFocus={isWide || !origin}
      />
      <BoardField form={form} personalName={(itemsOf(personalBoards.data)[0] ?? unmade).name} />
      {newReaders.isLoadingError && <NotLoaded query={newReaders} />}
      {newReaders.data && newReaders.data.count > 0 && (
        <Banner
          icon="eye-outline"
          message={t('links:newReaders', { names: describePeople(newReaders.data) })}
        />
      )}
      {origin && board && <OwnerField form={form} boardId={board.id} />}
      <MomentField form={form} name="dueDate" mode="date" clearable label={t('task.dueDate')} />
      <UsualDates onChoose={(date) => form.setValue('dueDate', date, { shouldDirty: true })} />
      <AbsenceWarning tasks={[{ owner: owner ?? member, dueDate }]} />
      {origin && (
        <TextField
          form={form}
          name="description"
          label={t('task.description')}
          limit={DESCRIPTION_LIMIT}
          multiline
        />
      )}
    </FormDialog>
  );
}
