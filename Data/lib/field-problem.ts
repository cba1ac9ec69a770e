// Refusals that a form can show beside one of its fields.
import {
  type Problem,
  problem,
  type ProblemCode,
  ProblemError,
} from './problems';

/** For a rule to return. */
export function fieldRefusal(field: string, detail: string): Problem {
  return problem('invalid', { detail, fields: { [field]: detail } });
}

/** For a handler to throw. */
export function fieldProblem(
  field: string,
  detail: string,
  code: ProblemCode = 'invalid',
): ProblemError {
  return new ProblemError(code, fieldRefusal(field, detail));
}
