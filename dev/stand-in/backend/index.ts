import type { Backend, CallName, Reply } from '@stowshot/data';

import type { Connection } from '@app/data/connection';

import { answer, type Caller } from './answer';
import { passThrough, type Queue } from './queue';
import { createWorld, type World } from './world';

export { LOGINS } from './world';

export interface StandIn {
  /** One client. All of a stand-in's clients share its records. */
  createBackend: (
    connection: Pick<Connection, 'currentUserId' | 'timeRequest'>,
  ) => Backend;
  queue: Queue;
}

const anySize: World['measure'] = () =>
  Promise.resolve({ width: 1600, height: 1200 });

/** The backend in memory. Unless it is given a way to `measure` images, any bytes pass for a photo. */
export function createStandIn(measure = anySize): StandIn {
  const world = createWorld(measure);
  const queue: Queue = { faultFor: () => 'none', delayMs: 0 };
  const repliesByKey = new Map<string, unknown>();
  const objectUrls = new WeakMap<Blob, string>();

  async function answerOnce(
    caller: Caller,
    name: CallName,
    input: object,
    idempotencyKey?: string,
  ): Promise<unknown> {
    if (!idempotencyKey) return answer(world, caller, name, input);
    const key = [
      caller.onBehalfOf ?? caller.userId,
      name,
      idempotencyKey,
    ].join();
    if (!repliesByKey.has(key))
      repliesByKey.set(key, await answer(world, caller, name, input));
    return repliesByKey.get(key);
  }

  return {
    queue,
    // The fake token is only the user's id, which the app knows, so a client keeps none.
    createBackend: ({ currentUserId, timeRequest }) => ({
      async call(name, input, { idempotencyKey, onBehalfOf, onProgress } = {}) {
        const caller = { userId: currentUserId(), onBehalfOf };
        const deliver = (): Promise<unknown> =>
          answerOnce(caller, name, input, idempotencyKey);
        const onServerTime = timeRequest?.();
        const reply = await passThrough(queue, name, deliver, onProgress);
        onServerTime?.(Date.now());
        return reply as Reply<typeof name>;
      },
      locateFile(url) {
        const file = world.files.get(url);
        if (!file) return { uri: 'data:,' };
        const uri = objectUrls.get(file) ?? URL.createObjectURL(file);
        objectUrls.set(file, uri);
        return { uri };
      },
    }),
  };
}
