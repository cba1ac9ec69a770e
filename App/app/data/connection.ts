import type { Backend } from '@stowshot/data';

import type { Device } from '@app/device';

import type { Clock } from './clock/openClock';

/** What the app tells a backend about itself. */
export interface Connection {
  serverUrl: string;
  device: Pick<Device, 'secrets' | 'windows'>;
  /** Who the app shows as signed in. No call may go out in another's name. */
  currentUserId: () => string | undefined;
  timeRequest?: Clock['timeRequest'];
  /** What `locateFile` returned earlier may have stopped working. */
  onTokenRenewed?: () => void;
  /** The server has refused the sign-in for good. */
  onSessionEnded: (why: 'expired' | 'revoked') => void;
  /** The server has no record of the sign-in. True keeps it and its token all the same; otherwise it ends. */
  onSessionUnknown?: () => boolean;
  /** For a second sign-in in a browser, which must neither use nor replace the cookies of the first. */
  sparesCookies?: boolean;
}

/** An entry point hands the app one of these. */
export type CreateBackend = (connection: Connection) => Backend;
