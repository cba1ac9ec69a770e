import { Image } from 'react-native';

import type { PhotoCache } from '@app/device';

const ignore = (): void => undefined;

export const photoCache: PhotoCache = {
  // Image.prefetch takes no headers. Measuring an image downloads it into the same cache.
  add: ({ uri, headers = {} }) =>
    Image.getSizeWithHeaders(uri, headers, ignore, ignore),
};
