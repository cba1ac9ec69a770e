import { toEnteredLine } from '../text';
import { type KindRules, PLAIN, presentAsCode } from './kind';

const PLAIN_NUMBER = /^[+-]?(\d+|\d*[.,]\d+)$/;
// 1,250.5 or 1.250,5 or 1 250: the decimal mark must differ from the one between the thousands.
const GROUPED_NUMBER = /^[+-]?\d{1,3}([ ,.'])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

export const number: KindRules = {
  ...PLAIN,
  // It stays text, so 007 stays 007.
  normalise: text =>
    toEnteredLine(text.normalize('NFKC').replaceAll('\u2212', '-')),
  error: value =>
    PLAIN_NUMBER.test(value) || GROUPED_NUMBER.test(value)
      ? null
      : 'Enter a number, such as 12 or 12.5',
  present: presentAsCode,
};
