import { nearestOccurrence } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, SearchBox } from '@/components';
import { StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSearch';

import { eventOfItem } from '../calendarEvents';
import { EventCard } from '../components/EventCard';
import { useItemSearch } from '../hooks/items';
import { describeWhen } from '../wording';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const now = useNow();
  const search = useSearch();
  return (
    <StackScreen title={t('search.title')}>
      <PagedList
        query={useItemSearch(search.query)}
        header={<SearchBox label={t('search.label')} search={search} autoFocus />}
        empty={{ icon: 'search', title: t('search.none'), hint: t('search.noneHint') }}
        renderItem={(item) => {
          const event = eventOfItem(item, nearestOccurrence(item, now));
          return <EventCard event={event} now={now} when={describeWhen(event)} />;
        }}
      />
    </StackScreen>
  );
}
