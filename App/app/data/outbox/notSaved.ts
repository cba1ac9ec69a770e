import { ProblemError } from '@stowshot/data';

/** How a browser, a file system, iOS and SQLite say that there is no room. async-storage passes on only the words. */
const NO_ROOM =
  /quota|not enough space|ENOSPC|no space left|NSCocoaErrorDomain:640|disk is full/i;

/** What a person is told when the device fails to store their work. It blames a full device only if the failure does. */
export function notSaved(failure: unknown): ProblemError {
  const { name, code, message } = Object(failure) as Record<string, unknown>;
  if (NO_ROOM.test([name, code, message].join(' ')))
    return new ProblemError('storage_full', {
      detail:
        "Not saved: this device's storage is full. Free some space and try again.",
    });
  console.warn('Could not store', failure);
  return new ProblemError('unavailable', {
    detail:
      "Not saved: this device's storage could not be written to. Try again, and reopen Stowshot if that fails.",
  });
}
