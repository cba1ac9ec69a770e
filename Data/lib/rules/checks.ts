export const CHECK_RESULTS = ['pass', 'fail', 'n/a'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const CHECK_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  'n/a': 'Not applicable',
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
