import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { StackScreen } from '@/components/screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ImportedCalendars } from '../components/ImportedCalendars';
import { ImportSteps } from '../components/ImportSteps';
import { useCalendarImport } from '../hooks/calendar';

export function ImportCalendarScreen(): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'calendar' });
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('title')}>
      <ImportSteps
        flow={useCalendarImport()}
        kind="calendar"
        history={<ImportedCalendars />}
        renderDone={() => (
          <Button
            label={t('open')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
          />
        )}
      />
    </StackScreen>
  );
}
