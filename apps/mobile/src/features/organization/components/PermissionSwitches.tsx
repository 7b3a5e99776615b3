import { Permission } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice, Stack } from '@/components';
import { Field, type BoundFieldProps } from '@/components/form';

interface PermissionSwitchesProps {
  label: string;
  value: Permission[];
  onChange: (permissions: Permission[]) => void;
  offered?: Permission[];
  /** A switch saves at once. */
  writes?: boolean;
}

export function PermissionSwitches({
  label,
  value,
  onChange,
  offered = Permission.options,
  writes,
}: PermissionSwitchesProps): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <Stack gap="tiny" role="group" aria-label={label}>
      {offered.map((permission) => (
        <Choice
          key={permission}
          role="switch"
          label={t(`permissions.${permission}.name`)}
          detail={t(`permissions.${permission}.allows`)}
          checked={value.includes(permission)}
          writes={writes}
          onChange={(on) =>
            onChange(offered.filter((each) => (each === permission ? on : value.includes(each))))
          }
        />
      ))}
    </Stack>
  );
}

export function PermissionsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  offered,
}: BoundFieldProps<Values> & Pick<PermissionSwitchesProps, 'offered'>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PermissionSwitches
        label={label}
        value={field.value}
        onChange={field.onChange}
        offered={offered}
      />
    </Field>
  );
}
