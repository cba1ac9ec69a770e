import type { ReactElement, ReactNode } from 'react';

import { SplitView } from '@app/components/SplitView';

import { SettingsList, type SettingsPageName } from './SettingsList';

interface SettingsPageProps {
  /** The row that leads here. */
  screen: SettingsPageName;
  children: ReactNode;
}

/** Keeps the list of settings beside one of them on a desk. */
export function SettingsPage({
  screen,
  children,
}: SettingsPageProps): ReactElement {
  return (
    <SplitView list={<SettingsList current={screen} />}>{children}</SplitView>
  );
}
