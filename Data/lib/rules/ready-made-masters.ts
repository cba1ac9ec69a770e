import { i18n, type Words } from '../language/i18n';
import type { Bound } from '../model/quantity';
import type { StepFields } from '../model/step';
import { limitingTagId } from '../quantities/bounds';
import { inspectionSteps, trailerSteps } from './ready-made-inspections';
import {
  reeferSteps,
  stuffingSteps,
  weighedStuffingSteps,
} from './ready-made-loading';

const unstuffingSteps = (): StepFields[] => [
  {
    name: i18n.t('Arrival'),
    hint: i18n.t('Both doors closed, with the container number in view.'),
    minPhotos: 1,
    items: [
      { kind: 'container', label: i18n.t('Container number'), required: true },
    ],
  },
  {
    name: i18n.t('Seal before cutting'),
    hint: i18n.t('Close enough to read, while it is still on the door.'),
    minPhotos: 1,
    items: [
      { kind: 'seal', label: i18n.t('Seal number'), required: true },
      { kind: 'check', label: i18n.t('Seal intact'), required: true },
    ],
  },
  {
    name: i18n.t('Doors opened'),
    hint: i18n.t('The whole load, before anything is touched.'),
    minPhotos: 1,
    items: [
      { kind: 'check', label: i18n.t('Load dry and in place'), required: true },
    ],
  },
  {
    name: i18n.t({ id: 'Unloading [of cargo]', message: 'Unloading' }),
    hint: i18n.t(
      'Half-way and at the last row. Mark any damage where you find it.',
    ),
    minPhotos: 2,
    items: [
      { kind: 'qr', label: i18n.t('Pallet ID'), required: false },
      {
        kind: 'number',
        label: i18n.t({ id: 'Packages [how many]', message: 'Packages' }),
        required: false,
      },
    ],
  },
  {
    name: i18n.t('Emptied container'),
    hint: i18n.t('From the doors, with the floor and the front wall in view.'),
    minPhotos: 1,
    items: [{ kind: 'check', label: i18n.t('Left clean'), required: false }],
  },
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

/** What a new master can start from. It gets a copy of the steps in the present language, which an admin may then change. */
export const READY_MADE_MASTERS: Record<
  ReadyMadeKey,
  { name: Words; steps: () => StepFields[] }
> = {
  stuffing: { name: () => i18n.t('Container stuffing'), steps: stuffingSteps },
  stuffingWithWeights: {
    name: () => i18n.t('Stuffing with weights'),
    steps: weighedStuffingSteps,
  },
  reefer: { name: () => i18n.t('Reefer loading'), steps: reeferSteps },
  unstuffing: {
    name: () => i18n.t('Container unstuffing'),
    steps: unstuffingSteps,
  },
  inspection: {
    name: () => i18n.t('Seven-point inspection'),
    steps: inspectionSteps,
  },
  trailerInspection: {
    name: () => i18n.t('Trailer inspection'),
    steps: trailerSteps,
  },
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
  return READY_MADE_MASTERS[key].steps().map(step => ({
    ...step,
    items: step.items.map(item => ({
      ...item,
      id: item.id && idFor(item.id),
      min: copyOf(item.min),
      max: copyOf(item.max),
    })),
  }));
}
