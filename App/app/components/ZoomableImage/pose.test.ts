import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitInto, moved, WHOLE, zoomed } from './pose';

const fit = fitInto({ width: 400, height: 600 }, { width: 4000, height: 3000 });

test('the detail under the pointer stays there', () => {
  // 100 right of the centre becomes 400, so the picture moves 300 left.
  expect(zoomed(WHOLE, 4, { x: 300, y: 350 }, fit)).toEqual({
    scale: 4,
    x: -300,
    y: -150,
  });
});

test('no pinch or drag loses the picture, and zooming out brings it all back', () => {
  const offset = fc.integer({ min: -2000, max: 2000 });
  const gesture = fc.record({
    factor: fc.double({ min: 0.1, max: 9, noNaN: true }),
    x: offset,
    y: offset,
  });
  fc.assert(
    fc.property(fc.array(gesture), gestures => {
      const pose = gestures.reduce(
        (now, each) => moved(zoomed(now, each.factor, each, fit), each, fit),
        WHOLE,
      );

      expect(Math.abs(pose.x)).toBeLessThanOrEqual(
        (400 * pose.scale - 400) / 2,
      );
      expect(Math.abs(pose.y)).toBeLessThanOrEqual(
        Math.max(300 * pose.scale - 600, 0) / 2,
      );
      expect(zoomed(pose, 0, { x: 0, y: 0 }, fit)).toEqual(WHOLE);
    }),
  );
});
