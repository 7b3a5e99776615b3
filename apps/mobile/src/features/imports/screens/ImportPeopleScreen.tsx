import { PERSON_FIELDS } from '@office/core/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/components';
import { AdministrationScreen, NoMailBanner } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ColumnChoices } from '../components/ColumnChoices';
import { ImportSteps } from '../components/ImportSteps';
import { ShortList } from '../components/ShortList';
import { usePeopleImport } from '../hooks/people';

const renderLine = (line: string): ReactElement => <Text key={line}>{line}</Text>;

function PeopleImport(): ReactElement {
  const { t } = useTranslation('imports', { keyPrefix: 'people' });
  const navigation = useAppNavigation();
  const flow = usePeopleImport();

  return (
    <ImportSteps
      flow={flow}
      kind="people"
      pasteHint={t('pasteHint')}
      renderWarnings={({ added, administrators, sendsMail }) => (
        <>
          {administrators.length > 0 && (
            <Banner
              icon="shield-outline"
              message={t('administratorsWarning', { count: administrators.length })}
            />
          )}
          <ShortList title={t('administrators')} items={administrators} renderItem={renderLine} />
          {added > 0 && !sendsMail && <NoMailBanner />}
        </>
      )}
      renderPreview={({ columns, newDepartments }) => (
        <>
          <ShortList title={t('newDepartments')} items={newDepartments} renderItem={renderLine} />
          <ColumnChoices
            columns={columns}
            fields={PERSON_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) }))}
            onChange={(choice) => flow.change({ columns: choice })}
          />
        </>
      )}
      renderDone={() => (
        <Button label={t('follow')} onPress={() => navigation.replace('Invitations')} />
      )}
    />
  );
}

export function ImportPeopleScreen(): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <AdministrationScreen title={t('people.title')}>
      <PeopleImport />
    </AdministrationScreen>
  );
}
