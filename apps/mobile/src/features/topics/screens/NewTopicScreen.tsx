import { TITLE_LIMIT } from '@office/core/common';
import type { Writing } from '@office/core/threads';
import { NewTopic, topicThread, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useEditor } from '@/components/form';
import { useEditEntry, WritingField } from '@/features/threads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useEditTopic, useStartTopic } from '../hooks/topics';

const BLANK: Writing & { title: string } = { title: '', text: '', labels: [] };

export function NewTopicScreen(): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const startTopic = useStartTopic();
  const editTopic = useEditTopic();
  const editPost = useEditEntry(topicThread);
  const form = useEditor({
    schema: NewTopic,
    initial: BLANK,
    valuesOf: ({ title }: Topic) => ({ ...BLANK, title }),
    create: ({ id, title, text }) => startTopic.mutateAsync({ id, title, text }),
    async edit({ id, title, text }) {
      // The first post has its topic's id.
      if (text !== undefined) await editPost.mutateAsync({ id, text });
      return editTopic.mutateAsync({ id, title });
    },
    onDone: ({ id }) => navigation.replace('Topic', { id }),
  });

  return (
    <FormScreen form={form} title={t('newTopic')} submitLabel={t('start')}>
      <TextField form={form} name="title" label={t('fields.title')} limit={TITLE_LIMIT} autoFocus />
      <WritingField
        form={form}
        label={t('fields.text')}
        hint={t('fields.textHint')}
        limit={topicThread.limit}
      />
    </FormScreen>
  );
}
