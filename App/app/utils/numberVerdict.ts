import {
  i18n,
  normaliseNumber,
  NUMBER_LENGTHS,
  numberError,
  type NumberKind,
  type Words,
} from '@stowshot/data';

const { booking, seal } = NUMBER_LENGTHS;
const HINTS: Record<NumberKind, Words> = {
  container: () => i18n.t('4 letters and 7 digits'),
  booking: () =>
    i18n.t('{least} to {most} letters or digits', {
      least: booking.least,
      most: booking.most,
    }),
  seal: () =>
    i18n.t('{least} to {most} letters, digits or dashes', {
      least: seal.least,
      most: seal.most,
    }),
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
  const hint = HINTS[kind]();
  const { length } = normaliseNumber(kind, text);
  if (length === 0 || (length < NUMBER_LENGTHS[kind].least && !left))
    return { hint, valid: null, error: null };
  const error = numberError(kind, text);
  return {
    hint,
    valid: error ? null : i18n.t({ id: 'Valid [a number]', message: 'Valid' }),
    error,
  };
}
