import {
  CANCEL_REASON_LIMIT,
  Cancellation,
  hasStarted,
  isOver,
  signupState,
  type ActivityDetail,
} from '@office/core/activities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton, Text, type MenuAction } from '@/components';
import { FormDialog, TextField, useCheckedForm } from '@/components/form';
import { copyLinkAction } from '@/features/links';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useEditActivity } from '../hooks/activities';
import type { Timed } from '../hooks/clock';
import { EnrolDialog } from './EnrolDialog';
import { UpdateDialog } from './UpdateDialog';

function CancelDialog({
  activity: { id },
  onClose,
}: {
  activity: ActivityDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('activities');
  const edit = useEditActivity();
  const form = useCheckedForm({
    schema: Cancellation,
    initial: { cancelReason: '' },
    unsentKey: `cancel-activity:${id}`,
    send: (values) => edit.mutateAsync({ ...values, id, status: 'cancelled' }),
    onDone: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('organizing.cancelQuestion')}
      submitLabel={t('organizing.cancel')}
      submitKind="destructive"
      onClose={onClose}
    >
      <Text>{t('organizing.cancelWarning')}</Text>
      <TextField
        form={form}
        name="cancelReason"
        label={t('organizing.reason')}
        limit={CANCEL_REASON_LIMIT}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

function useCloseOrReopen({ activity, now }: Timed<ActivityDetail>): MenuAction {
  const { t } = useTranslation('activities');
  const { mutate } = useEditActivity();
  const { id } = activity;
  if (signupState(activity, now) !== 'closed') {
    return {
      icon: 'lock-closed-outline',
      label: t('organizing.close'),
      writes: true,
      onPress: () => mutate({ id, status: 'closed' }),
    };
  }
  const isPastDeadline = activity.signupDeadline <= now;
  return {
    icon: 'lock-open-outline',
    label: t(isPastDeadline ? 'organizing.reopenUntilStart' : 'organizing.reopen'),
    writes: true,
    onPress: () =>
      mutate({ id, status: 'open', signupDeadline: isPastDeadline ? null : undefined }),
  };
}

const DIALOGS = { update: UpdateDialog, enrol: EnrolDialog, cancel: CancelDialog };

export function OrganizerActions({ activity, now }: Timed<ActivityDetail>): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const closeOrReopen = useCloseOrReopen({ activity, now });
  const [dialog, setDialog] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];
  const { id, can } = activity;

  return (
    <>
      {can.edit && (
        <IconButton
          icon="pencil"
          label={t('organizing.edit')}
          onPress={() => navigation.navigate('EditActivity', { id })}
        />
      )}
      <ActionMenu
        label={t('organizing.menu')}
        actions={[
          copyLinkAction({ kind: 'activity', id }),
          can.edit && {
            icon: 'megaphone-outline',
            label: t('update.title'),
            writes: true,
            onPress: () => setDialog('update'),
          },
          can.edit &&
            !isOver(activity, now) && {
              icon: 'person-add-outline',
              label: t('enrolling.title'),
              writes: true,
              onPress: () => setDialog('enrol'),
            },
          can.edit && !hasStarted(activity, now) && closeOrReopen,
          can.copy && {
            icon: 'copy-outline',
            label: t('organizing.copy'),
            onPress: () => navigation.navigate('CopyActivity', { id }),
          },
          can.edit &&
            !isOver(activity, now) && {
              icon: 'close-circle-outline',
              label: t('organizing.cancel'),
              destructive: true,
              writes: true,
              onPress: () => setDialog('cancel'),
            },
        ]}
      />
      {OpenDialog && <OpenDialog activity={activity} onClose={() => setDialog(undefined)} />}
    </>
  );
}
