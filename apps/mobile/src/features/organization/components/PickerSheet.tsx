import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, SearchBox, Sheet, Stack, type ButtonProps } from '@/components';
import type { Search } from '@/hooks/useSearch';
import { layout, space } from '@/theme';

export interface PickerProps {
  title: string;
  onClose: () => void;
  /** Stays open while several are ticked. */
  multiple?: boolean;
  /** The button that ends such a choice, where it does more than close the sheet. */
  done?: ButtonProps;
}

interface PickerSheetProps extends PickerProps {
  search: Search;
  searchLabel: string;
  underSearch?: ReactNode;
  onSubmit?: () => void;
  children: ReactNode;
}

/** A long list to pick from, under a search box that stays in view. */
export function PickerSheet({
  title,
  onClose,
  multiple,
  done,
  search,
  searchLabel,
  underSearch,
  onSubmit,
  children,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('done')} onPress={onClose} {...done} />}
    >
      <Stack gap="tiny" style={[layout.gutter, styles.search]}>
        <SearchBox label={searchLabel} search={search} autoFocus="whenWide" onSubmit={onSubmit} />
        {underSearch}
      </Stack>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.small } });
