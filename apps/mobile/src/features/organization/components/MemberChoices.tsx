import type { Member } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/api/paging';
import { Avatar, Choice, PagedList } from '@/components';

import { useAbsenceNotes } from '../hooks/absences';
import { describeMember } from '../wording';

export interface MemberChoicesProps {
  /** Those on offer: all colleagues, or only those who see a board, say. */
  members: PagedQuery<Member>;
  multiple?: boolean;
  chosenIds: string[];
  onChoose: (member: Member) => void;
}

export function MemberChoices({
  members,
  multiple,
  chosenIds,
  onChoose,
}: MemberChoicesProps): ReactElement {
  const { t } = useTranslation('organization');
  const awayNoteOf = useAbsenceNotes();
  return (
    <PagedList
      query={members}
      gap="tiny"
      empty={{ icon: 'people-outline', title: t('search.none'), hint: t('search.noneHint') }}
      renderItem={(member) => (
        <Choice
          role={multiple ? 'checkbox' : 'radio'}
          lead={<Avatar person={member} size={40} />}
          label={member.displayName}
          detail={[describeMember(member), awayNoteOf(member.id)].filter(Boolean).join('\n')}
          checked={chosenIds.includes(member.id)}
          onChange={() => onChoose(member)}
        />
      )}
    />
  );
}
