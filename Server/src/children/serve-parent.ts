import { type BirpcReturn, createBirpc } from 'birpc';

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
