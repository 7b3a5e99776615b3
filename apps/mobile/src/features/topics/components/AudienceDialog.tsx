import { TopicEdit, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog, useEditor } from '@/components/form';
import { AudienceField } from '@/features/organization';

import { useEditTopic } from '../hooks/topics';

interface AudienceDialogProps {
  topic: Topic;
  onClose: () => void;
}

export function AudienceDialog({ topic, onClose }: AudienceDialogProps): ReactElement {
  const { t } = useTranslation('topics');
  const form = useEditor({
    schema: TopicEdit,
    initial: { audience: topic.audience },
    stored: topic,
    valuesOf: ({ audience }) => ({ audience }),
    edit: useEditTopic().mutateAsync,
    onDone: onClose,
  });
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
