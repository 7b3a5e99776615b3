import type { Person } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, nameOf, Row } from '@/components/common';
import { Field, PickerBox, type BoundFieldProps } from '@/components/form';
import { useSearch } from '@/hooks/useSearch';

import { useMembers } from '../hooks/members';
import { MemberSheet } from './MemberSheet';

interface MembersFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** The people whom the form starts with. */
  known: Person[];
}

/** Picks any number of colleagues. The form holds their ids. */
export function MembersField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  known,
}: MembersFieldProps<Values>): ReactElement {
  const { t } = useTranslation('organization');
  const { field, fieldState } = useController({ control: form.control, name });
  const [people, setPeople] = useState(known);
  const [open, setOpen] = useState(false);
  const search = useSearch();
  const members = useMembers({ q: search.query });
  const ids: string[] = field.value;

  function toggle(person: Person): void {
    const others = people.filter(({ id }) => id !== person.id);
    const chosen = ids.includes(person.id) ? others : [...others, person];
    setPeople(chosen);
    field.onChange(chosen.map(({ id }) => id).sort());
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={undefined}
        placeholder={t('addPeople')}
        icon="person-add-outline"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <Row wrap gap="tiny">
        {people.map((person) => (
          <Chip
            key={person.id}
            label={nameOf(person)}
            icon="close"
            aria-label={t('removePerson', { name: nameOf(person) })}
            onPress={() => toggle(person)}
          />
        ))}
      </Row>
      {open && (
        <MemberSheet
          multiple
          title={label}
          search={search}
          members={members}
          chosenIds={ids}
          onChoose={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
