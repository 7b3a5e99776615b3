import type { Member } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/paging';
import { Avatar, Choice, PagedList } from '@/components';
import { useSearch, type Search } from '@/hooks/useSearch';

import { useMembers } from '../hooks/members';
import { placeOf } from '../wording';
import { PickerSheet, type PickerProps } from './PickerSheet';

interface MemberSheetProps extends PickerProps {
  search: Search;
  /** Those on offer for `search`: all colleagues, or only those who see a board, say. */
  members: PagedQuery<Member>;
  chosenIds: string[];
  onChoose: (member: Member) => void;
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
      <PagedList
        query={members}
        gap="tiny"
        empty={{ icon: 'people-outline', title: t('search.none'), hint: t('search.noneHint') }}
        renderItem={(member) => (
          <Choice
            role={multiple ? 'checkbox' : 'radio'}
            lead={<Avatar person={member} size={40} />}
            label={member.displayName}
            detail={placeOf(member)}
            checked={chosenIds.includes(member.id)}
            onChange={() => {
              if (!multiple) onClose();
              onChoose(member);
            }}
          />
        )}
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
