import { normaliseNumber, numberError, type NumberKind } from '@stowshot/data';

const FORMATS = {
  container: { hint: '4 letters and 7 digits', shortest: 11 },
  booking: { hint: '4 to 20 letters or digits', shortest: 4 },
  seal: { hint: '4 to 20 letters, digits or dashes', shortest: 4 },
};

interface Verdict {
  hint: string;
  valid: string | null;
  error: string | null;
}

/** What to say under a number field. A number that is merely unfinished is not wrong until the field has been `left`. */
export function numberVerdict(
  kind: NumberKind,
  text: string,
  left: boolean,
): Verdict {
  const { hint, shortest } = FORMATS[kind];
  const { length } = normaliseNumber(kind, text);
  if (length === 0 || (length < shortest && !left))
    return { hint, valid: null, error: null };
  const error = numberError(kind, text);
  return { hint, valid: error ? null : 'Valid', error };
}
