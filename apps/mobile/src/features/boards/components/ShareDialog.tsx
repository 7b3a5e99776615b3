import { LimitedAudience, limitedTo } from '@office/core/audiences';
import type { BoardDetail, SharedWith } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSuccess } from '@/components';
import { FormDialog, useEditor, type CheckedForm } from '@/components/form';
import { AudienceField } from '@/features/organization';

import { useShareBoard } from '../hooks/boards';

const schema = z.object({ workers: LimitedAudience, viewers: LimitedAudience });
type Sharing = z.infer<typeof schema>;

export const WAYS_IN = schema.keyof().options;
const PARTS = ['departmentIds', 'memberIds'] as const;

export function sharingOf(board: BoardDetail): Sharing {
  return { workers: limitedTo(board), viewers: limitedTo(board.viewers) };
}

function withoutRoles({ departmentIds, memberIds }: LimitedAudience): SharedWith {
  return { departmentIds, memberIds };
}

export function canShare({ can, kind }: BoardDetail): boolean {
  return can.manage && kind !== 'personal';
}

interface ShareDialogProps {
  board: BoardDetail;
  onClose: () => void;
}

export function ShareDialog({ board, onClose }: ShareDialogProps): ReactElement {
  const { t } = useTranslation('boards');
  const share = useShareBoard(board.id).mutateAsync;
  const form: CheckedForm<Sharing> = useEditor({
    schema,
    initial: sharingOf(board),
    stored: board,
    valuesOf: sharingOf,
    edit({ version }) {
      const { workers, viewers } = form.getValues();
      return share({ ...withoutRoles(workers), viewers: withoutRoles(viewers), version });
    },
    onDone() {
      onClose();
      showSuccess(t('sharing.saved'));
    },
  });
  return (
    <FormDialog form={form} title={t('sharing.dialog')} onClose={onClose}>
      {WAYS_IN.map((name) => (
        <AudienceField
          key={name}
          limitedOnly
          form={form}
          name={name}
          parts={PARTS}
          label={t(`sharing.${name}.label`)}
          hint={t(`sharing.${name}.hint`)}
        />
      ))}
    </FormDialog>
  );
}
