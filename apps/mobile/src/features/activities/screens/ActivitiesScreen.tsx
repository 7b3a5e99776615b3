import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { FloatingAdd, PagedList, SearchBox, Segments } from '@/components';
import { TabScreen } from '@/components/screen';
import { MyDepartmentChip, useHolds } from '@/features/organization';
import { useSearch } from '@/hooks/useSearch';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ActivityCard } from '../components/ActivityCard';
import { AverageScores } from '../components/AverageScores';
import { FeedbackPrompts } from '../components/FeedbackPrompts';
import { useActivities } from '../hooks/activities';

const VIEWS = ['upcoming', 'mine', 'past'] as const;

export function ActivitiesScreen(): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const isOrganizer = useHolds('organize_activity');
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const search = useSearch();
  const [forMyDepartment, setForMyDepartment] = useState(false);
  const activities = useActivities(view, { q: search.query, forMyDepartment });
  const emptyView = view === 'upcoming' && isOrganizer ? 'organizer' : view;
  const empty = search.query || forMyDepartment ? 'search' : emptyView;

  return (
    <TabScreen title={t('title')}>
      <PagedList
        query={activities}
        header={
          <>
            <Segments
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <SearchBox label={t('search')} search={search} />
            <MyDepartmentChip selected={forMyDepartment} onChange={setForMyDepartment} />
            {view !== 'past' && !search.query && <FeedbackPrompts />}
            {view === 'past' && <AverageScores activities={itemsOf(activities.data)} />}
          </>
        }
        empty={{
          icon: 'ticket-outline',
          title: t(`empty.${empty}.title`),
          hint: t(`empty.${empty}.hint`),
        }}
        renderItem={(activity) => <ActivityCard activity={activity} />}
      />
      {isOrganizer && (
        <FloatingAdd label={t('create')} onPress={() => navigation.navigate('NewActivity')} />
      )}
    </TabScreen>
  );
}
