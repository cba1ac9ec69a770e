import { i18n } from '@stowshot/data';

import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

/** What opens from the Shipments, Repository and Reports tabs. */
export const WORK_SCREENS = {
  NewShipment: {
    path: 'shipments/new',
    title: () => i18n.t('New shipment'),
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
    title: () => i18n.t('Find by photo'),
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
    title: () => i18n.t('Import a booking list'),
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
    title: () => i18n.t('Shipment'),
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
    title: () => i18n.t('Edit shipment'),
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
    title: () =>
      i18n.t({ id: 'Capture [the camera screen]', message: 'Capture' }),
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
    title: () =>
      i18n.t({ id: 'Tag photo [add tags to it]', message: 'Tag photo' }),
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
    title: () => i18n.t('Draw on photo'),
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
    title: () =>
      i18n.t({
        id: 'Uploads [the screen of waiting work]',
        message: 'Uploads',
      }),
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
    title: () => i18n.t('Photo'),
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
    title: () => i18n.t('Send a link'),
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
    title: () => i18n.t('History'),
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
    title: () => i18n.t('Shipment reports'),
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
    title: () => i18n.t({ id: 'Report [noun]', message: 'Report' }),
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
    title: () => i18n.t('Page not found'),
    audience: 'viewer',
    parent: 'Shipments',
    component: lazyScreen(
      async () => (await import('../NotFoundScreen')).NotFoundScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
