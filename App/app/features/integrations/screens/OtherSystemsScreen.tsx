import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useOutage, useServerData } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { ApiKeysGroup } from '../components/ApiKeysGroup';

export function OtherSystemsScreen(): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const outage = useOutage();
  const { data: keys, ...fetching } = useServerData('listApiKeys', {});
  return (
    <SettingsPage name="OtherSystems">
      <Screen
        title={i18n.t('Other systems')}
        back={!onDesk}
        onRefresh={fetching.refresh}
      >
        {keys ? (
          <>
            <OfflineNote />
            <ApiKeysGroup keys={keys.items} />
          </>
        ) : (
          <FetchState {...fetching} outage={outage} />
        )}
      </Screen>
    </SettingsPage>
  );
}
