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
};
