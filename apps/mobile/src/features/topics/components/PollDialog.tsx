import { settingsOf, TopicEdit, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, useEditor } from '@/components/form';

import { useEditTopic } from '../hooks/topics';
import { PollFields, type PollValues } from './PollFields';

const valuesOf = ({ poll }: Topic): PollValues => ({ poll: poll && settingsOf(poll) });

export function PollDialog({
  topic,
  onClose,
}: {
  topic: Topic;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('topics');
  const form = useEditor({
    schema: TopicEdit,
    initial: valuesOf(topic),
    stored: topic,
    valuesOf,
    edit: useEditTopic().mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('actions.poll')} onClose={onClose}>
      <PollFields form={form} />
    </FormDialog>
  );
}
