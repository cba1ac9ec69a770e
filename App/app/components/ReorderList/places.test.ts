import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dragBy, moved } from './places';

test('a row gives way once the dragged one covers half of it', () => {
  const heights = [50, 200, 50];
  expect(dragBy(heights, 0, 100)).toMatchObject({ to: 0, shifts: [100, 0, 0] });
  expect(dragBy(heights, 0, 101)).toMatchObject({
    to: 1,
    shifts: [101, -50, 0],
  });
});

test('a row dragged past the end stops there', () => {
  expect(dragBy([50, 60, 70], 2, -900)).toMatchObject({
    to: 0,
    shifts: [70, 70, -110],
  });
});

test('dropping a row leaves the others where they stood during the drag', () => {
  const rowHeights = fc.array(fc.integer({ min: 50, max: 400 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      rowHeights,
      fc.nat(),
      fc.integer({ min: -2000, max: 2000 }),
      (heights, pick, distance) => {
        const { from, to, shifts } = dragBy(
          heights,
          pick % heights.length,
          distance,
        );
        const rows = heights.map((height, index) => ({
          height,
          shift: shifts[index] ?? NaN,
        }));
        const topIn = (list: typeof rows, row: (typeof rows)[number]) =>
          list
            .slice(0, list.indexOf(row))
            .reduce((top, { height }) => top + height, 0);

        for (const row of rows.filter((_, index) => index !== from))
          expect(topIn(moved(rows, from, to), row)).toBe(
            topIn(rows, row) + row.shift,
          );
      },
    ),
  );
});
