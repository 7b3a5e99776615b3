import { BoardKind, NewBoard, type BoardDetail } from '@office/core/boards';
import { TITLE_LIMIT } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, SelectField, TextField, useEditor } from '@/components/form';
import { useMembership } from '@/features/organization';

import { useCreateBoard, useEditBoard } from '../hooks/boards';

interface BoardDialogProps {
  stored?: BoardDetail;
  onSaved?: (board: BoardDetail) => void;
  onClose: () => void;
}

const valuesOf = ({ name, kind }: BoardDetail): NewBoard => ({ name, kind });

export function BoardDialog({ stored, onSaved, onClose }: BoardDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const { permissions } = useMembership();
  const mayShare = permissions.includes('create_board') || (stored && stored.kind !== 'personal');
  const kinds = BoardKind.options.filter((kind) => mayShare || kind === 'personal');
  const form = useEditor<NewBoard, BoardDetail>({
    schema: NewBoard,
    initial: stored ? valuesOf(stored) : { name: '', kind: mayShare ? 'project' : 'personal' },
    stored,
    valuesOf,
    create: useCreateBoard().mutateAsync,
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
      <SelectField
        form={form}
        name="kind"
        label={t('board.kind')}
        hint={mayShare ? undefined : t('board.onlyPersonal')}
        options={kinds.map((value) => ({
          value,
          label: t(`kinds.${value}`),
          detail: t(`kindHints.${value}`),
        }))}
      />
    </FormDialog>
  );
}
