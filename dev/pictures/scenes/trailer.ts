import { createChance } from '../drawing/chance';
import { fitted, text } from '../drawing/lettering';
import { rect, repeat, scene, transformed } from '../drawing/svg';
import { END, GALVANISED } from './container';
import { doorEnd } from './door-end';
import { yard } from './yard';

/** From the ground to the floor of the body, in millimetres. */
const DECK = 1000;
/** It stands further off than a container, so that it fits the same yard. */
const SCALE = END.height / (END.height + DECK);

/** The rear of a box trailer in a yard, with its plate. */
export function drawTrailer({
  plate,
  seed = 1,
}: {
  plate: string;
  seed?: number;
}): string {
  const chance = createChance(seed);
  const [middle, floor] = [END.width / 2, END.height];
  const onBothSides = (drawing: string): string =>
    drawing + transformed(`translate(${END.width} 0) scale(-1 1)`, drawing);
  return scene(
    [-941, -290, 4320, 3240],
    yard(chance),
    transformed(
      `translate(${middle * (1 - SCALE)} 0) scale(${SCALE})`,
      rect([400, floor, END.width - 800, 620], '#17181a'),
      onBothSides(
        rect([50, floor + 60, 400, DECK - 60], '#1e1f21', { rx: 70 }),
      ),
      rect([0, floor, END.width, 300], '#33363a'),
      rect([60, floor + 500, END.width - 120, 120], GALVANISED),
      onBothSides(
        repeat(3, lamp =>
          rect(
            [80 + lamp * 160, floor + 85, 140, 130],
            lamp ? '#b3261e' : '#e09a26',
            { rx: 24 },
          ),
        ),
      ),
      rect([middle - 400, floor + 55, 800, 190], '#f0c930', { rx: 16 }),
      text(
        plate,
        [middle, floor + 208],
        fitted(plate, 720, { size: 165, face: 'narrowBold', align: 'centre' }),
      ),
      doorEnd(chance, '#dfe1de'),
    ),
  );
}
