import type { KnownTagKind, TagKind } from '../model/step';
import {
  groupContainerNumber,
  normaliseNumber,
  numberError,
  type NumberKind,
} from '../numbers';
import { lookUp } from '../open-enum';
import { toEnteredLine } from '../text';
import { CHECK_LABELS, checkResultOf } from './checks';

interface KindRules {
  /** The form in which a value is checked and stored. */
  normalise: (text: string) => string;
  /** Why a normalised value is not valid, or null. */
  error: (value: string) => string | null;
  display: (value: string) => string;
  /** It is read character by character, so it is set in the face where 0 and O differ. */
  monospaced: boolean;
  /** Scan QR deals the parts of a code to it. */
  takesCodePart: boolean;
}

const PLAIN_NUMBER = /^[+-]?(\d+|\d*[.,]\d+)$/;
// 1,250.5 or 1.250,5 or 1 250: the decimal mark must differ from the one between the thousands.
const GROUPED_NUMBER = /^[+-]?\d{1,3}([ ,.'])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

const TEXT: KindRules = {
  normalise: toEnteredLine,
  error: () => null,
  display: value => value,
  monospaced: false,
  takesCodePart: false,
};

function shipmentNumber(kind: NumberKind): KindRules {
  return {
    ...TEXT,
    normalise: text => normaliseNumber(kind, text),
    error: value => numberError(kind, value),
    monospaced: true,
  };
}

const KIND_RULES: Record<KnownTagKind, KindRules> = {
  title: TEXT,
  text: { ...TEXT, takesCodePart: true },
  number: {
    ...TEXT,
    // It stays text, so 007 stays 007.
    normalise: text =>
      toEnteredLine(text.normalize('NFKC').replaceAll('\u2212', '-')),
    error: value =>
      PLAIN_NUMBER.test(value) || GROUPED_NUMBER.test(value)
        ? null
        : 'Enter a number, such as 12 or 12.5',
    monospaced: true,
  },
  container: { ...shipmentNumber('container'), display: groupContainerNumber },
  booking: shipmentNumber('booking'),
  seal: shipmentNumber('seal'),
  qr: { ...TEXT, monospaced: true, takesCodePart: true },
  check: {
    ...TEXT,
    normalise: text =>
      checkResultOf(toEnteredLine(text)) ?? toEnteredLine(text),
    error: value =>
      checkResultOf(value) ? null : 'Choose Pass, Fail or Not applicable',
    display(value) {
      const result = checkResultOf(value);
      return result ? CHECK_LABELS[result] : value;
    },
  },
};

/** The values of a kind that this version does not know are shown as plain text. */
export function rulesOf(kind: TagKind): KindRules {
  return lookUp(KIND_RULES, kind) ?? TEXT;
}
