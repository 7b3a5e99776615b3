import { EVERYONE } from '@office/core/audiences';
import { TITLE_LIMIT } from '@office/core/common';
import type { Writing } from '@office/core/threads';
import { NewTopic, topicThread, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useEditor } from '@/components/form';
import { AudienceField } from '@/features/organization';
import { useEditEntry, WritingField } from '@/features/threads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useEditTopic, useStartTopic } from '../hooks/topics';

const BLANK: Writing & Pick<Topic, 'title' | 'audience'> = {
  title: '',
  text: '',
  labels: [],
  audience: EVERYONE,
};

export function NewTopicScreen(): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const startTopic = useStartTopic();
  const editTopic = useEditTopic();
  const editPost = useEditEntry(topicThread);
  const form = useEditor({
    schema: NewTopic,
    initial: BLANK,
    valuesOf: ({ title, audience }: Topic) => ({ ...BLANK, title, audience }),
    create: ({ id, title, text, audience }) =>
      startTopic.mutateAsync({ id, title, text, audience }),
    async edit({ id, title, text, audience }) {
      // The first post has its topic's id.
      if (text !== undefined) await editPost.mutateAsync({ id, text });
      return editTopic.mutateAsync({ id, title, audience });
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
      <AudienceField form={form} name="audience" />
    </FormScreen>
  );
}
