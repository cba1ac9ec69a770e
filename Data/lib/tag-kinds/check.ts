import { i18n } from '../language/i18n';
import {
  CHECK_LABELS,
  checkResultOf,
  translatedResultOf,
} from '../rules/checks';
import { toEnteredLine } from '../text';
import { type KindRules, PLAIN } from './kind';

export const check: KindRules = {
  ...PLAIN,
  normalise(text) {
    const line = toEnteredLine(text);
    return checkResultOf(line) ?? translatedResultOf(line) ?? line;
  },
  error: value =>
    checkResultOf(value) ? null : i18n.t('Choose Pass, Fail or Not applicable'),
  present({ value }) {
    const result = checkResultOf(value);
    return result ? { text: CHECK_LABELS[result](), result } : { text: value };
  },
  tallied: true,
};
