import type { Chance } from '../drawing/chance';
import { type Eye, facing, flank, level } from '../drawing/perspective';
import { gradient, lit, rect, repeat, transformed, wash } from '../drawing/svg';
import { END, PAINT_NAMES, PAINTS } from './container';
import { doorEnd } from './door-end';

const LENGTH = 6058;
const RIB = 278;
const [LEFT, WIDE] = [-1500, 5500];

/** A neighbouring container: its doors, and the long side that faces the aisle. */
function neighbour(
  chance: Chance,
  eye: Eye,
  x: number,
  y: number,
  z: number,
): string {
  const { body } = PAINTS[chance.pick(PAINT_NAMES)];
  const side = {
    x: x < eye.x ? x + END.width : x,
    y: [y, y + END.height],
  } as const;
  const ribs = { ...side, y: [y + 110, y + END.height - 150] } as const;
  return (
    level(
      eye,
      {
        x: [x - 150, x + END.width + 500],
        y: END.height,
        z: [z - 250, z + LENGTH],
      },
      '#000',
      y ? 0 : 0.35,
    ) +
    flank(
      eye,
      { ...side, z: [z, z + LENGTH] },
      lit(body, x < eye.x ? 0.6 : 0.95),
    ) +
    repeat(20, rib =>
      flank(
        eye,
        { ...ribs, z: [z + 250 + rib * RIB, z + 380 + rib * RIB] },
        '#000',
        0.28,
      ),
    ) +
    facing(
      eye,
      z,
      transformed(`translate(${x} ${y})`, doorEnd(chance, body)),
      // Haze sets it back from the subject.
      wash([x, y, END.width, END.height], '#c6d0d8', 0.1 + z / 90_000),
    )
  );
}

/** Sky, concrete and stacks of containers, behind a container that stands at the origin. */
export function yard(chance: Chance): string {
  const eye = { x: END.width / 2, y: 1150, distance: 4200 };
  const ground = { y: END.height, z: [-1500, 60_000] } as const;
  const stack = (x: number, z: number, tiers: number): string =>
    repeat(tiers, tier =>
      neighbour(chance, eye, x, -tier * (END.height + 25), z),
    );
  return (
    rect(
      [LEFT, -600, WIDE, 1800],
      chance.pick(['#79a9d8', '#9db4c8', '#6b9fd6']),
    ) +
    wash([LEFT, -600, WIDE, 1800], gradient('lightUp'), 0.9) +
    repeat(10, () =>
      wash(
        [chance.between(LEFT, 3000), chance.between(-500, 500), 1400, 330],
        gradient('glow'),
        0.7,
      ),
    ) +
    rect([LEFT, eye.y, WIDE, 2200], '#8e8b85') +
    wash([LEFT, eye.y, WIDE, 1200], gradient('lightDown'), 0.4) +
    repeat(26, () =>
      wash(
        [chance.between(LEFT, 3400), chance.between(1700, 3000), 800, 90],
        gradient('blot'),
        0.2,
      ),
    ) +
    [-380, END.width + 300]
      .map(x => level(eye, { ...ground, x: [x, x + 90] }, '#dcb93c', 0.75))
      .join('') +
    stack(-3700, chance.between(1200, 3600), chance.pick([1, 2])) +
    stack(3700, chance.between(1200, 3600), chance.pick([1, 1, 2])) +
    repeat(20, step =>
      level(
        eye,
        {
          x: [-step * 4, END.width + 150 + step * 14],
          y: END.height,
          z: [-40 - step * 11, LENGTH],
        },
        '#000',
        0.05,
      ),
    )
  );
}
