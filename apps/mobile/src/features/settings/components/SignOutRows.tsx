import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmed, ListRow } from '@/components';
import { useSignOut, useSignOutEverywhere } from '@/features/auth';

/** Works offline too. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  return (
    <ListRow
      tone="overdue"
      lead="log-out-outline"
      title={t('signOut')}
      onPress={() => signOut.mutate()}
    />
  );
}

export function SignOutEverywhereRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'everywhere' });
  const signOutEverywhere = useSignOutEverywhere();

  async function askFirst(): Promise<void> {
    const question = { title: t('title'), message: t('message'), action: t('action') };
    if (await confirmed({ ...question, destructive: true })) signOutEverywhere.mutate();
  }

  return (
    <ListRow writes tone="overdue" lead="globe-outline" title={t('action')} onPress={askFirst} />
  );
}
