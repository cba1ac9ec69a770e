import { type CallName, ProblemError } from '@stowshot/data';

/** `fail` drops the request on its way; `loseReply` lets it take effect and drops the answer. */
export type Fault = 'none' | 'fail' | 'loseReply';

/** The way between the clients and the backend. Change it at any time. */
export interface Queue {
  faultFor: (name: CallName) => Fault;
  delayMs: number;
}

const PROGRESS_STEPS = 10;

export async function passThrough<Result>(
  { faultFor, delayMs }: Queue,
  name: CallName,
  deliver: () => Promise<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  const fault = faultFor(name);
  for (let step = 1; delayMs > 0 && step <= PROGRESS_STEPS; step++) {
    await new Promise(resolve => setTimeout(resolve, delayMs / PROGRESS_STEPS));
    onProgress?.(step / PROGRESS_STEPS);
  }
  if (fault === 'none') return deliver();
  // A refusal is a reply too, and is lost like any other.
  if (fault === 'loseReply') await Promise.allSettled([deliver()]);
  throw new ProblemError('unreachable');
}
