import { expect, test } from 'vitest';

import { alongPrint } from './bands';
import { findBlobs } from './blobs';
import { DEGREE, offsetOf, turn } from './box';
import { Picture } from './picture';

const redsOf = ({ planes, width, height }) =>
  [...planes.subarray(2 * width * height)].map(value =>
    Math.round((value + 1) * 127.5),
  );

const picture = new Picture({
  data: Uint8Array.from([0, 40, 80, 200].flatMap(red => [red, 255, 255, 255])),
  width: 2,
  height: 2,
});

test('a cut follows its box round', () => {
  expect(redsOf(picture.cut(picture.whole, 2, 2))).toEqual([0, 40, 80, 200]);
  expect(redsOf(picture.cut(turn(picture.whole, 1), 2, 2))).toEqual([
    40, 200, 0, 80,
  ]);
});

test('a smaller cut takes in every pixel', () => {
  expect(redsOf(picture.cut(picture.whole, 1, 1))).toEqual([80]);
});

test('pixels that are not RGBA are refused', () => {
  expect(
    () => new Picture({ data: new Uint8Array(12), width: 2, height: 2 }),
  ).toThrow('RGBA');
});

test('the arms of a U make one blob, and a speck another', () => {
  const rows = ['#.#.#', '#.#..', '###..'];
  const values = Float32Array.from(rows.join(''), mark => Number(mark === '#'));
  expect(findBlobs({ values, width: 5, height: 3 }, 0.5)).toMatchObject([
    { left: 0, right: 3, top: 0, bottom: 3, area: 7 },
    { left: 4, right: 5, top: 0, bottom: 1, area: 1 },
  ]);
});

test('the end of one row does not touch the start of the next', () => {
  const values = Float32Array.from([0, 0, 1, 1, 0, 0]);
  expect(findBlobs({ values, width: 3, height: 2 }, 0.5)).toHaveLength(2);
});

test.each([-20, 7, 65])(
  'a view is turned along print at %i degrees',
  degrees => {
    const line = {
      x: 50,
      y: 50,
      width: 70,
      height: 14,
      angle: degrees * DEGREE,
    };
    const data = new Uint8Array(4 * 100 * 100).map((_, byte) => {
      const at = byte >> 2;
      const { along, down } = offsetOf(line, {
        x: at % 100,
        y: Math.floor(at / 100),
      });
      return Math.abs(along) < 35 && Math.abs(down) < 7 && Math.sin(along) > 0
        ? 0
        : 255;
    });
    const label = new Picture({ data, width: 100, height: 100 });
    const { angle } = alongPrint(label, label.whole, 90);
    expect(Math.abs(angle / DEGREE - degrees)).toBeLessThan(2);
  },
);
