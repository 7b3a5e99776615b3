import { NAME_LIMIT, NewDepartment, Permission, type Department } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormDialog,
  PickerBox,
  TextField,
  useBoundField,
  useEditor,
  type CheckedForm,
} from '@/components/form';

import {
  findDepartment,
  useCreateDepartment,
  useDepartments,
  useEditDepartment,
} from '../hooks/departments';
import { pathName } from '../wording';
import { DepartmentSheet } from './DepartmentSheet';
import { PermissionsField } from './PermissionSwitches';

const GRANTABLE = Permission.exclude(['manage_org']).options;

function valuesOf({ name, parentId, permissions }: Department): NewDepartment {
  return { name, parentId, permissions };
}

function ParentField({
  form,
  ownId,
}: {
  form: CheckedForm<NewDepartment>;
  ownId?: string;
}): ReactElement {
  const { t } = useTranslation('organization');
  const [open, setOpen] = useState(false);
  const tree = useDepartments().data ?? [];
  const label = t('departments.parent');
  const placeName = (id?: string | null): string =>
    id ? pathName(tree, id) : t('departments.topLevel');
  const { field, fieldState } = useBoundField({ form, name: 'parentId', label }, placeName);
  const parentId = field.value ?? null;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={placeName(parentId)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DepartmentSheet
          title={label}
          noneLabel={t('departments.topLevel')}
          chosenIds={[parentId]}
          isOffered={({ path }) => !ownId || !path.includes(ownId)}
          onChoose={(parent) => field.onChange(parent?.id ?? null)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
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
    initial: stored ? valuesOf(stored) : { name: '', parentId, permissions: [] },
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
      <ParentField form={form} ownId={stored?.id} />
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
