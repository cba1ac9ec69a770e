import {
  type Backend,
  type CallInput,
  type CallName,
  type Photo,
  type ProblemCode,
  ProblemError,
  type TimeClaim,
} from '@stowshot/data';

import type { PhotoFiles } from '@app/device';

import type { Stamp } from '../clock/stamp';
import type { Uplink } from './uplink';

/** What an operation is handed for sending one entry. */
export interface Courier {
  /** In the name of the entry's author, and with its time. The reply reaches the local store by itself. */
  call: Backend['call'];
  /** The same, for a request that must take effect only once, however often it is sent. */
  callOnce: <Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ) => Promise<unknown>;
  /** What can be said of the time of something that was done on this device. */
  claimOf: (stamp: Stamp) => Promise<TimeClaim>;
  files: PhotoFiles;
  uplink: Uplink;
  /** For a photo: an attempt has been made before, perhaps before the app was restarted. */
  isRepeat: boolean;
  /** How many attempts have failed in a row. */
  failures: number;
  /** Throws once the person has discarded the entry or moved it to another shipment, which ends a long attempt. */
  requireWanted: () => void;
  onProgress: (fraction: number) => void;
  /** The server has kept a part, so the backoff starts over if this attempt fails. */
  onHeadway: () => void;
  /** As the server last gave it, without waiting changes. */
  storedPhoto: (photoId: string) => Photo | undefined;
  cacheThumb: (photoId: string) => void;
}

/** For a refusal that leaves things as the person wanted them. */
export function tolerate(code: ProblemCode): (error: unknown) => undefined {
  return error => {
    if (!(error instanceof ProblemError && error.problem.code === code))
      throw error;
  };
}
