import type { Chance } from '../drawing/chance';
import { type Eye, facing, flank, level } from '../drawing/perspective';
import {
  type Area,
  gradient,
  lit,
  outline,
  polygon,
  rect,
  repeat,
  stroke,
  wash,
} from '../drawing/svg';

export const PALLET = { width: 1050, height: 140, depth: 1020 };
const WOOD = '#c2a273';

export const CARGO = {
  brownCartons: {
    colour: '#bd915c',
    across: 3,
    layers: 5,
    layerHeight: 320,
    draw: carton,
  },
  largeCartons: {
    colour: '#c9a271',
    across: 2,
    layers: 4,
    layerHeight: 420,
    draw: carton,
  },
  whiteCartons: {
    colour: '#dedad0',
    across: 3,
    layers: 6,
    layerHeight: 260,
    draw: carton,
  },
  drums: {
    colour: '#245ba3',
    across: 2,
    layers: 2,
    layerHeight: 800,
    draw: drum,
  },
};
export type Cargo = keyof typeof CARGO;

function sticker(chance: Chance, x: number, y: number): string {
  return (
    rect([x, y, 120, 86], '#f4f3ee') +
    repeat(2, row =>
      wash(
        [x + 10, y + 11 + row * 13, chance.between(50, 100), 6],
        '#222',
        0.7,
      ),
    ) +
    repeat(14, bar =>
      rect([x + 11 + bar * 7, y + 44, chance.between(2, 5.5), 32], '#222'),
    )
  );
}

function carton(
  chance: Chance,
  [left, y, width, height]: Area,
  colour: string,
): string {
  const x = left + chance.between(-5, 5);
  const front: Area = [x + 3, y + 2, width - 6, height - 4];
  const arrow = 'v-44m-11 15l11 -17l11 17';
  return (
    rect(front, lit(colour, chance.between(0.92, 1.06)), { rx: 7 }) +
    wash(front, gradient('shadeUp'), 0.17) +
    wash([x + 5, y + 2, width - 10, 16], gradient('lightDown'), 0.35) +
    wash(
      [x + width / 2 - 26, y + 2, 52, chance.between(60, 95)],
      '#8a5a24',
      0.45,
    ) +
    stroke(
      `M${x + 42} ${y + height - 36}${arrow}M${x + 74} ${y + height - 36}${arrow}M${x + 28} ${y + height - 27}h60`,
      '#26201a',
      6,
      0.75,
    ) +
    sticker(
      chance,
      x + width - 150 + chance.between(-8, 8),
      y + height - 125 + chance.between(-10, 8),
    )
  );
}

function drum(
  chance: Chance,
  [x, y, width, height]: Area,
  colour: string,
): string {
  const hoop = (at: number): string =>
    wash([x + 10, y + at + 20, width - 20, 36], gradient('shadeDown'), 0.4) +
    rect([x + 2, y + at, width - 4, 24], colour, { rx: 12 }) +
    rect([x + 2, y + at, width - 4, 24], gradient('lyingTube'), { rx: 12 });
  return (
    rect(
      [x + 10, y, width - 20, height],
      lit(colour, chance.between(0.92, 1.08)),
    ) +
    [0, height * 0.32, height * 0.64, height - 28].map(hoop).join('') +
    sticker(chance, x + chance.between(130, 280), y + height * 0.44) +
    wash([x + 6, y, width - 12, height], gradient('uprightTube'), 0.75)
  );
}

function palletFront(x: number, floor: number): string {
  const top = floor - PALLET.height;
  return (
    rect([x, top, PALLET.width, PALLET.height], '#17120d') +
    repeat(3, block =>
      rect(
        [x + block * (PALLET.width / 2 - 65), top, 130, PALLET.height],
        lit(WOOD, 0.8),
      ),
    ) +
    rect([x, top, PALLET.width, 34], WOOD) +
    rect([x, floor - 22, PALLET.width, 22], lit(WOOD, 0.9)) +
    outline([x, top, PALLET.width, 34], lit(WOOD, 0.55), 3)
  );
}

function stretchWrap(chance: Chance, [x, y, width, height]: Area): string {
  return repeat(16, () => {
    const from = chance.between(y + 90, y + height - 190);
    const to = from + chance.between(-90, 90);
    return polygon(
      [
        [x, from],
        [x + width, to],
        [x + width, to + chance.between(4, 100)],
        [x, from + chance.between(4, 50)],
      ],
      '#fff',
      chance.between(0.03, 0.1),
    );
  });
}

/** Water from the roof, soaked into the top layer and run down the front. */
function waterStains(chance: Chance, [x, y, width]: Area): string {
  return repeat(60, () => {
    const across = chance.between(30, 220);
    return wash(
      [
        x + chance.between(0, width - across),
        y,
        across,
        chance.between(200, 1100),
      ],
      gradient('shadeDown'),
      chance.between(0.1, 0.3),
    );
  });
}

interface Place {
  x: number;
  floor: number;
  z: number;
  /** How much daylight reaches it, from 0 to 1. */
  light: number;
  underLeak: boolean;
}

export function loadedPallet(
  chance: Chance,
  eye: Eye,
  cargo: Cargo,
  { x, floor, z, light, underLeak }: Place,
): string {
  const { colour, across, layers, layerHeight, draw } = CARGO[cargo];
  const base = floor - PALLET.height;
  const top = base - layers * layerHeight;
  const width = PALLET.width / across;
  const load: Area = [x, top, PALLET.width, base - top];
  const side = {
    x: x + PALLET.width / 2 < eye.x ? x + PALLET.width : x,
    z: [z, z + PALLET.depth],
  } as const;
  return (
    repeat(12, step =>
      level(
        eye,
        {
          x: [x - step * 6, x + PALLET.width + step * 6],
          y: floor,
          z: [z - 30 - step * 15, z + PALLET.depth],
        },
        '#000',
        0.05,
      ),
    ) +
    flank(eye, { ...side, y: [top, floor] }, lit(WOOD, 0.2 * light)) +
    repeat(layers, layer =>
      flank(
        eye,
        {
          ...side,
          y: [top + layer * layerHeight, top + (layer + 1) * layerHeight - 8],
        },
        lit(colour, chance.between(0.55, 0.62) * light),
      ),
    ) +
    facing(
      eye,
      z,
      palletFront(x, floor),
      rect(
        [x + 8, top + 8, PALLET.width - 16, base - top - 8],
        lit(colour, 0.22),
      ),
      repeat(across * layers, index =>
        draw(
          chance,
          [
            x + (index % across) * width,
            top + Math.floor(index / across) * layerHeight,
            width,
            layerHeight,
          ],
          colour,
        ),
      ),
      underLeak ? waterStains(chance, load) : '',
      stretchWrap(chance, load),
      wash([x + 60, top, 420, base - top], gradient('glow'), 0.16),
      wash([x, top, PALLET.width, floor - top], '#0b0906', 1 - light),
    )
  );
}
