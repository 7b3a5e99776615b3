import type { Permission, Role } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Card, confirmed, Fact, Pill, Row, Stack, Text } from '@/components';
import { useQuickEdit } from '@/components/form';
import { translateName } from '@/i18n';

import { administers, useAdministrationCheck } from '../hooks/administrators';
import { useDeleteRole, useEditRole } from '../hooks/roles';
import { AssignDialog } from './AssignDialog';
import { PermissionSwitches } from './PermissionSwitches';
import { RoleChoiceDialog, RoleDialog } from './RoleDialogs';

function RoleMenu({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation('organization');
  const [dialog, setDialog] = useState<'assign' | 'rename' | 'delete' | null>(null);
  const deleteRole = useDeleteRole();
  const isMeant = useAdministrationCheck();
  const { id, memberCount } = role;
  const name = translateName(role.name);
  const close = (): void => setDialog(null);

  async function remove(): Promise<void> {
    if (memberCount > 0) return setDialog('delete');
    const question = {
      title: t('deleting', { name }),
      action: t('roles.delete'),
      destructive: true,
    };
    if (await confirmed(question)) deleteRole.mutate({ id });
  }

  async function replaceWith(after: Role): Promise<void> {
    if (!(await isMeant({ affected: { roleId: id }, after }))) return;
    deleteRole.mutate({ id, replacementId: after.id }, { onSuccess: close });
  }

  return (
    <>
      <ActionMenu
        label={t('actionsFor', { name })}
        actions={[
          { icon: 'people-outline', label: t('assign.open'), onPress: () => setDialog('assign') },
          { icon: 'pencil-outline', label: t('roles.rename'), onPress: () => setDialog('rename') },
          {
            icon: 'trash-outline',
            label: t('roles.delete'),
            destructive: true,
            writes: true,
            onPress: remove,
          },
        ]}
      />
      {dialog === 'assign' && (
        <AssignDialog
          to={{ roleId: id }}
          name={name}
          isMeant={(memberIds) => isMeant({ affected: { memberIds }, after: role })}
          onClose={close}
        />
      )}
      {dialog === 'rename' && <RoleDialog stored={role} onClose={close} />}
      {dialog === 'delete' && (
        <RoleChoiceDialog
          title={t('deleting', { name })}
          message={t('roles.replacement', { count: memberCount })}
          withoutId={id}
          action={{ label: t('roles.delete'), kind: 'destructive', busy: deleteRole.isPending }}
          onConfirm={replaceWith}
          onClose={close}
        />
      )}
    </>
  );
}

export function RoleCard({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation('organization');
  const isMeant = useAdministrationCheck();
  const { values, change } = useQuickEdit({
    stored: role,
    valuesOf: ({ permissions }) => ({ permissions }),
    edit: useEditRole().mutateAsync,
  });

  async function save(permissions: Permission[]): Promise<void> {
    const after = { permissions };
    const staysAsItIs = administers(after) === administers(values);
    if (staysAsItIs || (await isMeant({ affected: { roleId: role.id }, after }))) {
      await change(after);
    }
  }

  return (
    <Card>
      <Row>
        <Stack gap="tiny" fill>
          <Text variant="cardTitle" color="accentText" role="heading" aria-level={2}>
            {translateName(role.name)}
          </Text>
          <Row wrap>
            <Fact icon="people-outline" text={t('people', { count: role.memberCount })} />
            {role.forJoiners && <Pill tone="info" label={t('roles.forJoiners')} />}
          </Row>
        </Stack>
        <RoleMenu role={role} />
      </Row>
      <PermissionSwitches
        writes
        label={translateName(role.name)}
        value={values.permissions}
        onChange={(permissions) => void save(permissions)}
      />
    </Card>
  );
}
