import { ProblemError } from '@stowshot/data';

import { isLackOfRoom } from '@app/utils/isLackOfRoom';
import { deviceFault } from '@app/utils/keptProblem';

/** What a person is told when the device fails to store their work. It blames a full device only if the failure does. */
export function notSaved(failure: unknown): ProblemError {
  if (isLackOfRoom(failure))
    return new ProblemError('storage_full', deviceFault('deviceFull'));
  console.warn('Could not store', failure);
  return new ProblemError('unavailable', deviceFault('deviceUnwritable'));
}
