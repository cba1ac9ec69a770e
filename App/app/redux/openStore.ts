import {
  configureStore,
  isAction,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { Backend } from '@stowshot/data';

import { openClock } from '@app/data/clock/openClock';
import type { CreateBackend } from '@app/data/connection';
import { connectVisitor } from '@app/data/crew/connectVisitor';
import { lockAtStart } from '@app/data/crew/lock';
import { selectUser } from '@app/data/crew/selectors';
import { stayForRescue } from '@app/data/crew/stayForRescue';
import { visitEnded } from '@app/data/crew/visitSlice';
import { serverChosen, signedOut } from '@app/data/session/slice';
import { tokenRenewed } from '@app/data/sync/slice';
import type { Device } from '@app/device';

import { everywhere } from './everywhere';
import { forgetErased } from './forgetErased';
import { forgetUnreachable } from './forgetUnreachable';
import { serverCache } from './serverCache';
import type { Services } from './services';
import { type Dispatch, PERSISTED, reducers, type RootState } from './slices';
import { openSliceStorage, type SliceStorage } from './sliceStorage';

export type AppStore = Store<RootState> & { dispatch: Dispatch };
type StoreDevice = Services['device'] &
  Pick<Device, 'fixedServerUrl' | 'secrets' | 'stopwatch' | 'storage'>;

/** Raise this, and give redux-persist a migration, when the shape of a persisted slice changes. */
const STORED_FORMAT = 1;

function withPersistence(
  storages: ReadonlyMap<keyof RootState, SliceStorage>,
): typeof reducers {
  const persisted = [...storages].map(([key, storage]) => {
    const config = {
      key,
      storage,
      version: STORED_FORMAT,
      serialize: false,
      deserialize: false,
      timeout: 0,
    };
    return [
      key,
      persistReducer(config, reducers[key] as Reducer<unknown>),
    ] as const;
  });
  return { ...reducers, ...Object.fromEntries(persisted) };
}

/** Reads what the device has stored and builds the store on it. Rejects, having written nothing, if reading fails. */
export async function openStore(
  device: StoreDevice,
  createBackend: CreateBackend,
): Promise<AppStore> {
  const opening = buildStore(device, createBackend);
  // Listening starts before reading ends, so that nothing another window does falls in between.
  device.windows.channel?.listen(message => {
    if (isAction(message))
      void opening.then(
        store => store.dispatch(message),
        () => undefined,
      );
  });
  return opening;
}

async function buildStore(
  device: StoreDevice,
  createBackend: CreateBackend,
): Promise<AppStore> {
  const storages = new Map(
    await Promise.all(
      PERSISTED.map(
        async layout =>
          [
            layout.name,
            await openSliceStorage(device.storage, layout),
          ] as const,
      ),
    ),
  );
  const clock = await openClock(device);
  let connected: { serverUrl: string; backend: Backend } | undefined;

  const services: Services = {
    device,
    clock,
    actor: () => selectUser(store.getState()),
    backend() {
      const { serverUrl } = store.getState().session;
      if (connected?.serverUrl !== serverUrl) {
        const backend = createBackend({
          serverUrl,
          device,
          currentUserId: () => store.getState().session.user?.id,
          timeRequest: clock.timeRequest,
          onTokenRenewed: () => store.dispatch(tokenRenewed()),
          onSessionUnknown: () => store.dispatch(stayForRescue()),
          onSessionEnded(why) {
            if (why === 'revoked') store.dispatch(everywhere(signedOut(why)));
            else store.dispatch(signedOut(why));
          },
        });
        connected = { serverUrl, backend };
      }
      return connected.backend;
    },
    disconnect() {
      connected = undefined;
    },
    visitor: connectVisitor(createBackend, () => ({
      serverUrl: store.getState().session.serverUrl,
      device,
      currentUserId: () => store.getState().visit.admin?.id,
      onSessionEnded: () => store.dispatch(visitEnded()),
    })),
    async storeAhead(action) {
      // A write that redux-persist has yet to make is older, and must not overwrite this one.
      void persistor.flush();
      await Promise.all(
        [...storages].map(async ([key, storage]) => {
          const now = store.getState()[key];
          const next = (reducers[key] as Reducer<object>)(now, action);
          // A slice that starts afresh lacks redux-persist's note of the format.
          if (next !== now) await storage.setItem(key, { ...now, ...next });
        }),
      );
    },
    async isSignInStored() {
      const session = await storages.get('session')?.reread();
      return Boolean(session?.user);
    },
    restoredEntryIds: () => restoredEntryIds,
    async flushOutbox() {
      void persistor.flush();
      // The shutter waits only for the outbox's write.
      await storages.get('outbox')?.lastWrite();
    },
  };

  const store: AppStore = configureStore({
    reducer: withPersistence(storages),
    middleware: defaults =>
      // The two checks walk all state on every action, which is too slow with thousands of photos.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        serverCache.middleware,
        forgetUnreachable(services),
        forgetErased(services),
      ),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });

  const restoredEntryIds = new Set(
    Object.keys(store.getState().outbox.entries),
  );

  if (device.fixedServerUrl !== undefined)
    store.dispatch(serverChosen(device.fixedServerUrl));
  store.dispatch(lockAtStart());
  return store;
}
