import { TaskEdit, type Task } from '@office/core/boards';
import { DESCRIPTION_LIMIT, shiftDate, TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row, type Option } from '@/components';
import {
  FormDialog,
  InPlaceForm,
  MomentField,
  TextField,
  useDiscardGuard,
  useEditor,
  type CheckedForm,
} from '@/components/form';

import { useEditTask } from '../hooks/tasks';
import { useToday } from '../hooks/today';

export const TYPED_FIELDS = ['title', 'description', 'dueDate', 'progress'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

/** A tile has no room for a form, so its field opens in a dialog. */
export function isTiled(field: TypedField | undefined): field is 'dueDate' | 'progress' {
  return field === 'dueDate' || field === 'progress';
}

/** Which field of a task is open. One is at a time, so that edits never trip over each other. */
export interface Editing {
  field: TypedField | undefined;
  /** Missing while no field may be opened. */
  open?: (field: TypedField) => void;
  close: () => void;
}

const QUARTERS = [0, 25, 50, 75, 100];
const DAYS_AHEAD = [
  { name: 'today', days: 0 },
  { name: 'tomorrow', days: 1 },
  { name: 'inAWeek', days: 7 },
] as const;

interface InputProps {
  form: CheckedForm<TaskEdit>;
  name: TypedField;
}

/** The usual values of a field, each saved by one tap. */
function Shortcuts({
  form,
  name,
  options,
}: InputProps & { options: Option<string | number>[] }): ReactElement {
  function save(value: string | number): Promise<void> {
    form.setValue(name, value, { shouldDirty: true });
    return form.submit();
  }

  return (
    <Row wrap gap="tiny">
      {options.map(({ value, label }) => (
        <Chip key={value} writes label={label} onPress={() => save(value)} />
      ))}
    </Row>
  );
}

function Input({ form, name }: InputProps): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const today = useToday().date;
  const field = { form, name, label: t(`task.${name}`) };
  switch (name) {
    case 'title':
      return <TextField {...field} limit={TITLE_LIMIT} autoFocus />;
    case 'description':
      return (
        <TextField {...field} limit={DESCRIPTION_LIMIT} multiline numberOfLines={8} autoFocus />
      );
    case 'dueDate':
      return (
        <>
          <MomentField {...field} mode="date" clearable />
          <Shortcuts
            {...field}
            options={DAYS_AHEAD.map((day) => ({
              value: shiftDate(today, day.days),
              label: t(`due.${day.name}`),
            }))}
          />
        </>
      );
    case 'progress':
      return (
        <>
          <TextField {...field} numeric autoFocus selectTextOnFocus />
          <Shortcuts
            {...field}
            options={QUARTERS.map((percent) => ({
              value: percent,
              label: t('common:percent', { percent }),
            }))}
          />
        </>
      );
  }
}

interface FieldEditorProps {
  task: Task;
  name: TypedField;
  onClose: () => void;
}

export function FieldEditor({ task, name, onClose }: FieldEditorProps): ReactElement {
  const { t } = useTranslation('boards');
  const valuesOf = (stored: Task): TaskEdit => ({ [name]: stored[name] });
  const form = useEditor({
    schema: TaskEdit,
    initial: valuesOf(task),
    stored: task,
    valuesOf,
    edit: useEditTask(task.boardId).mutateAsync,
    onDone: onClose,
  });
  useDiscardGuard(form);

  const input = <Input form={form} name={name} />;
  return isTiled(name) ? (
    <FormDialog form={form} title={t(`task.edit.${name}`)} onClose={onClose}>
      {input}
    </FormDialog>
  ) : (
    <InPlaceForm form={form} onClose={onClose}>
      {input}
    </InPlaceForm>
  );
}
