import type { Chance } from '../drawing/chance';
import { fitted, type Lettering, text } from '../drawing/lettering';
import {
  outline,
  type Point,
  polygon,
  rect,
  repeat,
  stroke,
  wash,
} from '../drawing/svg';

export type NumberLayout = 'oneLine' | 'twoLines' | 'stacked';

/** A label, and its figure in metric and imperial units. */
export type WeightRow = [label: string, metric: string, imperial: string];

/** Those of a 20-foot box. They add up, and the pounds repeat the kilograms. */
const WEIGHTS: WeightRow[] = [
  ['MAX. GROSS', '30,480 KG', '67,200 LB'],
  ['TARE', '2,180 KG', '4,810 LB'],
  ['NET', '28,300 KG', '62,390 LB'],
  ['CU. CAP.', '33.2 CU.M', '1,172 CU.FT'],
];

function boxedDigit(
  digit: string,
  [x, y]: Point,
  lettering: Lettering & { colour: string },
): string {
  const { size, colour } = lettering;
  return (
    text(digit, [x, y], { ...lettering, align: 'centre' }) +
    outline([x - size * 0.36, y - size * 0.85, size * 0.72, size], colour, 6)
  );
}

/** The number on the right door, placed between the lock rods as a painter would. */
export function numberMarking(
  containerNo: string,
  sizeType: string,
  layout: NumberLayout,
  colour: string,
): string {
  const lettering = {
    size: 122,
    face: 'marking',
    colour,
    spacing: 0.03,
  } as const;
  const [owner, serial, digit] = [
    containerNo.slice(0, 4),
    containerNo.slice(4, 10),
    containerNo.slice(10),
  ];
  const between = (words: string, at: Point, width: number): string =>
    text(words, at, fitted(words, width, lettering));

  switch (layout) {
    case 'oneLine':
      return (
        between(owner, [1450, 410], 290) +
        between(serial, [1850, 410], 360) +
        boxedDigit(digit, [2278, 410], lettering) +
        text(sizeType, [1850, 545], lettering)
      );
    case 'twoLines':
      return (
        text(owner, [1850, 400], lettering) +
        between(serial, [1850, 540], 360) +
        boxedDigit(digit, [2278, 540], lettering) +
        text(sizeType, [1460, 540], { ...lettering, size: 100 })
      );
    case 'stacked': {
      const place = (index: number): Point => [
        2230,
        330 + index * 112 + (index > 3 ? 40 : 0) + (index > 9 ? 30 : 0),
      ];
      return (
        repeat(10, index =>
          text(containerNo.charAt(index), place(index), {
            ...lettering,
            align: 'centre',
          }),
        ) +
        boxedDigit(digit, place(10), lettering) +
        text(sizeType, [1460, 410], lettering)
      );
    }
  }
}

export function weightsPanel(colour: string, rows = WEIGHTS): string {
  const lettering = { size: 56, face: 'narrow', colour } as const;
  return rows
    .map(([label, metric, imperial], row) => {
      const y = 930 + row * 128;
      return (
        text(label, [1450, y], lettering) +
        text(metric, [2120, y], { ...lettering, align: 'right' }) +
        text(imperial, [2120, y + 56], { ...lettering, align: 'right' })
      );
    })
    .join('');
}

/** The emblem of a shipping line that does not exist. */
export function emblem(chance: Chance, colour: string): string {
  const figure = chance.pick([
    'q37 -40 75 0t75 0t75 0',
    'l112 -44l113 44',
    'q112 -64 225 0',
  ]);
  const name = chance.pick(['OCEAN', 'CARGO', 'FREIGHT']);
  return (
    repeat(3, row => stroke(`M728 ${330 + row * 44}${figure}`, colour, 24)) +
    text(
      name,
      [840, 535],
      fitted(name, 280, { size: 90, face: 'italic', colour, align: 'centre' }),
    )
  );
}

/** The safety approval plate, and the warning stickers that every door collects. */
export function plates(chance: Chance): string {
  const small = { size: 21, face: 'bold', align: 'centre' } as const;
  return (
    wash([706, 1206, 280, 230], '#000', 0.35) +
    rect([700, 1200, 280, 230], '#b9bab3', { rx: 6 }) +
    text('CSC SAFETY APPROVAL', [840, 1240], small) +
    repeat(8, row =>
      wash([722, 1262 + row * 19, chance.between(130, 236), 6], '#222', 0.55),
    ) +
    polygon(
      [
        [430, 950],
        [535, 1130],
        [325, 1130],
      ],
      '#e7bd24',
    ) +
    stroke('M430 974L515 1119H345z', '#1b1b1b', 9) +
    polygon(
      [
        [440, 1015],
        [408, 1070],
        [428, 1070],
        [418, 1108],
        [454, 1054],
        [433, 1054],
      ],
      '#1b1b1b',
    ) +
    rect([330, 1290, 200, 96], '#e8e6de', { rx: 4 }) +
    text('ACEP', [430, 1358], { ...small, size: 56 })
  );
}
