import { TaskEdit, type Task } from '@office/core/boards';
import { DESCRIPTION_LIMIT, TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';
import {
  FormDialog,
  InPlaceForm,
  TextField,
  useDiscardGuard,
  useEditor,
  type CheckedForm,
} from '@/components/form';

import { useEditTask } from '../hooks/tasks';

export const TYPED_FIELDS = ['title', 'description', 'dueDate', 'progress'] as const;
type TypedField = (typeof TYPED_FIELDS)[number];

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

/** A due date is edited together with its repeat rule, by `DueDateEditor`. */
type LoneField = Exclude<TypedField, 'dueDate'>;

const QUARTERS = [0, 25, 50, 75, 100];

function Input({ form, name }: { form: CheckedForm<TaskEdit>; name: LoneField }): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const field = { form, name, label: t(`task.${name}`) };

  function saveProgress(percent: number): Promise<void> {
    form.setValue('progress', percent, { shouldDirty: true });
    return form.submit();
  }

  switch (name) {
    case 'title':
      return <TextField {...field} limit={TITLE_LIMIT} autoFocus />;
    case 'description':
      return (
        <TextField
          {...field}
          hint={t('task.descriptionHint')}
          limit={DESCRIPTION_LIMIT}
          multiline
          numberOfLines={8}
          autoFocus
        />
      );
    case 'progress':
      return (
        <>
          <TextField {...field} numeric autoFocus selectTextOnFocus />
          <Row wrap gap="tiny">
            {QUARTERS.map((percent) => (
              <Chip
                key={percent}
                writes
                label={t('common:percent', { percent })}
                onPress={() => saveProgress(percent)}
              />
            ))}
          </Row>
        </>
      );
  }
}

interface FieldEditorProps {
  task: Task;
  name: LoneField;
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
