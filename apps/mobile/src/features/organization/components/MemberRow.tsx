import type { Member } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow, Pill } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAbsenceNotes } from '../hooks/absences';
import { useMembership } from './MembershipProvider';

export function MemberRow({ member, detail }: { member: Member; detail: string }): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const isMe = useMembership().member.id === member.id;
  const away = useAbsenceNotes()(member.id);
  return (
    <PersonRow
      person={member}
      detail={[detail, away].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    >
      {isMe && <Pill tone="accent" label={t('you')} />}
    </PersonRow>
  );
}
