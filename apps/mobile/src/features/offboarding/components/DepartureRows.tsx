import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components';

import { DepartureDialog } from './DepartureDialog';

export function LeaveRow(): ReactElement {
  const { t } = useTranslation('offboarding');
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        lead="exit-outline"
        tone="overdue"
        title={t('leaving.open')}
        onPress={() => setOpen(true)}
      />
      {open && <DepartureDialog way="leaving" onClose={() => setOpen(false)} />}
    </>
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
      {open && <DepartureDialog way="deletion" onClose={() => setOpen(false)} />}
    </>
  );
}
