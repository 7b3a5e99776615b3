import {
  threadApi,
  withLabel,
  type Entry,
  type MentionLabel,
  type Writing,
} from '@office/core/threads';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nameOf } from '@/components';
import { FormDialog, useEditor } from '@/components/form';

import { useEditEntry, type ThreadRef } from '../hooks/entries';
import { WritingField } from './WritingField';

interface EditEntryDialogProps {
  thread: ThreadRef;
  entry: Entry;
  onClose: () => void;
}

function writingOf({ text, mentions }: Entry): Writing {
  const labels = mentions.reduce<MentionLabel[]>(
    (all, person) => withLabel(all, person.id, nameOf(person)),
    [],
  );
  return { text, labels };
}

export function EditEntryDialog({ thread, entry, onClose }: EditEntryDialogProps): ReactElement {
  const { t } = useTranslation('threads');
  const { kind } = thread;
  const editEntry = useEditEntry(kind);
  const form = useEditor({
    schema: useMemo(() => threadApi(kind).edit.body, [kind]),
    initial: writingOf(entry),
    stored: entry,
    valuesOf: writingOf,
    edit: ({ id, version, text = entry.text }) => editEntry.mutateAsync({ id, version, text }),
    onDone: onClose,
  });

  return (
    <FormDialog form={form} title={t(`${kind.entryKind}.edit`)} onClose={onClose}>
      <WritingField
        form={form}
        label={t(`${kind.entryKind}.text`)}
        thread={thread}
        limit={kind.limit}
        autoFocus
      />
    </FormDialog>
  );
}
