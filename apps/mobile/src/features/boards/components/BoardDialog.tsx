import { NewBoard, type BoardDetail } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, TextField, useEditor } from '@/components/form';

import { fetchBoard, useCreateBoard, useEditBoard } from '../hooks/boards';
import { KindField, useMayShareBoards } from './KindField';

interface BoardDialogProps {
  stored?: BoardDetail;
  onSaved?: (board: BoardDetail) => void;
  onClose: () => void;
}

const valuesOf = ({ name, kind }: BoardDetail): NewBoard => ({ name, kind });

export function BoardDialog({ stored, onSaved, onClose }: BoardDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const mayShare = useMayShareBoards() || (stored !== undefined && stored.kind !== 'personal');
  const form = useEditor<NewBoard, BoardDetail>({
    schema: NewBoard,
    initial: stored ? valuesOf(stored) : { name: '', kind: mayShare ? 'project' : 'personal' },
    stored,
    valuesOf,
    create: useCreateBoard().mutateAsync,
    find: fetchBoard,
    edit: useEditBoard().mutateAsync,
    onDone(board) {
      onClose();
      onSaved?.(board);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(stored ? 'board.edit' : 'board.new')}
      submitLabel={stored ? undefined : t('board.create')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('name')} limit={TITLE_LIMIT} autoFocus />
      <KindField form={form} name="kind" mayShare={mayShare} />
    </FormDialog>
  );
}
