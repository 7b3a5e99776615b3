import { activityThread, NewUpdate, type ActivityDetail } from '@office/core/activities';
import type { Entry, Writing } from '@office/core/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components';
import { FormDialog, SwitchField, useEditor } from '@/components/form';
import { useEditEntry, WritingField } from '@/features/threads';

import { usePostUpdate } from '../hooks/participants';

const BLANK: Writing & NewUpdate = { text: '', labels: [], onlyUnprepared: false };

export function UpdateDialog({
  activity,
  onClose,
}: {
  activity: ActivityDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('activities');
  const editEntry = useEditEntry(activityThread);
  const form = useEditor({
    schema: NewUpdate,
    initial: BLANK,
    valuesOf: ({ text }: Entry) => ({ ...BLANK, text }),
    create: usePostUpdate(activity.id).mutateAsync,
    edit: ({ id, version }): Promise<Entry> =>
      editEntry.mutateAsync({ id, version, text: form.getValues('text') }),
    onDone() {
      onClose();
      showSuccess(t('update.done'));
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('update.title')}
      submitLabel={t('update.action')}
      onClose={onClose}
    >
      <WritingField
        form={form}
        label={t('update.text')}
        hint={t('update.hint')}
        thread={{ kind: activityThread, subjectId: activity.id }}
        limit={activityThread.limit}
        autoFocus
      />
      {activity.templates.length > 0 && (
        <SwitchField form={form} name="onlyUnprepared" label={t('update.onlyUnprepared')} />
      )}
    </FormDialog>
  );
}
