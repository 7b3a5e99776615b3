import type { Departure } from '@office/core/offboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Dialog, Loaded, nameOf, Section, Text } from '@/components';
import { useMe } from '@/features/organization';

import { useDeleteAccount, useDeparture, useLeave } from '../hooks/offboarding';
import { Consequence, HandoverCounts, hasAnything } from './Consequences';

type Way = 'leaving' | 'deletion';

function Outcome({ way, departure }: { way: Way; departure: Departure }): ReactElement {
  const { t } = useTranslation('offboarding');
  if (departure.outcome === 'last_administrator') {
    return <Banner message={t('departure.lastAdministrator')} />;
  }
  return (
    <>
      {way === 'deletion' ? (
        <Section title={t('deletion.erased')}>
          <Consequence icon="person-outline" text={t('deletion.account')} />
          <Consequence icon="lock-closed-outline" text={t('deletion.private')} />
        </Section>
      ) : (
        <Text variant="label" color="body">
          {t('leaving.lead')}
        </Text>
      )}
      {departure.outcome === 'only_member' ? (
        <Banner tone="overdue" icon="warning-outline" message={t('departure.onlyMember')} />
      ) : (
        <Section title={t('departure.stays')}>
          <Consequence icon="chatbubbles-outline" text={t('departure.shared')} />
        </Section>
      )}
      {departure.outcome === 'handover' && hasAnything(departure.handover) && (
        <Section title={t('handover.title')}>
          <HandoverCounts handover={departure.handover} />
          <Text color="muted">{t('handover.rule', { name: nameOf(departure.successor) })}</Text>
        </Section>
      )}
    </>
  );
}

export function DepartureDialog({ way, onClose }: { way: Way; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['offboarding', 'common']);
  const name = useMe().data?.organization?.name ?? '';
  const departure = useDeparture();
  const depart = { leaving: useLeave(), deletion: useDeleteAccount() }[way];
  const isPossible = departure.data && departure.data.outcome !== 'last_administrator';

  return (
    <Dialog
      title={t(`${way}.title`, { name })}
      onClose={onClose}
      footer={
        <>
          {isPossible && (
            <Button
              writes
              kind="destructive"
              label={t(`${way}.action`)}
              busy={depart.isPending}
              onPress={() => depart.mutate()}
            />
          )}
          <Button kind="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <Loaded query={departure}>{(loaded) => <Outcome way={way} departure={loaded} />}</Loaded>
    </Dialog>
  );
}
