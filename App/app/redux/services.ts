import type { Backend } from '@stowshot/data';

import type { Device } from '@app/device';

/** What thunks reach the world through. */
export interface Services {
  device: Pick<
    Device,
    'photoCache' | 'photoFiles' | 'spoilCookies' | 'windows'
  >;
  /** The backend of the server that the session names. */
  backend: () => Backend;
  /** Drops that backend, and with it the tokens that it holds in memory. */
  disconnect: () => void;
  /** Starts writing every slice, which otherwise waits for a timer. */
  storeNow: () => void;
  /** Resolves once the outbox as it stands is stored, and rejects if it cannot be. */
  flushOutbox: () => Promise<void>;
}
