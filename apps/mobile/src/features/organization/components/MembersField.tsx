import { ASSIGNMENT_LIMIT, type Branch, type Person } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, nameOf, Row, showFailure, Text } from '@/components';
import { Field, PickerBox, type BoundFieldProps } from '@/components/form';
import { compareNames } from '@/i18n/lines';
import { layout } from '@/theme';

import { useStructure } from '../hooks/departments';
import { useIdSet } from '../hooks/idSet';
import { UNPLACED, useMembersById, useWholeDepartment } from '../hooks/members';
import { ChosenChips } from './ChosenChips';
import { DepartmentSheet } from './DepartmentSheet';
import { ColleagueSheet } from './MemberSheet';

interface WholeDepartmentProps {
  limit: number;
  onAdd: (people: Person[]) => void;
}

function WholeDepartment({ limit, onAdd }: WholeDepartmentProps): ReactElement {
  const { t } = useTranslation('organization');
  const [open, setOpen] = useState(false);
  const unplacedCount = useStructure().data?.unplacedCount ?? 0;
  const everyone = useWholeDepartment(onAdd);

  function add(branch: Branch | null): void {
    if ((branch?.headCount ?? unplacedCount) > limit) {
      return showFailure(t('picker.tooMany', { limit }));
    }
    everyone.mutate(branch?.id ?? UNPLACED);
  }

  return (
    <>
      <Button
        compact
        kind="quiet"
        icon="git-network-outline"
        label={t('picker.wholeDepartment')}
        busy={everyone.isPending}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DepartmentSheet
          title={t('picker.wholeDepartment')}
          noneLabel={unplacedCount > 0 ? t('picker.everyoneUnplaced') : undefined}
          chosenIds={[]}
          onChoose={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface MembersFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** The people whom the form starts with. Any others that it holds are looked up. */
  known?: Person[];
  /** The ids of those who are not on offer, such as the owner. */
  without?: string[];
  /** A larger department can't be added whole. */
  limit?: number;
}

/** Picks any number of colleagues. The form holds their ids. */
export function MembersField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  known = [],
  without = [],
  limit = ASSIGNMENT_LIMIT,
}: MembersFieldProps<Values>): ReactElement {
  const { t } = useTranslation('organization');
  const { ids, error, add, remove } = useIdSet({ form, name });
  const [picked, setPicked] = useState<Person[]>([]);
  const [open, setOpen] = useState(false);
  const names = new Map([...known, ...picked].map((person) => [person.id, nameOf(person)]));
  const lookedUp = useMembersById(ids.filter((id) => !names.has(id)));

  function nameFor(id: string): string {
    return (
      names.get(id) ??
      lookedUp.find((member) => member.id === id)?.displayName ??
      t('picker.unnamed')
    );
  }

  function pick(people: Person[]): void {
    setPicked((earlier) => [...earlier, ...people]);
    add(people.map(({ id }) => id).filter((id) => !without.includes(id)));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        value={undefined}
        placeholder={t('picker.addPeople')}
        icon="person-add-outline"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <ChosenChips
        chosen={ids
          .map((id) => ({ id, name: nameFor(id) }))
          .sort((a, b) => compareNames(a.name, b.name))}
        onRemove={remove}
      />
      {open && (
        <ColleagueSheet
          multiple
          title={label}
          without={without}
          chosenIds={ids}
          onChoose={(member) => (ids.includes(member.id) ? remove([member.id]) : pick([member]))}
          onClose={() => setOpen(false)}
        >
          <Row wrap>
            <Text role="status" color="muted" style={layout.fill}>
              {t('picker.chosen', { count: ids.length })}
            </Text>
            <WholeDepartment limit={limit} onAdd={pick} />
          </Row>
        </ColleagueSheet>
      )}
    </Field>
  );
}
