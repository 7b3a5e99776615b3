import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Stack } from '@/components';
import { Field, PickerBox, useBoundField, type BoundFieldProps } from '@/components/form';

import { useMembersById } from '../hooks/members';
import { ColleagueSheet } from './MemberSheet';

interface MemberFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** The one who is stored, whom a conflict has to name. */
  storedId?: string | null;
  /** The ids of those who are not on offer. */
  without?: string[];
}

/** Picks one colleague, or nobody. The form holds their id, or null. */
export function MemberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  storedId,
  without,
}: MemberFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosenId: string | null = useWatch({ control: form.control, name });
  const chosenIds = chosenId ? [chosenId] : [];
  const known = useMembersById(storedId ? [...chosenIds, storedId] : chosenIds);
  const nameFor = (id: unknown): string | undefined =>
    known.find((member) => member.id === id)?.displayName;
  const { field, fieldState } = useBoundField({ form, name, label }, nameFor);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="tiny">
        <Stack fill>
          <PickerBox
            label={label}
            value={nameFor(chosenId)}
            icon="person-outline"
            invalid={fieldState.invalid}
            onPress={() => setOpen(true)}
          />
        </Stack>
        {chosenId ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clear', { what: label })}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
      {open && (
        <ColleagueSheet
          title={label}
          without={without}
          chosenIds={chosenIds}
          onChoose={({ id }) => field.onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
