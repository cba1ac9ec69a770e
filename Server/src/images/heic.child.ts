import decode from 'heic-decode';

import type { Pixels } from './heic';

// A file that cannot be decoded ends this process, which is how the parent learns of it.
process.once('message', (buffer: Uint8Array) => {
  void decode({ buffer }).then(({ width, height, data }) => {
    const pixels: Pixels = { width, height, data };
    process.send?.(pixels, () => process.disconnect());
  });
});
