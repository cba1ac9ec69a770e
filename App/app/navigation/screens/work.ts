import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

/** What opens from the Shipments, Repository and Reports tabs. */
export const WORK_SCREENS = {
  NewShipment: {
    path: 'shipments/new',
    title: 'New shipment',
    audience: 'operator',
    parent: 'Shipments',
    component: lazyScreen(
      async () =>
        (await import('@app/features/shipments/screens/NewShipmentScreen'))
          .NewShipmentScreen,
    ),
  },
  FindShipment: {
    path: 'shipments/find',
    title: 'Find by photo',
    audience: 'operator',
    parent: 'Shipments',
    component: lazyScreen(
      async () =>
        (await import('@app/features/shipments/screens/FindShipmentScreen'))
          .FindShipmentScreen,
    ),
  },
  ImportShipments: {
    path: 'shipments/import',
    title: 'Import a booking list',
    audience: 'operator',
    parent: 'Shipments',
    component: lazyScreen(
      async () =>
        (await import('@app/features/bookingLists/screens/ImportScreen'))
          .ImportScreen,
    ),
  },
  ShipmentDetail: {
    path: 'shipments/:shipmentId',
    title: 'Shipment',
    audience: 'viewer',
    parent: 'Shipments',
    component: lazyScreen(
      async () =>
        (await import('@app/features/shipments/screens/ShipmentDetailScreen'))
          .ShipmentDetailScreen,
    ),
  },
  EditShipment: {
    path: 'shipments/:shipmentId/edit',
    title: 'Edit shipment',
    audience: 'operator',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/shipments/screens/EditShipmentScreen'))
          .EditShipmentScreen,
    ),
  },
  Capture: {
    path: 'shipments/:shipmentId/capture/:stepId',
    title: 'Capture',
    audience: 'operator',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/capture/screens/CaptureScreen'))
          .CaptureScreen,
    ),
  },
  PhotoTagging: {
    path: 'shipments/:shipmentId/photos/:photoId/tags',
    title: 'Tag photo',
    audience: 'operator',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/tagging/screens/PhotoTaggingScreen'))
          .PhotoTaggingScreen,
    ),
  },
  DrawOnPhoto: {
    path: 'shipments/:shipmentId/photos/:photoId/drawing',
    title: 'Draw on photo',
    audience: 'operator',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/tagging/screens/DrawOnPhotoScreen'))
          .DrawOnPhotoScreen,
    ),
  },
  Uploads: {
    path: 'uploads',
    title: 'Uploads',
    audience: 'viewer',
    parent: 'Shipments',
    component: lazyScreen(
      async () =>
        (await import('@app/features/uploads/screens/UploadsScreen'))
          .UploadsScreen,
    ),
  },
  PhotoViewer: {
    path: 'photos/:photoId',
    title: 'Photo',
    audience: 'viewer',
    parent: 'Repository',
    component: lazyScreen(
      async () =>
        (await import('@app/features/repository/screens/PhotoViewerScreen'))
          .PhotoViewerScreen,
    ),
  },
  ShipmentLinks: {
    path: 'shipments/:shipmentId/links',
    title: 'Send a link',
    audience: 'operator',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/links/screens/ShipmentLinksScreen'))
          .ShipmentLinksScreen,
    ),
  },
  ShipmentHistory: {
    path: 'shipments/:shipmentId/history',
    title: 'History',
    audience: 'viewer',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/history/screens/ShipmentHistoryScreen'))
          .ShipmentHistoryScreen,
    ),
  },
  ShipmentReports: {
    path: 'shipments/:shipmentId/reports',
    title: 'Shipment reports',
    audience: 'viewer',
    parent: 'ShipmentDetail',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/ShipmentReportsScreen'))
          .ShipmentReportsScreen,
    ),
  },
  ReportPreview: {
    path: 'reports/:reportId',
    title: 'Report',
    audience: 'viewer',
    parent: 'Reports',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/ReportPreviewScreen'))
          .ReportPreviewScreen,
    ),
  },
  NotFound: {
    path: '*',
    title: 'Page not found',
    audience: 'viewer',
    parent: 'Shipments',
    component: lazyScreen(
      async () => (await import('../NotFoundScreen')).NotFoundScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
