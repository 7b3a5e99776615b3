import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListRow, Stack, Text } from '@/components';
import { Scroll } from '@/components/screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { AdministrationScreen } from '../components/AdministrationScreen';
import { InviteDialog } from '../components/InviteDialog';
import { useMembership } from '../components/MembershipProvider';
import { useFirstSteps, type FirstStep } from '../hooks/firstDay';
import { useEditOrganization } from '../hooks/membership';

function Steps(): ReactElement {
  const { t } = useTranslation('organization', { keyPrefix: 'firstSteps' });
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { id } = useMembership().member;
  const [inviting, setInviting] = useState(false);
  const isDone = useFirstSteps();
  const edit = useEditOrganization();
  const steps: [FirstStep, open: () => void][] = [
    ['people', () => setInviting(true)],
    ['departments', () => navigation.navigate('Departments')],
    ['place', () => navigation.navigate('Member', { id })],
    ['board', () => navigation.popTo('Tabs', { screen: 'Boards' })],
    ['article', () => navigation.navigate('NewArticle', { as: 'mustRead' })],
  ];

  return (
    <Scroll>
      <Text color="muted">{t('lead')}</Text>
      <Stack gap="small">
        {steps.map(([step, open]) => (
          <ListRow
            key={step}
            lead={
              isDone?.[step] ? (
                <Icon name="checkmark-circle" color="done" size={28} />
              ) : (
                <Icon name="ellipse-outline" color="muted" size={28} />
              )
            }
            title={t(`${step}.title`)}
            detail={isDone?.[step] ? t('done') : t(`${step}.hint`)}
            onPress={open}
          />
        ))}
      </Stack>
      <Button
        writes
        kind="quiet"
        label={t('hide')}
        busy={edit.isPending}
        onPress={() => edit.mutate({ showsFirstSteps: false }, { onSuccess: goBack })}
      />
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Scroll>
  );
}

export function FirstStepsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <AdministrationScreen title={t('firstSteps.title')}>
      <Steps />
    </AdministrationScreen>
  );
}
