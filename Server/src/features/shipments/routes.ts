import type { Handlers } from '../../http/handler';
import { closeShipments } from './close-several';
import { requireShipment } from './queries';
import { listShipments } from './search';
import {
  closeShipment,
  createShipment,
  deleteShipment,
  reopenShipment,
  submitShipment,
  updateShipment,
} from './service';

export const shipmentRoutes: Handlers<
  | 'listShipments'
  | 'getShipment'
  | 'createShipment'
  | 'updateShipment'
  | 'deleteShipment'
  | 'submitShipment'
  | 'closeShipment'
  | 'closeShipments'
  | 'reopenShipment'
> = {
  listShipments: ({ db, input }) => listShipments(db, input),
  getShipment: ({ db, input }) => requireShipment(db, input.id),
  createShipment,
  updateShipment,
  deleteShipment,
  submitShipment,
  closeShipment,
  closeShipments,
  reopenShipment,
};
