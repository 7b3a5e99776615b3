import { SEARCH_LIMIT } from '@office/core/common';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Search } from '@/hooks/useSearch';
import { colors, radius, size, space, tint, typography, useIsWideWindow } from '@/theme';

import { Icon } from '../basics/Icon';
import { Input } from '../basics/Input';
import { Row } from '../basics/Stack';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { IconButton } from './IconButton';

interface FilterToggleProps {
  /** How many filters are on. */
  count: number;
  onPress: () => void;
}

export function FilterToggle({ count, onPress }: FilterToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={count > 0 ? t('filterOn', { count }) : t('filter')}
      onPress={onPress}
      style={[styles.outlined, styles.filter, count > 0 && styles.filterOn]}
    >
      <Text variant="bodyStrong">{t('filter')}</Text>
      {count > 0 ? (
        <Text variant="bodyStrong">({count})</Text>
      ) : (
        <Icon name="filter" color="text" size={18} />
      )}
    </Tappable>
  );
}

interface SearchBoxProps {
  ref?: Ref<TextInput>;
  label: string;
  search: Search;
  filter?: FilterToggleProps;
  /** A picker takes `whenWide`, since a phone's keyboard would cover its list. */
  autoFocus?: boolean | 'whenWide';
  onSubmit?: () => void;
}

export function SearchBox({
  ref,
  label,
  search,
  filter,
  autoFocus,
  onSubmit,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  return (
    <Row>
      <View style={styles.box}>
        <Input
          ref={ref}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={search.typed}
          onChangeText={search.setTyped}
          onSubmitEditing={onSubmit}
          blurOnSubmit={!onSubmit}
          maxLength={SEARCH_LIMIT}
          autoFocus={autoFocus === 'whenWide' ? isWide : autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[
            typography.label,
            styles.outlined,
            styles.input,
            search.typed !== '' && styles.clearable,
          ]}
        />
        <View style={styles.glass}>
          <Icon name="search" />
        </View>
        {search.typed !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('clearSearch')}
              onPress={() => search.setTyped('')}
            />
          </View>
        )}
      </View>
      {filter && <FilterToggle {...filter} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  outlined: {
    minHeight: size.button,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  input: { paddingLeft: size.touch, paddingRight: space.small, color: colors.text },
  clearable: { paddingRight: size.touch },
  glass: { position: 'absolute', left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
  },
  filterOn: { borderColor: colors.accent, backgroundColor: tint('accent') },
});
