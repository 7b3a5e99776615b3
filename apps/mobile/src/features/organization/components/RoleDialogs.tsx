import { NAME_LIMIT, NewRole, type Role } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Choice, Dialog, Loaded, Text, type ButtonProps } from '@/components';
import { FormDialog, TextField, useEditor } from '@/components/form';
import { translateName } from '@/i18n';

import { findRole, useCreateRole, useEditRole, useRoles } from '../hooks/roles';
import { permissionNames } from '../wording';
import { PermissionsField } from './PermissionSwitches';

function valuesOf({ name, permissions }: Role): NewRole {
  return { name: translateName(name), permissions };
}

/** Creates a role, or renames the `stored` one. */
export function RoleDialog({
  stored,
  onClose,
}: {
  stored?: Role;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('organization');
  const form = useEditor({
    schema: NewRole,
    initial: stored ? valuesOf(stored) : { name: '', permissions: [] },
    stored,
    valuesOf,
    create: useCreateRole().mutateAsync,
    find: findRole,
    edit: useEditRole().mutateAsync,
    onDone: onClose,
  });

  return (
    <FormDialog form={form} title={t(stored ? 'roles.rename' : 'roles.new')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} limit={NAME_LIMIT} autoFocus />
      {!stored && (
        <PermissionsField form={form} name="permissions" label={t('roles.permissions')} />
      )}
    </FormDialog>
  );
}

interface RoleChoiceDialogProps {
  title: string;
  message?: string;
  /** Chosen at first; by default the role for joiners. */
  initialId?: string;
  withoutId?: string;
  action: Pick<ButtonProps, 'label' | 'kind' | 'busy'>;
  onConfirm: (role: Role) => unknown;
  onClose: () => void;
}

export function RoleChoiceDialog({
  title,
  message,
  initialId,
  withoutId,
  action,
  onConfirm,
  onClose,
}: RoleChoiceDialogProps): ReactElement {
  const { t } = useTranslation('organization');
  const [chosenId, setChosenId] = useState(initialId);
  const roles = useRoles();
  const offered = roles.data?.filter(({ id }) => id !== withoutId) ?? [];
  const chosen = offered.find(({ id, forJoiners }) => (chosenId ? id === chosenId : forJoiners));

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Button {...action} writes disabled={!chosen} onPress={() => chosen && onConfirm(chosen)} />
      }
    >
      {message ? (
        <Text variant="label" color="body">
          {message}
        </Text>
      ) : null}
      <Loaded query={roles}>
        {() => (
          <View role="radiogroup" aria-label={title}>
            {offered.map((role) => (
              <Choice
                key={role.id}
                role="radio"
                label={translateName(role.name)}
                detail={permissionNames(role.permissions) || t('noPermissions')}
                checked={role === chosen}
                onChange={() => setChosenId(role.id)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Dialog>
  );
}
