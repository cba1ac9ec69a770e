import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Screen } from '@app/components/Screen';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useWidthClass } from '@app/hooks/useWidthClass';

export function OtherSystemsScreen(): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  return (
    <SettingsPage name="OtherSystems">
      <Screen title={i18n.t('Other systems')} back={!onDesk}>
        <OfflineNote />
      </Screen>
    </SettingsPage>
  );
}
