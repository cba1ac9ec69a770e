import type { ReactElement } from 'react';

import { i18n, zoneLabel } from '@stowshot/data';

import { useSites } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { EntryList, type EntryListWords } from '../components/EntryList';

const words = (): EntryListWords => ({
  title: i18n.t('Sites'),
  add: i18n.t('New site'),
  search: i18n.t('Search sites'),
  none: i18n.t('No sites yet'),
  about: i18n.t(
    'A site is a warehouse or yard with its own time zone. People can have one as their home, and still see the others.',
  ),
});

export function SitesScreen({
  navigation,
}: ScreenProps<'Sites'>): ReactElement {
  const sites = useSites();
  return (
    <SettingsPage screen="Sites">
      <EntryList
        words={words()}
        icon="warehouse"
        entries={sites}
        describe={({ timeZone }) => ({ detail: zoneLabel(timeZone) })}
        onOpen={siteId => navigation.navigate('SiteEditor', { siteId })}
      />
    </SettingsPage>
  );
}
