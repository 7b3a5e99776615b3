import type { Person } from '@office/core/organization';
import { mayInviteEveryone, PARTICIPANT_LIMIT } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { SwitchField, type CheckedForm } from '@/components/form';
import { DepartmentsField, MembersField, useMembership } from '@/features/organization';

import type { ItemValues } from '../itemValues';

interface InviteeFieldsProps {
  form: CheckedForm<ItemValues>;
  known?: Person[];
  hint?: string;
}

export function InviteeFields({ form, known, hint }: InviteeFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { member, permissions } = useMembership();
  const [departmentIds, everyone] = useWatch({
    control: form.control,
    name: ['departmentIds', 'everyone'],
  });
  const [showsGroups, setShowsGroups] = useState(false);
  const offersEveryone = everyone || mayInviteEveryone(permissions);
  if (!showsGroups && (everyone || departmentIds.length > 0)) setShowsGroups(true);

  return (
    <>
      <MembersField
        form={form}
        name="participantIds"
        label={t('fields.participants')}
        hint={hint}
        known={known}
        without={[member.id]}
        limit={PARTICIPANT_LIMIT}
      />
      {!showsGroups && (
        <Button
          compact
          kind="quiet"
          icon="git-network-outline"
          label={t(offersEveryone ? 'groups.inviteOrEveryone' : 'groups.invite')}
          onPress={() => setShowsGroups(true)}
        />
      )}
      {showsGroups && !everyone && (
        <DepartmentsField
          form={form}
          name="departmentIds"
          label={t('groups.departments')}
          hint={t('groups.departmentsHint')}
        />
      )}
      {showsGroups && offersEveryone && (
        <SwitchField
          form={form}
          name="everyone"
          label={t('groups.everyone')}
          hint={t('groups.everyoneHint')}
        />
      )}
    </>
  );
}
