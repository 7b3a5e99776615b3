import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Loaded, Text } from '@/components';
import { Scroll } from '@/components/screen';
import { useShortcut } from '@/navigation/useShortcut';

import { AdministrationScreen } from '../components/AdministrationScreen';
import { InviteButton } from '../components/InviteButton';
import { RoleCard } from '../components/RoleCard';
import { RoleDialog } from '../components/RoleDialogs';
import { useRoles } from '../hooks/roles';

export function RolesScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const [creating, setCreating] = useState(false);
  const create = (): void => setCreating(true);
  useShortcut('c', create);
  return (
    <AdministrationScreen
      title={t('roles.title')}
      // A floating button would cover the column of switches.
      actions={
        <>
          <InviteButton />
          <IconButton icon="add-circle" label={t('roles.new')} onPress={create} />
        </>
      }
    >
      <Scroll>
        <Text color="muted">{t('roles.lead')}</Text>
        <Loaded query={useRoles()}>
          {(roles) => roles.map((role) => <RoleCard key={role.id} role={role} />)}
        </Loaded>
      </Scroll>
      {creating && <RoleDialog onClose={() => setCreating(false)} />}
    </AdministrationScreen>
  );
}
