import { TITLE_LIMIT } from '@office/core/common';
import { TopicEdit, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, TextField, useEditor } from '@/components/form';

import { useEditTopic } from '../hooks/topics';

export function RenameDialog({
  topic,
  onClose,
}: {
  topic: Topic;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('topics');
  const form = useEditor({
    schema: TopicEdit,
    initial: { title: topic.title },
    stored: topic,
    valuesOf: ({ title }) => ({ title }),
    edit: useEditTopic().mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('renaming')} onClose={onClose}>
      <TextField form={form} name="title" label={t('fields.title')} limit={TITLE_LIMIT} autoFocus />
    </FormDialog>
  );
}
