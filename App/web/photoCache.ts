import type { PhotoCache } from '@app/device';

import { PHOTO_CACHES } from './cachedSizes.mjs';

/** The service worker keeps what passes through it. */
export const photoCache: PhotoCache = {
  add({ uri }) {
    new Image().src = uri;
  },
  clear() {
    for (const { cacheName } of PHOTO_CACHES) void caches.delete(cacheName);
  },
};
