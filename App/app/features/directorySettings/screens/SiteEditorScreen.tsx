import type { ReactElement } from 'react';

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
    <SettingsPage name="Sites">
      <WithRecord
        title="Site"
        notFound="Site not found"
        id={route.params.siteId}
        records={sites}
      >
        {site => <SiteForm site={site} />}
      </WithRecord>
    </SettingsPage>
  );
}
