import { BoardShares, isShared, type BoardDetail } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, nameOf, Pill, Row, Section, Text } from '@/components/common';
import { FormDialog, useCheckedForm } from '@/components/form';
import { DepartmentsField, MembersField, useDepartments } from '@/features/organization';

import { useShareBoard } from '../hooks/boards';

function ShareDialog({
  board,
  onClose,
}: {
  board: BoardDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('boards');
  const form = useCheckedForm<BoardShares, BoardDetail>({
    schema: BoardShares,
    initial: { departmentIds: board.departmentIds, memberIds: board.memberIds },
    send: useShareBoard(board.id).mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('sharing.dialog')} onClose={onClose}>
      <DepartmentsField
        form={form}
        name="departmentIds"
        label={t('sharing.departments')}
        hint={t('sharing.departmentsHint')}
      />
      <MembersField
        form={form}
        name="memberIds"
        label={t('sharing.people')}
        known={board.namedMembers}
        without={[board.ownerId]}
      />
    </FormDialog>
  );
}

export function SharingSettings({ board }: { board: BoardDetail }): ReactElement {
  const { t } = useTranslation('boards');
  const [sharing, setSharing] = useState(false);
  const departments = useDepartments().data?.filter(({ id }) => board.departmentIds.includes(id));
  const isPersonal = board.kind === 'personal';

  return (
    <Section
      title={t('sharing.title')}
      action={
        board.can.manage &&
        !isPersonal && (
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
