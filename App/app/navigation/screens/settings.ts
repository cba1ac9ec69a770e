import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

export const SETTINGS_SCREENS = {
  Profile: {
    path: 'settings/profile',
    title: 'Profile',
    audience: 'accountHolder',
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
    audience: 'accountHolder',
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
  AddPeople: {
    path: 'settings/users/add',
    title: 'Add people',
    audience: 'admin',
    parent: 'Users',
    component: lazyScreen(
      async () =>
        (await import('@app/features/users/screens/AddPeopleScreen'))
          .AddPeopleScreen,
    ),
  },
  SharedDevices: {
    path: 'settings/devices',
    title: 'Shared devices',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (
          await import('@app/features/deviceSettings/screens/SharedDevicesScreen')
        ).SharedDevicesScreen,
    ),
  },
  NewDevice: {
    path: 'settings/devices/new',
    title: 'Add a device',
    audience: 'admin',
    parent: 'SharedDevices',
    component: lazyScreen(
      async () =>
        (await import('@app/features/deviceSettings/screens/NewDeviceScreen'))
          .NewDeviceScreen,
    ),
  },
  OtherSystems: {
    path: 'settings/other-systems',
    title: 'Other systems',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/integrations/screens/OtherSystemsScreen'))
          .OtherSystemsScreen,
    ),
  },
  NewApiKey: {
    path: 'settings/other-systems/new-key',
    title: 'New API key',
    audience: 'admin',
    parent: 'OtherSystems',
    component: lazyScreen(
      async () =>
        (await import('@app/features/integrations/screens/NewApiKeyScreen'))
          .NewApiKeyScreen,
    ),
  },
  NewWebhook: {
    path: 'settings/other-systems/new-webhook',
    title: 'New webhook',
    audience: 'admin',
    parent: 'OtherSystems',
    component: lazyScreen(
      async () =>
        (await import('@app/features/integrations/screens/NewWebhookScreen'))
          .NewWebhookScreen,
    ),
  },
  Webhook: {
    path: 'settings/other-systems/webhooks/:webhookId',
    title: 'Webhook',
    audience: 'admin',
    parent: 'OtherSystems',
    component: lazyScreen(
      async () =>
        (await import('@app/features/integrations/screens/WebhookScreen'))
          .WebhookScreen,
    ),
  },
  EditWebhook: {
    path: 'settings/other-systems/webhooks/:webhookId/edit',
    title: 'Edit webhook',
    audience: 'admin',
    parent: 'OtherSystems',
    component: lazyScreen(
      async () =>
        (await import('@app/features/integrations/screens/EditWebhookScreen'))
          .EditWebhookScreen,
    ),
  },
  Customers: {
    path: 'settings/customers',
    title: 'Customers',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (
          await import('@app/features/directorySettings/screens/CustomersScreen')
        ).CustomersScreen,
    ),
  },
  CustomerEditor: {
    path: 'settings/customers/:customerId',
    title: 'Customer',
    audience: 'admin',
    parent: 'Customers',
    component: lazyScreen(
      async () =>
        (
          await import('@app/features/directorySettings/screens/CustomerEditorScreen')
        ).CustomerEditorScreen,
    ),
  },
  Sites: {
    path: 'settings/sites',
    title: 'Sites',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/directorySettings/screens/SitesScreen'))
          .SitesScreen,
    ),
  },
  SiteEditor: {
    path: 'settings/sites/:siteId',
    title: 'Site',
    audience: 'admin',
    parent: 'Sites',
    component: lazyScreen(
      async () =>
        (
          await import('@app/features/directorySettings/screens/SiteEditorScreen')
        ).SiteEditorScreen,
    ),
  },
  Keeping: {
    path: 'settings/keeping',
    title: 'Keeping data',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/KeepingScreen'))
          .KeepingScreen,
    ),
  },
  DeletedShipments: {
    path: 'settings/deleted-shipments',
    title: 'Deleted shipments',
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/history/screens/DeletedShipmentsScreen'))
          .DeletedShipmentsScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
