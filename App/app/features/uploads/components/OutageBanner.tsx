import type { ReactElement } from 'react';

import { joinWithStops } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useOutage } from '@app/data';

/** Shows only while the server cannot be reached. Its message says what that means on this screen. */
export function OutageBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  const outage = useOutage();
  return (
    outage && (
      <Banner
        inset
        tone="waiting"
        icon="cloud-off-outline"
        message={joinWithStops([outage.title, message])}
        action={outage.retry}
      />
    )
  );
}
