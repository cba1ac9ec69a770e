import { expect, test } from 'vitest';

import { distanceToShow } from './spans';

const view = { top: 100, height: 500 };

test.each([
  ['in view', { top: 200, height: 100 }, 0],
  ['partly below', { top: 550, height: 100 }, 50],
  ['above', { top: 20, height: 50 }, -80],
  ['taller than the view', { top: 400, height: 900 }, 300],
])('scrolls no further than needed to show what is %s', (_, span, distance) => {
  expect(distanceToShow(span, view)).toBe(distance);
});

test('a limit holds in both directions', () => {
  expect(distanceToShow({ top: 900, height: 10 }, view, 12)).toBe(12);
  expect(distanceToShow({ top: 0, height: 10 }, view, 12)).toBe(-12);
});
