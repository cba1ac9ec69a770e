// The ready-made jobs in which an empty container or trailer is inspected.
import { i18n } from '../language/i18n';
import type { StepFields } from '../model/step';

function inspectionPoint(
  name: string,
  check: string,
  hint: string,
  items: StepFields['items'] = [],
): StepFields {
  return {
    name,
    hint,
    minPhotos: 1,
    items: [...items, { kind: 'check', label: check, required: true }],
  };
}

const inspectionEnding = (): StepFields[] => [
  {
    name: i18n.t('Pests'),
    hint: i18n.t(
      'Corners, vents and door sills: insects, nests, seeds and soil.',
    ),
    minPhotos: 1,
    items: [{ kind: 'check', label: i18n.t('Free of pests'), required: true }],
  },
  {
    name: i18n.t('Seal and signature'),
    hint: i18n.t(
      'Pull and twist the seal. With none yet, take the closed doors and answer N/A.',
    ),
    minPhotos: 1,
    items: [
      { kind: 'seal', label: i18n.t('Seal number'), required: false },
      { kind: 'check', label: i18n.t('Seal holds'), required: true },
      {
        kind: 'signature',
        label: i18n.t('Inspector'),
        required: true,
        ownName: true,
      },
    ],
  },
];

const sides = (): StepFields[] => [
  inspectionPoint(
    i18n.t('Right side'),
    i18n.t('Right side condition'),
    i18n.t('Look for holes, patches and fresh paint.'),
  ),
  inspectionPoint(
    i18n.t('Left side'),
    i18n.t('Left side condition'),
    i18n.t('Look for holes, patches and fresh paint.'),
  ),
];

const roofAndFloor = (): StepFields[] => [
  inspectionPoint(
    i18n.t('Roof'),
    i18n.t('Roof condition'),
    i18n.t('Look for daylight, repairs and a lowered ceiling.'),
  ),
  inspectionPoint(
    i18n.t({ id: 'Floor [of a container]', message: 'Floor' }),
    i18n.t('Floor condition'),
    i18n.t('It should be level, dry and clean.'),
  ),
];

export const inspectionSteps = (): StepFields[] => [
  inspectionPoint(
    i18n.t({ id: 'Doors [of a container]', message: 'Doors' }),
    i18n.t('Doors condition'),
    i18n.t('Inside and out: locking bars, hinges, rivets and gaskets.'),
    [{ kind: 'container', label: i18n.t('Container number'), required: true }],
  ),
  inspectionPoint(
    i18n.t('Undercarriage'),
    i18n.t('Undercarriage condition'),
    i18n.t(
      'Cross members should be visible, with nothing plated over or attached.',
    ),
  ),
  ...sides(),
  inspectionPoint(
    i18n.t('Front wall'),
    i18n.t('Front wall condition'),
    i18n.t(
      'Corner blocks and vents should be visible. A false wall hides them.',
    ),
  ),
  ...roofAndFloor(),
  ...inspectionEnding(),
];

export const trailerSteps = (): StepFields[] => [
  {
    name: i18n.t({ id: 'Plates [of a vehicle]', message: 'Plates' }),
    hint: i18n.t('The rear of the trailer, with its plate in view.'),
    minPhotos: 1,
    items: [
      { kind: 'plate', label: i18n.t('Trailer plate'), required: true },
      { kind: 'plate', label: i18n.t('Truck plate'), required: false },
    ],
  },
  inspectionPoint(
    i18n.t({ id: 'Doors [of a trailer]', message: 'Doors' }),
    i18n.t('Doors condition'),
    i18n.t('Inside and out: locks, hinges and gaskets.'),
  ),
  inspectionPoint(
    i18n.t('Fifth wheel'),
    i18n.t('Fifth wheel condition'),
    i18n.t('The skid plate and the hollows round the kingpin should be empty.'),
  ),
  inspectionPoint(
    i18n.t('Undercarriage'),
    i18n.t('Undercarriage condition'),
    i18n.t(
      'Tyres, spare wheel, lockers and rear bumper, with nothing attached.',
    ),
  ),
  ...sides(),
  inspectionPoint(
    i18n.t('Front wall'),
    i18n.t('Front wall condition'),
    i18n.t('A false wall makes the inside shorter than the outside.'),
  ),
  ...roofAndFloor(),
  ...inspectionEnding(),
];
