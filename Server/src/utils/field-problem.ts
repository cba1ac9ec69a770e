import { type ProblemCode, ProblemError } from '@stowshot/data';

/** A refusal that a form can show beside one of its fields. */
export function fieldProblem(
  field: string,
  detail: string,
  code: ProblemCode = 'invalid',
): ProblemError {
  return new ProblemError(code, { detail, fields: { [field]: detail } });
}
