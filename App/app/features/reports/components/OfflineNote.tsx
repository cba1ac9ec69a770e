import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useOnline } from '@app/data';

export function OfflineNote(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <Banner
      inset
      tone="waiting"
      icon="cloud-off-outline"
      message="You are offline. Reports need a connection."
    />
  );
}
