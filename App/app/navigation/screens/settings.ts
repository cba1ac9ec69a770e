import { i18n } from '@stowshot/data';

import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

export const SETTINGS_SCREENS = {
  Profile: {
    path: 'settings/profile',
    title: () => i18n.t('Profile'),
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
    title: () => i18n.t('Password'),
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
    title: () => i18n.t('Organisation'),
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
    title: () => i18n.t('QR split length'),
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
    title: () => i18n.t('Step/Tag Master'),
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
    title: () => i18n.t({ id: 'Step [of a job]', message: 'Step' }),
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
    title: () => i18n.t('Report templates'),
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
    title: () => i18n.t('New template'),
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
    title: () => i18n.t('Edit template'),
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
    title: () => i18n.t('Users'),
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/users/screens/UsersScreen')).UsersScreen,
    ),
  },
  InviteUser: {
    path: 'settings/users/invite',
    title: () => i18n.t('Invite'),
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
    title: () => i18n.t('Add people'),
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
    title: () => i18n.t('Shared devices'),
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
    title: () => i18n.t('Add a device'),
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
    title: () => i18n.t('Other systems'),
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
    title: () => i18n.t('New API key'),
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
    title: () => i18n.t('New webhook'),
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
    title: () => i18n.t('Webhook'),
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
    title: () => i18n.t('Edit webhook'),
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
    title: () => i18n.t('Customers'),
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
    title: () => i18n.t('Customer'),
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
    title: () => i18n.t('Sites'),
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
    title: () =>
      i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' }),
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
    title: () => i18n.t('Keeping data'),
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
    title: () => i18n.t('Deleted shipments'),
    audience: 'admin',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/history/screens/DeletedShipmentsScreen'))
          .DeletedShipmentsScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
