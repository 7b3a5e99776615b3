import type { ArticleStatus } from '@office/core/articles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { FloatingAdd, IconButton, ListRow, PagedList, Segments } from '@/components';
import { TabScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ArticleCard } from '../components/ArticleCard';
import { ArticleFilters, type Filters } from '../components/ArticleFilters';
import { useIsEditor } from '../components/ForEditors';
import { useArticles } from '../hooks/articles';

const SHELVES: ArticleStatus[] = ['published', 'draft'];

/** Keeps what awaits my confirmation in sight, however far down the list it has gone. */
function AwaitedRow(): ReactElement | null {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const awaited = itemsOf(useArticles({ toConfirm: true }).data);
  const [next] = awaited;
  if (!next) return null;
  return (
    <ListRow
      tone="toDo"
      lead="alert-circle"
      title={t('confirming.awaited', { count: awaited.length })}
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
  const status = isEditor ? chosenStatus : 'published';
  const articles = useArticles({ ...filters, status, q: search.query });
  const isNarrowed = Boolean(search.query || filters.type) || filters.tag.length > 0;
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
            {isEditor && (
              <Segments
                options={SHELVES.map((value) => ({ value, label: t(`shelves.${value}`) }))}
                value={status}
                onChange={setChosenStatus}
              />
            )}
            <ArticleFilters search={search} filters={filters} onChange={setFilters} />
            {status === 'published' && !isNarrowed && <AwaitedRow />}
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
