import type { Person } from '@office/core/organization';
import { useState, type ReactElement } from 'react';

import { nameOf } from '@/components';
import { Field, PickerBox } from '@/components/form';
import { ColleagueSheet } from './MemberSheet';

interface ColleaguePickerProps {
  label: string;
  hint?: string;
  chosen: Person | null;
  /** The ids of those who are not on offer. */
  without: string[];
  onChoose: (person: Person) => void;
}

/** Picks one colleague outside a form. Inside one, use a `MemberField`. */
export function ColleaguePicker({
  label,
  hint,
  chosen,
  ...sheet
}: ColleaguePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint}>
      <PickerBox
        label={label}
        value={chosen ? nameOf(chosen) : undefined}
        icon="person-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ColleagueSheet
          {...sheet}
          title={label}
          chosenIds={chosen ? [chosen.id] : []}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
