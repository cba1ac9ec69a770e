import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { CreateBackend } from '@app/data/connection';
import { useDevice } from '@app/device';

import { type AppStore, openStore } from './openStore';
import { serverCache } from './serverCache';

interface Props {
  createBackend: CreateBackend;
  /** Shown while the device's stored data is read. */
  loading: ReactNode;
  children: ReactNode;
}

/** If the stored data cannot be read, this throws to the error boundary: starting blank could overwrite it. */
export function StoreProvider({
  createBackend,
  loading,
  children,
}: Props): ReactNode {
  const device = useDevice();
  const [opened, setOpened] = useState<AppStore | Error>();

  useEffect(() => {
    const opening = openStore(device, createBackend);
    opening.then(setOpened, (cause: unknown) =>
      setOpened(
        new Error('The data stored on this device could not be read', {
          cause,
        }),
      ),
    );
    // Each reply that no screen shows any more has a timer, which would keep the store alive.
    return () =>
      void opening.then(
        store => store.dispatch(serverCache.util.resetApiState()),
        () => undefined,
      );
  }, [device, createBackend]);

  if (opened instanceof Error) throw opened;
  return opened ? <Provider store={opened}>{children}</Provider> : loading;
}
