import { type ChildProcess, fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';

import { type BirpcReturn, createBirpc } from 'birpc';

// Children run as built even when the server runs from source, so this must lead there from src and from dist.
const BUILT = new URL('../dist/', import.meta.url);

interface ChildOptions {
  /** What the child may call in return. */
  served?: object;
  /** A call that takes longer is taken to hang, and the process is ended. */
  answerMs?: number;
  /** From 0, the usual, to 19, which gets only spare processor time. */
  niceness?: number;
  nodeFlags?: string[];
  /** It is ended once it has been out of `use` for so long, and so gives its memory back. */
  idleMs?: number;
}

export interface Child<Calls extends object> {
  /** The calls of the process, which is started if none is running. If it ends, those under way fail. */
  reach: () => BirpcReturn<Calls, object>;
  /** As `reach`, for the length of some work, during which the process does not count as idle. */
  use: <Result>(
    work: (calls: BirpcReturn<Calls, object>) => Promise<Result>,
  ) => Promise<Result>;
  /** Kills the process outright, if one is running. */
  end: () => void;
}

/** A process that runs `<name>.child.ts`, which answers through `serveParent`. */
export function createChild<Calls extends object>(
  name: string,
  {
    served = {},
    answerMs = -1,
    niceness,
    nodeFlags = [],
    idleMs,
  }: ChildOptions,
): Child<Calls> {
  let child: ChildProcess | undefined;
  let calls: BirpcReturn<Calls, object> | undefined;
  let users = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  function end(reason = 'was ended'): void {
    calls?.$close(new Error(`The ${name} process ${reason}`));
    child?.kill('SIGKILL');
  }

  function start(): BirpcReturn<Calls, object> {
    const started = fork(new URL(`${name}.child.js`, BUILT), {
      execArgv: nodeFlags,
      serialization: 'advanced',
      // Standard output is the server's log, which holds only JSON.
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      // With an arena for each thread, glibc holds on to the memory of photos long gone.
      env: { ...process.env, MALLOC_ARENA_MAX: '2' },
    });
    const channel = createBirpc<Calls, object>(served, {
      post: (message: object) => started.send(message),
      on: listener => started.on('message', listener),
      timeout: answerMs,
      onTimeoutError: () => end('did not answer in time'),
    });
    const giveUp = (cause?: Error): void =>
      channel.$close(
        new Error(`The ${name} process has died. ${cause?.message ?? ''}`),
      );
    child = started.on('error', giveUp).on('disconnect', giveUp);
    if (niceness && started.pid)
      setPriority(started.pid, Math.max(getPriority(), niceness));
    return channel;
  }

  function reach(): BirpcReturn<Calls, object> {
    if (!calls || calls.$closed) calls = start();
    return calls;
  }

  return {
    reach,
    async use(work) {
      clearTimeout(idleTimer);
      users++;
      try {
        return await work(reach());
      } finally {
        if (--users === 0 && idleMs)
          idleTimer = setTimeout(end, idleMs).unref();
      }
    },
    end: () => end(),
  };
}

/** The other end of `createChild`. Answers the parent's calls for as long as it lives, and returns what it serves. */
export function serveParent<Served extends object>(
  calls: object,
): BirpcReturn<Served, object> {
  // A signal to stop may be sent to all of the server's processes, and the server still finishes its requests.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());

  return createBirpc<Served, object>(calls, {
    post: message => process.send?.(message),
    on: listener => process.on('message', listener),
    timeout: -1,
  });
}
