import type { Handlers } from '../../http/handler';
import { listShipments, requireShipment } from './queries';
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
  | 'reopenShipment'
> = {
  listShipments: ({ db, input }) => listShipments(db, input),
  getShipment: ({ db, input }) => requireShipment(db, input.id),
  createShipment,
  updateShipment,
  deleteShipment,
  submitShipment,
  closeShipment,
  reopenShipment,
};
