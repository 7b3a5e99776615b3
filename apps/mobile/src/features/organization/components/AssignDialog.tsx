import { Assignment } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components';
import { FormDialog, NotSent, useCheckedForm } from '@/components/form';

import { useAssignMembers } from '../hooks/members';
import { MembersField } from './MembersField';

interface AssignDialogProps {
  /** The role or the department to give, and its name. */
  to: Omit<Assignment, 'memberIds'>;
  name: string;
  /** Asked before anything is sent. */
  isMeant?: (memberIds: string[]) => Promise<boolean>;
  onClose: () => void;
}

export function AssignDialog({ to, name, isMeant, onClose }: AssignDialogProps): ReactElement {
  const { t } = useTranslation('organization');
  const what = to.roleId ? 'role' : 'department';
  const assign = useAssignMembers();
  const form = useCheckedForm<Assignment, void>({
    schema: Assignment,
    initial: { ...to, memberIds: [] },
    async send(assignment) {
      if (isMeant && !(await isMeant(assignment.memberIds))) throw new NotSent();
      await assign.mutateAsync(assignment);
    },
    onDone() {
      onClose();
      showSuccess(t('assign.done', { name }));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('assign.title', { name })}
      submitLabel={t('assign.action')}
      onClose={onClose}
    >
      <MembersField
        form={form}
        name="memberIds"
        label={t('assign.people')}
        hint={t(`assign.${what}Hint`)}
      />
    </FormDialog>
  );
}
