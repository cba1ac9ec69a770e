import type { Handlers } from '../../http/handler';
import { exportShipments, exportWorkbook } from './export';
import { importShipments } from './import';

export const bookingListRoutes: Handlers<
  'importShipments' | 'exportShipments' | 'exportWorkbook'
> = { importShipments, exportShipments, exportWorkbook };
