import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isReferenceTyped, keepingSchedule } from './keeping';

const onDay = (day: number) => new Date(Date.UTC(2027, 0, day)).toISOString();
const choicesOf = (chosen: [day: number, years: number | null][]) =>
  chosen.map(([day, years]) => ({ years, chosenAt: onDay(day) }));

test.each([
  ['nothing chosen keeps for ever', [], 1, null, []],
  ['a first limit starts a week later', [[1, 5]], 7, null, [[8, 5]]],
  ['and then applies', [[1, 5]], 8, 5, []],
  [
    'each of two shortenings has its own week',
    [
      [1, 5],
      [4, 2],
    ],
    5,
    null,
    [
      [8, 5],
      [11, 2],
    ],
  ],
  [
    'the first then applies while the second waits',
    [
      [1, 5],
      [4, 2],
    ],
    9,
    5,
    [[11, 2]],
  ],
  [
    'a longer time applies at once',
    [
      [1, 2],
      [20, 5],
    ],
    20,
    5,
    [],
  ],
  [
    'a milder shortening keeps the first date',
    [
      [1, 2],
      [4, 5],
    ],
    5,
    null,
    [[8, 5]],
  ],
  [
    'going back cancels a shortening',
    [
      [1, 5],
      [20, 2],
      [22, 5],
    ],
    28,
    5,
    [],
  ],
  [
    'one that is chosen again starts its week afresh',
    [
      [1, 2],
      [4, null],
      [5, 2],
    ],
    9,
    null,
    [[12, 2]],
  ],
])('%s', (_, chosen, today, inForce, coming) => {
  expect(keepingSchedule(choicesOf(chosen), onDay(today))).toEqual({
    inForce,
    coming: coming.map(([day, years]) => ({ years, from: onDay(day) })),
  });
});

test('whatever is chosen, nothing goes sooner than was announced a week before', () => {
  const choice = fc.tuple(
    fc.nat(40),
    fc.option(fc.integer({ min: 1, max: 5 })),
  );
  fc.assert(
    fc.property(fc.array(choice), fc.nat(50), (chosen, today) => {
      chosen.sort(([a], [b]) => a - b);
      const madeBy = (day: number) =>
        choicesOf(chosen.filter(([at]) => at <= day));
      const { inForce, coming } = keepingSchedule(madeBy(today), onDay(today));
      for (let day = today - 7; day <= today; day++)
        expect(inForce ?? Infinity).toBeGreaterThanOrEqual(
          madeBy(day).at(-1)?.years ?? Infinity,
        );
      expect(coming.at(-1)?.years ?? inForce).toBe(
        madeBy(today).at(-1)?.years ?? null,
      );
    }),
  );
});

test('a reference may be typed in any case, but must be whole', () => {
  expect(isReferenceTyped(' ex-2050 ', 'EX-2050')).toBe(true);
  for (const typed of ['', 'EX-205', 'EX2050'])
    expect(isReferenceTyped(typed, 'EX-2050')).toBe(false);
});
