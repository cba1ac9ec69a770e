import { i18n, inEveryLanguage, type Words } from '../language/i18n';

export const CHECK_RESULTS = ['pass', 'fail', 'n/a'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const CHECK_LABELS: Record<CheckResult, Words> = {
  pass: () => i18n.t({ id: 'Pass [the result of a check]', message: 'Pass' }),
  fail: () => i18n.t({ id: 'Fail [the result of a check]', message: 'Fail' }),
  'n/a': () => i18n.t('Not applicable'),
};

// No "x", which ticks a box on some forms and fails it on others.
const WORDINGS: Record<CheckResult, RegExp> = {
  pass: /^(pass(ed)?|ok(ay)?|good|y(es)?|true|1|✓|✔|✅)$/,
  fail: /^(fail(ed)?|n(ot)?ok(ay)?|ng|not?good|bad|no?|false|0|✗|✘|❌)$/,
  'n/a': /^(na|notapplicable)$/,
};

/** The result that a text stands for, whatever its case, spacing and punctuation. */
export function checkResultOf(text: string): CheckResult | undefined {
  const word = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\ufe0f/g, '')
    // Only after a letter, so that -1 is not taken for 1.
    .replace(/([a-z])[./_-]/g, '$1');
  return CHECK_RESULTS.find(result => WORDINGS[result].test(word));
}

/** Yes and no in Stowshot's other languages. Their accents count: in Vietnamese, "có" is not "cỏ". */
const ANSWERS: Partial<Record<CheckResult, string[]>> = {
  pass: ['sí', 'si', 'tak', 'có', 'đạt', '是', '合格'],
  fail: ['nie', 'không', 'khôngđạt', '否', '不合格'],
};

const fold = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/**
 * As `checkResultOf`, for Stowshot's other languages. Only for what is being entered, so that a stored value keeps its
 * meaning.
 */
export function translatedResultOf(text: string): CheckResult | undefined {
  const word = fold(text);
  return CHECK_RESULTS.find(
    result =>
      ANSWERS[result]?.includes(word) ||
      inEveryLanguage(CHECK_LABELS[result]).map(fold).includes(word),
  );
}
