import { isShared, namesAnyone, type BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section, Stack, Text } from '@/components';
import { AudienceLine } from '@/features/organization';

import { canShare, ShareDialog, sharingOf, WAYS_IN } from './ShareDialog';

export function SharingSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const [sharing, setSharing] = useState(false);
  const shares = sharingOf(board);
  const isPersonal = board.kind === 'personal';

  return (
    <Section
      title={t('sharing.title')}
      action={
        canShare(board) && (
          <Button
            compact
            writes
            kind="quiet"
            icon="share-social-outline"
            label={t('sharing.action')}
            onPress={() => setSharing(true)}
          />
        )
      }
    >
      {isShared(board) ? (
        WAYS_IN.filter((way) => namesAnyone(shares[way])).map((way) => (
          <Stack key={way} gap="tiny">
            <Text variant="bodyStrong">{t(`sharing.${way}.label`)}</Text>
            <AudienceLine on="page" audience={shares[way]} />
          </Stack>
        ))
      ) : (
        <Text color="muted">{t(isPersonal ? 'sharing.personal' : 'sharing.none')}</Text>
      )}
      {sharing && <ShareDialog board={board} onClose={() => setSharing(false)} />}
    </Section>
  );
}
