import type { Handlers } from '../../http/handler';
import { exportShipments, exportWorkbook } from './export';
import { importShipments } from './import';
import { importList, previewList } from './preview';

export const bookingListRoutes: Handlers<
  | 'importShipments'
  | 'previewList'
  | 'importList'
  | 'exportShipments'
  | 'exportWorkbook'
> = {
  importShipments,
  previewList: { ownTransaction: previewList },
  importList: { ownTransaction: importList },
  exportShipments,
  exportWorkbook,
};
