import { type Chance, createChance } from '../drawing/chance';
import {
  type Eye,
  facing,
  flank,
  level,
  surface,
} from '../drawing/perspective';
import { gradient, lit, rect, repeat, scene, wash } from '../drawing/svg';
import { rust, stains } from '../drawing/weathering';
import { type Cargo, loadedPallet, PALLET } from './cargo';
import { type Paint, PAINTS } from './container';

const [WIDTH, HEIGHT, LENGTH] = [2350, 2390, 5900];
const RIB = 281;
const RIBS = 21;
const LINING = '#cfcdc4';
const PLYWOOD = '#8f6541';

function daylightAt(z: number): number {
  return 1.04 - 0.48 * (z / LENGTH) ** 0.9;
}

/** Each rib is a crest, a slope in shade, a trough, and a slope that catches the light from the doors. */
const FACETS = [0.88, 0.62, 0.8, 1.06];

function sideWall(chance: Chance, eye: Eye, x: number): string {
  return (
    repeat(RIBS * FACETS.length, index => {
      const z = (index * RIB) / FACETS.length;
      const light = (FACETS[index % FACETS.length] ?? 1) * daylightAt(z);
      return flank(
        eye,
        { x, y: [0, HEIGHT], z: [z, z + RIB / 3] },
        lit(LINING, light),
      );
    }) +
    // Scuffs that earlier cargo left.
    repeat(45, () => {
      const [y, z] = [
        chance.between(900, 2300),
        chance.between(0, LENGTH - 900),
      ];
      const scuff = {
        x,
        y: [y, y + chance.between(3, 14)],
        z: [z, z + chance.between(60, 800)],
      } as const;
      return flank(
        eye,
        scuff,
        chance.pick(['#221c18', '#6b3d1e']),
        chance.between(0.08, 0.35),
      );
    }) +
    flank(eye, { x, y: [0, 60], z: [0, LENGTH] }, lit(LINING, 0.5)) +
    flank(eye, { x, y: [HEIGHT - 45, HEIGHT], z: [0, LENGTH] }, '#2a2521')
  );
}

function roof(eye: Eye): string {
  return repeat(RIBS, rib => {
    const z = rib * RIB;
    return (
      level(
        eye,
        { x: [0, WIDTH], y: 0, z: [z, z + RIB * 1.2] },
        lit(LINING, 0.76 * daylightAt(z)),
      ) +
      level(
        eye,
        { x: [150, WIDTH - 150], y: 0, z: [z + 70, z + 190] },
        lit(LINING, 0.6 * daylightAt(z)),
      )
    );
  });
}

function floor(chance: Chance, eye: Eye): string {
  const whole = { x: [0, WIDTH], y: HEIGHT, z: [-600, LENGTH] } as const;
  const streak = (width: number, colour: string, strength: number): string => {
    const [x, z] = [
      chance.between(40, WIDTH - 40 - width),
      chance.between(-600, LENGTH - 1500),
    ];
    const [farX, farZ] = [
      x + chance.between(-30, 30),
      z + chance.between(400, 1500),
    ];
    return surface(
      eye,
      [
        [x, HEIGHT, z],
        [x + width, HEIGHT, z + 200],
        [farX + width / 2, HEIGHT, farZ],
      ],
      colour,
      strength,
    );
  };
  return (
    level(eye, whole, PLYWOOD) +
    repeat(320, () =>
      streak(chance.between(5, 26), chance.pick(['#3d2614', '#d1a877']), 0.17),
    ) +
    repeat(22, () => streak(chance.between(90, 190), '#17120e', 0.11)) +
    repeat(5, seam =>
      level(
        eye,
        { ...whole, z: [500 + seam * 1200, 516 + seam * 1200] },
        '#1d140c',
        0.6,
      ),
    ) +
    level(
      eye,
      { ...whole, x: [WIDTH / 2 - 4, WIDTH / 2 + 4] },
      '#1d140c',
      0.6,
    ) +
    level(eye, whole, gradient('shadeDown'), 0.6)
  );
}

function endWall(eye: Eye): string {
  const width = WIDTH / 36;
  return facing(
    eye,
    LENGTH,
    repeat(36, index =>
      rect(
        [index * width, 0, width + 4, HEIGHT],
        lit(
          LINING,
          (0.55 + (FACETS[index % FACETS.length] ?? 1) / 2) *
            daylightAt(LENGTH),
        ),
      ),
    ),
    wash([0, 0, WIDTH, 700], gradient('shadeDown'), 0.4),
    wash([0, HEIGHT - 300, WIDTH, 300], gradient('shadeUp'), 0.4),
  );
}

function doorPost(chance: Chance, x: number, body: string): string {
  return (
    rect([x, -300, 600, 3000], body) +
    repeat(5, fold =>
      wash([x + fold * 140, -300, 70, 3000], gradient('shadeRight'), 0.45),
    ) +
    stains(chance, [x, -300, 600, 3000], 10) +
    rust(chance, [x + 40, 0, 520, HEIGHT], 26, 10)
  );
}

export interface Interior {
  /** From 0, an empty container, to 10, a full one. */
  pallets?: number;
  cargo?: Cargo;
  paint?: Paint;
  /** The roof has let water onto the right-hand pallets. */
  leaking?: boolean;
  seed?: number;
}

/** The inside of a container, seen through its open doors. */
export function drawInterior({
  pallets = 0,
  cargo = 'brownCartons',
  paint = 'blue',
  leaking = false,
  seed = 1,
}: Interior = {}): string {
  const chance = createChance(seed);
  // From further back, a longer lens makes the cargo fill the picture.
  const eye = {
    x: WIDTH / 2 + chance.between(-260, 260),
    y: 950,
    distance: 3400 + pallets * 220,
  };
  return scene(
    [-425, 50, 3200, 2400],
    rect([-500, -100, 3400, 2700], '#2a2521'),
    roof(eye),
    floor(chance, eye),
    sideWall(chance, eye, 0),
    sideWall(chance, eye, WIDTH),
    endWall(eye),
    repeat(pallets, index => {
      const z = LENGTH - (Math.floor(index / 2) + 1) * (PALLET.depth + 30);
      const x =
        (index % 2 ? WIDTH - PALLET.width - 85 : 85) + chance.between(-18, 18);
      return loadedPallet(chance, eye, cargo, {
        x,
        floor: HEIGHT,
        z,
        light: daylightAt(z * 0.7),
        underLeak: leaking && index % 2 === 1,
      });
    }),
    doorPost(chance, -600, PAINTS[paint].body),
    doorPost(chance, WIDTH, PAINTS[paint].body),
  );
}
