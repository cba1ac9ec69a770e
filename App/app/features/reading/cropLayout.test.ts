import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cropLayout } from './cropLayout';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const regions = fc.record({
  x: between(0, 0.5),
  y: between(0, 0.5),
  width: between(0.01, 0.5),
  height: between(0.01, 0.5),
});
const ROOM = { width: 320, height: 72 };

test('a crop fills its room, undistorted, with the number whole and in the middle', () => {
  fc.assert(
    fc.property(
      regions,
      fc.nat(3),
      between(0.4, 2.5),
      (region, turns, aspectRatio) => {
        const { frame, opening, photo } = cropLayout(
          { region, turns },
          aspectRatio,
          ROOM,
        );

        expect(
          Math.max(frame.width / ROOM.width, frame.height / ROOM.height),
        ).toBeCloseTo(1);
        expect(photo.width / photo.height).toBeCloseTo(aspectRatio);
        expect(
          photo.left + (region.x + region.width / 2) * photo.width,
        ).toBeCloseTo(opening.width / 2);
        expect(
          photo.top + (region.y + region.height / 2) * photo.height,
        ).toBeCloseTo(opening.height / 2);
        expect(opening.width).toBeGreaterThan(region.width * photo.width);
        expect(opening.height).toBeGreaterThan(region.height * photo.height);
        expect(turns % 2 ? opening.height : opening.width).toBeCloseTo(
          frame.width,
        );
      },
    ),
  );
});
