import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useOnline } from '@app/data';

/** Shows only while there is no connection. Its message says what that means on this screen. */
export function OfflineBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  return useOnline() ? null : (
    <Banner
      inset
      tone="waiting"
      icon="cloud-off-outline"
      message={`You are offline. ${message}`}
    />
  );
}
