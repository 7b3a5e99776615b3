import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';

import { blankActivity, copyOfActivity, valuesOfActivity } from '../activityValues';
import { ActivityForm } from '../components/ActivityForm';
import { useActivity } from '../hooks/activities';

export function NewActivityScreen(): ReactElement {
  const { t } = useTranslation('activities');
  return <ActivityForm title={t('editor.new')} initial={blankActivity(useNow())} />;
}

export function CopyActivityScreen({ route }: ScreenProps<'CopyActivity'>): ReactElement {
  const { t } = useTranslation('activities');
  const now = useNow();
  return (
    <LoadedScreen query={useActivity(route.params.id)}>
      {(activity) => (
        <ActivityForm title={t('organizing.copy')} initial={copyOfActivity(activity, now)} />
      )}
    </LoadedScreen>
  );
}

export function EditActivityScreen({ route }: ScreenProps<'EditActivity'>): ReactElement {
  const { t } = useTranslation('activities');
  return (
    <LoadedScreen query={useActivity(route.params.id)}>
      {(activity) => (
        <ActivityForm
          title={t('organizing.edit')}
          initial={valuesOfActivity(activity)}
          stored={activity}
        />
      )}
    </LoadedScreen>
  );
}
