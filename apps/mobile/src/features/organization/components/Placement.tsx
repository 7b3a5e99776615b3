import { reportsTo, type MemberDetail, type Role } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FactTile, FactTiles, PersonRow, Section } from '@/components';
import { useQuickEdit } from '@/components/form';
import { translateName } from '@/i18n';
import { inAList } from '@/i18n/lines';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAdministrationCheck } from '../hooks/administrators';
import { useDepartments } from '../hooks/departments';
import { useEditMember } from '../hooks/members';
import { pathName } from '../wording';
import { DepartmentSheet } from './DepartmentSheet';
import { RoleChoiceDialog } from './RoleDialogs';

/** A member's department and role, which an administrator changes in place. */
export function Placement({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const [choosing, setChoosing] = useState<'department' | 'role' | null>(null);
  const tree = useDepartments().data ?? [];
  const navigation = useAppNavigation();
  const isMeant = useAdministrationCheck();
  const { change, isSaving } = useQuickEdit({
    stored: member,
    valuesOf: ({ roleId, departmentId }) => ({ roleId, departmentId }),
    edit: useEditMember(member.id).mutateAsync,
  });
  const { departmentId, departmentName, can } = member;
  const head = reportsTo(tree, member);
  const headed = tree.filter(({ headId }) => headId === member.id).map(({ name }) => name);
  const close = (): void => setChoosing(null);

  async function giveRole(after: Role): Promise<void> {
    if (!(await isMeant({ affected: { memberIds: [member.id] }, after }))) return;
    if (await change({ roleId: after.id })) close();
  }

  return (
    <>
      {can.manage && !departmentId && tree.length > 0 && (
        <Button
          kind="secondary"
          icon="git-network-outline"
          label={t('profile.place')}
          onPress={() => setChoosing('department')}
        />
      )}
      <FactTiles>
        <FactTile
          label={t('profile.department')}
          value={pathName(tree, departmentId) || (departmentName ?? t('noDepartment'))}
          onEdit={can.manage ? () => setChoosing('department') : undefined}
        />
        <FactTile
          label={t('profile.role')}
          value={translateName(member.roleName)}
          onEdit={can.manage ? () => setChoosing('role') : undefined}
        />
        {headed.length > 0 && <FactTile label={t('profile.headOf')} value={inAList(headed)} />}
        {member.office ? <FactTile label={t('profile.office')} value={member.office} /> : null}
      </FactTiles>
      {head && (
        <Section title={t('profile.reportsTo')}>
          <PersonRow person={head} onPress={() => navigation.push('Member', { id: head.id })} />
        </Section>
      )}
      {choosing === 'department' && (
        <DepartmentSheet
          writes
          title={t('profile.department')}
          noneLabel={t('noDepartment')}
          chosenIds={[departmentId]}
          onChoose={(branch) => void change({ departmentId: branch?.id ?? null })}
          onClose={close}
        />
      )}
      {choosing === 'role' && (
        <RoleChoiceDialog
          title={t('profile.roleOf', { name: member.displayName })}
          initialId={member.roleId}
          action={{ label: t('common:save'), busy: isSaving }}
          onConfirm={giveRole}
          onClose={close}
        />
      )}
    </>
  );
}
