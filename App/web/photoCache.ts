import type { PhotoCache } from '@app/device';

import { PHOTO_CACHES } from './cachedSizes.mjs';

/** The service worker keeps what passes through it. */
export const photoCache: PhotoCache = {
  add({ uri }) {
    new Image().src = uri;
  },
  async clear() {
    await Promise.all(
      PHOTO_CACHES.map(({ cacheName }) => caches.delete(cacheName)),
    );
  },
  async keepOnly(photoIds) {
    // A page that is not served securely has no caches.
    if (!('caches' in globalThis)) return;
    for (const { cacheName } of PHOTO_CACHES) {
      const cache = await caches.open(cacheName);
      const others = (await cache.keys()).filter(
        ({ url }) => !photoIds.has(url.split('/').at(-2) ?? ''),
      );
      await Promise.all(others.map(request => cache.delete(request)));
    }
  },
};
