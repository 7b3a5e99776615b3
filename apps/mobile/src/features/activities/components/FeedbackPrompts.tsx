import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { ListRow } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useActivities } from '../hooks/activities';

const MOST_PROMPTS = 2;

export function FeedbackPrompts(): ReactElement[] {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  return itemsOf(useActivities('unrated').data)
    .slice(0, MOST_PROMPTS)
    .map(({ id, title }) => (
      <ListRow
        key={id}
        tone="toDo"
        lead="star-outline"
        title={t('feedback.prompt', { title })}
        detail={t('feedback.give')}
        onPress={() => navigation.navigate('Activity', { id })}
      />
    ));
}
