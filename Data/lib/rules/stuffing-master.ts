import type { StepFields } from '../model/step';

/** The master that a new organisation starts with. */
export const STUFFING_MASTER: { name: string; steps: StepFields[] } = {
  name: 'Container stuffing',
  steps: [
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
  ],
};
