import { createHash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { Mutex } from 'async-mutex';
import { vi } from 'vitest';

import { selectPhotos } from '@app/data/local/photos';
import { keepPhoto } from '@app/data/outbox/keepPhoto';
import { refusalInWords } from '@app/data/outbox/operationOf';
import { selectEntries, selectFirstInLine } from '@app/data/outbox/selectors';
import { selectMasterSteps } from '@app/data/records/selectors';
import { startSession } from '@app/data/session/actions';
import { signedOut } from '@app/data/session/slice';
import { pullChanges } from '@app/data/sync/pullChanges';
import { reachFound, retryRequested } from '@app/data/sync/slice';
import { startSending } from '@app/data/sync/startSending';
import { openStore } from '@app/redux/openStore';

import { createStandIn, LOGINS } from '../../dev/stand-in/backend';
import { plainPicture } from '../support/organisation';
import { tagPhoto } from './acts';

const JPEG = await plainPicture(8, 8).jpeg().toBuffer();
const bytesOf = (picture: string) =>
  Buffer.concat([JPEG, Buffer.from(picture)]);
export const sha256 = (picture: string) =>
  createHash('sha256').update(bytesOf(picture)).digest('hex');

/** One run of the app. Once it is killed, nothing that it began takes effect or comes back. */
function createProcess() {
  let stepsLeft = Infinity;
  let onDeath;
  const dead = new Promise<void>(resolve => (onDeath = resolve));
  async function step() {
    await setImmediate();
    if (stepsLeft-- > 0) return;
    onDeath();
    await new Promise(() => {});
  }
  return {
    dead,
    killAfter: (steps: number) => void (stepsLeft = steps),
    io:
      work =>
      async (...args) => {
        await step();
        const result = await work(...args);
        await step();
        return result;
      },
  };
}

/** The app's real store, outbox and sender, on a disk in memory and the in-memory backend. A picture is named by a text, which trails its JPEG. */
export async function createPhone(
  standIn = createStandIn(),
  role = 'operator',
) {
  const disk = {
    values: new Map<string, string>(),
    files: new Map<string, string>(),
    cached: new Set<string>(),
    full: false,
    /** There is room for a photo's file, but no longer for its record. */
    nearlyFull: false,
    unreadable: false,
  };
  const write = (map, entries) => {
    if (disk.full || (disk.nearlyFull && map === disk.values))
      throw new Error('No space left on device');
    for (const [key, value] of entries) map.set(key, value);
  };
  let process, stopSending;

  function deviceOf({ io }) {
    const locks = {};
    return {
      fixedServerUrl: 'https://stowshot.test',
      stopwatch: {
        read: () => performance.now(),
        run: randomUUID(),
        countsSleep: false,
      },
      windows: {
        withLock: (name, work) =>
          (locks[name] ??= new Mutex()).runExclusive(work),
      },
      storage: {
        getAllKeys: io(() => [...disk.values.keys()]),
        getMany: io(keys => {
          if (disk.unreadable) throw new Error('The database is locked');
          return Object.fromEntries(
            keys.map(key => [key, disk.values.get(key)]),
          );
        }),
        setMany: io(entries => write(disk.values, Object.entries(entries))),
        removeMany: io(keys => keys.forEach(key => disk.values.delete(key))),
      },
      photoCache: {
        add: ({ uri }) => disk.cached.add(uri),
        clear: io(() => disk.cached.clear()),
        keepOnly: io(ids => {
          for (const uri of disk.cached)
            if (!ids.has(uri.split('/').at(-2))) disk.cached.delete(uri);
        }),
      },
      photoFiles: {
        keep: io(({ uri }, name) => write(disk.files, [[name, uri]])),
        list: io(() => [...disk.files.keys()]),
        open: io(name =>
          disk.files.has(name) ? { uri: disk.files.get(name) } : null,
        ),
        remove: io(name => void disk.files.delete(name)),
        release() {},
        sha256: async ({ uri }) => sha256(uri),
        sizeOf: async ({ uri }) => bytesOf(uri).length,
        forUpload: async ({ uri }, range) =>
          new Blob([bytesOf(uri).subarray(range?.start, range?.end)]),
      },
    };
  }

  const phone = {
    disk,
    standIn,
    store: undefined as unknown as Awaited<ReturnType<typeof openStore>>,
    online: true,
    dispatch: action => phone.store.dispatch(action),
    entries: () => selectEntries(phone.store.getState()),
    tagsOf: name =>
      phone.step(name).items.filter(({ kind }) => kind !== 'title'),
    photo: id => selectPhotos(phone.store.getState()).get(id),
    refusals: () =>
      phone.entries().flatMap(entry => refusalInWords(entry) ?? []),
    step: name =>
      selectMasterSteps(phone.store.getState()).find(
        step => step.name === name,
      )!,

    spyOnCalls: () =>
      vi.spyOn(
        phone.dispatch((_dispatch, _getState, { backend }) => backend()),
        'call',
      ),

    async restart() {
      process?.killAfter(0);
      stopSending?.();
      const { io } = (process = createProcess());
      phone.store = await openStore(deviceOf(process), connection => {
        const backend = standIn.createBackend(connection);
        return { ...backend, call: io(backend.call) };
      });
      phone.setOnline(phone.online);
      if (phone.store.getState().session.user)
        stopSending = startSending(phone.store);
    },
    /** Kills the app this many disk or network steps into `work`, or at its end, and starts it again. */
    async crashDuring(steps: number, work: () => Promise<unknown>) {
      process.killAfter(steps);
      await Promise.race([work(), process.dead]);
      await phone.restart();
    },
    async signIn(role: keyof typeof LOGINS) {
      stopSending?.();
      phone.dispatch(signedOut('requested'));
      await phone.dispatch(
        startSession('signIn', (standIn.logins ?? LOGINS)[role]),
      );
      await phone.dispatch(pullChanges());
      await phone.dispatch((_dispatch, _getState, { flushOutbox }) =>
        flushOutbox(),
      );
      stopSending = startSending(phone.store);
      await phone.settle();
    },
    setOnline(online: boolean) {
      phone.online = online;
      phone.dispatch(reachFound(online ? 'online' : 'offline'));
    },
    capture: (shipmentId: string, uri: string, step = 'Loading') =>
      phone.dispatch(
        keepPhoto({
          picture: { uri },
          shipmentId,
          stepId: phone.step(step).id,
          origin: 'camera',
        }),
      ),
    retake(replaces: string, uri: string) {
      const { shipmentId, stepId } = phone.photo(replaces);
      const shot = { picture: { uri }, shipmentId, stepId, replaces };
      return phone.dispatch(keepPhoto({ ...shot, origin: 'camera' }));
    },
    /** Gives the values to the step's tags, in order. */
    tag(photoId: string, step: string, ...values: string[]) {
      const items = phone.tagsOf(step);
      const tags = values.map((value, index) => ({
        tagItemId: items[index].id,
        value,
        source: 'manual',
      }));
      return phone.dispatch(tagPhoto(photoId, tags));
    },

    /** Waits until the sender has nothing that it could do now. */
    async settle() {
      const { store } = phone;
      for (let quiet = 0; quiet < 12 && store === phone.store; quiet++) {
        await setImmediate();
        const state = store.getState();
        const isDue = entry => !state.sync.attempts[entry.id]?.setback;
        if (phone.online && selectFirstInLine(state).some(isDue)) quiet = 0;
      }
    },
    async reconnect() {
      phone.setOnline(true);
      phone.dispatch(retryRequested());
      await phone.settle();
    },
    stop() {
      process.killAfter(0);
      stopSending();
    },
  };

  await phone.restart();
  await phone.signIn(role);
  return phone;
}

/** An admin at a desk, with a perfect connection to the same backend. */
export async function createOffice(standIn) {
  const session = { userId: undefined };
  const backend = standIn.createBackend({
    currentUserId: () => session.userId,
  });
  function call(name, input) {
    const { faultFor } = standIn.queue;
    standIn.queue.faultFor = () => 'none';
    const reply = backend.call(name, input);
    standIn.queue.faultFor = faultFor;
    return reply;
  }
  session.userId = (
    await call('signIn', (standIn.logins ?? LOGINS).admin)
  ).user.id;
  return {
    call,
    photos: async () => (await call('listPhotos', { limit: 200 })).items,
  };
}
