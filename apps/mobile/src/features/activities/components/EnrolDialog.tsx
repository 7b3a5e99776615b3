import { Enrolment, ENROLMENT_LIMIT, type ActivityDetail } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components';
import { FormDialog, useCheckedForm } from '@/components/form';
import { MembersField } from '@/features/organization';

import { useEnrol } from '../hooks/activities';

export function EnrolDialog({
  activity,
  onClose,
}: {
  activity: ActivityDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('activities');
  const form = useCheckedForm<Enrolment, ActivityDetail>({
    schema: Enrolment,
    initial: { memberIds: [] },
    send: useEnrol(activity.id).mutateAsync,
    onDone() {
      onClose();
      showSuccess(t('enrolling.done'));
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('enrolling.title')}
      submitLabel={t('enrolling.action')}
      onClose={onClose}
    >
      <MembersField
        form={form}
        name="memberIds"
        label={t('enrolling.people')}
        hint={t('enrolling.hint')}
        limit={ENROLMENT_LIMIT}
      />
    </FormDialog>
  );
}
