import type { ArticleOverview, ArticleStatus } from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd, IconButton, ListRow, PagedList, Segments } from '@/components';
import { TabScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ArticleCard } from '../components/ArticleCard';
import { ArticleFilters, type Filters } from '../components/ArticleFilters';
import { useIsEditor } from '../components/ForEditors';
import { useArticles, useOverview } from '../hooks/articles';

const STATUSES: ArticleStatus[] = ['published', 'draft'];

/** Keeps what awaits my confirmation in sight, however far down the list it has gone. */
function AwaitedRow({ toConfirmCount, nextToConfirm: next }: ArticleOverview): ReactElement | null {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  if (!next) return null;
  return (
    <ListRow
      tone="toDo"
      lead="alert-circle"
      title={t('confirming.awaited', { count: toConfirmCount })}
      detail={next.title}
      onPress={() => navigation.navigate('Article', { id: next.id })}
    />
  );
}

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const isEditor = useIsEditor();
  const search = useSearch();
  const [filters, setFilters] = useState<Filters>({ tag: [] });
  const [chosenStatus, setChosenStatus] = useState<ArticleStatus>('published');
  const overview = useOverview();
  // Someone who is no editor may still hold drafts, to read or to delete.
  const hasDrafts = isEditor || Boolean(overview?.draftCount);
  const status = hasDrafts ? chosenStatus : 'published';
  const articles = useArticles({ ...filters, status, q: search.query });
  const isNarrowed =
    Boolean(search.query || filters.type || filters.forMyDepartment) || filters.tag.length > 0;
  const emptyList = isEditor ? status : 'reader';
  const empty = isNarrowed ? 'search' : emptyList;

  return (
    <TabScreen
      title={t('title')}
      actions={
        isEditor && (
          <IconButton
            icon="pricetags-outline"
            label={t('tags.manage')}
            onPress={() => navigation.navigate('Tags')}
          />
        )
      }
    >
      <PagedList
        query={articles}
        header={
          <>
            {hasDrafts && (
              <Segments
                options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
                value={status}
                onChange={setChosenStatus}
              />
            )}
            <ArticleFilters search={search} filters={filters} onChange={setFilters} />
            {status === 'published' && !isNarrowed && overview && <AwaitedRow {...overview} />}
          </>
        }
        renderItem={(article) => <ArticleCard article={article} query={search.query} />}
        empty={{
          icon: 'newspaper-outline',
          title: t(`empty.${empty}.title`),
          hint: t(`empty.${empty}.hint`),
        }}
      />
      {isEditor && (
        <FloatingAdd label={t('create')} onPress={() => navigation.navigate('NewArticle')} />
      )}
    </TabScreen>
  );
}
