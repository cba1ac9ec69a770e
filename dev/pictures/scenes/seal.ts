import { type Chance, createChance } from '../drawing/chance';
import { fitted, text } from '../drawing/lettering';
import {
  type Area,
  gradient,
  lit,
  rect,
  repeat,
  scene,
  transformed,
  wash,
} from '../drawing/svg';
import { rust, scratches, stains } from '../drawing/weathering';
import { GALVANISED, type Paint, PAINT_NAMES, PAINTS } from './container';
import { boltHead, fitting, tube } from './door-hardware';

const VIEW: Area = [0, 0, 1600, 1200];
const PLASTICS = ['#f0c419', '#eeeeea', '#f29a2e', '#8fd0e8'];

function doorHandle(chance: Chance, body: string): string {
  return (
    rect(VIEW, body) +
    wash([0, 880, 1600, 60], gradient('lightUp'), 0.15) +
    wash([0, 940, 1600, 420], gradient('shadeDown'), 0.55) +
    stains(chance, VIEW, 14) +
    scratches(chance, VIEW, 60, 220) +
    rust(chance, VIEW, 16, 26) +
    tube([130, 0, 150, 1200], GALVANISED) +
    fitting([240, 270, 1400, 140], GALVANISED, 30) +
    tube([105, 215, 200, 250], lit(GALVANISED, 0.95)) +
    boltHead([205, 340], 42) +
    fitting([510, 90, 260, 440], lit(GALVANISED, 0.9), 30) +
    boltHead([570, 150], 26) +
    boltHead([710, 150], 26) +
    stains(chance, [300, 270, 1300, 140], 24) +
    stains(chance, [510, 90, 260, 440], 14) +
    scratches(chance, [420, 300, 1100, 80], 50) +
    rust(chance, [800, 385, 700, 20], 6, 14)
  );
}

function moulding(area: Area, colour: string, rx: number): string {
  return (
    rect(area, colour, { rx }) +
    rect(area, gradient('uprightTube'), { rx, 'fill-opacity': 0.8 })
  );
}

/** Drawn about the hole through which its pin passes. */
function boltSeal(sealNo: string, plastic: string): string {
  const flag: Area = [40, 240, 660, 290];
  const print = {
    face: 'bold',
    align: 'centre',
    colour: '#1d1b18',
    spacing: 0.04,
  } as const;
  return (
    repeat(8, step =>
      rect([-60 + step * 7, 250 + step * 9, 770, 300], '#000', {
        rx: 70,
        'fill-opacity': 0.07,
      }),
    ) +
    tube([-27, -130, 54, 340], '#c9cccd') +
    moulding([-46, -150, 92, 110], plastic, 12) +
    moulding([-72, -200, 144, 70], plastic, 30) +
    rect([40, 250, 664, 292], lit(plastic, 0.62), { rx: 34 }) +
    rect(flag, plastic, { rx: 30 }) +
    rect(flag, gradient('shadeUp'), { rx: 30, 'fill-opacity': 0.16 }) +
    rect([112, 262, 566, 246], 'none', {
      rx: 18,
      stroke: lit(plastic, 0.84),
      'stroke-width': 4,
    }) +
    wash([90, 240, 520, 130], gradient('glow'), 0.4) +
    wash([88, 240, 60, 290], gradient('shadeRight'), 0.35) +
    moulding([-62, 160, 124, 70], lit(plastic, 0.92), 16) +
    moulding([-90, 205, 180, 370], plastic, 36) +
    text('SEAL', [395, 335], { ...print, size: 50, spacing: 0.12 }) +
    text(sealNo, [395, 455], fitted(sealNo, 510, { ...print, size: 104 }))
  );
}

export interface Seal {
  sealNo: string;
  paint?: Paint;
  seed?: number;
}

/** A bolt seal on a door handle, from close by. */
export function drawSeal({ sealNo, paint, seed = 1 }: Seal): string {
  const chance = createChance(seed);
  return scene(
    VIEW,
    doorHandle(chance, PAINTS[paint ?? chance.pick(PAINT_NAMES)].body),
    transformed(
      `translate(640 430) rotate(${chance.between(-6, 4)})`,
      boltSeal(sealNo, chance.pick(PLASTICS)),
    ),
    fitting([535, 405, 210, 62], GALVANISED, 16),
  );
}
