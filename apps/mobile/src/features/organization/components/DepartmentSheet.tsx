import { matchesSearch } from '@office/core/common';
import type { Branch } from '@office/core/organization';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Choice,
  ListCell,
  NothingHere,
  NotLoaded,
  SearchBox,
  Sheet,
  Stack,
} from '@/components/common';
import { useSearch } from '@/hooks/useSearch';
import { layout, space } from '@/theme';

import { useDepartments } from '../hooks/departments';
import { pathName } from '../wording';
import { Indent } from './Indent';

interface DepartmentSheetProps {
  title: string;
  /** Null stands for the choice that `noneLabel` names. */
  chosenIds: (string | null)[];
  onChoose: (branch: Branch | null) => void;
  onClose: () => void;
  /** Offers a choice above the tree that is no department. */
  noneLabel?: string;
  isOffered?: (branch: Branch) => boolean;
  /** Stays open while several are ticked. */
  multiple?: boolean;
  /** Choosing changes something on the server. */
  writes?: boolean;
}

export function DepartmentSheet({
  title,
  chosenIds,
  onChoose,
  onClose,
  noneLabel,
  isOffered = () => true,
  multiple,
  writes,
}: DepartmentSheetProps): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const search = useSearch();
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
      onChange={() => {
        if (!multiple) onClose();
        onChoose(branch);
      }}
    />
  );

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common:done')} onPress={onClose} />}
    >
      <FlashList
        data={tree.filter(
          (branch) => isOffered(branch) && matchesSearch(branch.name, search.typed),
        )}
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
        ListHeaderComponent={
          <Stack gap="small" style={layout.gutter}>
            <SearchBox label={t('departments.search')} search={search} />
            {noneLabel ? choice(null, noneLabel) : null}
          </Stack>
        }
        ListHeaderComponentStyle={styles.header}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.tiny } });
