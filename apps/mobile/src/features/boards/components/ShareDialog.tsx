import { BoardShares, type BoardDetail } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components';
import { FormDialog, useCheckedForm } from '@/components/form';
import { DepartmentsField, MembersField } from '@/features/organization';

import { useShareBoard } from '../hooks/boards';

export function canShare({ can, kind }: BoardDetail): boolean {
  return can.manage && kind !== 'personal';
}

interface ShareDialogProps {
  board: BoardDetail;
  onClose: () => void;
}

export function ShareDialog({ board, onClose }: ShareDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const form = useCheckedForm<BoardShares, BoardDetail>({
    schema: BoardShares,
    initial: { departmentIds: board.departmentIds, memberIds: board.memberIds },
    send: useShareBoard(board.id).mutateAsync,
    onDone() {
      onClose();
      showSuccess(t('sharing.saved'));
    },
  });
  return (
    <FormDialog form={form} title={t('sharing.dialog')} onClose={onClose}>
      <DepartmentsField
        form={form}
        name="departmentIds"
        label={t('sharing.departments')}
        hint={t('sharing.departmentsHint')}
      />
      <MembersField
        form={form}
        name="memberIds"
        label={t('sharing.people')}
        known={board.namedMembers}
        without={[board.ownerId]}
      />
    </FormDialog>
  );
}
