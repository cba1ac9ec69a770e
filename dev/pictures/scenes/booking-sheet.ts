import { createChance } from '../drawing/chance';
import { fitted, text } from '../drawing/lettering';
import {
  type Area,
  gradient,
  outline,
  rect,
  repeat,
  scene,
  stroke,
  transformed,
  wash,
} from '../drawing/svg';
import { scratches, stains } from '../drawing/weathering';
import { GALVANISED } from './container';
import { boltHead, fitting } from './door-hardware';

const VIEW: Area = [0, 0, 1200, 1600];
const NAVY = '#1d3557';
const TERMS = [
  'Inspect the container before loading and report any damage to the depot.',
  'Declare the verified gross mass before the cut-off.',
  'Fit a high-security bolt to the right-hand door.',
];

export interface BookingSheet {
  bookingNo: string;
  containerNo?: string;
  sealNo?: string;
  destination?: string;
  goods?: string;
  seed?: number;
}

function form({
  bookingNo,
  containerNo = '',
  sealNo = '',
  destination = 'Singapore',
  goods = 'Machine parts',
}: BookingSheet): string {
  const fields = Object.entries({
    'Booking No.': bookingNo,
    Shipper: 'Demo Freight',
    'Container No.': containerNo,
    'Seal No.': sealNo,
    'Port of loading': 'Rotterdam',
    'Port of discharge': destination,
    Equipment: "1 x 20' dry",
    Commodity: goods,
  });
  return fields
    .map(([label, value], index) => {
      const [x, y] = [
        200 + (index % 2) * 400,
        480 + Math.floor(index / 2) * 116,
      ];
      return (
        outline([x, y, 400, 116], '#55595f', 1.5) +
        text(label, [x + 18, y + 36], { size: 23, colour: '#3c4046' }) +
        text(
          value,
          [x + 18, y + 86],
          fitted(value, 364, { size: 36, face: 'bold' }),
        )
      );
    })
    .join('');
}

/** A carrier's booking confirmation on a clipboard. */
export function drawBookingSheet(sheet: BookingSheet): string {
  const chance = createChance(sheet.seed ?? 1);
  const stamp = '#3b56a6';
  return scene(
    VIEW,
    rect(VIEW, chance.pick(['#6f7477', '#a98558', '#4d5a60'])),
    stains(chance, VIEW, 14),
    scratches(chance, VIEW, 120, 260),
    fitting([110, 120, 980, 1380], '#6b4a2e', 22),
    wash([152, 186, 904, 1280], '#000', 0.3),
    rect([148, 180, 904, 1280], '#f3f2ed'),
    repeat(3, row =>
      stroke(`M200 ${296 + row * 17}q14 -14 28 0t28 0t28 0`, NAVY, 8),
    ),
    text('OCEAN FREIGHT', [304, 328], {
      size: 40,
      face: 'italic',
      colour: NAVY,
    }),
    rect([200, 360, 800, 4], NAVY),
    text('Booking Confirmation', [200, 440], { size: 46, face: 'bold' }),
    form(sheet),
    text('Instructions', [200, 1015], { size: 26, face: 'bold' }),
    ...TERMS.map((line, row) =>
      text(line, [200, 1058 + row * 36], { size: 22, colour: '#33363b' }),
    ),
    stroke(
      'M215 1320c40 -90 60 -70 35 -10s50 -70 60 -25s30 -30 50 -8s40 -20 110 -14',
      '#22306e',
      3,
    ),
    rect([200, 1340, 330, 1.5], '#55595f'),
    text('For the carrier', [200, 1370], { size: 20, colour: '#3c4046' }),
    transformed(
      `translate(830 1290) rotate(${chance.between(-12, 6)})`,
      outline([-150, -48, 300, 76], stamp, 4),
      text('CONFIRMED', [0, 6], {
        size: 42,
        face: 'bold',
        colour: stamp,
        align: 'centre',
      }),
    ),
    wash([148, 960, 904, 50], gradient('shadeDown'), 0.06),
    wash([148, 180, 904, 1280], gradient('shadeUp'), 0.1),
    fitting([430, 135, 340, 96], GALVANISED, 16),
    boltHead([475, 175], 13),
    boltHead([725, 175], 13),
  );
}
