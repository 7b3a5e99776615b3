import { lazy, Suspense, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatZone } from '@/i18n/dates';

import { Field, type BoundFieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { useBoundField } from './useBoundField';

// The web build loads the zones' countries and cities only for whoever looks through them.
const ZoneSheet = lazy(() => import('./ZoneSheet'));

/** The form holds an IANA zone name. */
export function ZoneField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>): ReactElement {
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useBoundField({ form, name, label }, formatZone);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={formatZone(field.value)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Suspense>
          <ZoneSheet
            title={label}
            value={field.value}
            onChoose={field.onChange}
            onClose={() => setOpen(false)}
          />
        </Suspense>
      )}
    </Field>
  );
}
