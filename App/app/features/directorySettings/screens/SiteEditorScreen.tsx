import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { useSites } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { WithRecord } from '@app/features/settings/components/WithRecord';
import type { ScreenProps } from '@app/navigation/routes';

import { SiteForm } from '../components/SiteForm';

export function SiteEditorScreen({
  route,
}: ScreenProps<'SiteEditor'>): ReactElement {
  const sites = useSites();
  return (
    <SettingsPage screen="Sites">
      <WithRecord
        title={i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' })}
        notFound={i18n.t('Site not found')}
        id={route.params.siteId}
        records={sites}
      >
        {site => <SiteForm site={site} />}
      </WithRecord>
    </SettingsPage>
  );
}
