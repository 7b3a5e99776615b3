import type { Passkey } from '@office/core/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmed, IconButton, ListRow, Loaded, Section, Text } from '@/components';
import { formatDate } from '@/i18n/dates';
import { passkeyDevice } from '@/platform/passkeys';

import { useAddPasskey, usePasskeys, useRemovePasskey } from '../hooks/passkeys';

function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey): ReactElement {
  const { t } = useTranslation('auth');
  const removal = useRemovePasskey();
  const added = formatDate(createdAt);

  async function remove(): Promise<void> {
    const isSure = await confirmed({
      title: t('passkey.removeTitle'),
      message: t('passkey.removeMessage', { name }),
      action: t('passkey.remove'),
      destructive: true,
    });
    if (isSure) removal.mutate(id);
  }

  return (
    <ListRow
      lead="key-outline"
      title={name}
      detail={
        lastUsedAt
          ? t('passkey.lastUsed', { added, used: formatDate(lastUsedAt) })
          : t('passkey.neverUsed', { added })
      }
    >
      <IconButton
        writes
        icon="trash-outline"
        label={t('passkey.removeNamed', { name })}
        onPress={remove}
      />
    </ListRow>
  );
}

export function PasskeysSection(): ReactElement {
  const { t } = useTranslation('auth');
  const add = useAddPasskey();
  return (
    <Section title={t('passkey.title')}>
      <Text color="muted">{t('passkey.about')}</Text>
      <Loaded query={usePasskeys()}>
        {(passkeys) => passkeys.map((passkey) => <PasskeyRow key={passkey.id} {...passkey} />)}
      </Loaded>
      {passkeyDevice.authenticator ? (
        <Button
          writes
          compact
          kind="quiet"
          icon="add"
          label={t('passkey.add')}
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      ) : (
        <Text color="muted">{t('passkey.unavailable')}</Text>
      )}
    </Section>
  );
}
