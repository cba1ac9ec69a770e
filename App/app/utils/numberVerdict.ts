import {
  normaliseNumber,
  NUMBER_LENGTHS,
  numberError,
  type NumberKind,
} from '@stowshot/data';

const { booking, seal } = NUMBER_LENGTHS;
const HINTS = {
  container: '4 letters and 7 digits',
  booking: `${booking.least} to ${booking.most} letters or digits`,
  seal: `${seal.least} to ${seal.most} letters, digits or dashes`,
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
  const hint = HINTS[kind];
  const { length } = normaliseNumber(kind, text);
  if (length === 0 || (length < NUMBER_LENGTHS[kind].least && !left))
    return { hint, valid: null, error: null };
  const error = numberError(kind, text);
  return { hint, valid: error ? null : 'Valid', error };
}
