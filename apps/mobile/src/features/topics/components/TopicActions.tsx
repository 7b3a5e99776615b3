import type { Attention, Topic } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, confirmed, IconButton, showSuccess } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAttend, useDeleteTopic, useEditTopic } from '../hooks/topics';
import { AudienceDialog } from './AudienceDialog';
import { RenameDialog } from './RenameDialog';

export function TopicActions({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('topics');
  const { id, title, pinned, locked, attention, can } = topic;
  const navigation = useAppNavigation();
  const attend = useAttend(id);
  const editTopic = useEditTopic();
  const deleteTopic = useDeleteTopic(id);
  const [dialog, setDialog] = useState<'rename' | 'audience'>();
  const closeDialog = (): void => setDialog(undefined);

  function toggle(wanted: Attention): void {
    const earlier = topic.followedBefore ? 'following' : 'normal';
    const next = attention === wanted ? earlier : wanted;
    attend.mutate(next, { onSuccess: () => showSuccess(t(`attention.${next}`)) });
  }

  async function remove(): Promise<void> {
    const question = { title: t('deleting.title', { title }), message: t('deleting.message') };
    if (await confirmed({ ...question, action: t('deleting.action'), destructive: true })) {
      deleteTopic.mutate(undefined, { onSuccess: () => navigation.popTo('Topics') });
    }
  }

  return (
    <>
      <IconButton
        icon={attention === 'following' ? 'star' : 'star-outline'}
        label={t(attention === 'following' ? 'actions.unfollow' : 'actions.follow')}
        writes
        onPress={() => toggle('following')}
      />
      <ActionMenu
        label={t('menu')}
        actions={[
          {
            icon: attention === 'muted' ? 'notifications-outline' : 'notifications-off-outline',
            label: t(attention === 'muted' ? 'actions.unmute' : 'actions.mute'),
            writes: true,
            onPress: () => toggle('muted'),
          },
          can.rename && {
            icon: 'pencil',
            label: t('actions.rename'),
            writes: true,
            onPress: () => setDialog('rename'),
          },
          can.changeAudience && {
            icon: 'people-outline',
            label: t('actions.audience'),
            writes: true,
            onPress: () => setDialog('audience'),
          },
          can.moderate && {
            icon: 'pin-outline',
            label: t(pinned ? 'actions.unpin' : 'actions.pin'),
            writes: true,
            onPress: () => editTopic.mutate({ id, pinned: !pinned }),
          },
          can.moderate && {
            icon: locked ? 'lock-open-outline' : 'lock-closed-outline',
            label: t(locked ? 'actions.unlock' : 'actions.lock'),
            writes: true,
            onPress: () => editTopic.mutate({ id, locked: !locked }),
          },
          can.moderate && {
            icon: 'trash-outline',
            label: t('actions.delete'),
            destructive: true,
            writes: true,
            onPress: remove,
          },
        ]}
      />
      {dialog === 'rename' && <RenameDialog topic={topic} onClose={closeDialog} />}
      {dialog === 'audience' && <AudienceDialog topic={topic} onClose={closeDialog} />}
    </>
  );
}
