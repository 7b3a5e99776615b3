import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, SearchBox, Sheet, Stack } from '@/components/common';
import type { Search } from '@/hooks/useSearch';
import { layout, space, useIsWide } from '@/theme';

export interface PickerProps {
  title: string;
  onClose: () => void;
  /** Stays open while several are ticked. */
  multiple?: boolean;
}

interface PickerSheetProps extends PickerProps {
  search: Search;
  searchLabel: string;
  underSearch?: ReactNode;
  children: ReactNode;
}

/** A long list to pick from, under a search box that stays in view. */
export function PickerSheet({
  title,
  onClose,
  multiple,
  search,
  searchLabel,
  underSearch,
  children,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  // On a phone, the keyboard would cover the list.
  const autoFocus = useIsWide();
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      <Stack gap="tiny" style={[layout.gutter, styles.search]}>
        <SearchBox label={searchLabel} search={search} autoFocus={autoFocus} />
        {underSearch}
      </Stack>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.small } });
