import type { Role } from '@stowshot/data';

import { type LazyScreen, lazyScreen } from './lazyScreen';
import type { ScreenProps, StackParams, TabParams } from './routes';

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;

/** A guest is signed out; a newcomer has no organisation; a role stands for members with at least that role. */
export type Audience = 'anyone' | 'guest' | 'newcomer' | Role;

interface ScreenEntry<Name extends ScreenName> {
  path: string;
  title: string;
  audience: Audience;
  /** Where Back leads when the screen was opened by its address. */
  parent?: ScreenName | keyof TabParams;
  component: LazyScreen<ScreenProps<Name>>;
}

/** Every screen but the tabs. A guest or a newcomer starts on the first that is theirs. */
export const SCREENS: { [Name in ScreenName]: ScreenEntry<Name> } = {
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    audience: 'guest',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignInScreen'))
          .SignInScreen,
    ),
  },
  SignUp: {
    path: 'sign-up',
    title: 'Sign up',
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignUpScreen'))
          .SignUpScreen,
    ),
  },
  Reset: {
    path: 'reset',
    title: 'Reset password',
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/ResetScreen'))
          .ResetScreen,
    ),
  },
  PasteLink: {
    path: 'link',
    title: 'Use a link',
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/PasteLinkScreen'))
          .PasteLinkScreen,
    ),
  },
  EnterOrganisation: {
    path: 'organisation',
    title: 'Your organisation',
    audience: 'newcomer',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/EnterOrganisationScreen'))
          .EnterOrganisationScreen,
    ),
  },
  SignUpConfirm: {
    path: 'sign-up/confirm',
    title: 'Finish signing up',
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignUpConfirmScreen'))
          .SignUpConfirmScreen,
    ),
  },
  ResetConfirm: {
    path: 'reset/confirm',
    title: 'New password',
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/ResetConfirmScreen'))
          .ResetConfirmScreen,
    ),
  },
  Invitation: {
    path: 'invitation',
    title: 'Invitation',
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/InvitationScreen'))
          .InvitationScreen,
    ),
  },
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
  Profile: {
    path: 'settings/profile',
    title: 'Profile',
    audience: 'viewer',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/ProfileScreen'))
          .ProfileScreen,
    ),
  },
  Password: {
    path: 'settings/password',
    title: 'Password',
    audience: 'viewer',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/PasswordScreen'))
          .PasswordScreen,
    ),
  },
  OrganisationSettings: {
    path: 'settings/organisation',
    title: 'Organisation',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (
          await import('@app/features/settings/screens/OrganisationSettingsScreen')
        ).OrganisationSettingsScreen,
    ),
  },
  QrSplit: {
    path: 'settings/qr-split',
    title: 'QR split length',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/QrSplitScreen'))
          .QrSplitScreen,
    ),
  },
  Master: {
    path: 'settings/master',
    title: 'Step/Tag Master',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/master/screens/MasterScreen'))
          .MasterScreen,
    ),
  },
  StepEditor: {
    path: 'settings/master/:stepId',
    title: 'Step',
    audience: 'admin',
    parent: 'Master',
    component: lazyScreen(
      async () =>
        (await import('@app/features/master/screens/StepEditorScreen'))
          .StepEditorScreen,
    ),
  },
  Templates: {
    path: 'settings/templates',
    title: 'Report templates',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/TemplatesScreen'))
          .TemplatesScreen,
    ),
  },
  NewTemplate: {
    path: 'settings/templates/new',
    title: 'New template',
    audience: 'admin',
    parent: 'Templates',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/NewTemplateScreen'))
          .NewTemplateScreen,
    ),
  },
  EditTemplate: {
    path: 'settings/templates/:templateId',
    title: 'Edit template',
    audience: 'admin',
    parent: 'Templates',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/EditTemplateScreen'))
          .EditTemplateScreen,
    ),
  },
  Users: {
    path: 'settings/users',
    title: 'Users',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/users/screens/UsersScreen')).UsersScreen,
    ),
  },
  InviteUser: {
    path: 'settings/users/invite',
    title: 'Invite',
    audience: 'admin',
    parent: 'Users',
    component: lazyScreen(
      async () =>
        (await import('@app/features/users/screens/InviteUserScreen'))
          .InviteUserScreen,
    ),
  },
  NotFound: {
    path: '*',
    title: 'Page not found',
    audience: 'viewer',
    parent: 'Shipments',
    component: lazyScreen(
      async () => (await import('./NotFoundScreen')).NotFoundScreen,
    ),
  },
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
