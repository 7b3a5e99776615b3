import type { Tag } from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import {
  ActionMenu,
  confirmed,
  ListRow,
  PagedList,
  SearchBox,
  type MenuAction,
} from '@/components';
import { StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';

import { ForEditors } from '../components/ForEditors';
import { MergeTagSheet, RenameTagDialog } from '../components/TagDialogs';
import { useDeleteTag, useTags } from '../hooks/tags';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const search = useSearch();
  const tags = useTags({ q: search.query, counted: true });
  const deleteTag = useDeleteTag();
  const [renaming, setRenaming] = useState<Tag>();
  const [merging, setMerging] = useState<Tag>();

  async function remove({ id, name }: Tag): Promise<void> {
    const isSure = await confirmed({
      title: t('deleting.title', { title: name }),
      message: t('tags.deleting'),
      action: t('actions.delete'),
      destructive: true,
    });
    if (isSure) deleteTag.mutate(id);
  }

  const actionsOn = (tag: Tag): MenuAction[] => [
    { icon: 'pencil', label: t('tags.rename'), writes: true, onPress: () => setRenaming(tag) },
    { icon: 'git-merge', label: t('tags.merge'), writes: true, onPress: () => setMerging(tag) },
    {
      icon: 'trash-outline',
      label: t('actions.delete'),
      destructive: true,
      writes: true,
      onPress: () => remove(tag),
    },
  ];

  return (
    <ForEditors>
      <StackScreen title={t('tags.title')}>
        <PagedList
          query={tags}
          gap="small"
          header={<SearchBox label={t('tags.search')} search={search} />}
          renderItem={(tag) => (
            <ListRow title={tag.name} detail={t('tags.articles', { count: tag.articleCount ?? 0 })}>
              <ActionMenu
                // The list reuses rows, and an open menu must not pass to another tag.
                key={tag.id}
                label={t('tags.actions', { name: tag.name })}
                actions={actionsOn(tag)}
              />
            </ListRow>
          )}
          empty={{ icon: 'pricetags-outline', title: t('tags.none'), hint: t('tags.noneHint') }}
        />
        {renaming && (
          <RenameTagDialog
            tag={itemsOf(tags.data).find(({ id }) => id === renaming.id) ?? renaming}
            onClose={() => setRenaming(undefined)}
          />
        )}
        {merging && <MergeTagSheet tag={merging} onClose={() => setMerging(undefined)} />}
      </StackScreen>
    </ForEditors>
  );
}
