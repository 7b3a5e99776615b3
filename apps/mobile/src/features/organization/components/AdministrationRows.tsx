import { NAME_LIMIT, OrganizationEdit } from '@office/core/organization';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';
import { FormDialog, TextField, useEditor } from '@/components/form';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useEditOrganization } from '../hooks/membership';
import { FirstSteps } from './FirstSteps';
import { InviteDialog } from './InviteDialog';
import { useIsAdministrator, useMembership } from './MembershipProvider';

const SCREENS = [
  { route: 'Departments', icon: 'git-network-outline', title: 'departments.title' },
  { route: 'Roles', icon: 'shield-checkmark-outline', title: 'roles.title' },
  { route: 'Rooms', icon: 'easel-outline', title: 'rooms' },
  { route: 'FormerMembers', icon: 'person-remove-outline', title: 'former.title' },
  { route: 'ChangeLog', icon: 'time-outline', title: 'log.title' },
] as const;

function RenameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('organization');
  const { organization } = useMembership();
  const form = useEditor({
    schema: OrganizationEdit,
    initial: { name: organization.name },
    stored: organization,
    valuesOf: ({ name }) => ({ name }),
    edit: useEditOrganization().mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('rename')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} limit={NAME_LIMIT} autoFocus />
    </FormDialog>
  );
}

/** The More screen's section for administrators. Others get nothing. */
export function AdministrationRows({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<'invite' | 'rename' | null>(null);
  if (!useIsAdministrator()) return null;

  return (
    <Section title={t('administration.title')}>
      <FirstSteps />
      <ListRow
        lead="person-add-outline"
        title={t('invite.title')}
        onPress={() => setDialog('invite')}
      />
      {SCREENS.map(({ route, icon, title }) => (
        <ListRow
          key={route}
          lead={icon}
          title={t(title)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <ListRow lead="business-outline" title={t('rename')} onPress={() => setDialog('rename')} />
      {children}
      {dialog === 'invite' && <InviteDialog onClose={() => setDialog(null)} />}
      {dialog === 'rename' && <RenameDialog onClose={() => setDialog(null)} />}
    </Section>
  );
}
