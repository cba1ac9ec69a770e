import { createChance } from '../drawing/chance';
import { type Area, scene } from '../drawing/svg';
import { type Paint, PAINT_NAMES, PAINTS } from './container';
import { doorEnd } from './door-end';
import {
  emblem,
  type NumberLayout,
  numberMarking,
  plates,
  type WeightRow,
  weightsPanel,
} from './door-markings';
import { yard } from './yard';

const VIEWS = {
  whole: [-941, -290, 4320, 3240],
  upperHalf: [-191, -260, 2820, 2115],
  rightDoor: [1040, -200, 1560, 2080],
} satisfies Record<string, Area>;

export interface Doors {
  /** Painted as given, so a wrong check digit can be drawn too. With ten characters the box stays empty. */
  containerNo: string;
  sizeType?: string;
  weights?: WeightRow[];
  paint?: Paint;
  layout?: NumberLayout;
  view?: keyof typeof VIEWS;
  seed?: number;
}

/** The closed doors of a container in a yard. */
export function drawDoors({
  containerNo,
  sizeType = '22G1',
  weights,
  paint,
  layout = 'oneLine',
  view = 'whole',
  seed = 1,
}: Doors): string {
  const chance = createChance(seed);
  const { body, ink } = PAINTS[paint ?? chance.pick(PAINT_NAMES)];
  const markings =
    numberMarking(containerNo, sizeType, layout, ink) +
    weightsPanel(ink, weights) +
    emblem(chance, ink) +
    plates(chance);
  return scene(VIEWS[view], yard(chance), doorEnd(chance, body, markings));
}
