import { i18n, type Words } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';

import { type LazyScreen, lazyScreen } from './lazyScreen';
import type { TabParams, TabScreenProps } from './routes';

export type TabName = keyof TabParams;

interface TabEntry<Name extends TabName> {
  path: string;
  title: Words;
  icon: IconName;
  activeIcon: IconName;
  component: LazyScreen<TabScreenProps<Name>>;
}

export const TABS: { [Name in TabName]: TabEntry<Name> } = {
  Shipments: {
    path: 'shipments',
    title: () => i18n.t('Shipments'),
    icon: 'truck-outline',
    activeIcon: 'truck',
    component: lazyScreen(
      async () =>
        (await import('@app/features/shipments/screens/ShipmentsScreen'))
          .ShipmentsScreen,
    ),
  },
  Repository: {
    path: 'repository',
    title: () =>
      i18n.t({
        id: 'Repository [the tab of all photos]',
        message: 'Repository',
      }),
    icon: 'image-multiple-outline',
    activeIcon: 'image-multiple',
    component: lazyScreen(
      async () =>
        (await import('@app/features/repository/screens/RepositoryScreen'))
          .RepositoryScreen,
    ),
  },
  Reports: {
    path: 'reports',
    title: () => i18n.t('Reports'),
    icon: 'file-document-outline',
    activeIcon: 'file-document',
    component: lazyScreen(
      async () =>
        (await import('@app/features/reports/screens/ReportsScreen'))
          .ReportsScreen,
    ),
  },
  Settings: {
    path: 'settings',
    title: () => i18n.t('Settings'),
    icon: 'cog-outline',
    activeIcon: 'cog',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/SettingsScreen'))
          .SettingsScreen,
    ),
  },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];

export function isTabName(name: string | undefined): name is TabName {
  return TAB_NAMES.some(tab => tab === name);
}
