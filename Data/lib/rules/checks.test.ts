import { expect, test } from 'vitest';

import { normaliseTagValue, tagValueError } from './tag-values';

test.each([
  ['pass', ['PASS', ' Passed ', 'O.K.', 'yes', 'true', '1', '✔️', 'ＯＫ']],
  ['fail', ['Fail', 'FAILED', 'not ok', 'NOK', 'NG', 'No', 'false', '0', '✗']],
  [
    'n/a',
    ['N/A', 'n.a.', 'NA', 'Not applicable', 'NOT_APPLICABLE', 'notApplicable'],
  ],
])('a check is stored as %s however it is written', (result, wordings) => {
  for (const text of [result, ...wordings]) {
    expect(normaliseTagValue({ kind: 'check' }, text), text).toBe(result);
    expect(tagValueError({ kind: 'check' }, text)).toBeNull();
  }
});

test.each(['x', '-', '-1', '0.1', 'not passed', 'pass?', 'pass/fail'])(
  'a check of %j is flagged, not guessed',
  text => {
    expect(normaliseTagValue({ kind: 'check' }, text)).toBe(text);
    expect(tagValueError({ kind: 'check' }, text)).toBe(
      'Choose Pass, Fail or Not applicable',
    );
  },
);
