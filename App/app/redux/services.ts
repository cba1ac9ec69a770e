import type { UnknownAction } from '@reduxjs/toolkit';

import type { Backend, User } from '@stowshot/data';

import type { Clock } from '@app/data/clock/openClock';
import type { Visitor } from '@app/data/crew/connectVisitor';
import type { Device } from '@app/device';

/** What every thunk is handed, beside the store: the backend, the device and the clock. */
export interface Services {
  device: Pick<
    Device,
    'documents' | 'photoCache' | 'photoFiles' | 'spoilCookies' | 'windows'
  >;
  clock: Clock;
  /** The person whose work a thunk does. */
  actor: () => User | null;
  /** The backend of the server that the session names. */
  backend: () => Backend;
  /** Drops that backend, and with it the tokens that it holds in memory. */
  disconnect: () => void;
  visitor: Visitor;
  /** Stores the state that an action is about to bring, without dispatching it. */
  storeAhead: (action: UnknownAction) => Promise<void>;
  /** Whether a window has stored a sign-in, of which this one may not have heard yet. */
  isSignInStored: () => Promise<boolean>;
  /** Resolves once the outbox as it stands is stored, and rejects if it cannot be. */
  flushOutbox: () => Promise<void>;
  /** The outbox entries that were already waiting when the app started. */
  restoredEntryIds: () => ReadonlySet<string>;
}
