import { TITLE_LIMIT } from '@office/core/common';
import { NAME_LIMIT, NewInvitation, type Invitation } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components';
import { FormDialog, NotSent, SelectField, TextField, useCheckedForm } from '@/components/form';
import { translateName } from '@/i18n';

import { confirmedInvitation } from '../hooks/administrators';
import { useCreateInvitation, useInvitationSummary } from '../hooks/invitations';
import { useRoles } from '../hooks/roles';
import { permissionNames } from '../wording';
import { DepartmentField } from './DepartmentField';
import { NoMailBanner } from './NoMailBanner';

export function InvitationDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('organization');
  const roles = useRoles().data ?? [];
  const sendsMail = useInvitationSummary().data?.sendsMail;
  const create = useCreateInvitation();
  const form = useCheckedForm<NewInvitation, Invitation>({
    schema: NewInvitation,
    initial: {
      email: '',
      displayName: '',
      title: '',
      departmentId: null,
      roleId: null,
    },
    async send(values) {
      const role = roles.find(({ id }) => id === values.roleId);
      if (!(await confirmedInvitation(values.email, role))) throw new NotSent();
      return create.mutateAsync(values);
    },
    onDone({ email }) {
      onClose();
      showSuccess(t('invitations.invited', { email }));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('invitations.one')}
      submitLabel={t('invitations.action')}
      onClose={onClose}
    >
      {sendsMail === false && <NoMailBanner />}
      <TextField
        form={form}
        name="email"
        label={t('invitations.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      <TextField
        form={form}
        name="displayName"
        label={t('profile.name')}
        limit={NAME_LIMIT}
        autoComplete="off"
      />
      <TextField form={form} name="title" label={t('profile.jobTitle')} limit={TITLE_LIMIT} />
      <DepartmentField
        form={form}
        name="departmentId"
        label={t('profile.department')}
        noneLabel={t('noDepartment')}
      />
      <SelectField
        form={form}
        name="roleId"
        label={t('profile.role')}
        options={roles.map(({ id, name, permissions, forJoiners }) => ({
          value: forJoiners ? null : id,
          label: translateName(name),
          detail: permissionNames(permissions) || t('noPermissions'),
        }))}
      />
    </FormDialog>
  );
}
