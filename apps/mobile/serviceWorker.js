/* global APP_FILES */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

// Holds the app's own files and none of its data. The build supplies their list.
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|\.well-known)\//],
  }),
);
// Translations are not in that list, so that only the one in use is fetched and kept.
registerRoute(/\/assets\/.+\.js$/, new CacheFirst({ cacheName: 'translations' }));
clientsClaim();

// Taking over reloads every page, so it waits while any page but the one that asks is in sight.
self.addEventListener('message', async ({ source }) => {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  if (pages.every((page) => page.id === source.id || page.visibilityState === 'hidden')) {
    await self.skipWaiting();
  }
});

async function openInApp(path) {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return self.clients.openWindow(path);
  page.postMessage(path);
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openInApp(event.notification.data));
});
