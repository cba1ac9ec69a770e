import type { Chance } from '../drawing/chance';
import { gradient, lit, outline, polygon, rect, wash } from '../drawing/svg';
import { rust, scratches, stains } from '../drawing/weathering';
import { END } from './container';
import { cornerCastings, hinges, lockRod } from './door-hardware';

const LEAF = { top: 128, width: 1114, height: 2310 };

function corrugation(left: number, y: number, body: string): string {
  const right = left + LEAF.width - 150;
  const width = right - left;
  return (
    rect([left, y, width, 220], lit(body, 0.92)) +
    polygon(
      [
        [left, y],
        [right, y],
        [right - 10, y + 52],
        [left + 10, y + 52],
      ],
      lit(body, 0.58),
    ) +
    wash([left, y + 52, width, 50], gradient('shadeDown'), 0.3) +
    polygon(
      [
        [left + 10, y + 170],
        [right - 10, y + 170],
        [right, y + 220],
        [left, y + 220],
      ],
      lit(body, 1.2),
    ) +
    wash([left, y + 214, width, 12], gradient('lightDown'), 0.25) +
    wash([left, y, 44, 220], gradient('shadeRight'), 0.45)
  );
}

function leaf(x: number, body: string): string {
  return (
    rect([x, LEAF.top, LEAF.width, LEAF.height], body) +
    outline(
      [x + 72, LEAF.top + 110, LEAF.width - 144, LEAF.height - 220],
      lit(body, 0.8),
      5,
    ) +
    [610, 1490, 2060].map(y => corrugation(x + 75, y, body)).join('')
  );
}

/** The door end of a container. The markings go on the paint, under the lock rods and the dirt. */
export function doorEnd(chance: Chance, body: string, markings = ''): string {
  const { width, height } = END;
  return (
    rect([0, 0, width, height], lit(body, 0.9)) +
    rect([82, LEAF.top - 16, width - 164, LEAF.height + 32], '#1a1918') +
    leaf(96, body) +
    leaf(1228, lit(body, 1.02)) +
    markings +
    wash([82, LEAF.top - 16, width - 164, 130], gradient('shadeDown'), 0.5) +
    wash([0, 0, width, 22], gradient('lightDown'), 0.4) +
    scratches(chance, [130, 600, width - 260, height - 700], 90) +
    rust(chance, [60, 20, width - 120, 110], 22) +
    rust(chance, [120, 1480, width - 240, 850], 26) +
    rust(chance, [30, 100, 60, 2200], 12) +
    rust(chance, [width - 80, 600, 50, 1700], 10) +
    rust(chance, [1190, 200, 60, 2100], 10) +
    hinges(body) +
    cornerCastings(body) +
    lockRod(640, 1800, -1) +
    lockRod(1040, 1930, -1) +
    lockRod(1398, 1930, 1) +
    lockRod(1790, 1800, 1) +
    stains(chance, [0, 0, width, height], 18) +
    wash([0, height - 260, width, 260], gradient('rustBlot'), 0.4) +
    wash([0, height - 1100, width, 1100], gradient('shadeUp'), 0.35) +
    wash([0, 0, width, 1300], gradient('lightDown'), 0.08)
  );
}
