import { HOUR } from '@office/core/common';
import { focusManager, onlineManager } from '@tanstack/react-query';

/** A new release takes over when that interrupts nobody: in a hidden page, or an untouched one. */
async function keepFilesOffline(workers: ServiceWorkerContainer): Promise<void> {
  let touched = false;
  for (const event of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(event, () => (touched = true), { capture: true, once: true });
  }

  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    // The first worker holds the very files that are running.
    if (controlled) window.location.reload();
    controlled = true;
  });

  const registration = await workers.register('/service-worker.js');
  const lookForRelease = (): void => void registration.update().catch(() => undefined);
  const takeOverIfIdle = (): void => {
    if (document.hidden || !touched) registration.waiting?.postMessage('take over');
  };
  const followInstall = (): void =>
    registration.installing?.addEventListener('statechange', takeOverIfIdle);

  registration.addEventListener('updatefound', followInstall);
  followInstall();
  takeOverIfIdle();
  setInterval(lookForRelease, HOUR);
  onlineManager.subscribe((online) => online && lookForRelease());
  focusManager.subscribe((focused) => (focused ? lookForRelease() : takeOverIfIdle()));
}

// A browser that refuses workers still runs the app, but can't start it offline.
if (!__DEV__ && 'serviceWorker' in navigator) {
  keepFilesOffline(navigator.serviceWorker).catch(() => undefined);
}
