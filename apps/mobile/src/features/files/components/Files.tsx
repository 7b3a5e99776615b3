import type { SubjectKind } from '@office/core/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Stack } from '@/components';

import { useFiles } from '../hooks/files';
import { useUploads, type PendingFiles } from '../hooks/uploads';
import { AttachButton } from './AttachButton';
import { FileList } from './FileList';
import { Uploads } from './Uploads';

interface FilesProps {
  kind: SubjectKind;
  /** An editor has none until it is saved. */
  thing?: { id: string; fileCount: number };
  canAdd?: boolean;
  /** In an editor, new files wait for its save. */
  pending?: PendingFiles;
}

/** The files of any subject, with the way to add more. While it has none, that is one button. */
export function Files({ kind, thing, canAdd, pending }: FilesProps): ReactElement | null {
  const { t } = useTranslation('files');
  const { id = '', fileCount = 0 } = thing ?? {};
  const subject = { kind, id };
  const arriving = useUploads(subject);
  const files = useFiles(subject, fileCount + arriving.length > 0);
  const adding = (canAdd ?? pending) && (
    <Stack gap="small">
      <Uploads place={subject} receives={!pending} />
      {pending && <Uploads place={pending.key} receives />}
      <AttachButton place={pending?.key ?? subject} />
    </Stack>
  );

  if (files.length === 0) return adding || null;
  return (
    <Section title={t('title')}>
      <FileList files={files} />
      {adding}
    </Section>
  );
}
