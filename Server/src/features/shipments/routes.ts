import type { Handlers } from '../../http/handler';
import { closeShipment, closeShipments } from './close';
import { countShipments } from './counts';
import { fileShipments } from './filing';
import { requireShipment } from './queries';
import { listShipments } from './search';
import {
  createShipment,
  deleteShipment,
  reopenShipment,
  submitShipment,
  updateShipment,
} from './service';

export const shipmentRoutes: Handlers<
  | 'listShipments'
  | 'countShipments'
  | 'getShipment'
  | 'createShipment'
  | 'updateShipment'
  | 'deleteShipment'
  | 'submitShipment'
  | 'closeShipment'
  | 'closeShipments'
  | 'fileShipments'
  | 'reopenShipment'
> = {
  listShipments: ({ db, input }) => listShipments(db, input),
  countShipments: ({ db, input }) => countShipments(db, input),
  getShipment: ({ db, input }) => requireShipment(db, input.id),
  createShipment,
  updateShipment,
  deleteShipment,
  submitShipment,
  closeShipment,
  closeShipments,
  fileShipments,
  reopenShipment,
};
