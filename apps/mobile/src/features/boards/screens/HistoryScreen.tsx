import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components';
import { StackScreen } from '@/components/screen';
import type { ScreenProps } from '@/navigation/routes';

import { HistoryRow } from '../components/History';
import { useHistory } from '../hooks/tasks';

export function HistoryScreen({ route }: ScreenProps<'TaskHistory'>): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <StackScreen title={t('history.title')}>
      <PagedList
        query={useHistory(route.params.id)}
        empty={{ icon: 'time-outline', title: t('history.empty'), hint: t('history.emptyHint') }}
        renderItem={(event) => <HistoryRow inFull event={event} />}
      />
    </StackScreen>
  );
}
