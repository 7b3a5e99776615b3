import type { ReceivedInvitation } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '@/components';
import { deviceZone } from '@/i18n/dates';

import { useJoinOrganization } from '../hooks/membership';

export function ReceivedInvitations({
  invitations,
}: {
  invitations: ReceivedInvitation[];
}): ReactElement[] {
  const { t } = useTranslation('organization');
  const join = useJoinOrganization();
  return invitations.map(({ id, organizationName: name, senderEmail: email }) => (
    <Stack key={id} gap="small">
      <Button
        writes
        label={t('join.accept', { name })}
        busy={join.isPending || join.isSuccess}
        onPress={() => join.mutate({ invitationId: id, timeZone: deviceZone })}
      />
      <Text color="muted" centered>
        {t('join.invitedBy', { email })}
      </Text>
    </Stack>
  ));
}
