import { BoardKind } from '@office/core/boards';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, type BoundFieldProps } from '@/components/form';
import { useHolds } from '@/features/organization';

export function useMayShareBoards(): boolean {
  return useHolds('create_board');
}

interface KindFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  /** Without it, only a personal board is on offer. */
  mayShare: boolean;
}

export function KindField<Values extends FieldValues>({
  form,
  name,
  mayShare,
}: KindFieldProps<Values>): ReactElement {
  const { t } = useTranslation('boards');
  const isPersonal = useWatch({ control: form.control, name }) === 'personal';
  const whose = t(isPersonal ? 'board.isMine' : 'board.isCompanys');
  return (
    <SelectField
      form={form}
      name={name}
      label={t('board.kind')}
      hint={mayShare ? whose : t('board.onlyPersonal')}
      options={BoardKind.options
        .filter((kind) => mayShare || kind === 'personal')
        .map((value) => ({ value, label: t(`kinds.${value}`), detail: t(`kindHints.${value}`) }))}
    />
  );
}
