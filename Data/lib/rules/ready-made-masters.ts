import type { Bound } from '../model/quantity';
import type { StepFields } from '../model/step';
import { limitingTagId } from '../quantities/bounds';
import {
  REEFER_STEPS,
  STUFFING_STEPS,
  WEIGHED_STUFFING_STEPS,
} from './ready-made-loading';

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
      { kind: 'signature', label: 'Inspector', required: true, ownName: true },
    ],
  },
];

const SIDES = [
  inspectionPoint('Right side', 'Look for holes, patches and fresh paint.'),
  inspectionPoint('Left side', 'Look for holes, patches and fresh paint.'),
];

const ROOF_AND_FLOOR = [
  inspectionPoint('Roof', 'Look for daylight, repairs and a lowered ceiling.'),
  inspectionPoint('Floor', 'It should be level, dry and clean.'),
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
  ...SIDES,
  inspectionPoint(
    'Front wall',
    'Corner blocks and vents should be visible. A false wall hides them.',
  ),
  ...ROOF_AND_FLOOR,
  ...INSPECTION_ENDING,
];

const TRAILER_STEPS: StepFields[] = [
  {
    name: 'Plates',
    hint: 'The rear of the trailer, with its plate in view.',
    minPhotos: 1,
    items: [
      { kind: 'plate', label: 'Trailer plate', required: true },
      { kind: 'plate', label: 'Truck plate', required: false },
    ],
  },
  inspectionPoint('Doors', 'Inside and out: locks, hinges and gaskets.'),
  inspectionPoint(
    'Fifth wheel',
    'The skid plate and the hollows round the kingpin should be empty.',
  ),
  inspectionPoint(
    'Undercarriage',
    'Tyres, spare wheel, lockers and rear bumper, with nothing attached.',
  ),
  ...SIDES,
  inspectionPoint(
    'Front wall',
    'A false wall makes the inside shorter than the outside.',
  ),
  ...ROOF_AND_FLOOR,
  ...INSPECTION_ENDING,
];

export const READY_MADE_KEYS = [
  'stuffing',
  'stuffingWithWeights',
  'reefer',
  'unstuffing',
  'inspection',
  'trailerInspection',
] as const;
export type ReadyMadeKey = (typeof READY_MADE_KEYS)[number];

/** What a new master can start from. It gets a copy of the steps, which an admin may then change. */
export const READY_MADE_MASTERS: Record<
  ReadyMadeKey,
  { name: string; steps: StepFields[] }
> = {
  stuffing: { name: 'Container stuffing', steps: STUFFING_STEPS },
  stuffingWithWeights: {
    name: 'Stuffing with weights',
    steps: WEIGHED_STUFFING_STEPS,
  },
  reefer: { name: 'Reefer loading', steps: REEFER_STEPS },
  unstuffing: { name: 'Container unstuffing', steps: UNSTUFFING_STEPS },
  inspection: { name: 'Seven-point inspection', steps: INSPECTION_STEPS },
  trailerInspection: { name: 'Trailer inspection', steps: TRAILER_STEPS },
};

/** A new master's copy of the steps. Tags that name each other get fresh ids, since no two masters may share one. */
export function copyOfSteps(
  key: ReadyMadeKey,
  newId: () => string,
): StepFields[] {
  const ids: Partial<Record<string, string>> = {};
  const idFor = (name: string): string => (ids[name] ??= newId());
  const copyOf = (bound?: Bound | null): Bound | null | undefined => {
    const name = limitingTagId(bound);
    return name ? { tagItemId: idFor(name) } : bound;
  };
  return READY_MADE_MASTERS[key].steps.map(step => ({
    ...step,
    items: step.items.map(item => ({
      ...item,
      id: item.id && idFor(item.id),
      min: copyOf(item.min),
      max: copyOf(item.max),
    })),
  }));
}
