import type {
  CallInput,
  CallName,
  Changed,
  Deletion,
  Reply,
  Shipment,
} from '@stowshot/data';

import type { News, RecordsState } from './slice';

type Readers = {
  [Name in CallName]?: (
    reply: Reply<Name>,
    input: CallInput<Name>,
    records: RecordsState,
  ) => News;
};

const ofShipment = (shipment: Shipment): News => ({ shipments: [shipment] });
const ofChanged = ({ changed }: { changed: Changed }): News => changed;
const ofDeleted =
  (kind: Deletion['kind']) =>
  (_reply: undefined, { id }: { id: string }): News => ({
    deleted: [{ kind, id }],
  });

const READERS: Readers = {
  getMe: me => ({ me }),
  updateMe: me => ({ me, people: [me] }),
  // The session takes `me` only if it is the signed-in user.
  updateUser: user => ({ me: user, people: [user] }),
  addWorkers: ({ items }) => ({ people: items.map(({ user }) => user) }),
  updateOrganisation: organisation => ({ organisation }),
  setLogo: organisation => ({ organisation }),
  removeLogo: organisation => ({ organisation }),
  createCustomer: customer => ({ customers: [customer] }),
  updateCustomer: customer => ({ customers: [customer] }),
  deleteCustomer: ofDeleted('customer'),
  createSite: site => ({ sites: [site] }),
  updateSite: site => ({ sites: [site] }),
  deleteSite: ofDeleted('site'),
  createMaster: master => ({ masters: [master] }),
  updateMaster: master => ({ masters: [master] }),
  listSteps: ({ items }) => ({ steps: items }),
  createStep: step => ({ steps: [step] }),
  updateStep: step => ({ steps: [step] }),
  orderSteps: ({ items }) => ({ steps: items }),
  deleteStep: (_reply, { id }, { steps }) => ({
    steps: steps[id] && [{ ...steps[id], archived: true }],
  }),
  getStepSnapshot: snapshot => ({ snapshots: [snapshot] }),
  createShipment: ofShipment,
  getShipment: ofShipment,
  updateShipment: ofShipment,
  submitShipment: ofShipment,
  closeShipment: ofShipment,
  closeShipments: ({ items }) => ({ shipments: items }),
  fileShipments: ({ items }) => ({ shipments: items }),
  reopenShipment: ofShipment,
  deleteShipment: ofDeleted('shipment'),
  eraseShipment: ({ shipmentId: id }) => ({
    deleted: [{ kind: 'shipment', id }],
    erased: [id],
  }),
  holdShipment: ofShipment,
  liftHold: ofShipment,
  uploadPhoto: ofChanged,
  getPhoto: photo => ({ photos: [photo] }),
  updateTags: ofChanged,
  movePhoto: ofChanged,
  markDamage: ofChanged,
  clearDamage: ofChanged,
  setDrawing: ofChanged,
  clearDrawing: ofChanged,
  deletePhoto: ofChanged,
  createTemplate: template => ({ templates: [template] }),
  updateTemplate: template => ({ templates: [template] }),
  deleteTemplate: ofDeleted('template'),
  generateReport: report => ({ reports: [report] }),
  prepareCustomerReport: report => ({ reports: [report] }),
  listChanges: changes => changes,
};

/** What a reply tells the local store, so that a screen shows a save without waiting for the change feed. */
export function newsOfReply<Name extends CallName>(
  name: Name,
  reply: Reply<Name>,
  input: CallInput<Name>,
  records: RecordsState,
): News | undefined {
  return READERS[name]?.(reply, input, records);
}
