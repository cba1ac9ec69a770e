import { isAxiosError } from 'axios';

import { ProblemError, problemSchema } from '@stowshot/data';

/** Only our server's own problem JSON can refuse a request. Anything else may pass, and is tried again. */
export function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const { data: problem } = problemSchema.safeParse(response?.data);
  if (problem) return new ProblemError(problem.code, problem);
  // A proxy's size limit never passes, and would hold up the shipment's other photos for ever.
  return new ProblemError(
    response?.status === 413 ? 'too_large' : 'unreachable',
  );
}
