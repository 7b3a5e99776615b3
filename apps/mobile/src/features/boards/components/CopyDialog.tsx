import { BoardCopy, type BoardDetail } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import {
  FormDialog,
  MomentField,
  SwitchField,
  TextField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { fetchBoard, useCopyBoard, useEditBoard } from '../hooks/boards';
import { useToday } from '../hooks/today';
import { KindField, useMayShareBoards } from './KindField';

interface CopyDialogProps {
  board: BoardDetail;
  onClose: () => void;
}

export function CopyDialog({ board, onClose }: CopyDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const mayShare = useMayShareBoards();
  const hasTasks = board.tasks.length > 0;
  const form: CheckedForm<BoardCopy> = useEditor<BoardCopy, BoardDetail>({
    schema: BoardCopy,
    initial: {
      name: t('copy.name', board),
      kind: mayShare ? board.kind : 'personal',
      withTasks: hasTasks,
      startDate: useToday().date,
    },
    valuesOf: ({ name, kind }) => ({ ...form.getValues(), name, kind }),
    create: useCopyBoard(board.id).mutateAsync,
    find: fetchBoard,
    edit: useEditBoard().mutateAsync,
    onDone({ id }) {
      onClose();
      navigation.push('Board', { id });
    },
  });
  const withTasks = useWatch({ control: form.control, name: 'withTasks' });

  return (
    <FormDialog
      form={form}
      title={t('copy.title')}
      submitLabel={t('copy.action')}
      onClose={onClose}
    >
      <Text color="muted">{t('copy.hint')}</Text>
      <TextField form={form} name="name" label={t('name')} limit={TITLE_LIMIT} />
      <KindField form={form} name="kind" mayShare={mayShare} />
      {hasTasks && (
        <SwitchField
          form={form}
          name="withTasks"
          label={t('copy.tasks')}
          hint={t('copy.tasksHint')}
        />
      )}
      {withTasks && board.tasks.some(({ dueDate }) => dueDate) && (
        <MomentField
          form={form}
          name="startDate"
          mode="date"
          clearable
          label={t('copy.start')}
          hint={t('copy.startHint')}
        />
      )}
    </FormDialog>
  );
}
