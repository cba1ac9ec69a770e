import { CHECK_LABELS, checkResultOf } from '../rules/checks';
import { toEnteredLine } from '../text';
import { type KindRules, PLAIN } from './kind';

export const check: KindRules = {
  ...PLAIN,
  normalise: text => checkResultOf(toEnteredLine(text)) ?? toEnteredLine(text),
  error: value =>
    checkResultOf(value) ? null : 'Choose Pass, Fail or Not applicable',
  present({ value }) {
    const result = checkResultOf(value);
    return result ? { text: CHECK_LABELS[result], result } : { text: value };
  },
  tallied: true,
};
