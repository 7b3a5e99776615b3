import { headCountOf } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStructure } from '../hooks/departments';
import { InviteDialog } from './InviteDialog';
import { useIsAdministrator } from './MembershipProvider';

function Steps(): ReactElement {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const [inviting, setInviting] = useState(false);
  const { tree = [], unplacedCount = 0 } = useStructure().data ?? {};
  const hasDepartments = tree.length > 0;

  return (
    <>
      {headCountOf(tree) + unplacedCount === 1 && (
        <Row wrap>
          <Text variant="bodyStrong">{t('firstSteps.title')}</Text>
          <Button
            compact
            kind={hasDepartments ? 'secondary' : 'main'}
            label={t('firstSteps.departments')}
            onPress={() => navigation.navigate('Departments')}
          />
          <Button
            compact
            kind={hasDepartments ? 'main' : 'secondary'}
            label={t('invite.title')}
            onPress={() => setInviting(true)}
          />
        </Row>
      )}
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </>
  );
}

/** Points a new organization's administrator to what comes first, until a colleague joins. */
export function FirstSteps(): ReactElement | null {
  return useIsAdministrator() ? <Steps /> : null;
}
