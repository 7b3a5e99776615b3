import { useEffect, useEffectEvent, useState } from 'react';

import { isText } from './isText';
import type { FileReceiver, UseIncomingFiles } from './types';

interface Receiver extends FileReceiver {
  setAimedAt: (isAimedAt: boolean) => void;
}

const receivers = new Set<Receiver>();

function receiverOf({ target }: Event): Receiver | undefined {
  const newestFirst = [...receivers].reverse();
  return (
    newestFirst.find(({ area }) => (area?.current as Node | null)?.contains(target as Node)) ??
    newestFirst.find(({ area }) => !area) ??
    newestFirst[0]
  );
}

function aimAt(chosen?: Receiver): void {
  for (const receiver of receivers) receiver.setAimedAt(receiver === chosen);
}

function deliver(event: Event, transfer: DataTransfer | null): void {
  const receiver = receiverOf(event);
  const files = [...(transfer?.files ?? [])];
  aimAt();
  // An article's text takes pictures itself.
  if (!receiver || files.length === 0 || event.defaultPrevented) return;
  event.preventDefault();
  receiver.onFiles(files.map((file) => ({ name: file.name, size: file.size, content: file })));
}

document.addEventListener('dragover', (event) => {
  const receiver = event.dataTransfer?.types.includes('Files') ? receiverOf(event) : undefined;
  if (receiver) event.preventDefault();
  aimAt(receiver);
});
document.addEventListener('dragleave', ({ relatedTarget }) => relatedTarget ?? aimAt());
document.addEventListener('drop', (event) => deliver(event, event.dataTransfer));
document.addEventListener('paste', (event) => isText(event) || deliver(event, event.clipboardData));

export const useIncomingFiles: UseIncomingFiles = ({ enabled, area, onFiles }) => {
  const [isAimedAt, setAimedAt] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!enabled) return;
    const receiver: Receiver = { area, setAimedAt, onFiles: (files) => take(files) };
    receivers.add(receiver);
    return () => void receivers.delete(receiver);
  }, [enabled, area]);
  return enabled && isAimedAt;
};
