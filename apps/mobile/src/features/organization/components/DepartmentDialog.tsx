import { NAME_LIMIT, NewDepartment, Permission, type Department } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, TextField, useEditor } from '@/components/form';

import { findDepartment, useCreateDepartment, useEditDepartment } from '../hooks/departments';
import { DepartmentField } from './DepartmentField';
import { MemberField } from './MemberField';
import { PermissionsField } from './PermissionSwitches';

const GRANTABLE = Permission.exclude(['manage_org']).options;

function valuesOf({ name, parentId, headId, permissions }: Department): NewDepartment {
  return { name, parentId, headId, permissions };
}

interface DepartmentDialogProps {
  /** Leave it out to create one, under `parentId`. */
  stored?: Department;
  parentId?: string | null;
  onClose: () => void;
}

export function DepartmentDialog({
  stored,
  parentId = null,
  onClose,
}: DepartmentDialogProps): ReactElement {
  const { t } = useTranslation('organization');
  const form = useEditor({
    schema: NewDepartment,
    initial: stored ? valuesOf(stored) : { name: '', parentId, headId: null, permissions: [] },
    stored,
    valuesOf,
    create: useCreateDepartment().mutateAsync,
    find: findDepartment,
    edit: useEditDepartment().mutateAsync,
    onDone: onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t(stored ? 'departments.edit' : 'departments.new')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('name')} limit={NAME_LIMIT} autoFocus={!stored} />
      <DepartmentField
        form={form}
        name="parentId"
        label={t('departments.parent')}
        noneLabel={t('departments.topLevel')}
        isOffered={({ path }) => !stored || !path.includes(stored.id)}
      />
      <MemberField
        form={form}
        name="headId"
        label={t('departments.head')}
        storedId={stored?.headId}
      />
      <PermissionsField
        form={form}
        name="permissions"
        label={t('departments.permissions')}
        hint={t('departments.permissionsHint')}
        offered={GRANTABLE}
      />
    </FormDialog>
  );
}
