import { subtreeOf, type Branch } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, PickerBox, type BoundFieldProps } from '@/components/form';

import { useDepartments } from '../hooks/departments';
import { useIdSet } from '../hooks/idSet';
import { ChosenChips } from './ChosenChips';
import { DepartmentSheet } from './DepartmentSheet';

/** Picks departments. A tick passes down to the sub-departments, each of which can be unticked. */
export function DepartmentsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  placeholder,
}: BoundFieldProps<Values> & { placeholder?: string }): ReactElement {
  const { t } = useTranslation('organization');
  const [open, setOpen] = useState(false);
  const { ids, error, add, remove } = useIdSet({ form, name });
  const tree = useDepartments().data ?? [];

  function toggle({ id }: Branch): void {
    (ids.includes(id) ? remove : add)(subtreeOf(tree, id).map((branch) => branch.id));
  }

  const deleted = ids
    .filter((id) => tree.length > 0 && !tree.some((branch) => branch.id === id))
    .map((id) => ({ id, name: t('picker.deletedDepartment') }));

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        value={ids.length > 0 ? t('picker.departments', { count: ids.length }) : undefined}
        placeholder={placeholder ?? t('picker.addDepartments')}
        icon="git-network-outline"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <ChosenChips
        chosen={[...deleted, ...tree.filter(({ id }) => ids.includes(id))]}
        onRemove={remove}
      />
      {open && (
        <DepartmentSheet
          multiple
          title={label}
          chosenIds={ids}
          onChoose={(branch) => branch && toggle(branch)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
