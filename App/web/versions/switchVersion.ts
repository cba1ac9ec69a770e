import { EARLIER_FILES } from './earlierFilesCache.mjs';
import { isOnlyTab } from './openTabs';

/** A new service worker drops the old version's files, as the server has. Other tabs go on asking for them. */
async function keepEarlierFiles(): Promise<void> {
  const earlier = await caches.open(EARLIER_FILES);
  for (const name of await caches.keys()) {
    if (!name.startsWith('workbox-precache')) continue;
    const precache = await caches.open(name);
    await Promise.all(
      (await precache.keys()).map(async request => {
        const response = await precache.match(request);
        if (response) await earlier.put(request, response);
      }),
    );
  }
}

export async function dropEarlierFiles(): Promise<void> {
  if (await isOnlyTab()) await caches.delete(EARLIER_FILES);
}

/** Resolves once a reload would open the new version. `skipWaiting` tells its service worker to take over. */
export async function switchVersion(
  skipWaiting: () => Promise<void>,
): Promise<void> {
  const { waiting } = await navigator.serviceWorker.ready;
  // Another tab has switched already.
  if (!waiting) return;
  const tookOver = new Promise(resolve =>
    waiting.addEventListener('statechange', resolve),
  );
  // Even for a lone tab, whose person may move on before it can reload.
  await keepEarlierFiles();
  await skipWaiting();
  await tookOver;
}
