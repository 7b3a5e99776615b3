import { TaskEdit, type Task } from '@office/core/boards';
import { DESCRIPTION_LIMIT, TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components/common';
import {
  MomentField,
  TextField,
  useDiscardGuard,
  useEditor,
  type CheckedForm,
} from '@/components/form';

import { useEditTask } from '../hooks/tasks';
import { InPlaceForm } from './InPlaceForm';

export const TYPED_FIELDS = ['title', 'description', 'dueDate', 'progress'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

/** Which field of a task is open. One is at a time, so that edits never trip over each other. */
export interface Editing {
  field: TypedField | undefined;
  /** Missing while no field may be opened. */
  open?: (field: TypedField) => void;
  close: () => void;
}

const QUARTERS = [0, 25, 50, 75, 100];

function Input({ form, name }: { form: CheckedForm<TaskEdit>; name: TypedField }): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const field = { form, name, label: t(`task.${name}`) };
  switch (name) {
    case 'title':
      return <TextField {...field} limit={TITLE_LIMIT} autoFocus />;
    case 'description':
      return (
        <TextField {...field} limit={DESCRIPTION_LIMIT} multiline numberOfLines={8} autoFocus />
      );
    case 'dueDate':
      return <MomentField {...field} mode="date" clearable />;
    case 'progress':
      return (
        <>
          <TextField {...field} numeric autoFocus selectTextOnFocus />
          <Row wrap gap="tiny">
            {QUARTERS.map((percent) => (
              <Chip
                key={percent}
                label={t('common:percent', { percent })}
                onPress={() =>
                  form.setValue(name, percent, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </Row>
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

  return (
    <InPlaceForm form={form} onClose={onClose}>
      <Input form={form} name={name} />
    </InPlaceForm>
  );
}
