import { EVERYONE, limitedTo, type Audience, type AudiencePart } from '@office/core/audiences';
import { matchesSearch } from '@office/core/common';
import { subtreeOf } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, Loaded, Segments } from '@/components';
import { Scroll } from '@/components/screen';
import { useSearch, type Search } from '@/hooks/useSearch';
import { translateName } from '@/i18n';

import { useDepartments } from '../hooks/departments';
import { useMembers } from '../hooks/members';
import { useRoles } from '../hooks/roles';
import { DepartmentChoices } from './DepartmentSheet';
import { MemberChoices } from './MemberChoices';
import { PickerSheet } from './PickerSheet';

interface PartProps {
  search: Search;
  ownerId: string;
  chosenIds: string[];
  /** Ticks or unticks the first id, and the others along with it. */
  onToggle: (id: string, along?: string[]) => void;
}

function Departments({ search, chosenIds, onToggle }: PartProps): ReactElement {
  const tree = useDepartments().data ?? [];
  const below = (id: string): string[] => subtreeOf(tree, id).map((branch) => branch.id);
  return (
    <DepartmentChoices
      multiple
      search={search}
      chosenIds={chosenIds}
      onChoose={(branch) => branch && onToggle(branch.id, below(branch.id))}
    />
  );
}

function Roles({ search, chosenIds, onToggle }: PartProps): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <Loaded query={useRoles()}>
      {(roles) => (
        <Scroll>
          {roles
            .map((role) => ({ ...role, name: translateName(role.name) }))
            .filter(({ name }) => matchesSearch(name, search.typed))
            .map(({ id, name, memberCount }) => (
              <Choice
                key={id}
                role="checkbox"
                label={name}
                detail={t('people', { count: memberCount })}
                checked={chosenIds.includes(id)}
                onChange={() => onToggle(id)}
              />
            ))}
        </Scroll>
      )}
    </Loaded>
  );
}

function People({ search, ownerId, chosenIds, onToggle }: PartProps): ReactElement {
  const members = useMembers({ q: search.query }, [ownerId]);
  return (
    <MemberChoices
      multiple
      members={members}
      chosenIds={chosenIds}
      onChoose={({ id }) => onToggle(id)}
    />
  );
}

const LISTS = { departmentIds: Departments, roleIds: Roles, memberIds: People };

interface AudienceSheetProps {
  title: string;
  initial: Audience;
  parts: readonly AudiencePart[];
  limitedOnly?: boolean;
  ownerId: string;
  onDone: (audience: Audience) => void;
}

export function AudienceSheet({
  title,
  initial,
  parts,
  limitedOnly,
  ownerId,
  onDone,
}: AudienceSheetProps): ReactElement {
  const { t } = useTranslation('organization');
  const search = useSearch();
  const [audience, setAudience] = useState(initial);
  const [part, setPart] = useState(parts[0] ?? 'departmentIds');
  const named = audience ?? limitedTo();
  const List = LISTS[part];

  function toggle(id: string, along = [id]): void {
    const others = named[part].filter((chosen) => !along.includes(chosen));
    setAudience(
      limitedTo({ ...named, [part]: named[part].includes(id) ? others : [...others, ...along] }),
    );
  }

  return (
    <PickerSheet
      multiple
      title={title}
      search={search}
      searchLabel={t(`audience.search.${part}`)}
      onClose={() => onDone(audience)}
      underSearch={
        <>
          {!limitedOnly && (
            <Choice
              role="checkbox"
              label={t('audience.everyone')}
              checked={audience === EVERYONE}
              onChange={(isOpen) => setAudience(isOpen ? EVERYONE : (initial ?? limitedTo()))}
            />
          )}
          {parts.length > 1 && (
            <Segments
              options={parts.map((value) => ({ value, label: t(`audience.parts.${value}`) }))}
              value={part}
              onChange={setPart}
            />
          )}
        </>
      }
    >
      <List search={search} ownerId={ownerId} chosenIds={named[part]} onToggle={toggle} />
    </PickerSheet>
  );
}
