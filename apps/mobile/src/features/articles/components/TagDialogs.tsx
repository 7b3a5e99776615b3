import { TAG_NAME_LIMIT, TagEdit, type Tag } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, confirmed, PagedList, SearchBox, Sheet } from '@/components';
import { FormDialog, TextField, useEditor } from '@/components/form';
import { useSearch } from '@/hooks/useSearch';

import { useMergeTag, useRenameTag, useTags } from '../hooks/tags';

interface TagDialogProps {
  tag: Tag;
  onClose: () => void;
}

export function RenameTagDialog({ tag, onClose }: TagDialogProps): ReactElement {
  const { t } = useTranslation('articles');
  const renameTag = useRenameTag();
  const form = useEditor({
    schema: TagEdit,
    initial: { name: tag.name },
    stored: tag,
    valuesOf: ({ name }) => ({ name }),
    edit: ({ name = tag.name, ...which }) => renameTag.mutateAsync({ ...which, name }),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('tags.renaming')} onClose={onClose}>
      <TextField autoFocus form={form} name="name" label={t('tags.name')} limit={TAG_NAME_LIMIT} />
    </FormDialog>
  );
}

export function MergeTagSheet({ tag, onClose }: TagDialogProps): ReactElement {
  const { t } = useTranslation('articles');
  const search = useSearch();
  const tags = useTags({ q: search.query });
  const mergeTag = useMergeTag();

  async function merge(into: Tag): Promise<void> {
    const names = { name: tag.name, into: into.name };
    const isSure = await confirmed({
      title: t('tags.merging.question', names),
      message: t('tags.merging.message', names),
      action: t('tags.merge'),
    });
    if (isSure) mergeTag.mutate({ id: tag.id, intoId: into.id }, { onSuccess: onClose });
  }

  return (
    <Sheet tall title={t('tags.merging.title', { name: tag.name })} onClose={onClose}>
      <PagedList
        query={tags}
        gap="tiny"
        header={<SearchBox label={t('tags.search')} search={search} autoFocus="whenWide" />}
        renderItem={(into) => (
          <Choice
            writes
            role="radio"
            label={into.name}
            checked={false}
            disabled={into.id === tag.id}
            onChange={() => void merge(into)}
          />
        )}
        empty={{ icon: 'pricetags-outline', title: t('tags.none'), hint: t('tags.noneHint') }}
      />
    </Sheet>
  );
}
