import type { ReactElement } from 'react';

import { SplitView } from '@app/components/SplitView';

import { Overview } from '../components/Overview';
import { SettingsList } from '../components/SettingsList';

export function SettingsScreen(): ReactElement {
  return (
    <SplitView main="list" list={<SettingsList />}>
      <Overview />
    </SplitView>
  );
}
