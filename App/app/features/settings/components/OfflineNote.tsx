import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useOnline } from '@app/data';

export function OfflineNote(): ReactElement | null {
  return useOnline() ? null : (
    <Banner
      inset
      tone="waiting"
      icon="cloud-off-outline"
      message="You are offline. Changing settings needs a connection."
    />
  );
}
