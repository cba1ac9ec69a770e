import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

import { childEntry } from '../../utils/child-entry';

export type ReadText = (image: Buffer) => Promise<string>;

const ANSWER_LIMIT_MS = 10 * 60_000;

/** A reader apart from the one for AI fill, which gets only spare processor time. The signal kills it outright. */
export function startTextProcess(signal: AbortSignal): ReadText {
  signal.throwIfAborted();
  const { filename, execArgv } = childEntry(import.meta.url, 'text');
  const ended = new AbortController();
  const child = fork(filename, {
    execArgv,
    serialization: 'advanced',
    signal,
    killSignal: 'SIGKILL',
  })
    .on('error', error => ended.abort(error))
    .on('exit', () => ended.abort(new Error('The text reader has ended')));
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);

  return async image => {
    const limit = setTimeout(() => child.kill('SIGKILL'), ANSWER_LIMIT_MS);
    try {
      child.send(image);
      const reply = await once(child, 'message', { signal: ended.signal });
      return reply[0] as string;
    } finally {
      clearTimeout(limit);
    }
  };
}
