import { isShared, type BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, nameOf, Pill, Row, Section, Text } from '@/components';
import { useDepartments } from '@/features/organization';

import { canShare, ShareDialog } from './ShareDialog';

export function SharingSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const [sharing, setSharing] = useState(false);
  const departments = useDepartments().data?.filter(({ id }) => board.departmentIds.includes(id));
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
        <Row wrap>
          {departments?.map(({ id, name }) => (
            <Pill key={id} tone="info" icon="people-outline" label={name} />
          ))}
          {board.namedMembers.map((member) => (
            <Pill key={member.id} icon="person-outline" label={nameOf(member)} />
          ))}
        </Row>
      ) : (
        <Text color="muted">{t(isPersonal ? 'sharing.personal' : 'sharing.none')}</Text>
      )}
      {sharing && <ShareDialog board={board} onClose={() => setSharing(false)} />}
    </Section>
  );
}
