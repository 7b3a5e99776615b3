import type { FileTarget, StoredFile } from '@office/core/files';
import { useEffect, useId } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  cancelUpload,
  finishUpload,
  handOverUploads,
  useUploadStore,
  type Upload,
} from '../services/uploads';

/** The files that were added to something that is not saved yet. */
export interface PendingFiles {
  key: string;
  count: number;
  /** Call it once the thing is saved. Files that are still on their way follow. */
  attachTo: (target: FileTarget) => void;
}

function keyOf(place: Upload['place']): string {
  return typeof place === 'string' ? place : [place.kind, place.id, place.entryNumber].join();
}

function uploadsIn(uploads: Upload[], place: Upload['place']): Upload[] {
  return uploads.filter((upload) => keyOf(upload.place) === keyOf(place));
}

export function useUploads(place: Upload['place']): Upload[] {
  return useUploadStore(useShallow((uploads) => uploadsIn(uploads, place)));
}

/** Ends the failed uploads that are among these files. Cancelling one would erase its file. */
export function useFinishUploads(files: StoredFile[]): void {
  const arrived = useUploadStore(
    useShallow((uploads) =>
      uploads.filter(({ id, error }) => error && files.some((file) => file.id === id)),
    ),
  );
  useEffect(() => arrived.forEach(finishUpload), [arrived]);
}

/** They go when their form closes. Under a `keptAs` key, they wait for the member to come back. */
export function usePendingFiles(keptAs?: string): PendingFiles {
  const ownKey = useId();
  const key = keptAs ?? ownKey;
  useEffect(
    () => () => uploadsIn(useUploadStore.getState(), ownKey).forEach(cancelUpload),
    [ownKey],
  );
  return {
    key,
    count: useUploadStore((uploads) => uploadsIn(uploads, key).length),
    attachTo: (target) => handOverUploads(key, target),
  };
}
