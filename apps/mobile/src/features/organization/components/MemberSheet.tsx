import type { Member } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/paging';
import { Avatar, Button, Choice, PagedList, SearchBox, Sheet } from '@/components/common';
import { useSearch, type Search } from '@/hooks/useSearch';

import { useMembers } from '../hooks/members';
import { placeOf } from '../wording';

interface MemberSheetProps {
  title: string;
  search: Search;
  /** Those on offer for `search`: all colleagues, or only those who see a board, say. */
  members: PagedQuery<Member>;
  chosenIds: string[];
  onChoose: (member: Member) => void;
  onClose: () => void;
  /** Stays open while several are ticked. */
  multiple?: boolean;
  /** Stands between the search box and the list. */
  children?: ReactNode;
}

export function MemberSheet({
  title,
  search,
  members,
  chosenIds,
  onChoose,
  onClose,
  multiple,
  children,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common:done')} onPress={onClose} />}
    >
      <PagedList
        query={members}
        gap="tiny"
        header={
          <>
            <SearchBox label={t('search.label')} search={search} />
            {children}
          </>
        }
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
    </Sheet>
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
