import { TopicView } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd, IconButton, PagedList, SearchBox, Segments } from '@/components';
import { StackScreen } from '@/components/screen';
import { MyDepartmentChip } from '@/features/organization';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NewMessageSheet } from '../components/NewMessageSheet';
import { TopicCard } from '../components/TopicCard';
import { useTopics } from '../hooks/topics';

export function TopicsScreen(): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const now = useNow();
  const search = useSearch();
  const [view, setView] = useState<TopicView>('all');
  const [forMyDepartment, setForMyDepartment] = useState(false);
  const [messaging, setMessaging] = useState(false);
  const topics = useTopics({ q: search.query, view, forMyDepartment });
  const emptiness = search.query || forMyDepartment ? 'search' : view;

  return (
    <StackScreen
      title={t('title')}
      actions={
        <IconButton
          writes
          icon="create-outline"
          label={t('message.new')}
          onPress={() => setMessaging(true)}
        />
      }
    >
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

            <MyDepartmentChip selected={forMyDepartment} onChange={setForMyDepartment} />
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
      {messaging && <NewMessageSheet onClose={() => setMessaging(false)} />}
    </StackScreen>
  );
}
