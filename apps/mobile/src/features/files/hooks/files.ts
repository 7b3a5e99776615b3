import type { StorageUse, StoredFile } from '@office/core/files';
import type { SubjectRef } from '@office/core/subjects';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RequestFailure } from '@/api/failure';
import { everyItem } from '@/api/paging';
import { useSession } from '@/api/session';
import { PEOPLE_SHOWN } from '@/api/watches';
import { confirmed, showFailure } from '@/components';
import { i18n } from '@/i18n';
import { openFile } from '@/platform/fileOpener';

import { filesService } from '../services/files';

/** All of a subject's own files. Most subjects have none, and say so, which spares the request. */
export function useFiles(subject: SubjectRef, mayHaveSome: boolean): StoredFile[] {
  const { data = [] } = useQuery({
    queryKey: ['files', subject.kind, subject.id],
    queryFn: () => everyItem((page) => filesService.list({ query: { ...subject, ...page } })),
    enabled: mayHaveSome,
    meta: {
      watches: [
        { kind: 'file', parentId: subject.id },
        { ...subject, countsOnly: false },
        PEOPLE_SHOWN,
      ],
    },
  });
  return mayHaveSome ? data : [];
}

export function useStorageUse(): UseQueryResult<StorageUse> {
  return useQuery({
    queryKey: ['storage'],
    queryFn: () => filesService.storage(),
    meta: { watches: ['file'] },
  });
}

/** Asks first. */
export function useRemoveFile(): (file: StoredFile) => Promise<void> {
  const { t } = useTranslation('files');
  const { mutate } = useMutation({
    mutationFn: (id: string) => filesService.remove({ params: { id } }),
    meta: { changes: ['file'] },
  });
  return async ({ id, name }) => {
    const isSure = await confirmed({
      title: t('removing.title', { name }),
      message: t('removing.message'),
      action: t('removing.action'),
      destructive: true,
    });
    if (isSure) mutate(id);
  };
}

export function openStoredFile({ id }: StoredFile, as: 'view' | 'download'): Promise<void> {
  const { server } = useSession.getState();
  const url = filesService.makeLink({ params: { id } }).then(({ path }) => server + path);
  return openFile(url, as).catch((error: unknown) =>
    showFailure(error instanceof RequestFailure ? error.message : i18n.t('files:unopened')),
  );
}
