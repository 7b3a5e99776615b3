import {
  distinctTags,
  includesTag,
  TAG_LIMIT,
  tagKey,
  TagNames,
  toggleTag,
  type Tag,
} from '@office/core/articles';
import { tidy } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { Button, Choice, PagedList, SearchBox, Sheet, Text } from '@/components';
import { ErrorText } from '@/components/form';
import { useSearch } from '@/hooks/useSearch';
import { inAList } from '@/i18n/lines';

import { useTags } from '../hooks/tags';
import { ChosenTags, type ChosenTagsProps } from './ChosenTags';

interface TagSheetProps extends ChosenTagsProps {
  title: string;
  /** Offers to make a tag of what is typed. */
  creates?: boolean;
  onClose: () => void;
}

/** Picks any number of tags, by name. Typing narrows the suggestions. */
export function TagSheet({
  title,
  names,
  onChange,
  creates,
  onClose,
}: TagSheetProps): ReactElement {
  const { t } = useTranslation(['articles', 'common']);
  const search = useSearch();
  const tags = useTags({ q: search.query });
  const isFull = names.length >= TAG_LIMIT;
  const typed = creates && tidy(search.typed) ? TagNames.safeParse([search.typed]) : undefined;
  const listedAs = (typedName: string): string | undefined =>
    itemsOf(tags.data).find(({ name }) => tagKey(name) === tagKey(typedName))?.name;

  function addTyped(): void {
    if (!typed?.data || isFull) return;
    onChange(distinctTags([...names, ...typed.data.map((name) => listedAs(name) ?? name)]));
    search.setTyped('');
  }

  function toggle(name: string): void {
    onChange(toggleTag(names, name));
    // Otherwise Done would make a new tag of the letters that were typed to find this one.
    if (creates) search.setTyped('');
  }

  function finish(): void {
    addTyped();
    onClose();
  }

  function renderTag({ name }: Tag): ReactElement {
    const checked = includesTag(names, name);
    return (
      <Choice
        role="checkbox"
        label={name}
        checked={checked}
        disabled={isFull && !checked}
        onChange={() => toggle(name)}
      />
    );
  }

  const header = (
    <>
      <SearchBox
        label={t(creates ? 'tags.findOrAdd' : 'tags.search')}
        search={search}
        autoFocus={creates || 'whenWide'}
        onSubmit={creates ? addTyped : undefined}
      />
      <ChosenTags names={names} onChange={onChange} />
      {isFull && <Text color="muted">{t('tags.full', { count: TAG_LIMIT })}</Text>}
      {typed?.error?.issues.map(({ message }) => (
        <ErrorText key={message} message={message} />
      ))}
      {typed?.success && !listedAs(search.typed) && !isFull && (
        <Button
          compact
          kind="quiet"
          icon="add"
          label={t('tags.add', { name: inAList(typed.data), count: typed.data.length })}
          onPress={addTyped}
        />
      )}
    </>
  );

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={finish} />}
    >
      <PagedList
        query={tags}
        gap="tiny"
        header={header}
        renderItem={renderTag}
        empty={{
          icon: 'pricetags-outline',
          title: t('tags.none'),
          hint: t(creates ? 'tags.typeToAdd' : 'tags.noneHint'),
        }}
      />
    </Sheet>
  );
}
