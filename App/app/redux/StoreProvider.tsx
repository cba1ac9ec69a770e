import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { CreateBackend } from '@app/data/connection';
import { useDevice } from '@app/device';

import { type AppStore, openStore } from './openStore';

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
    openStore(device, createBackend).then(setOpened, (cause: unknown) =>
      setOpened(
        new Error('The data stored on this device could not be read', {
          cause,
        }),
      ),
    );
  }, [device, createBackend]);

  if (opened instanceof Error) throw opened;
  return opened ? <Provider store={opened}>{children}</Provider> : loading;
}
