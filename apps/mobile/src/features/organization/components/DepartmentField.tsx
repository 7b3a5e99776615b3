import type { Branch } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field, PickerBox, useBoundField, type BoundFieldProps } from '@/components/form';

import { useDepartments } from '../hooks/departments';
import { pathName } from '../wording';
import { DepartmentSheet } from './DepartmentSheet';

interface DepartmentFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** Names the choice that is no department. */
  noneLabel: string;
  isOffered?: (branch: Branch) => boolean;
}

/** Picks one department. The form holds its id, or null. */
export function DepartmentField<Values extends FieldValues>({
  form,
  name,
  label,
  noneLabel,
  isOffered,
}: DepartmentFieldProps<Values>): ReactElement {
  const [open, setOpen] = useState(false);
  const tree = useDepartments().data ?? [];
  const placeName = (id?: string | null): string => (id ? pathName(tree, id) : noneLabel);
  const { field, fieldState } = useBoundField({ form, name, label }, placeName);
  const chosenId: string | null = field.value ?? null;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={placeName(chosenId)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DepartmentSheet
          title={label}
          noneLabel={noneLabel}
          chosenIds={[chosenId]}
          isOffered={isOffered}
          onChoose={(branch) => field.onChange(branch?.id ?? null)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
