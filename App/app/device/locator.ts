import type { PhotoLocation } from '@stowshot/data';

export interface Locator {
  /**
   * Reports where the device is, again and again, until the returned function is called. It asks for permission if need
   * be. It never reports a position that the system remembers, and nothing after a refusal or without reception.
   */
  watch(onFix: (location: PhotoLocation) => void): () => void;
}
