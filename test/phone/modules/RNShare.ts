import { fileURLToPath } from 'node:url';

import { CACHES } from '../system/disk';
import { isAndroid } from '../system/platform';

export default {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open({ url }) {
    // Of the app's own folders, the library's FileProvider offers only the cache.
    if (
      isAndroid &&
      url?.startsWith('file:') &&
      !fileURLToPath(url).startsWith(`${CACHES}/`)
    )
      throw new Error(`Failed to find configured root that contains ${url}`);
    return { success: true, message: '' };
  },
};
