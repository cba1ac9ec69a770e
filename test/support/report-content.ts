import { randomUUID } from 'node:crypto';

export function stepOf(name, items, more = {}) {
  return {
    id: name,
    masterId: 'master',
    name,
    order: 0,
    archived: false,
    archivedItems: [],
    items: items.map(([kind, label], order) => ({
      id: label,
      kind,
      label,
      order,
      required: false,
    })),
    ...more,
  };
}

/** Steps and items go by their names, so that tests can use those as ids. */
export const STEPS = [
  stepOf('Container doors', [['container', 'Container']]),
  stepOf('Empty container', [
    ['text', 'Condition'],
    ['text', 'Remarks'],
  ]),
  stepOf('Loading', [
    ['title', 'Cargo label'],
    ['qr', 'Pallet ID'],
    ['text', 'Order'],
    ['title', 'Count'],
    ['number', 'Packages'],
  ]),
  stepOf('Sealing', [['seal', 'Seal']]),
  stepOf('Paperwork', [['booking', 'Booking']]),
].map((step, order) => ({ ...step, order }));

export function photoOf(stepId, values = {}, { invalid = [], ...more } = {}) {
  const id = randomUUID();
  return {
    id,
    stepId,
    storagePath: id,
    width: 4032,
    height: 3024,
    takenBy: 'operator',
    takenAt: '2027-01-31T09:30:00.000Z',
    receivedAt: '2027-01-31T09:31:00.000Z',
    imported: false,
    addedAfterSubmission: false,
    tags: Object.entries(values).map(([tagItemId, value]) => ({
      tagItemId,
      value,
      valid: !invalid.includes(tagItemId),
    })),
    ...more,
  };
}

/** What a report is rendered from: a submitted shipment, unless `changes` say otherwise. */
export function reportContent({
  template = {},
  shipment = {},
  ...changes
} = {}) {
  return {
    organisation: { name: 'Harbour Forwarding', timeZone: 'Europe/Amsterdam' },
    template: {
      header: 'Container stuffing report',
      columns: ['Container', 'Condition', 'Seal'],
      photosPerRow: 2,
      ...template,
    },
    shipment: {
      masterId: 'master',
      reference: 'PO-4471',
      containerNo: 'CSQU3054383',
      bookingNo: 'BK20270131',
      sealNo: 'SL-884213',
      status: 'submitted',
      createdBy: 'operator',
      createdAt: '2027-01-31T08:00:00.000Z',
      submittedBy: 'operator',
      submittedAt: '2027-01-31T12:00:00.000Z',
      closedAt: null,
      numbersFromTags: ['container', 'booking', 'seal'],
      expected: [],
      coverage: {},
      corrections: [],
      ...shipment,
    },
    allSteps: STEPS,
    formerLabels: {},
    photos: [],
    people: [
      { id: 'operator', displayName: 'Dock Operator', active: true },
      { id: 'admin', displayName: 'Office Admin', active: true },
      { id: 'removed', displayName: 'Removed Operator', active: false },
    ],
    generatedBy: 'admin',
    generatedAt: '2027-01-31T23:30:00.000Z',
    ...changes,
  };
}
