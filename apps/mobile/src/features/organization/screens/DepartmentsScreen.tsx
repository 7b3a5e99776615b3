import type { Branch } from '@office/core/organization';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  confirmed,
  FloatingAdd,
  ListCell,
  ListRow,
  Loaded,
  NothingHere,
  type MenuAction,
} from '@/components';
import { inOneLine } from '@/i18n/lines';
import { layout } from '@/theme';

import { AdministrationScreen } from '../components/AdministrationScreen';
import { AssignDialog } from '../components/AssignDialog';
import { DepartmentDialog } from '../components/DepartmentDialog';
import { Indent } from '../components/Indent';
import { useDeleteDepartment, useDepartments, useEditDepartment } from '../hooks/departments';
import { headLine, permissionNames } from '../wording';

type OpenDialog = { kind: 'new'; parentId?: string } | { kind: 'edit' | 'assign'; branch: Branch };

interface DepartmentRowProps {
  branch: Branch;
  siblings: Branch[];
  onOpen: (dialog: OpenDialog) => void;
}

function DepartmentRow({ branch, siblings, onOpen }: DepartmentRowProps): ReactElement {
  const { t } = useTranslation('organization');
  const editDepartment = useEditDepartment();
  const deleteDepartment = useDeleteDepartment();
  const { id, name, headCount, permissions } = branch;
  const edit = (): void => onOpen({ kind: 'edit', branch });

  function move(direction: 'up' | 'down'): MenuAction | false {
    const sortOrder = siblings.indexOf(branch) + (direction === 'up' ? -1 : 1);
    return (
      sortOrder in siblings && {
        icon: `arrow-${direction}`,
        label: t(`departments.${direction}`),
        writes: true,
        onPress: () => editDepartment.mutate({ id, sortOrder }),
      }
    );
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('deleting', { name }),
      action: t('departments.delete'),
      destructive: true,
    };
    if (await confirmed(question)) deleteDepartment.mutate(id);
  }

  return (
    <ListRow
      title={name}
      detail={inOneLine(
        t('people', { count: headCount }),
        headLine(branch),
        permissionNames(permissions),
      )}
      onPress={edit}
    >
      <ActionMenu
        label={t('actionsFor', { name })}
        actions={[
          {
            icon: 'people-outline',
            label: t('assign.open'),
            onPress: () => onOpen({ kind: 'assign', branch }),
          },
          {
            icon: 'add',
            label: t('departments.addUnder'),
            onPress: () => onOpen({ kind: 'new', parentId: id }),
          },
          { icon: 'pencil-outline', label: t('departments.edit'), onPress: edit },
          move('up'),
          move('down'),
          {
            icon: 'trash-outline',
            label: t('departments.delete'),
            destructive: true,
            writes: true,
            onPress: remove,
          },
        ]}
      />
    </ListRow>
  );
}

export function DepartmentsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const close = (): void => setDialog(null);
  const departments = useDepartments();
  const latest = (branch: Branch): Branch =>
    departments.data?.find(({ id }) => id === branch.id) ?? branch;

  return (
    <AdministrationScreen title={t('departments.title')}>
      <Loaded query={departments}>
        {(tree) => (
          <FlashList
            data={tree}
            keyExtractor={({ id }) => id}
            CellRendererComponent={ListCell}
            renderItem={({ item: branch }) => (
              <Indent levels={branch.path.length - 1}>
                <DepartmentRow
                  key={branch.id}
                  branch={branch}
                  siblings={tree.filter(({ parentId }) => parentId === branch.parentId)}
                  onOpen={setDialog}
                />
              </Indent>
            )}
            ListEmptyComponent={
              <NothingHere
                icon="git-network-outline"
                title={t('departments.none.title')}
                hint={t('departments.addFirst')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={layout.scrollEnd}
          />
        )}
      </Loaded>
      <FloatingAdd label={t('departments.new')} onPress={() => setDialog({ kind: 'new' })} />
      {dialog?.kind === 'new' && <DepartmentDialog parentId={dialog.parentId} onClose={close} />}
      {dialog?.kind === 'edit' && (
        <DepartmentDialog stored={latest(dialog.branch)} onClose={close} />
      )}
      {dialog?.kind === 'assign' && (
        <AssignDialog
          to={{ departmentId: dialog.branch.id }}
          name={dialog.branch.name}
          onClose={close}
        />
      )}
    </AdministrationScreen>
  );
}
