import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { OutageBanner } from '@app/features/uploads/components/OutageBanner';

export function OfflineNote(): ReactElement {
  return (
    <OutageBanner message={i18n.t('Settings cannot be changed meanwhile.')} />
  );
}
