import {
  ArticleType,
  distinctTags,
  includesTag,
  toggleTag,
  type ArticleFilter,
} from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { itemsOf } from '@/api/paging';
import { Chip, Row, SearchBox } from '@/components';
import { MyDepartmentChip } from '@/features/organization';
import type { Search } from '@/hooks/useSearch';
import { layout, space, useIsWide } from '@/theme';

import { useTags } from '../hooks/tags';
import { TagSheet } from './TagSheet';

/** The others are behind the Filter button. */
const TAGS_AT_HAND = 8;

export interface Filters extends Pick<ArticleFilter, 'type' | 'forMyDepartment'> {
  tag: string[];
}

interface ArticleFiltersProps {
  search: Search;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function ArticleFilters({ search, filters, onChange }: ArticleFiltersProps): ReactElement {
  const { t } = useTranslation('articles');
  const isWide = useIsWide();
  const [open, setOpen] = useState(false);
  const { type, tag } = filters;
  const atHand = itemsOf(useTags({ q: '' }).data).slice(0, TAGS_AT_HAND);

  const tagChips = distinctTags([...atHand.map(({ name }) => name), ...tag]).map((name) => (
    <Chip
      key={name}
      label={t('tags.shown', { name })}
      selected={includesTag(tag, name)}
      onPress={() => onChange({ ...filters, tag: toggleTag(tag, name) })}
    />
  ));
  const moreChips = (
    <>
      <MyDepartmentChip
        selected={filters.forMyDepartment === true}
        onChange={(selected) => onChange({ ...filters, forMyDepartment: selected || undefined })}
      />
      {tagChips}
    </>
  );

  return (
    <>
      <SearchBox
        label={t('search')}
        search={search}
        filter={{ count: tag.length, onPress: () => setOpen(true) }}
      />
      <View>
        <Row wrap style={styles.chips}>
          {ArticleType.options.map((each) => (
            <Chip
              key={each}
              label={t(`types.${each}.many`)}
              selected={each === type}
              onPress={() => onChange({ ...filters, type: each === type ? undefined : each })}
            />
          ))}
          {isWide && moreChips}
        </Row>
        {!isWide && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.edgeToEdge}
          >
            <Row style={layout.gutter}>{moreChips}</Row>
          </ScrollView>
        )}
      </View>
      {open && (
        <TagSheet
          title={t('tags.filter')}
          names={tag}
          onChange={(names) => onChange({ ...filters, tag: names })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  edgeToEdge: { marginHorizontal: -space.medium },
});
