import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, SearchBox, Sheet, Stack, type ButtonProps } from '@/components';
import type { Search } from '@/hooks/useSearch';
import { layout, space, useIsWideWindow } from '@/theme';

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
  children,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const searchBox = useRef<TextInput>(null);

  useEffect(() => {
    // On a phone, the keyboard would cover the list.
    if (!isWide) return;
    // `autoFocus` comes too soon: a dialog underneath would take the focus back.
    const timer = setTimeout(() => searchBox.current?.focus());
    return () => clearTimeout(timer);
  }, [isWide]);

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('done')} onPress={onClose} {...done} />}
    >
      <Stack gap="tiny" style={[layout.gutter, styles.search]}>
        <SearchBox ref={searchBox} label={searchLabel} search={search} />
        {underSearch}
      </Stack>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.small } });
