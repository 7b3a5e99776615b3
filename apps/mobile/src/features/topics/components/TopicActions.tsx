import type { Attention, Topic } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, confirmed, IconButton, showSuccess } from '@/components';
import { copyLinkAction, useMeetingAction } from '@/features/links';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useWhenInView } from '@/navigation/useWhenInView';
import { useAttend, useDeleteTopic, useEditTopic } from '../hooks/topics';
import { AudienceDialog, PollDialog, RenameDialog } from './TopicDialogs';

const DIALOGS = { rename: RenameDialog, audience: AudienceDialog, poll: PollDialog };

export function TopicActions({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('topics');
  const { id, title, pinned, locked, attention, can } = topic;
  const navigation = useAppNavigation();
  const whenInView = useWhenInView();
  const attend = useAttend(id);
  const editTopic = useEditTopic();
  const deleteTopic = useDeleteTopic(id);
  const meet = useMeetingAction({ kind: 'topic', id });
  const [dialog, setDialog] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];

  function toggle(wanted: Attention): void {
    const earlier = topic.followedBefore ? 'following' : 'normal';
    const next = attention === wanted ? earlier : wanted;
    attend.mutate(next, { onSuccess: () => showSuccess(t(`attention.${next}`)) });
  }

  async function remove(): Promise<void> {
    const question = { title: t('deleting.title', { title }), message: t('deleting.message') };
    if (await confirmed({ ...question, action: t('deleting.action'), destructive: true })) {
      deleteTopic.mutate(undefined, {
        onSuccess: () => whenInView(() => navigation.popTo('Topics')),
      });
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
          copyLinkAction({ kind: 'topic', id }),
          meet,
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
          can.changePoll &&
            !topic.poll?.ended && {
              icon: 'stats-chart-outline',
              label: t(topic.poll ? 'actions.poll' : 'poll.add'),
              writes: true,
              onPress: () => setDialog('poll'),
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
      {OpenDialog && <OpenDialog topic={topic} onClose={() => setDialog(undefined)} />}
    </>
  );
}
