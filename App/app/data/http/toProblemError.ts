import { isAxiosError } from 'axios';
import * as z from 'zod';

import {
  PROBLEM_CODES,
  type ProblemCode,
  ProblemError,
  problemSchema,
} from '@stowshot/data';

import { deviceFault } from '@app/utils/keptProblem';

const anyProblemSchema = problemSchema.extend({ code: z.string() });

/** For a code that a later server has added, the status tells whether trying again can help. */
function passingCodeOf(status: number): ProblemCode | undefined {
  if (status === 401) return 'not_signed_in';
  if (status === 429) return 'too_often';
  return status === 408 || status >= 500 ? 'unavailable' : undefined;
}

function fromServer(problem: z.infer<typeof anyProblemSchema>): ProblemError {
  const code =
    PROBLEM_CODES.find(known => known === problem.code) ??
    passingCodeOf(problem.status);
  if (code) return new ProblemError(code, problem);
  return new ProblemError('app_outdated', {
    ...problem,
    ...deviceFault('unknownRefusal', problem.detail),
  });
}

/** Only our server's own problem JSON counts as a refusal. Any other failure may be temporary, and is tried again. */
export function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const { data: problem } = anyProblemSchema.safeParse(response?.data);
  if (problem) return fromServer(problem);
  // A proxy's size limit will refuse every retry too, and retrying would hold up the shipment's other photos for ever.
  if (response?.status === 413) return new ProblemError('too_large');
  // A proxy has answered in the server's place, so the connection is not to blame.
  return response && response.status >= 500
    ? new ProblemError(
        'unavailable',
        deviceFault('proxyAnswered', String(response.status)),
      )
    : new ProblemError('unreachable');
}
