import { createChance } from '../drawing/chance';
import { text } from '../drawing/lettering';
import { type Area, gradient, rect, repeat, scene, wash } from '../drawing/svg';
import { scratches, stains } from '../drawing/weathering';

const VIEW: Area = [0, 0, 1600, 1200];
const PRINT = { face: 'narrowBold', colour: '#e9edf0' } as const;

export interface Display {
  title: string;
  /** One or two. */
  readouts: [label: string, value: string][];
  seed?: number;
}

/** The panel of a reefer's controller or of a scale. */
export function drawDisplay({ title, readouts, seed = 1 }: Display): string {
  const chance = createChance(seed);
  const pitch = 1120 / readouts.length;
  return scene(
    VIEW,
    rect(VIEW, '#dcdeda'),
    repeat(6, slat => wash([150, 30 + slat * 32, 1300, 16], '#000', 0.55)),
    stains(chance, VIEW, 14),
    scratches(chance, VIEW, 24, 180),
    wash([202, 274, 1220, 780], '#000', 0.3),
    rect([190, 260, 1220, 780], '#23384f', { rx: 28 }),
    text(title, [260, 370], { ...PRINT, size: 64 }),
    ...readouts.map(([label, value], index) => {
      const x = 260 + index * pitch;
      return (
        text(label, [x, 480], { ...PRINT, size: 48 }) +
        rect([x, 510, pitch - 40, 240], '#b5c4a1', { rx: 10 }) +
        wash([x, 510, pitch - 40, 60], gradient('shadeDown'), 0.4) +
        text(value, [x + pitch - 80, 690], {
          size: 160,
          face: 'narrowBold',
          align: 'right',
        })
      );
    }),
    repeat(5, key =>
      rect(
        [260 + key * 224, 830, 184, 120],
        key === 4 ? '#b8402f' : '#8794a1',
        { rx: 16 },
      ),
    ),
    wash([300, 200, 900, 400], gradient('glow'), 0.14),
  );
}
