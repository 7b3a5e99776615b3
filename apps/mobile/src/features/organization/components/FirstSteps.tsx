import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useFirstSteps } from '../hooks/firstDay';
import { useIsAdministrator, useMembership } from './MembershipProvider';

function FirstStepsRow(): ReactElement {
  const { t } = useTranslation('organization', { keyPrefix: 'firstSteps' });
  const navigation = useAppNavigation();
  const steps = Object.values(useFirstSteps() ?? {});
  const progress = { done: steps.filter(Boolean).length, total: steps.length };
  return (
    <ListRow
      lead="rocket-outline"
      tone="accent"
      title={t('title')}
      detail={steps.length > 0 ? t('progress', progress) : undefined}
      onPress={() => navigation.navigate('FirstSteps')}
    />
  );
}

/** Leads a new organization's administrators to their first steps, until one puts the list away. */
export function FirstSteps(): ReactElement | null {
  const { showsFirstSteps } = useMembership().organization;
  return useIsAdministrator() && showsFirstSteps ? <FirstStepsRow /> : null;
}
