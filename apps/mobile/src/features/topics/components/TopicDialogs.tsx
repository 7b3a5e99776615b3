import { TITLE_LIMIT } from '@office/core/common';
import { settingsOf, TopicEdit, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, TextField, useEditor, type CheckedForm } from '@/components/form';
import { AudienceField } from '@/features/organization';
import { useEditTopic } from '../hooks/topics';
import { PollFields, type PollValues } from './PollFields';

interface TopicDialogProps {
  topic: Topic;
  onClose: () => void;
}

function useTopicEditor<Values extends TopicEdit>(
  { topic, onClose }: TopicDialogProps,
  valuesOf: (topic: Topic) => Values,
): CheckedForm<Values> {
  return useEditor<Values, Topic>({
    schema: TopicEdit,
    initial: valuesOf(topic),
    stored: topic,
    valuesOf,
    edit: useEditTopic().mutateAsync,
    onDone: onClose,
  });
}

export function RenameDialog(props: TopicDialogProps): ReactElement {
  const { t } = useTranslation('topics');
  const form = useTopicEditor(props, ({ title }) => ({ title }));
  return (
    <FormDialog form={form} title={t('renaming')} onClose={props.onClose}>
      <TextField form={form} name="title" label={t('fields.title')} limit={TITLE_LIMIT} autoFocus />
    </FormDialog>
  );
}

export function AudienceDialog(props: TopicDialogProps): ReactElement {
  const { t } = useTranslation('topics');
  const { topic, onClose } = props;
  const form = useTopicEditor(props, ({ audience }) => ({ audience }));
  return (
    <FormDialog form={form} title={t('actions.audience')} onClose={onClose}>
      <AudienceField
        form={form}
        name="audience"
        hint={t('fields.audienceHint')}
        limitedOnly={topic.audience !== null}
        subject={{ kind: 'topic', id: topic.id }}
      />
    </FormDialog>
  );
}

export function PollDialog(props: TopicDialogProps): ReactElement {
  const { t } = useTranslation('topics');
  const form = useTopicEditor<PollValues>(props, ({ poll }) => ({
    poll: poll && settingsOf(poll),
  }));
  return (
    <FormDialog form={form} title={t('actions.poll')} onClose={props.onClose}>
      <PollFields form={form} />
    </FormDialog>
  );
}
