import { TopicView } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd, PagedList, SearchBox, Segments } from '@/components';
import { StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TopicCard } from '../components/TopicCard';
import { useTopics } from '../hooks/topics';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const now = useNow();
  const search = useSearch();
  const [view, setView] = useState<TopicView>('all');
  const topics = useTopics({ q: search.query, view });
  const emptiness = search.query ? 'search' : view;

  return (
    <StackScreen title={t('title')}>
      <PagedList
        query={topics}
        header={
          <>
            <Segments
              options={TopicView.options.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <SearchBox label={t('search')} search={search} />
          </>
        }
        empty={{
          icon: 'chatbubbles-outline',
          title: t(`empty.${emptiness}.title`),
          hint: t(`empty.${emptiness}.hint`),
        }}
        renderItem={(topic) => <TopicCard topic={topic} query={search.query} now={now} />}
      />
      <FloatingAdd label={t('newTopic')} onPress={() => navigation.navigate('NewTopic')} />
    </StackScreen>
  );
}
