import { expect, test } from 'vitest';

import { fillOutcome } from './fill';

test.each([
  ['', 'CSQU3054383', 'fill'],
  ['  ', 'CSQU3054384', 'fill'],
  ['csqu 305438 3', 'CSQU3054383', 'same'],
  ['CSQU3054300', 'CSQU3054383', 'askToReplace'],
  ['CSQ', 'CSQU3054383', 'askToReplace'],
  ['', null, 'notFound'],
  ['CSQU3054383', null, 'notFound'],
])('a field that holds %j, when %j is read: %s', (current, read, outcome) => {
  expect(fillOutcome('container', current, read)).toBe(outcome);
});
