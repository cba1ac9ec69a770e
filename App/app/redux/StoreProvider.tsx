import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { matchLanguage } from '@stowshot/data';

import type { CreateBackend } from '@app/data/connection';
import { followLanguage } from '@app/data/language/followLanguage';
import { useDevice } from '@app/device';
import { speak } from '@app/language';

import { type AppStore, openStore } from './openStore';
import { serverCache } from './serverCache';

interface Props {
  createBackend: CreateBackend;
  /** Shown while the device's stored data is read, and the language fetched. */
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
    const { languages } = device;
    const mounted = new AbortController();
    opening.then(
      async store => {
        if (mounted.signal.aborted) return;
        await followLanguage(store, languages, mounted.signal);
        setOpened(store);
      },
      (cause: unknown) => {
        void speak(matchLanguage(languages.preferred()), languages);
        setOpened(
          new Error('The data stored on this device could not be read', {
            cause,
          }),
        );
      },
    );
    return () => {
      mounted.abort();
      // Each reply that no screen shows any more has a timer, which would keep the store alive.
      opening.then(
        store => store.dispatch(serverCache.util.resetApiState()),
        () => undefined,
      );
    };
  }, [device, createBackend]);

  if (opened instanceof Error) throw opened;
  return opened ? <Provider store={opened}>{children}</Provider> : loading;
}
