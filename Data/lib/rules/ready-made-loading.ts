// The ready-made jobs in which a container is loaded.
import type { StepFields } from '../model/step';

const CONTAINER = {
  kind: 'container',
  label: 'Container number',
  required: true,
} as const;
const WEIGHT = { kind: 'number', unit: 'kg', required: false } as const;
/** The range of an ordinary reefer. What one cargo needs is that shipment's expected value. */
const TEMPERATURE = {
  kind: 'number',
  unit: '°C',
  min: -40,
  max: 30,
  required: false,
} as const;

const EMPTY: StepFields = {
  name: 'Empty container',
  items: [{ kind: 'text', label: 'Condition', required: false }],
};

const LOADING: StepFields = {
  name: 'Loading',
  items: [
    { kind: 'title', label: 'Cargo label', required: false },
    { kind: 'qr', label: 'Pallet ID', required: false },
    { kind: 'text', label: 'Order number', required: false },
    { kind: 'title', label: 'Count', required: false },
    { kind: 'number', label: 'Packages', required: false },
  ],
};

const CLOSING: StepFields[] = [
  {
    name: 'Seal',
    items: [{ kind: 'seal', label: 'Seal number', required: true }],
  },
  {
    name: 'Paperwork',
    items: [{ kind: 'booking', label: 'Booking number', required: false }],
  },
];

const WHOLE_DOOR: StepFields = {
  name: 'Container doors',
  hint: 'The right-hand door, with the number and the weights in view.',
  items: [
    CONTAINER,
    {
      kind: 'text',
      label: 'Size and type',
      required: false,
      doorSizeType: true,
    },
    { ...WEIGHT, label: 'Maximum gross', doorWeight: 'maxGrossKg' },
    { ...WEIGHT, label: 'Tare', doorWeight: 'tareKg' },
    {
      ...WEIGHT,
      id: 'payload',
      label: 'Payload',
      required: true,
      doorWeight: 'payloadKg',
    },
  ],
};

const WEIGHING: StepFields = {
  name: 'Weighing',
  hint: 'The scale, ticket or packing list. Count pallets and dunnage, but not the container.',
  items: [
    {
      ...WEIGHT,
      label: 'Cargo weight',
      required: true,
      min: 0,
      max: { tagItemId: 'payload' },
    },
  ],
};

/** Every organisation starts with these. */
export const STUFFING_STEPS: StepFields[] = [
  { name: 'Container doors', items: [CONTAINER] },
  EMPTY,
  LOADING,
  ...CLOSING,
];

export const WEIGHED_STUFFING_STEPS = [
  WHOLE_DOOR,
  EMPTY,
  LOADING,
  WEIGHING,
  ...CLOSING,
];

export const REEFER_STEPS: StepFields[] = [
  WHOLE_DOOR,
  {
    name: 'Empty container',
    hint: 'The floor channels, the drains and the baffle plate.',
    items: [
      { kind: 'check', label: 'Clean, dry and odourless', required: true },
    ],
  },
  {
    name: 'Temperature',
    hint: "The controller's display, close enough to see a minus sign.",
    items: [
      { ...TEMPERATURE, label: 'Set point', required: true },
      // Until the unit has pulled down, the air is as warm as the yard.
      { ...TEMPERATURE, label: 'Supply air', max: undefined },
      {
        kind: 'number',
        label: 'Fresh-air vent',
        unit: 'm³/h',
        min: 0,
        required: false,
      },
    ],
  },
  {
    ...LOADING,
    items: [
      ...LOADING.items,
      { kind: 'title', label: 'Probe', required: false },
      { ...TEMPERATURE, label: 'Cargo temperature' },
    ],
  },
  {
    name: 'Last row',
    hint: 'The top of the load, with the red load line in view.',
    items: [{ kind: 'check', label: 'Below the load line', required: true }],
  },
  WEIGHING,
  ...CLOSING,
];
