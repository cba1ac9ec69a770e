// The ready-made jobs in which a container is loaded.
import { i18n } from '../language/i18n';
import type { StepFields } from '../model/step';

const containerTag = (): StepFields['items'][number] => ({
  kind: 'container',
  label: i18n.t('Container number'),
  required: true,
});
const WEIGHT = { kind: 'number', unit: 'kg', required: false } as const;
/** The range of an ordinary reefer. What one cargo needs is that shipment's expected value. */
const TEMPERATURE = {
  kind: 'number',
  unit: '°C',
  min: -40,
  max: 30,
  required: false,
} as const;

const empty = (): StepFields => ({
  name: i18n.t('Empty container'),
  items: [
    {
      kind: 'text',
      label: i18n.t({
        id: 'Condition [the state of something]',
        message: 'Condition',
      }),
      required: false,
    },
  ],
});

const loading = (): StepFields => ({
  name: i18n.t({ id: 'Loading [of cargo]', message: 'Loading' }),
  items: [
    { kind: 'title', label: i18n.t('Cargo label'), required: false },
    { kind: 'qr', label: i18n.t('Pallet ID'), required: false },
    { kind: 'text', label: i18n.t('Order number'), required: false },
    {
      kind: 'title',
      label: i18n.t({ id: 'Count [how many]', message: 'Count' }),
      required: false,
    },
    {
      kind: 'number',
      label: i18n.t({ id: 'Packages [how many]', message: 'Packages' }),
      required: false,
    },
  ],
});

const closing = (): StepFields[] => [
  {
    name: i18n.t({ id: 'Seal [a step]', message: 'Seal' }),
    items: [{ kind: 'seal', label: i18n.t('Seal number'), required: true }],
  },
  {
    name: i18n.t('Paperwork'),
    items: [
      { kind: 'booking', label: i18n.t('Booking number'), required: false },
    ],
  },
];

const wholeDoor = (): StepFields => ({
  name: i18n.t('Container doors'),
  hint: i18n.t('The right-hand door, with the number and the weights in view.'),
  items: [
    containerTag(),
    {
      kind: 'text',
      label: i18n.t('Size and type'),
      required: false,
      doorSizeType: true,
    },
    { ...WEIGHT, label: i18n.t('Maximum gross'), doorWeight: 'maxGrossKg' },
    { ...WEIGHT, label: i18n.t('Tare'), doorWeight: 'tareKg' },
    {
      ...WEIGHT,
      id: 'payload',
      label: i18n.t({
        id: 'Payload [on a container door]',
        message: 'Payload',
      }),
      required: true,
      doorWeight: 'payloadKg',
    },
  ],
});

const weighing = (): StepFields => ({
  name: i18n.t('Weighing'),
  hint: i18n.t(
    'The scale, ticket or packing list. Count pallets and dunnage, but not the container.',
  ),
  items: [
    {
      ...WEIGHT,
      label: i18n.t('Cargo weight'),
      required: true,
      min: 0,
      max: { tagItemId: 'payload' },
    },
  ],
});

/** Every organisation starts with these. */
export const stuffingSteps = (): StepFields[] => [
  { name: i18n.t('Container doors'), items: [containerTag()] },
  empty(),
  loading(),
  ...closing(),
];

export const weighedStuffingSteps = (): StepFields[] => [
  wholeDoor(),
  empty(),
  loading(),
  weighing(),
  ...closing(),
];

export const reeferSteps = (): StepFields[] => [
  wholeDoor(),
  {
    name: i18n.t('Empty container'),
    hint: i18n.t('The floor channels, the drains and the baffle plate.'),
    items: [
      {
        kind: 'check',
        label: i18n.t('Clean, dry and odourless'),
        required: true,
      },
    ],
  },
  {
    name: i18n.t('Temperature'),
    hint: i18n.t("The controller's display, close enough to see a minus sign."),
    items: [
      { ...TEMPERATURE, label: i18n.t('Set point'), required: true },
      // Until the unit has pulled down, the air is as warm as the yard.
      { ...TEMPERATURE, label: i18n.t('Supply air'), max: undefined },
      {
        kind: 'number',
        label: i18n.t('Fresh-air vent'),
        unit: 'm³/h',
        min: 0,
        required: false,
      },
    ],
  },
  {
    ...loading(),
    items: [
      ...loading().items,
      {
        kind: 'title',
        label: i18n.t({ id: 'Probe [a thermometer]', message: 'Probe' }),
        required: false,
      },
      { ...TEMPERATURE, label: i18n.t('Cargo temperature') },
    ],
  },
  {
    name: i18n.t('Last row'),
    hint: i18n.t('The top of the load, with the red load line in view.'),
    items: [
      { kind: 'check', label: i18n.t('Below the load line'), required: true },
    ],
  },
  weighing(),
  ...closing(),
];
