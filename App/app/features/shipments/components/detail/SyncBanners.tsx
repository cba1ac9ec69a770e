import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, lookUp, STATUS_LABELS } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { type LocalShipment, type OpenShipment, useOnline } from '@app/data';
import { BehindBanner } from '@app/features/uploads/components/BehindBanner';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { describeWaiting } from '../../describeWaiting';

/** What the server lacks of this shipment, and what this device lacks. Uploads that are going well need no banner. */
export function SyncBanners({
  shipment,
  photos,
  problem,
  refresh,
}: OpenShipment & { shipment: LocalShipment }): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const besideList = useWidthClass() === 'desk';
  const waiting = describeWaiting(shipment);
  const absent = shipment.photoCount - photos.length;

  return (
    <>
      {!besideList && <BehindBanner inset />}
      {!lookUp(STATUS_LABELS, shipment.status) && (
        <Banner
          inset
          tone="waiting"
          title={i18n.t('Update Stowshot')}
          message={i18n.t(
            "This shipment's status is newer than this app, which can only show it.",
          )}
        />
      )}
      {waiting && (!online || waiting.tone === 'wrong') && (
        <Banner
          inset
          {...waiting}
          action={{
            label: i18n.t({
              id: 'Uploads [the screen of waiting work]',
              message: 'Uploads',
            }),
            onPress: () => navigation.navigate('Uploads'),
          }}
        />
      )}
      {absent > 0 && !online && (
        <Banner
          inset
          tone="muted"
          icon="cloud-off-outline"
          message={i18n.t(
            '{count, plural, one {# more photo} other {# more photos}} will show once the server can be reached.',
            { count: absent },
          )}
        />
      )}
      {absent > 0 && online && problem && (
        <Banner
          inset
          tone="wrong"
          message={problem.detail}
          action={{ label: i18n.t('Try again'), onPress: () => void refresh() }}
        />
      )}
    </>
  );
}
