import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import type { UseIncomingFiles, UseIncomingPictures } from './types';

interface Receiver {
  area?: RefObject<unknown>;
  /** It takes nothing but pictures, and none that land outside its area. */
  picturesOnly?: boolean;
  onFiles: (files: File[]) => void;
}

/** Each with the function that tells it whether files are about to land on it. */
const receivers = new Map<Receiver, (isAimedAt: boolean) => void>();

function receiverOf({ target }: Event, transfer: DataTransfer | null): Receiver | undefined {
  if (!transfer?.types.includes('Files')) return undefined;
  const arePictures = [...transfer.items].every(
    ({ kind, type }) => kind !== 'file' || type.startsWith('image/'),
  );
  const isHit = ({ area }: Receiver): boolean | undefined =>
    (area?.current as Node | null)?.contains(target as Node);
  const newestFirst = [...receivers.keys()]
    .filter((receiver) => !receiver.picturesOnly || (arePictures && isHit(receiver)))
    .reverse();
  return newestFirst.find(isHit) ?? newestFirst.find(({ area }) => !area) ?? newestFirst[0];
}

function aimAt(chosen?: Receiver): void {
  for (const [receiver, setAimedAt] of receivers) setAimedAt(receiver === chosen);
}

function deliver(event: Event, transfer: DataTransfer | null): void {
  const receiver = receiverOf(event, transfer);
  aimAt();
  if (!receiver) return;
  event.preventDefault();
  receiver.onFiles([...(transfer?.files ?? [])]);
}

/** Word and Excel copy a picture of the text beside the text itself. */
function isText({ clipboardData }: ClipboardEvent): boolean {
  return ['text/plain', 'text/html'].every((type) => clipboardData?.types.includes(type));
}

document.addEventListener('dragover', (event) => {
  const receiver = receiverOf(event, event.dataTransfer);
  if (receiver) event.preventDefault();
  aimAt(receiver);
});
document.addEventListener('dragleave', ({ relatedTarget }) => relatedTarget ?? aimAt());
document.addEventListener('drop', (event) => deliver(event, event.dataTransfer));
document.addEventListener('paste', (event) => isText(event) || deliver(event, event.clipboardData));

function useReceiver({ area, picturesOnly, onFiles }: Receiver, enabled = true): boolean {
  const [isAimedAt, setAimedAt] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!enabled) return;
    const receiver: Receiver = { area, picturesOnly, onFiles: (files) => take(files) };
    receivers.set(receiver, setAimedAt);
    return () => void receivers.delete(receiver);
  }, [enabled, area, picturesOnly]);
  return enabled && isAimedAt;
}

export const useIncomingFiles: UseIncomingFiles = ({ enabled, area, onFiles }) => {
  const asDocuments = (files: File[]): void =>
    onFiles(files.map((file) => ({ name: file.name, size: file.size, content: file })));
  return useReceiver({ area, onFiles: asDocuments }, enabled);
};

export const useIncomingPictures: UseIncomingPictures = (box, onPicture) => {
  function take(file: File): void {
    const uri = URL.createObjectURL(file);
    void onPicture({ uri, mimeType: file.type }).finally(() => URL.revokeObjectURL(uri));
  }
  useReceiver({ area: box, picturesOnly: true, onFiles: (files) => files.forEach(take) });
};
