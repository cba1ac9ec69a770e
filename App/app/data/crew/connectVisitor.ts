import type { Backend } from '@stowshot/data';

import type { Secrets } from '@app/device';

import type { Connection, CreateBackend } from '../connection';

/** The way to the server for an admin who visits a shared device. */
export interface Visitor {
  backend: () => Backend;
  /** Forgets their tokens, and tells the server if it can be reached. */
  dismiss: () => void;
}

/** Their tokens stay in memory, since the keychain or the cookies hold the device's own. */
export function connectVisitor(
  createBackend: CreateBackend,
  describe: () => Connection,
): Visitor {
  let connected: Backend | undefined;

  function connect(): Backend {
    const { device, ...connection } = describe();
    let refreshToken: string | null = null;
    const secrets: Secrets = {
      loadRefreshToken: () => Promise.resolve(refreshToken),
      saveRefreshToken(token) {
        refreshToken = token;
        return Promise.resolve();
      },
    };
    return createBackend({
      ...connection,
      device: { windows: device.windows, secrets },
      sparesCookies: !device.secrets,
    });
  }

  return {
    backend: () => (connected ??= connect()),
    dismiss() {
      connected?.call('signOut', {}).catch(() => undefined);
      connected = undefined;
    },
  };
}
