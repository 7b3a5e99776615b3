import { EVERYONE } from '@office/core/audiences';
import { TITLE_LIMIT } from '@office/core/common';
import type { Writing } from '@office/core/threads';
import { NewTopic, settingsOf, topicThread, type Topic } from '@office/core/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useEditor } from '@/components/form';
import { Files, usePendingFiles } from '@/features/files';
import { AudienceField } from '@/features/organization';
import { useEditEntry, WritingField } from '@/features/threads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PollFields, type PollValues } from '../components/PollFields';
import { fetchWithFirstPost, useEditTopic, useStartTopic } from '../hooks/topics';

const BLANK: Writing & Pick<Topic, 'title' | 'audience'> & PollValues = {
  title: '',
  text: '',
  labels: [],
  audience: EVERYONE,
  poll: null,
};

export function NewTopicScreen(): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const startTopic = useStartTopic();
  const editTopic = useEditTopic();
  const editPost = useEditEntry(topicThread);
  const files = usePendingFiles();
  const form = useEditor({
    schema: NewTopic,
    initial: BLANK,
    valuesOf: ({ title, text = '', audience, poll }: Topic & { text?: string }) => ({
      title,
      text,
      audience,
      poll: poll && settingsOf(poll),
    }),
    create: ({ id, title, text, audience, poll }) =>
      startTopic.mutateAsync({ id, title, text, audience, poll }),
    find: fetchWithFirstPost,
    async edit({ id, title, text, audience, poll }) {
      // The first post has its topic's id.
      if (text !== undefined) await editPost.mutateAsync({ id, text });
      return editTopic.mutateAsync({ id, title, audience, poll });
    },
    onDone({ id }) {
      files.attachTo({ kind: 'topic', id, entryNumber: 1 });
      navigation.replace('Topic', { id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('newTopic')}
      submitLabel={t('start')}
      holdsMore={files.count > 0}
    >
      <TextField
        form={form}
        name="title"
        label={t('fields.title')}
        limit={TITLE_LIMIT}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <WritingField
        form={form}
        label={t('fields.text')}
        hint={t('fields.textHint')}
        limit={topicThread.limit}
      />
      <Files kind="topic" pending={files} />
      <AudienceField form={form} name="audience" />
      <PollFields form={form} />
    </FormScreen>
  );
}
