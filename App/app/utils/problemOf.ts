import { type Problem, problem, ProblemError } from '@stowshot/data';

import { deviceFault } from './keptProblem';

/** Whatever was thrown, as a problem whose `detail` can be shown. Only a ProblemError's words are meant for users. */
export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  console.error(error);
  return problem('unavailable', deviceFault('deviceFailed'));
}
