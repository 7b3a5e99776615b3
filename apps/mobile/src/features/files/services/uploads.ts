import { MINUTE } from '@office/core/common';
import type { FileTarget } from '@office/core/files';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { failedWith } from '@/api/failure';
import { queryClient } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { onSessionEnd } from '@/api/session';
import { hideFailure, showFailure } from '@/components';
import { i18n } from '@/i18n';
import type { LocalDocument } from '@/platform/documentPicker';

import { formatSize } from '../wording';
import { filesService } from './files';

// Uploads belong to no screen, so they go on when theirs is saved or left.

/** A browser has six connections to a server, and the rest of the app needs some. */
const AT_ONCE = 3;

export interface Upload {
  /** The file's id on the server, so that a retry stores no second one. */
  id: string;
  file: LocalDocument;
  /** What it is for. Until that is saved, the key of the form or box that it was added in. */
  place: FileTarget | string;
  percent: number;
  /** The server has it, as a pending file. */
  isStored?: boolean;
  request?: AbortController;
  error?: string;
}

export const useUploadStore = create<Upload[]>(() => []);

function isDue({ request, error, isStored, place }: Upload): boolean {
  return !request && !error && !(isStored && typeof place === 'string');
}

/** Changes the list, and starts what is then due. */
function update(change: (uploads: Upload[]) => Upload[]): void {
  useUploadStore.setState(change, true);
  const uploads = useUploadStore.getState();
  const hasRoom = uploads.filter(({ request }) => request).length < AT_ONCE;
  const next = uploads.find((upload) => isDue(upload) && (hasRoom || upload.isStored));
  if (next) void run(next);
}

function edit(id: string, changes: Partial<Upload>): void {
  update((uploads) => uploads.map((each) => (each.id === id ? { ...each, ...changes } : each)));
}

function drop(id: string): void {
  update((uploads) => uploads.filter((upload) => upload.id !== id));
}

/** A browser would send the whole file before it listened to the server's refusal. */
async function assertWithinLimit({ size }: LocalDocument): Promise<void> {
  const limit = await queryClient.fetchQuery({
    queryKey: ['fileLimit'],
    queryFn: () => filesService.limit(),
    networkMode: 'always',
    gcTime: MINUTE,
  });
  if (size <= limit.size) return;
  throw new Error(i18n.t('files:upload.tooLarge', { limit: formatSize(limit.size) }));
}

async function send({ id, file, place, isStored }: Upload, signal: AbortSignal): Promise<unknown> {
  await assertWithinLimit(file);
  const query = { name: file.name, fileId: id };
  const bytes = { file, signal, onProgress: (percent: number) => edit(id, { percent }) };
  if (typeof place === 'string') return filesService.addPending({ ...bytes, query });
  return isStored
    ? filesService.attach({ query: place, body: { fileIds: [id] } })
    : filesService.add({ ...bytes, query: { ...query, ...place } });
}

async function run(upload: Upload): Promise<void> {
  const { id, file, place } = upload;
  const request = new AbortController();
  edit(id, { request });
  try {
    await send(upload, request.signal);
    if (typeof place === 'string') return edit(id, { isStored: true, request: undefined });
    await refresh([
      { kind: 'file', parentId: place.id },
      { kind: place.kind, id: place.id },
    ]);
    drop(id);
  } catch (error) {
    if (request.signal.aborted) return;
    const { message: reason } = error as Error;
    // A pending file that the server has let go is sent anew.
    const isStored = upload.isStored && !failedWith(error, 'invalid');
    edit(id, { error: reason, isStored, request: undefined });
    showFailure(i18n.t('files:upload.failed', { name: file.name, reason }));
  }
}

export function addUploads(place: Upload['place'], files: LocalDocument[]): void {
  const added = files.map((file) => ({ id: randomUUID(), file, place, percent: 0 }));
  update((uploads) => [...uploads, ...added]);
}

/** Sends the files of a form or box on, to the thing that it has saved. */
export function handOverUploads(key: string, place: FileTarget): void {
  update((uploads) => uploads.map((each) => (each.place === key ? { ...each, place } : each)));
}

export function retryUpload({ id }: Upload): void {
  edit(id, { error: undefined, percent: 0 });
}

/** For one that seemed to fail, and whose file has then turned up: only its reply was lost. */
export function finishUpload({ id }: Upload): void {
  drop(id);
  hideFailure();
}

export function cancelUpload({ id, request, isStored, percent }: Upload): void {
  request?.abort();
  drop(id);
  // With every byte sent, the server may have stored it.
  if (isStored || percent === 100) filesService.remove({ params: { id } }).catch(() => undefined);
}

onSessionEnd(() => {
  for (const { request } of useUploadStore.getState()) request?.abort();
  update(() => []);
});
