import type { Departure } from '@office/core/offboarding';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Dialog, ListRow, Loaded, nameOf, Section, Text } from '@/components';

import { useDeleteAccount, useDeparture } from '../hooks/offboarding';
import { Consequence, HandoverCounts, hasAnything } from './Consequences';

function Outcome({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation('offboarding');
  if (departure.outcome === 'last_administrator') {
    return <Banner message={t('deletion.lastAdministrator')} />;
  }
  return (
    <>
      <Section title={t('deletion.erased')}>
        <Consequence icon="person-outline" text={t('deletion.account')} />
        <Consequence icon="lock-closed-outline" text={t('deletion.private')} />
      </Section>
      {departure.outcome === 'only_member' ? (
        <Banner tone="overdue" icon="warning-outline" message={t('deletion.onlyMember')} />
      ) : (
        <Section title={t('deletion.stays')}>
          <Consequence icon="chatbubbles-outline" text={t('deletion.shared')} />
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

function DeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['offboarding', 'common']);
  const departure = useDeparture();
  const deleteAccount = useDeleteAccount();
  const isPossible = departure.data && departure.data.outcome !== 'last_administrator';

  return (
    <Dialog
      title={t('deletion.title')}
      onClose={onClose}
      footer={
        <>
          {isPossible && (
            <Button
              writes
              kind="destructive"
              label={t('deletion.action')}
              busy={deleteAccount.isPending}
              onPress={() => deleteAccount.mutate()}
            />
          )}
          <Button kind="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <Loaded query={departure}>{(loaded) => <Outcome departure={loaded} />}</Loaded>
    </Dialog>
  );
}

/** A row for Settings, or with `asLink` a link, for someone who has no organization. */
export function DeleteAccountRow({ asLink }: { asLink?: boolean }): ReactElement {
  const { t } = useTranslation('offboarding');
  const [open, setOpen] = useState(false);
  return (
    <>
      {asLink ? (
        <Button kind="link" label={t('deletion.open')} onPress={() => setOpen(true)} />
      ) : (
        <ListRow
          lead="trash-outline"
          tone="overdue"
          title={t('deletion.open')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <DeletionDialog onClose={() => setOpen(false)} />}
    </>
  );
}
