import { ProblemError } from '@stowshot/data';

import { isLackOfRoom } from '@app/utils/isLackOfRoom';

/** What a person is told when the device fails to store their work. It blames a full device only if the failure does. */
export function notSaved(failure: unknown): ProblemError {
  if (isLackOfRoom(failure))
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
