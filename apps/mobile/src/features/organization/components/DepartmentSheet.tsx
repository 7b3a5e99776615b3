import { matchesSearch } from '@office/core/common';
import type { Branch } from '@office/core/organization';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, ListCell, NothingHere, NotLoaded } from '@/components';
import { useSearch, type Search } from '@/hooks/useSearch';

import { useDepartments } from '../hooks/departments';
import { pathName } from '../wording';
import { Indent } from './Indent';
import { PickerSheet, type PickerProps } from './PickerSheet';

interface DepartmentChoicesProps {
  search: Search;
  multiple?: boolean;
  /** Null stands for the choice that `noneLabel` names. */
  chosenIds: (string | null)[];
  onChoose: (branch: Branch | null) => void;
  /** Offers a choice above the tree that is no department. */
  noneLabel?: string;
  isOffered?: (branch: Branch) => boolean;
  /** Choosing changes something on the server. */
  writes?: boolean;
}

export function DepartmentChoices({
  search,
  multiple,
  chosenIds,
  onChoose,
  noneLabel,
  isOffered = () => true,
  writes,
}: DepartmentChoicesProps): ReactElement {
  const { t } = useTranslation('organization');
  const departments = useDepartments();
  const tree = departments.data ?? [];
  const lack = tree.length === 0 ? 'none' : 'notFound';

  const choice = (branch: Branch | null, label: string, detail?: string): ReactElement => (
    <Choice
      role={multiple ? 'checkbox' : 'radio'}
      label={label}
      detail={detail}
      checked={chosenIds.includes(branch?.id ?? null)}
      writes={writes}
      onChange={() => onChoose(branch)}
    />
  );

  return (
    <FlashList
      data={tree.filter((branch) => isOffered(branch) && matchesSearch(branch.name, search.typed))}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      renderItem={({ item: branch }) => (
        <Indent levels={search.typed ? 0 : branch.path.length - 1}>
          {choice(
            branch,
            search.typed ? pathName(tree, branch.id) : branch.name,
            t('people', { count: branch.headCount }),
          )}
        </Indent>
      )}
      ListHeaderComponent={noneLabel ? <Indent levels={0}>{choice(null, noneLabel)}</Indent> : null}
      ListEmptyComponent={
        departments.data ? (
          <NothingHere
            icon="git-network-outline"
            title={t(`departments.${lack}.title`)}
            hint={t(`departments.${lack}.hint`)}
          />
        ) : (
          <NotLoaded query={departments} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function DepartmentSheet({
  title,
  onClose,
  ...choices
}: PickerProps & Omit<DepartmentChoicesProps, 'search'>): ReactElement {
  const { t } = useTranslation('organization');
  const { multiple, onChoose } = choices;
  const search = useSearch();
  return (
    <PickerSheet {...{ title, multiple, search, onClose }} searchLabel={t('departments.search')}>
      <DepartmentChoices
        {...choices}
        search={search}
        onChoose={(branch) => {
          if (!multiple) onClose();
          onChoose(branch);
        }}
      />
    </PickerSheet>
  );
}
