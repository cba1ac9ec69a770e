import type { Handlers } from '../../http/handler';
import { exportShipments } from './export';
import { importShipments } from './import';

export const bookingListRoutes: Handlers<
  'importShipments' | 'exportShipments'
> = { importShipments, exportShipments };
