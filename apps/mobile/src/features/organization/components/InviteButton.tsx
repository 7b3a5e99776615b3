import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

import { InviteDialog } from './InviteDialog';
import { useIsAdministrator } from './MembershipProvider';

export function InviteButton(): ReactElement | null {
  const { t } = useTranslation('organization');
  const [open, setOpen] = useState(false);
  if (!useIsAdministrator()) return null;
  return (
    <>
      <IconButton
        icon="person-add-outline"
        label={t('invite.title')}
        onPress={() => setOpen(true)}
      />
      {open && <InviteDialog onClose={() => setOpen(false)} />}
    </>
  );
}
