import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { UNKNOWN_DEVICE } from '@app/data/crew';

export function UnknownDeviceBanner(): ReactElement {
  return (
    <Banner
      inset
      tone="waiting"
      icon="cloud-off-outline"
      title={UNKNOWN_DEVICE()}
      message={i18n.t(
        'It cannot send its waiting photos. Anyone who has worked on it can save them with their PIN.',
      )}
    />
  );
}
