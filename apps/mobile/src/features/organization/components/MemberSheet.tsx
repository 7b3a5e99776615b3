import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch, type Search } from '@/hooks/useSearch';

import { useMembers } from '../hooks/members';
import { MemberChoices, type MemberChoicesProps } from './MemberChoices';
import { PickerSheet, type PickerProps } from './PickerSheet';

interface MemberSheetProps extends PickerProps, MemberChoicesProps {
  search: Search;
  /** Stands between the search box and the list. */
  children?: ReactNode;
}

export function MemberSheet({
  search,
  members,
  chosenIds,
  onChoose,
  children,
  ...picker
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation('organization');
  const { multiple, onClose } = picker;
  return (
    <PickerSheet {...picker} search={search} searchLabel={t('search.label')} underSearch={children}>
      <MemberChoices
        members={members}
        multiple={multiple}
        chosenIds={chosenIds}
        onChoose={(member) => {
          if (!multiple) onClose();
          onChoose(member);
        }}
      />
    </PickerSheet>
  );
}

/** Offers every colleague but those in `without`. */
export function ColleagueSheet({
  without,
  ...sheet
}: Omit<MemberSheetProps, 'search' | 'members'> & { without?: string[] }): ReactElement {
  const search = useSearch();
  const members = useMembers({ q: search.query }, without);
  return <MemberSheet {...sheet} search={search} members={members} />;
}
