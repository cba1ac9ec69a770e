import type { ReactElement } from 'react';

import { zoneLabel } from '@stowshot/data';

import { useSites } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { EntryList } from '../components/EntryList';

const WORDS = {
  title: 'Sites',
  add: 'New site',
  search: 'Search sites',
  none: 'No sites yet',
  about:
    'A site is a warehouse or yard with its own time zone. People can have one as their home, and still see the others.',
};

export function SitesScreen({
  navigation,
}: ScreenProps<'Sites'>): ReactElement {
  const sites = useSites();
  return (
    <SettingsPage name="Sites">
      <EntryList
        words={WORDS}
        icon="warehouse"
        entries={sites}
        describe={({ timeZone }) => ({ detail: zoneLabel(timeZone) })}
        onOpen={siteId => navigation.navigate('SiteEditor', { siteId })}
      />
    </SettingsPage>
  );
}
