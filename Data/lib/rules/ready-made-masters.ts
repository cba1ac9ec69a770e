import type { StepFields } from '../model/step';

const STUFFING_STEPS: StepFields[] = [
  {
    name: 'Container doors',
    items: [{ kind: 'container', label: 'Container number', required: true }],
  },
  {
    name: 'Empty container',
    items: [{ kind: 'text', label: 'Condition', required: false }],
  },
  {
    name: 'Loading',
    items: [
      { kind: 'title', label: 'Cargo label', required: false },
      { kind: 'qr', label: 'Pallet ID', required: false },
      { kind: 'text', label: 'Order number', required: false },
      { kind: 'title', label: 'Count', required: false },
      { kind: 'number', label: 'Packages', required: false },
    ],
  },
  {
    name: 'Seal',
    items: [{ kind: 'seal', label: 'Seal number', required: true }],
  },
  {
    name: 'Paperwork',
    items: [{ kind: 'booking', label: 'Booking number', required: false }],
  },
];

const UNSTUFFING_STEPS: StepFields[] = [
  {
    name: 'Arrival',
    hint: 'Both doors closed, with the container number in view.',
    minPhotos: 1,
    items: [{ kind: 'container', label: 'Container number', required: true }],
  },
  {
    name: 'Seal before cutting',
    hint: 'Close enough to read, while it is still on the door.',
    minPhotos: 1,
    items: [
      { kind: 'seal', label: 'Seal number', required: true },
      { kind: 'check', label: 'Seal intact', required: true },
    ],
  },
  {
    name: 'Doors opened',
    hint: 'The whole load, before anything is touched.',
    minPhotos: 1,
    items: [{ kind: 'check', label: 'Load dry and in place', required: true }],
  },
  {
    name: 'Unloading',
    hint: 'Half-way and at the last row. Mark any damage where you find it.',
    minPhotos: 2,
    items: [
      { kind: 'qr', label: 'Pallet ID', required: false },
      { kind: 'number', label: 'Packages', required: false },
    ],
  },
  {
    name: 'Emptied container',
    hint: 'From the doors, with the floor and the front wall in view.',
    minPhotos: 1,
    items: [{ kind: 'check', label: 'Left clean', required: false }],
  },
];

function inspectionPoint(
  name: string,
  hint: string,
  items: StepFields['items'] = [],
): StepFields {
  return {
    name,
    hint,
    minPhotos: 1,
    items: [
      ...items,
      { kind: 'check', label: `${name} condition`, required: true },
    ],
  };
}

const INSPECTION_ENDING: StepFields[] = [
  {
    name: 'Pests',
    hint: 'Corners, vents and door sills: insects, nests, seeds and soil.',
    minPhotos: 1,
    items: [{ kind: 'check', label: 'Free of pests', required: true }],
  },
  {
    name: 'Seal and signature',
    hint: 'Pull and twist the seal. With none yet, take the closed doors and answer N/A.',
    minPhotos: 1,
    items: [
      { kind: 'seal', label: 'Seal number', required: false },
      { kind: 'check', label: 'Seal holds', required: true },
    ],
  },
];

const INSPECTION_STEPS = [
  inspectionPoint(
    'Doors',
    'Inside and out: locking bars, hinges, rivets and gaskets.',
    [{ kind: 'container', label: 'Container number', required: true }],
  ),
  inspectionPoint(
    'Undercarriage',
    'Cross members should be visible, with nothing plated over or attached.',
  ),
  inspectionPoint('Right side', 'Look for holes, patches and fresh paint.'),
  inspectionPoint('Left side', 'Look for holes, patches and fresh paint.'),
  inspectionPoint(
    'Front wall',
    'Corner blocks and vents should be visible. A false wall hides them.',
  ),
  inspectionPoint('Roof', 'Look for daylight, repairs and a lowered ceiling.'),
  inspectionPoint('Floor', 'It should be level, dry and clean.'),
  ...INSPECTION_ENDING,
];

export const READY_MADE_KEYS = [
  'stuffing',
  'unstuffing',
  'inspection',
] as const;
export type ReadyMadeKey = (typeof READY_MADE_KEYS)[number];

/** What a new master can start from. It gets a copy of the steps, which an admin may then change. */
export const READY_MADE_MASTERS: Record<
  ReadyMadeKey,
  { name: string; steps: StepFields[] }
> = {
  stuffing: { name: 'Container stuffing', steps: STUFFING_STEPS },
  unstuffing: { name: 'Container unstuffing', steps: UNSTUFFING_STEPS },
  inspection: { name: 'Seven-point inspection', steps: INSPECTION_STEPS },
};
