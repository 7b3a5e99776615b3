import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, ListRow, Stack, Text } from '@/components';
import { useSignOut } from '@/features/auth';
import { forgetInviteLink, useMembership, useOtherInviter } from '@/features/organization';

import { LeaveRow } from './DepartureRows';

/** For a member who has followed another organization's link: why they can't join, and how they can. */
export function InvitedElsewhere(): ReactElement | null {
  const { t } = useTranslation('offboarding', { keyPrefix: 'elsewhere' });
  const me = useMembership();
  const other = useOtherInviter(me);
  const signOut = useSignOut();
  if (!other) return null;

  const names = { other, own: me.organization.name, email: me.account.email };
  return (
    <Dialog
      title={t('title', names)}
      onClose={forgetInviteLink}
      footer={<Button kind="secondary" label={t('stay', names)} onPress={forgetInviteLink} />}
    >
      <Text variant="label" color="body">
        {t('message', names)}
      </Text>
      <Stack gap="small">
        <ListRow
          lead="swap-horizontal-outline"
          tone="info"
          title={t('otherAddress')}
          onPress={() => signOut.mutate()}
        />
        <LeaveRow />
      </Stack>
    </Dialog>
  );
}
