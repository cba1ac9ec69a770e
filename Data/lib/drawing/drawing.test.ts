import { expect, test } from 'vitest';

import { LIMITS } from '../limits';
import { readDrawing, writeDrawing } from './drawing';
import { drawingSchema } from './schema';
import { strokeOf, withStroke } from './strokes';

const FRAME = { width: 1000, height: 750 };
const drawn = (shape, ...trail) =>
  writeDrawing({ ...FRAME, strokes: [strokeOf(shape, trail, FRAME)] });

test.each([
  '',
  '1000x750',
  '0x750;L0,0',
  '1000x750;L1001,5',
  '1000x750;L-1,5',
  '1000x750;L1.5,5',
  '1000x750;A1,1',
  '1000x750;R1,1 2,2 3,3',
  '1000x750;L1,1;',
  '1000x750;L1,1"/><script>',
  `1000x750${';L1,1'.repeat(1600)}`,
])('bad drawing %# is refused', text => {
  expect(drawingSchema.safeParse(text).success).toBe(false);
});

test("a later version's stroke does not hide the others", () => {
  expect(writeDrawing(readDrawing('10x10;Z1,1 2,2;L3,3'))).toBe('10x10;L3,3');
});

test('a stroke that leaves the photo stops at its edge', () => {
  expect(drawn('arrow', [100.4, 99.6], [1200, -30])).toBe(
    '1000x750;A100,100 1000,0',
  );
});

test('a gloved tap rings its spot, or points at it', () => {
  expect(drawn('ring', [200, 200], [210, 195])).toBe(
    '1000x750;R120,120 280,280',
  );
  expect(drawn('arrow', [900, 100])).toBe('1000x750;A740,260 900,100');
});

test('a ring goes round what a finger has circled, and shrinks with one that is dragged back', () => {
  const circling = [
    [400, 200],
    [500, 300],
    [400, 400],
    [300, 300],
    [395, 205],
  ];
  expect(drawn('ring', ...circling)).toBe('1000x750;R300,200 500,400');
  expect(drawn('ring', [100, 100], [500, 480], [300, 300])).toBe(
    '1000x750;R100,100 300,300',
  );
});

test('a line keeps its corners, also where it closes, and drops the points between them', () => {
  const trail = [
    [0, 0],
    [50, 1],
    [100, 0],
    [100, 50],
    [100, 100],
    [0, 0],
  ];
  expect(drawn('line', ...trail)).toBe('1000x750;L0,0 100,0 100,100 0,0');
});

test('a drawing takes strokes until it is full, and can then still be saved', () => {
  const stroke = strokeOf('ring', [[500, 500]], FRAME);
  let drawing = { ...FRAME, strokes: [] };
  for (let next; (next = withStroke(drawing, stroke));) drawing = next;
  const text = drawingSchema.parse(writeDrawing(drawing));
  expect(text.length).toBeGreaterThan(LIMITS.drawingLength - 20);
});
