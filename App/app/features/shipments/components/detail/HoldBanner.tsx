import type { ReactElement } from 'react';

import { i18n, type Shipment } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { usePersonName, useSiteClock } from '@app/data';

export function HoldBanner({
  shipment: { hold, siteId },
}: {
  shipment: Shipment;
}): ReactElement | null {
  const nameOf = usePersonName();
  const clock = useSiteClock(siteId);
  if (!hold) return null;
  const origin = [nameOf(hold.by), clock.format(hold.at)].filter(Boolean);
  const effect = i18n.t(
    'Neither this shipment nor its photos can be removed until an admin lifts the hold.',
  );
  return (
    <Banner
      inset
      tone="waiting"
      icon="shield-lock-outline"
      title={i18n.t('On hold')}
      message={`${origin.join(' · ')}\n${effect}`}
    />
  );
}
