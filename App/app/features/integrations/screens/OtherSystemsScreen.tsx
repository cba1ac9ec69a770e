import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOutage, useServerData } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useRefreshEvery } from '@app/hooks/useRefreshEvery';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { ApiKeysGroup } from '../components/ApiKeysGroup';
import { WebhooksGroup } from '../components/WebhooksGroup';

const PAUSE_MS = 15_000;

export function OtherSystemsScreen(): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const outage = useOutage();
  const keys = useServerData('listApiKeys', {});
  const webhooks = useServerData('listWebhooks', {});
  const { loading, problem } = keys.data ? webhooks : keys;
  // A key's last use and the state of the deliveries change by themselves.
  const pauseMs = useIsFocused() ? PAUSE_MS : null;
  useRefreshEvery(keys.data?.items.length ? pauseMs : null, keys.refresh);
  useRefreshEvery(
    webhooks.data?.items.length ? pauseMs : null,
    webhooks.refresh,
  );

  async function refresh(): Promise<void> {
    await Promise.all([keys.refresh(), webhooks.refresh()]);
  }

  return (
    <SettingsPage screen="OtherSystems">
      <Screen
        title={i18n.t('Other systems')}
        back={!onDesk}
        onRefresh={refresh}
      >
        {keys.data && webhooks.data ? (
          <>
            <OfflineNote />
            <ApiKeysGroup keys={keys.data.items} />
            <WebhooksGroup webhooks={webhooks.data.items} />
          </>
        ) : (
          <FetchState {...{ outage, loading, problem, refresh }} />
        )}
      </Screen>
    </SettingsPage>
  );
}
